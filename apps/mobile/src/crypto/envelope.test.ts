import { createEstablishedSessions } from '../../test/createSessions';
import { DecryptionError, UnsupportedVersionError } from './errors';
import { decryptOuterLayer, encryptOuterLayer } from './outerLayer';

const { sender, recipient } = createEstablishedSessions();
const { sharedKey } = sender.session;
const envelope = sender.seal('intact');

/** The envelope as its sender could rewrite it. */
function rewriteFrame(rewrite: (frame: Uint8Array) => Uint8Array) {
  return encryptOuterLayer(sharedKey, envelope, rewrite(decryptOuterLayer(sharedKey, envelope)));
}

describe('openEnvelope', () => {
  it.each([
    ['a nonce that is not base64', { ...envelope, nonce: '!' }],
    ['a short nonce', { ...envelope, nonce: 'AAAA' }],
    ['a ciphertext that is not base64', { ...envelope, ciphertext: '!' }],
    ['a ciphertext shorter than its tag', { ...envelope, ciphertext: 'AAAA' }],
    ['an empty frame', rewriteFrame(() => new Uint8Array(0))],
    ['a truncated frame', rewriteFrame((frame) => frame.subarray(0, 100))],
    ['a ratchet key of low order', rewriteFrame((frame) => frame.fill(0, 2, 34))],
  ])('throws DecryptionError for %s', (_description, malformed) => {
    expect(() => recipient.clone().open(malformed)).toThrow(DecryptionError);
  });

  it('throws UnsupportedVersionError for a later frame version', () => {
    const later = rewriteFrame(() => Uint8Array.of(2));

    expect(() => recipient.clone().open(later)).toThrow(UnsupportedVersionError);
  });

  it('does not turn a programming error into a DecryptionError', () => {
    const target = recipient.clone();
    target.session = { ...target.session, ratchet: undefined };

    expect(() => target.open(envelope)).toThrow(TypeError);
  });
});
