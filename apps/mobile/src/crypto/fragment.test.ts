import crypto from 'node:crypto';
import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import fc from 'fast-check';
import { nobleMediaCipher } from '../../dev/nobleMediaCipher';
import vectors from '../../test/fixtures/vectors.json';
import { FRAGMENT_BYTES, MAX_FILE_BYTES } from '../model/media';
import {
  countFragments,
  createFragmentContext,
  decryptFragment,
  encryptFragment,
} from './fragment';
import { createNativeMediaCipher } from './mediaCipher';

const nativeCipher = createNativeMediaCipher(crypto);
const vector = vectors.mediaFragment;
const context = {
  id: vector.mediaId,
  fragmentCount: vector.fragmentCount,
  fileKey: hexToBytes(vector.fileKeyHex),
  nonceBase: hexToBytes(vector.nonceBaseHex),
};
const ciphertext = hexToBytes(vector.ciphertextHex);

describe.each([
  ['native', nativeCipher],
  ['noble', nobleMediaCipher],
])('fragments with the %s cipher', (_name, cipher) => {
  it('encrypts to the libsodium vector', () => {
    const result = encryptFragment(cipher, context, vector.index, hexToBytes(vector.plaintextHex));
    expect(bytesToHex(result)).toBe(vector.ciphertextHex);
  });

  it('decrypts the libsodium vector', () => {
    const result = decryptFragment(cipher, context, vector.index, ciphertext);
    expect(bytesToHex(result)).toBe(vector.plaintextHex);
  });

  it('hashes incrementally', () => {
    const hasher = cipher.createSha256();
    hasher.update(ciphertext.subarray(0, 7));
    hasher.update(ciphertext.subarray(7));
    expect(hasher.digestHex()).toBe(bytesToHex(sha256(ciphertext)));
  });

  it('rejects a fragment at another index', () => {
    expect(() => decryptFragment(cipher, context, vector.index - 1, ciphertext)).toThrow();
  });

  it('rejects a fragment under another media ID', () => {
    const otherContext = { ...context, id: crypto.randomUUID() };
    expect(() => decryptFragment(cipher, otherContext, vector.index, ciphertext)).toThrow();
  });

  it('rejects a fragment under another fragment count', () => {
    const otherContext = { ...context, fragmentCount: context.fragmentCount + 1 };
    expect(() => decryptFragment(cipher, otherContext, vector.index, ciphertext)).toThrow();
  });

  it('rejects every truncation', () => {
    for (let length = 0; length < ciphertext.length; length += 1) {
      const truncated = ciphertext.subarray(0, length);
      expect(() => decryptFragment(cipher, context, vector.index, truncated)).toThrow();
    }
  });

  it('rejects a change to any byte', () => {
    for (let offset = 0; offset < ciphertext.length; offset += 1) {
      const altered = ciphertext.with(offset, ciphertext[offset] ^ 1);
      expect(() => decryptFragment(cipher, context, vector.index, altered)).toThrow();
    }
  });
});

describe('createNativeMediaCipher', () => {
  const createUnalignedBytes = (length) =>
    fc
      .uint8Array({ minLength: length + 1, maxLength: length + 1 })
      .map((bytes) => bytes.subarray(1));
  const parametersArbitrary = fc.record({
    key: createUnalignedBytes(32),
    nonce: createUnalignedBytes(24),
    associatedData: fc.uint8Array(),
  });

  it('encrypts like noble for arbitrary, unaligned input', () => {
    fc.assert(
      fc.property(parametersArbitrary, fc.uint8Array({ maxLength: 500 }), (parameters, bytes) => {
        expect(bytesToHex(nativeCipher.encrypt(parameters, bytes))).toBe(
          bytesToHex(nobleMediaCipher.encrypt(parameters, bytes)),
        );
      }),
      { seed: 1 },
    );
  });

  it('decrypts a full-size fragment that noble encrypted', () => {
    const plaintext = crypto.randomBytes(FRAGMENT_BYTES);
    const encrypted = encryptFragment(nobleMediaCipher, context, 0, plaintext);
    expect(plaintext.equals(decryptFragment(nativeCipher, context, 0, encrypted))).toBe(true);
  });
});

describe('createFragmentContext', () => {
  it('generates a new key for each file', () => {
    const firstKey = createFragmentContext(context.id, 1).fileKey;
    expect(createFragmentContext(context.id, 1).fileKey).not.toEqual(firstKey);
  });
});

describe('countFragments', () => {
  it.each([
    [1, 1],
    [FRAGMENT_BYTES, 1],
    [FRAGMENT_BYTES + 1, 2],
    [MAX_FILE_BYTES, 100],
  ])('splits %i bytes into %i', (sizeBytes, expectedCount) => {
    expect(countFragments(sizeBytes)).toBe(expectedCount);
  });
});
