import { equalBytes } from '@noble/ciphers/utils.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { sha256 as sha256Hex } from 'js-sha256';

import { decodeHex, encodeBase64, encodeHex, encodeUtf8 } from '../model/encoding';

export const KEY_BYTES = 32;
const FINGERPRINT_LENGTH = 20;

// noble builds tables of base point multiples at the first key derivation and at the first
// verification. With its default window of 6 bits, each blocks Hermes for about 300 ms.
const BASE_POINT_WINDOW_BITS = 3;
ed25519.Point.BASE.precompute(BASE_POINT_WINDOW_BITS);

/** An X25519 key cannot sign, so the device key is an Ed25519 seed that is used in both forms. */
export interface Identity {
  /** The Ed25519 seed. */
  privateKey: Uint8Array;
  /** The Ed25519 public key. */
  signingKey: Uint8Array;
  /** The X25519 form of `signingKey`. */
  publicKey: Uint8Array;
  deviceId: string;
}

/** A signature and the values that the relay needs to verify it. Bytes are base64. */
export interface DeviceSignature {
  deviceId: string;
  signingKey: string;
  signature: string;
}

export function generatePrivateKey(): Uint8Array {
  return randomBytes(KEY_BYTES);
}

export function createIdentity(privateKey: Uint8Array): Identity {
  const signingKey = ed25519.getPublicKey(privateKey);
  const publicKey = ed25519.utils.toMontgomery(signingKey);
  return { privateKey, signingKey, publicKey, deviceId: deriveDeviceId(publicKey) };
}

export function deriveDeviceId(publicKey: Uint8Array): string {
  return sha256Hex(publicKey);
}

/** Throws if `signingKey` is not a point on the curve. */
export function isSigningKeyOf(signingKey: Uint8Array, publicKey: Uint8Array): boolean {
  return equalBytes(ed25519.utils.toMontgomery(signingKey), publicKey);
}

/** HKDF-SHA256. */
export function deriveKey(
  secret: Uint8Array,
  salt: Uint8Array | undefined,
  info: string,
  length = KEY_BYTES,
): Uint8Array {
  return hkdf(sha256, secret, salt, encodeUtf8(info), length);
}

/** Both devices derive the same key. Throws if `peerPublicKey` is malformed or of low order. */
export function deriveSharedKey(identity: Identity, peerPublicKey: Uint8Array): Uint8Array {
  const agreementKey = ed25519.utils.toMontgomerySecret(identity.privateKey);
  const secret = x25519.getSharedSecret(agreementKey, peerPublicKey);
  const sortedDeviceIds = [identity.deviceId, deriveDeviceId(peerPublicKey)].sort();
  return deriveKey(secret, encodeUtf8(sortedDeviceIds.join('')), 'mayfly/v1/shared-key');
}

export function deriveDatabaseKey(privateKey: Uint8Array): Uint8Array {
  return deriveKey(privateKey, undefined, 'mayfly/v1/database-key');
}

/** SQLCipher's notation for a raw key, which skips its passphrase derivation. */
export function formatSqlCipherKey(databaseKey: Uint8Array): string {
  return `x'${encodeHex(databaseKey)}'`;
}

export function computeSafetyFingerprint(publicKey: Uint8Array, peerPublicKey: Uint8Array): string {
  // Hexadecimal strings of equal length sort in the order of their bytes.
  const sortedKeys = [encodeHex(publicKey), encodeHex(peerPublicKey)].sort();
  return sha256Hex(decodeHex(sortedKeys.join(''))).slice(0, FINGERPRINT_LENGTH);
}

export function signAuthNonce(identity: Identity, nonce: string): DeviceSignature {
  return signText(identity, `mayfly/v1/auth|${nonce}`);
}

/** The result authorizes only the purge of this device, so it can be stored after a wipe. */
export function signPurge(identity: Identity): DeviceSignature {
  return signText(identity, `mayfly/v1/purge|${identity.deviceId}`);
}

function signText(identity: Identity, text: string): DeviceSignature {
  return {
    deviceId: identity.deviceId,
    signingKey: encodeBase64(identity.signingKey),
    signature: encodeBase64(ed25519.sign(encodeUtf8(text), identity.privateKey)),
  };
}
