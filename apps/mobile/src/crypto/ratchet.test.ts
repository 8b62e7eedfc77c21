import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import {
  createEstablishedSessions,
  createSessions,
  type SessionHolder,
} from '../../test/createSessions';
import { flipBit } from '../../test/flipBit';
import { decodeBase64, encodeBase64, encodeHex } from '../model/encoding';
import { DecryptionError } from './errors';
import { decodeFrame } from './frame';
import {
  decryptOuterLayer,
  encodeMetadata,
  encryptOuterLayer,
  type SealedEnvelope,
} from './outerLayer';
import { advanceChainKey, decryptMessage, deriveMessageKey } from './ratchetPrimitives';
import { canEncrypt } from './session';
import { deserializeSession, serializeSession } from './sessionSerialization';

const SEED = 20_300_101;

interface Transmission {
  text: string;
  envelope: SealedEnvelope;
  recipient: SessionHolder;
}

/** Two sessions and a network that delivers, loses and repeats envelopes in any order. */
class Conversation {
  readonly parties: SessionHolder[];
  readonly inFlight: Transmission[] = [];
  readonly delivered: (Transmission & { decryptedText: string })[] = [];
  readonly replayErrors: unknown[] = [];
  private sentCount = 0;

  constructor({ initiator, joiner }: ReturnType<typeof createSessions>) {
    this.parties = [joiner.clone(), initiator.clone()];
    this.send(0);
  }

  send(index: number) {
    const [sender, recipient] = index % 2 === 0 ? this.parties : [...this.parties].reverse();
    if (canEncrypt(sender.session)) {
      const text = `message ${(this.sentCount += 1)}`;
      this.inFlight.push({ text, envelope: sender.seal(text), recipient });
    }
  }

  deliver(index: number) {
    for (const transmission of this.inFlight.splice(index % this.inFlight.length, 1)) {
      const decryptedText = transmission.recipient.open(transmission.envelope);
      this.delivered.push({ ...transmission, decryptedText });
    }
  }

  drop(index: number) {
    this.inFlight.splice(index % this.inFlight.length, 1);
  }

  replay(index: number) {
    const transmission = this.delivered[index % this.delivered.length];
    if (transmission) {
      this.replayErrors.push(catchError(() => transmission.recipient.open(transmission.envelope)));
    }
  }

  restart(index: number) {
    const side = this.parties[index % 2];
    side.session = deserializeSession(serializeSession(side.session));
  }

  deliverAll() {
    while (this.inFlight.length > 0) {
      this.deliver(0);
    }
  }
}

function catchError(action: () => unknown): unknown {
  try {
    action();
    return null;
  } catch (error) {
    return error;
  }
}

const newSessions = createSessions();

function forEachConversation(actions: string[], check: (conversation: Conversation) => void) {
  const step = fc.tuple(fc.constantFrom('send', 'send', 'deliver', ...actions), fc.nat(50));
  fc.assert(
    fc.property(fc.array(step, { minLength: 15, maxLength: 40 }), (steps) => {
      const conversation = new Conversation(newSessions);
      steps.forEach(([action, index]) => conversation[action](index));
      check(conversation);
    }),
    { seed: SEED, numRuns: 15 },
  );
}

/** Tries every 32-byte secret of `session` as a message key and as a chain key. */
function canDecryptWithAnySecret(session, envelope): boolean {
  const { rootKey, keyPair, sendingChain, receivingChain, skippedKeys } = session.ratchet;
  const secrets = [session.sharedKey, rootKey, keyPair.secretKey];
  secrets.push(sendingChain.chainKey, receivingChain.chainKey);
  secrets.push(...skippedKeys.map((key) => key.messageKey));

  const frame = decodeFrame(decryptOuterLayer(session.sharedKey, envelope));
  const associatedData = concatBytes(encodeMetadata(envelope), frame.prefix);
  return secrets
    .flatMap((key) => [key, deriveMessageKey(key), deriveMessageKey(advanceChainKey(key))])
    .some((key) => !catchError(() => decryptMessage(key, frame.ciphertext, associatedData)));
}

describe('the ratchet', () => {
  it.each([
    ['reordering and simultaneous sending', ['deliver']],
    ['loss', ['drop']],
    ['duplication', ['replay']],
    ['all of these and restarts', ['deliver', 'drop', 'replay', 'restart']],
  ])('decrypts every message that arrives despite %s', (_description, actions) => {
    forEachConversation(actions, (conversation) => {
      conversation.send(0);
      conversation.deliverAll();
      conversation.send(1);
      conversation.deliverAll();

      const { delivered } = conversation;
      expect(delivered.length).toBeGreaterThanOrEqual(2);
      expect(delivered.map((item) => item.decryptedText)).toEqual(
        delivered.map(({ text }) => text),
      );
    });
  });

  it('rejects every duplicate', () => {
    forEachConversation(['replay'], (conversation) => {
      conversation.deliverAll();
      conversation.replay(0);

      for (const error of conversation.replayErrors) {
        expect(error).toBeInstanceOf(DecryptionError);
      }
    });
  });

  it("rejects the sender's own envelope", () => {
    const { sender } = createEstablishedSessions();

    expect(() => sender.open(sender.seal('reflected'))).toThrow(DecryptionError);
  });
});

describe("a device's complete current state", () => {
  it('cannot decrypt an envelope that it has sent or received', () => {
    forEachConversation(['deliver', 'restart'], (conversation) => {
      conversation.deliverAll();

      for (const { envelope } of conversation.delivered) {
        for (const side of conversation.parties) {
          expect(() => side.open(envelope)).toThrow(DecryptionError);
        }
      }
    });
  });

  it('holds no key that decrypts an envelope that it has received', () => {
    forEachConversation(['deliver', 'drop'], (conversation) => {
      conversation.send(0);
      conversation.deliverAll();

      for (const { envelope, recipient } of conversation.delivered) {
        expect(canDecryptWithAnySecret(recipient.session, envelope)).toBe(false);
      }
    });
  });

  it('does hold the key of an envelope that is still in flight', () => {
    const { sender, recipient } = createEstablishedSessions();
    recipient.open(sender.seal('received'));

    expect(canDecryptWithAnySecret(recipient.session, sender.seal('in flight'))).toBe(true);
  });

  it('holds no prekey secret after the first frame', () => {
    const { initiator, joiner } = createSessions();
    const prekey = initiator.session.prekeySecrets.slice(0, 32);

    initiator.open(joiner.seal('hello'));

    expect(initiator.session).not.toHaveProperty('prekeySecrets');
    expect(initiator.session.ratchet.keyPair.secretKey).not.toEqual(prekey);
  });

  it('stops decrypting new messages once both parties have changed their ratchet keys', () => {
    const { sender, recipient } = createEstablishedSessions();
    const compromisedCopy = recipient.clone();
    const beforeRecovery = sender.seal('exposed');
    compromisedCopy.open(beforeRecovery);
    recipient.open(beforeRecovery);

    sender.open(recipient.seal('new ratchet key'));

    expect(() => compromisedCopy.open(sender.seal('secret again'))).toThrow(DecryptionError);
  });
});

describe.each([
  [
    'a first frame',
    () => ({ sender: newSessions.joiner.clone(), recipient: newSessions.initiator }),
  ],
  ['a later frame', createEstablishedSessions],
])('one altered bit in %s', (_description, createSides) => {
  const { sender, recipient } = createSides();
  const { sharedKey } = sender.session;
  const envelope = sender.seal('intact');
  const frame = decryptOuterLayer(sharedKey, envelope);

  async function expectRejectionWithoutStateChange(altered) {
    const target = recipient.clone();
    const stateBefore = encodeHex(serializeSession(target.session));

    await expect(target.openAcrossGaps(altered)).rejects.toThrow(DecryptionError);
    expect(encodeHex(serializeSession(target.session))).toBe(stateBefore);
  }

  function forEachBit(byteCount, check) {
    const bitIndex = fc.noBias(fc.nat(8 * byteCount - 1));
    return fc.assert(fc.asyncProperty(bitIndex, check), { seed: SEED, numRuns: 50 });
  }

  it.each(['nonce', 'ciphertext'])("is rejected in the envelope's %s", async (field) => {
    const bytes = decodeBase64(envelope[field]);
    await forEachBit(bytes.length, (bitIndex) => {
      const altered = encodeBase64(flipBit(bytes, bitIndex));
      return expectRejectionWithoutStateChange({ ...envelope, [field]: altered });
    });
  });

  // The remaining tests encrypt the outer layer again, as a holder of the shared key could.
  it.each([
    ['header', 42],
    ['whole frame', frame.length],
  ])('is rejected in the %s by the inner layer alone', async (_part, byteCount) => {
    // An altered version byte is an UnsupportedVersionError.
    await forEachBit(byteCount - 1, (bitIndex) => {
      const altered = encryptOuterLayer(sharedKey, envelope, flipBit(frame, 8 + bitIndex));
      return expectRejectionWithoutStateChange(altered);
    });
  });

  it('is rejected in sentAt by the inner layer alone', async () => {
    const metadata = { ...envelope, sentAt: envelope.sentAt + 1 };

    await expectRejectionWithoutStateChange(encryptOuterLayer(sharedKey, metadata, frame));
  });

  it('does not prevent decryption of the intact envelope', () => {
    const target = recipient.clone();
    catchError(() => target.open(encryptOuterLayer(sharedKey, envelope, flipBit(frame, 4000))));

    expect(target.open(envelope)).toBe('intact');
  });
});
