import { x25519 } from '@noble/curves/ed25519.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import vectors from '../../test/fixtures/sessionVectors.json';
import { decodeHex, decodeUtf8, encodeHex, encodeUtf8 } from '../model/encoding';
import { openEnvelope, sealEnvelope } from './envelope';
import {
  createInitiatorSession,
  createJoinerSession,
  createPrekeys,
  verifyInitiatorKeys,
} from './handshake';
import { createIdentity } from './keys';
import { decryptOuterLayer } from './outerLayer';
import { generateKeyPair } from './ratchetPrimitives';

// Only the sources of randomness are replaced.
jest.mock('./ratchetPrimitives', () => ({
  ...jest.requireActual('./ratchetPrimitives'),
  generateKeyPair: jest.fn(),
}));
jest.mock('@noble/post-quantum/ml-kem.js', () => ({
  ml_kem768: { ...jest.requireActual('@noble/post-quantum/ml-kem.js').ml_kem768 },
}));

const { keygen, encapsulate } = ml_kem768;
const initiator = createIdentity(decodeHex(vectors.initiator.privateKeyHex));
const joiner = createIdentity(decodeHex(vectors.joiner.privateKeyHex));
const sharedKey = decodeHex(vectors.sharedKeyHex);
const RECIPIENTS = { initiator: 'joiner', joiner: 'initiator' };

let prekeys;
let sessions;

function setGeneratedKeys(secretKeysHex: string[]) {
  const secretKeys = secretKeysHex.map(decodeHex);
  jest.mocked(generateKeyPair).mockImplementation(() => {
    const secretKey = secretKeys.shift();
    return { secretKey, publicKey: x25519.getPublicKey(secretKey) };
  });
}

function openMessage({ sender, envelope }): string {
  const recipient = RECIPIENTS[sender];
  const { session, plaintext } = openEnvelope(sessions[recipient], envelope, envelope.sentAt);
  sessions[recipient] = session;
  return decodeUtf8(plaintext);
}

/** Returns the frame, because the outer layer's nonce is random. */
function sealMessage({ sender, envelope, payload }): Uint8Array {
  const result = sealEnvelope(sessions[sender], envelope, encodeUtf8(payload));
  sessions[sender] = result.session;
  return decryptOuterLayer(sharedKey, result.envelope);
}

beforeEach(() => {
  const initiatorKeys = vectors.initiator.ratchetSecretKeysHex;
  const joinerKeys = vectors.joiner.ratchetSecretKeysHex;
  const ratchetKeys = joinerKeys.flatMap((key, index) => [key, initiatorKeys[index]]);
  setGeneratedKeys([vectors.initiator.prekeySecretHex, ...ratchetKeys]);
  ml_kem768.keygen = () => keygen(decodeHex(vectors.initiator.kemSeedHex));
  ml_kem768.encapsulate = (key) => encapsulate(key, decodeHex(vectors.joiner.kemRandomnessHex));

  prekeys = createPrekeys(initiator);
  sessions = {
    initiator: createInitiatorSession(initiator, joiner.publicKey, prekeys.prekeySecrets),
    joiner: createJoinerSession(joiner, verifyInitiatorKeys({ ...initiator, ...prekeys })),
  };
});

it('creates the prekey bundle of the vectors', () => {
  expect(encodeHex(prekeys.prekeyBundle)).toBe(vectors.prekeyBundleHex);
});

it('creates the KEM ciphertext of the vectors', () => {
  expect(encodeHex(sessions.joiner.kemCiphertext)).toBe(vectors.kemCiphertextHex);
});

it('seals and opens each message of the vectors', () => {
  for (const message of vectors.messages) {
    expect(sealMessage(message)).toEqual(decryptOuterLayer(sharedKey, message.envelope));
    expect(openMessage(message)).toBe(message.payload);
  }
});

it('opens the messages of each chain out of order', () => {
  const messages = [1, 0, 3, 2, 4].map((index) => vectors.messages[index]);

  expect(messages.map(openMessage)).toEqual(messages.map(({ payload }) => payload));
});
