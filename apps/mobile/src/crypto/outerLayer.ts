import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { randomBytes } from '@noble/hashes/utils.js';

import { decodeBase64, encodeBase64, encodeUtf8 } from '../model/encoding';
import { checkUntrustedInput, DecryptionError } from './errors';
import { NONCE_BYTES } from './ratchetPrimitives';

/** The fields that the relay can read. Both layers authenticate them. */
export interface EnvelopeMetadata {
  from: string;
  to: string;
  id: string;
  sentAt: number;
}

/** Bytes are base64. */
export interface SealedEnvelope extends EnvelopeMetadata {
  nonce: string;
  ciphertext: string;
}

export function encodeMetadata({ from, to, id, sentAt }: EnvelopeMetadata): Uint8Array {
  return encodeUtf8(`mayfly/v1/envelope|${from}|${to}|${id}|${sentAt}`);
}

export function encryptOuterLayer(
  sharedKey: Uint8Array,
  metadata: EnvelopeMetadata,
  plaintext: Uint8Array,
  nonce: Uint8Array = randomBytes(NONCE_BYTES),
): SealedEnvelope {
  const { from, to, id, sentAt } = metadata;
  const ciphertext = xchacha20poly1305(sharedKey, nonce, encodeMetadata(metadata)).encrypt(
    plaintext,
  );
  return { from, to, id, sentAt, nonce: encodeBase64(nonce), ciphertext: encodeBase64(ciphertext) };
}

/** Throws DecryptionError if authentication fails. */
export function decryptOuterLayer(sharedKey: Uint8Array, envelope: SealedEnvelope): Uint8Array {
  const nonce = checkUntrustedInput('nonce', () => decodeBase64(envelope.nonce));
  const ciphertext = checkUntrustedInput('ciphertext', () => decodeBase64(envelope.ciphertext));
  if (nonce.length !== NONCE_BYTES) {
    throw new DecryptionError(`nonce.length=${nonce.length} is not NONCE_BYTES=${NONCE_BYTES}`);
  }
  const cipher = xchacha20poly1305(sharedKey, nonce, encodeMetadata(envelope));
  return checkUntrustedInput('Outer ciphertext', () => cipher.decrypt(ciphertext));
}
