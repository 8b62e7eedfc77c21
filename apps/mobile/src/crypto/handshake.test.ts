import { createSessions } from '../../test/createSessions';
import { flipBit } from '../../test/flipBit';
import { DecryptionError, HandshakeError } from './errors';
import { decodeFrame } from './frame';
import { createInitiatorSession, createPrekeys, verifyInitiatorKeys } from './handshake';
import { createIdentity, generatePrivateKey } from './keys';
import { decryptOuterLayer } from './outerLayer';
import { canEncrypt } from './session';

describe('a new session', () => {
  it('lets the joiner send first', () => {
    const { initiator, joiner } = createSessions();

    expect(initiator.open(joiner.seal('hello'))).toBe('hello');
  });

  it('lets the initiator send only after it has decrypted a frame', () => {
    const { initiator, joiner } = createSessions();
    expect(canEncrypt(initiator.session)).toBe(false);

    initiator.open(joiner.seal('hello'));

    expect(canEncrypt(initiator.session)).toBe(true);
  });

  it("starts from any of the joiner's frames", () => {
    const { initiator, joiner } = createSessions();
    joiner.seal('lost');

    expect(initiator.open(joiner.seal('second'))).toBe('second');
  });

  it('sends the KEM ciphertext until the joiner has decrypted a reply', () => {
    const { initiator, joiner } = createSessions();
    const readKemCiphertext = (envelope) =>
      decodeFrame(decryptOuterLayer(joiner.session.sharedKey, envelope)).kemCiphertext;

    const beforeReply = joiner.seal('hello');
    initiator.open(beforeReply);
    joiner.open(initiator.seal('reply'));

    expect(readKemCiphertext(beforeReply)).toHaveLength(1088);
    expect(readKemCiphertext(joiner.seal('again'))).toBeNull();
  });

  it('cannot be opened with both identity keys but without the prekey secrets', () => {
    const { initiator, joiner } = createSessions();
    const repeated = createSessions(initiator.identity, joiner.identity);

    expect(() => repeated.initiator.open(joiner.seal('hello'))).toThrow(DecryptionError);
  });

  it('cannot be opened with the X25519 prekey but without the KEM secret key', () => {
    const { initiator, joiner } = createSessions();
    const otherSecrets = createPrekeys(initiator.identity).prekeySecrets;
    initiator.session.prekeySecrets.set(otherSecrets.subarray(32), 32);

    expect(() => initiator.open(joiner.seal('hello'))).toThrow(DecryptionError);
  });
});

describe('key verification', () => {
  const [initiator, thirdParty] = [1, 2].map(() => createIdentity(generatePrivateKey()));
  const { prekeyBundle, prekeySecrets } = createPrekeys(initiator);
  const thirdPartyBundle = createPrekeys(thirdParty).prekeyBundle;

  it.each([
    ['an altered X25519 prekey', { prekeyBundle: flipBit(prekeyBundle, 0) }],
    ['an altered KEM key', { prekeyBundle: flipBit(prekeyBundle, 8 * 100) }],
    ['a truncated bundle', { prekeyBundle: prekeyBundle.slice(0, 10) }],
    ["another device's bundle", { prekeyBundle: thirdPartyBundle }],
    [
      "another device's bundle and signing key",
      { prekeyBundle: thirdPartyBundle, signingKey: thirdParty.signingKey },
    ],
    ['a malformed signing key', { signingKey: new Uint8Array(5) }],
  ])('makes the joiner reject %s', (_description, change) => {
    const keys = { ...initiator, prekeyBundle, ...change };

    expect(() => verifyInitiatorKeys(keys)).toThrow(HandshakeError);
  });

  it('makes the initiator reject a public key of low order', () => {
    expect(() => createInitiatorSession(initiator, new Uint8Array(32), prekeySecrets)).toThrow(
      HandshakeError,
    );
  });
});
