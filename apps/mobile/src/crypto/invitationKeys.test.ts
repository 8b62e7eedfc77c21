import { createSessions } from '../../test/createSessions';
import vectors from '../../test/fixtures/invitationVectors.json';
import { decodeHex, encodeHex } from '../model/encoding';
import { DecryptionError } from './errors';
import { deriveInitialRootKey } from './handshake';
import {
  deriveClaimProof,
  deriveInvitationKey,
  deriveLookupId,
  generateInvitationSecret,
  isClaimProofValid,
} from './invitationKeys';
import { deserializeSession, serializeSession } from './sessionSerialization';

const secret = vectors.secretHex;
const invitationKey = deriveInvitationKey(secret);

describe('the test vectors', () => {
  it('match the lookup ID', () => {
    expect(deriveLookupId(secret)).toBe(vectors.lookupId);
  });

  it('match the proof', () => {
    const proof = deriveClaimProof(secret, decodeHex(vectors.joinerPublicKeyHex));

    expect(encodeHex(proof)).toBe(vectors.proofHex);
  });

  it('match the first root key', () => {
    const { kemSecretHex, sharedKeyHex } = vectors;

    const rootKey = deriveInitialRootKey(
      decodeHex(kemSecretHex),
      decodeHex(sharedKeyHex),
      invitationKey,
    );

    expect(encodeHex(rootKey)).toBe(vectors.rootKeyHex);
  });
});

it('refuses a proof that was made for another joiner', () => {
  expect(isClaimProofValid(secret, new Uint8Array(32), decodeHex(vectors.proofHex))).toBe(false);
});

describe('the stored session of an invitation', () => {
  function exchangeFirstMessage(joinerKey) {
    const { initiator, joiner } = createSessions(undefined, undefined, {
      initiator: invitationKey,
      joiner: joinerKey,
    });
    initiator.session = deserializeSession(serializeSession(initiator.session));
    return initiator.open(joiner.seal('hello'));
  }

  it('opens the frame of a joiner who knows the secret', () => {
    expect(exchangeFirstMessage(invitationKey)).toBe('hello');
  });

  it.each([
    ['no secret', undefined],
    ['another secret', deriveInvitationKey(generateInvitationSecret())],
  ])('refuses the frame of a joiner with %s', (_name, joinerKey) => {
    expect(() => exchangeFirstMessage(joinerKey)).toThrow(DecryptionError);
  });
});
