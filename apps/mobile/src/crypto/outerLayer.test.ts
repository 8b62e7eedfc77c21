import vectors from '../../test/fixtures/vectors.json';
import { decodeBase64, decodeHex } from '../model/encoding';
import { decryptOuterLayer, encryptOuterLayer } from './outerLayer';

const sharedKey = decodeHex(vectors.sharedKeyHex);
const plaintext = decodeHex(vectors.outerLayer.plaintextHex);
const { envelope } = vectors.outerLayer;

describe('the outer layer', () => {
  it('encrypts to the vector', () => {
    const nonce = decodeBase64(envelope.nonce);

    expect(encryptOuterLayer(sharedKey, envelope, plaintext, nonce)).toEqual(envelope);
  });

  it('decrypts the vector', () => {
    expect(decryptOuterLayer(sharedKey, envelope)).toEqual(plaintext);
  });

  it('uses a new nonce for each envelope', () => {
    const first = encryptOuterLayer(sharedKey, envelope, plaintext);
    const second = encryptOuterLayer(sharedKey, envelope, plaintext);

    expect(first.nonce).not.toBe(second.nonce);
  });

  it.each(['from', 'to', 'id', 'sentAt'])('authenticates %s', (field) => {
    const altered = { ...envelope, [field]: envelope[field] + 1 };

    expect(() => decryptOuterLayer(sharedKey, altered)).toThrow('Outer ciphertext is invalid');
  });
});
