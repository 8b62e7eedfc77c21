// The "external functions" of the Double Ratchet specification, with the algorithms that its
// section "Recommended cryptographic algorithms" suggests and XChaCha20-Poly1305 as the AEAD.

import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { checkUntrustedInput } from './errors';
import { deriveKey, KEY_BYTES } from './keys';

export const NONCE_BYTES = 24;
export const TAG_BYTES = 16;

const MESSAGE_KEY_CONSTANT = Uint8Array.of(1);
const CHAIN_KEY_CONSTANT = Uint8Array.of(2);

export interface KeyPair {
  secretKey: Uint8Array;
  publicKey: Uint8Array;
}

/** GENERATE_DH() */
export function generateKeyPair(): KeyPair {
  return x25519.keygen();
}

/** KDF_RK(rk, DH(dh_pair, dh_pub)) */
export function advanceRootKey(
  rootKey: Uint8Array,
  { secretKey }: KeyPair,
  remoteKey: Uint8Array,
): { rootKey: Uint8Array; chainKey: Uint8Array } {
  const secret = checkUntrustedInput('remoteKey', () =>
    x25519.getSharedSecret(secretKey, remoteKey),
  );
  const output = deriveKey(secret, rootKey, 'mayfly/v1/ratchet', 2 * KEY_BYTES);
  return { rootKey: output.slice(0, KEY_BYTES), chainKey: output.slice(KEY_BYTES) };
}

/** The chain key output of KDF_CK(ck) */
export function advanceChainKey(chainKey: Uint8Array): Uint8Array {
  return hmac(sha256, chainKey, CHAIN_KEY_CONSTANT);
}

/** The message key output of KDF_CK(ck) */
export function deriveMessageKey(chainKey: Uint8Array): Uint8Array {
  return hmac(sha256, chainKey, MESSAGE_KEY_CONSTANT);
}

/** ENCRYPT(mk, plaintext, associated_data) */
export function encryptMessage(
  messageKey: Uint8Array,
  plaintext: Uint8Array,
  associatedData: Uint8Array,
): Uint8Array {
  return createCipher(messageKey, associatedData).encrypt(plaintext);
}

/** DECRYPT(mk, ciphertext, associated_data). Throws DecryptionError if authentication fails. */
export function decryptMessage(
  messageKey: Uint8Array,
  ciphertext: Uint8Array,
  associatedData: Uint8Array,
): Uint8Array {
  const cipher = createCipher(messageKey, associatedData);
  return checkUntrustedInput('Inner ciphertext', () => cipher.decrypt(ciphertext));
}

// A message key encrypts one message, so the nonce can be derived from it.
function createCipher(messageKey: Uint8Array, associatedData: Uint8Array) {
  const output = deriveKey(messageKey, undefined, 'mayfly/v1/message', KEY_BYTES + NONCE_BYTES);
  return xchacha20poly1305(output.slice(0, KEY_BYTES), output.slice(KEY_BYTES), associatedData);
}
