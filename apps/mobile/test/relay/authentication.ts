import { Buffer } from 'node:buffer';
import { createPublicKey, verify } from 'node:crypto';

import { ed25519 } from '@noble/curves/ed25519.js';

import type { DeviceSignature, NonceResponse, SocketAuth } from '../../src/api/types';
import { deriveDeviceId } from '../../src/crypto/keys';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../../src/model/encoding';
import { MINUTE_MS } from '../../src/model/timer';
import { Refusal } from './refusal';

const NONCE_LIFETIME_MS = 5 * MINUTE_MS;

export interface Caller {
  deviceId: string;
  publicKey: string;
  signingKey: string;
}

export function createNonce(deviceId: string, now: number): NonceResponse {
  const expiresAt = now + NONCE_LIFETIME_MS;
  return { nonce: `${expiresAt}.${deviceId}`, expiresAt, serverTime: now };
}

export function verifyNonceSignature(auth: SocketAuth, now: number): Caller {
  const caller = verifySignature(auth, `mayfly/v1/auth|${auth.nonce}`);
  const [expiresAt, deviceId] = auth.nonce.split('.');
  if (deviceId !== caller.deviceId) {
    throw new Refusal('unauthenticated');
  }
  if (Number(expiresAt) <= now) {
    throw new Refusal('nonce_expired');
  }
  return caller;
}

export function verifyPurgeSignature(auth: DeviceSignature): Caller {
  return verifySignature(auth, `mayfly/v1/purge|${auth.deviceId}`);
}

function verifySignature({ deviceId, signingKey, signature }: DeviceSignature, text: string) {
  if (!signingKey || !signature) {
    throw new Refusal('unauthenticated');
  }
  const publicKey = ed25519.utils.toMontgomery(decodeBase64(signingKey));
  const x = Buffer.from(signingKey, 'base64').toString('base64url');
  const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
  const isValid = verify(null, encodeUtf8(text), key, decodeBase64(signature));
  if (!isValid || deriveDeviceId(publicKey) !== deviceId) {
    throw new Refusal('unauthenticated');
  }
  return { deviceId, signingKey, publicKey: encodeBase64(publicKey) };
}
