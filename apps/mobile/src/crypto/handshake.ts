// prekeyBundle  = X25519 public key || ML-KEM-768 public key || Ed25519 signature
// prekeySecrets = X25519 secret key || ML-KEM-768 secret key

import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import { encodeUtf8 } from '../model/encoding';
import { DecryptionError, HandshakeError } from './errors';
import { deriveKey, deriveSharedKey, type Identity, isSigningKeyOf, KEY_BYTES } from './keys';
import { initializeReceiver, initializeSender, type RatchetState } from './ratchet';
import { generateKeyPair } from './ratchetPrimitives';
import type { ActiveSession, PendingSession } from './session';

const SIGNATURE_BYTES = 64;

export interface Prekeys {
  prekeyBundle: Uint8Array;
  prekeySecrets: Uint8Array;
}

/** What the relay returns to a joiner. None of it is trusted until it is verified. */
export interface InitiatorKeys {
  publicKey: Uint8Array;
  signingKey: Uint8Array;
  prekeyBundle: Uint8Array;
}

export interface VerifiedInitiatorKeys {
  publicKey: Uint8Array;
  prekey: Uint8Array;
  kemPublicKey: Uint8Array;
}

/** Creates the one-time keys of one pairing code or invitation. */
export function createPrekeys(identity: Identity): Prekeys {
  const prekey = generateKeyPair();
  const kemKeyPair = ml_kem768.keygen();
  const publicKeys = concatBytes(prekey.publicKey, kemKeyPair.publicKey);
  const signature = ed25519.sign(createSignedMessage(publicKeys), identity.privateKey);
  return {
    prekeyBundle: concatBytes(publicKeys, signature),
    prekeySecrets: concatBytes(prekey.secretKey, kemKeyPair.secretKey),
  };
}

/** Throws HandshakeError unless the holder of `initiator.publicKey` signed the bundle. */
export function verifyInitiatorKeys(initiator: InitiatorKeys): VerifiedInitiatorKeys {
  try {
    return { publicKey: initiator.publicKey, ...verifyPrekeyBundle(initiator) };
  } catch (error) {
    throw new HandshakeError(error);
  }
}

/** Throws HandshakeError if one of the initiator's keys is malformed or of low order. */
export function createJoinerSession(
  identity: Identity,
  { publicKey, prekey, kemPublicKey }: VerifiedInitiatorKeys,
  invitationKey?: Uint8Array,
): ActiveSession {
  try {
    const sharedKey = deriveSharedKey(identity, publicKey);
    const { cipherText, sharedSecret } = ml_kem768.encapsulate(kemPublicKey);
    const rootKey = deriveInitialRootKey(sharedSecret, sharedKey, invitationKey);
    const ratchet = initializeSender(rootKey, prekey);
    return { phase: 'active', sharedKey, ratchet, kemCiphertext: cipherText };
  } catch (error) {
    throw new HandshakeError(error);
  }
}

/** Throws HandshakeError if `joinerPublicKey` is malformed or of low order. */
export function createInitiatorSession(
  identity: Identity,
  joinerPublicKey: Uint8Array,
  prekeySecrets: Uint8Array,
  invitationKey?: Uint8Array,
): PendingSession {
  try {
    const sharedKey = deriveSharedKey(identity, joinerPublicKey);
    return { phase: 'pending', sharedKey, prekeySecrets, invitationKey };
  } catch (error) {
    throw new HandshakeError(error);
  }
}

/** A wrong `kemCiphertext` yields an unrelated root key, so its frame then fails authentication. */
export function createInitiatorRatchet(
  { sharedKey, prekeySecrets, invitationKey }: PendingSession,
  kemCiphertext: Uint8Array | null,
): RatchetState {
  if (!kemCiphertext) {
    throw new DecryptionError('The first frame of a session has no KEM ciphertext');
  }
  const secretKey = prekeySecrets.slice(0, KEY_BYTES);
  const kemSecret = ml_kem768.decapsulate(kemCiphertext, prekeySecrets.slice(KEY_BYTES));
  const prekey = { secretKey, publicKey: x25519.getPublicKey(secretKey) };
  return initializeReceiver(deriveInitialRootKey(kemSecret, sharedKey, invitationKey), prekey);
}

/** A code has no `invitationKey`. */
export function deriveInitialRootKey(
  kemSecret: Uint8Array,
  sharedKey: Uint8Array,
  invitationKey: Uint8Array = new Uint8Array(),
): Uint8Array {
  return deriveKey(concatBytes(kemSecret, invitationKey), sharedKey, 'mayfly/v1/root-key');
}

function verifyPrekeyBundle({ publicKey, signingKey, prekeyBundle }: InitiatorKeys) {
  if (!isSigningKeyOf(signingKey, publicKey)) {
    throw new Error('signingKey does not map to publicKey');
  }
  const publicKeys = prekeyBundle.slice(0, -SIGNATURE_BYTES);
  const signature = prekeyBundle.slice(-SIGNATURE_BYTES);
  if (!ed25519.verify(signature, createSignedMessage(publicKeys), signingKey, { zip215: false })) {
    throw new Error('The signature of prekeyBundle is invalid');
  }
  return { prekey: publicKeys.slice(0, KEY_BYTES), kemPublicKey: publicKeys.slice(KEY_BYTES) };
}

function createSignedMessage(publicKeys: Uint8Array): Uint8Array {
  return concatBytes(encodeUtf8('mayfly/v1/prekey|'), publicKeys);
}
