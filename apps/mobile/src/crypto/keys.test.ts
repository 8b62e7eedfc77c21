import { hkdfSync } from 'node:crypto';

import { ed25519 } from '@noble/curves/ed25519.js';

import vectors from '../../test/fixtures/vectors.json';
import { decodeBase64, decodeHex, encodeBase64, encodeHex, encodeUtf8 } from '../model/encoding';
import {
  computeSafetyFingerprint,
  createIdentity,
  deriveDatabaseKey,
  deriveSharedKey,
  generatePrivateKey,
  signAuthNonce,
  signPurge,
} from './keys';

const identities = {
  deviceA: createIdentity(decodeHex(vectors.deviceA.privateKeyHex)),
  deviceB: createIdentity(decodeHex(vectors.deviceB.privateKeyHex)),
};
const { deviceA } = identities;

describe.each([
  ['deviceA', 'deviceB'],
  ['deviceB', 'deviceA'],
])('the vectors, computed by %s', (name, peerName) => {
  const identity = identities[name];
  const peer = identities[peerName];

  it('give the signing key', () => {
    expect(encodeHex(identity.signingKey)).toBe(vectors[name].signingKeyHex);
  });

  it('give the public key', () => {
    expect(encodeHex(identity.publicKey)).toBe(vectors[name].publicKeyHex);
  });

  it('give the device ID', () => {
    expect(identity.deviceId).toBe(vectors[name].deviceId);
  });

  it('give the shared key', () => {
    expect(encodeHex(deriveSharedKey(identity, peer.publicKey))).toBe(vectors.sharedKeyHex);
  });

  it('give the safety fingerprint', () => {
    expect(computeSafetyFingerprint(identity.publicKey, peer.publicKey)).toBe(vectors.fingerprint);
  });
});

describe('signatures', () => {
  it('match the authentication vector', () => {
    const { signer, nonce, signature } = vectors.auth;

    expect(signAuthNonce(identities[signer], nonce)).toEqual({
      deviceId: vectors[signer].deviceId,
      signingKey: encodeBase64(decodeHex(vectors[signer].signingKeyHex)),
      signature,
    });
  });

  it('cover the device ID in a purge', () => {
    const signature = decodeBase64(signPurge(deviceA).signature);
    const message = encodeUtf8(`mayfly/v1/purge|${deviceA.deviceId}`);

    expect(ed25519.verify(signature, message, deviceA.signingKey)).toBe(true);
  });
});

describe('generatePrivateKey', () => {
  it('returns a different key each time', () => {
    expect(generatePrivateKey()).not.toEqual(generatePrivateKey());
  });
});

describe('deriveDatabaseKey', () => {
  // Another result could not open the database of an installed app.
  it("matches OpenSSL's HKDF-SHA256 with the released label", () => {
    const expectedKey = hkdfSync('sha256', deviceA.privateKey, '', 'mayfly/v1/database-key', 32);

    expect(deriveDatabaseKey(deviceA.privateKey)).toEqual(new Uint8Array(expectedKey));
  });
});
