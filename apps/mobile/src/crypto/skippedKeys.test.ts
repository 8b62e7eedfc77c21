import { createEstablishedSessions, SESSION_START_TIME } from '../../test/createSessions';
import { DAY_MS } from '../model/timer';
import { DecryptionError } from './errors';
import { deriveSendingKey } from './ratchet';
import { getSkippedKeyExpiry, pruneSkippedKeys } from './session';

const EXPIRY_TIME = SESSION_START_TIME + 7 * DAY_MS;

function loseMessages(sender, count) {
  for (let index = 0; index < count; index += 1) {
    sender.session = { ...sender.session, ratchet: deriveSendingKey(sender.session.ratchet).state };
  }
}

function createSkippedMessage() {
  const { sender, recipient } = createEstablishedSessions();
  const skipped = sender.seal('skipped');
  recipient.open(sender.seal('next'));
  return { recipient, skipped };
}

describe('the skip limit', () => {
  it('allows 20,000 lost messages', () => {
    const { sender, recipient } = createEstablishedSessions();
    loseMessages(sender, 20_000);

    expect(recipient.open(sender.seal('next'))).toBe('next');
  });

  it('refuses 20,001 lost messages', () => {
    const { sender, recipient } = createEstablishedSessions();
    loseMessages(sender, 20_001);

    expect(() => recipient.open(sender.seal('next'))).toThrow(DecryptionError);
  });
});

describe('skipped keys', () => {
  it('are stored for the newest 2,000 messages of a gap', () => {
    const { sender, recipient } = createEstablishedSessions();
    const dropped = sender.seal('dropped');
    const oldestStored = sender.seal('oldest stored');
    loseMessages(sender, 1999);

    recipient.open(sender.seal('next'));

    expect(() => recipient.open(dropped)).toThrow(DecryptionError);
    expect(recipient.open(oldestStored)).toBe('oldest stored');
  });

  it('are limited to 2,000 over several gaps', () => {
    const { sender, recipient } = createEstablishedSessions();
    for (const gapLength of [1500, 1500]) {
      loseMessages(sender, gapLength);
      recipient.open(sender.seal('next'));
    }

    expect(recipient.session.ratchet.skippedKeys).toHaveLength(2000);
  });

  it('decrypt a message for just under 7 days', () => {
    const { recipient, skipped } = createSkippedMessage();

    expect(recipient.open(skipped, EXPIRY_TIME - 1)).toBe('skipped');
  });

  it('do not decrypt a message after 7 days', () => {
    const { recipient, skipped } = createSkippedMessage();

    expect(() => recipient.open(skipped, EXPIRY_TIME)).toThrow(DecryptionError);
  });

  it('are erased by pruning at their reported expiry', () => {
    const { session } = createSkippedMessage().recipient;

    expect(getSkippedKeyExpiry(session)).toBe(EXPIRY_TIME);
    expect(getSkippedKeyExpiry(pruneSkippedKeys(session, EXPIRY_TIME))).toBeNull();
  });

  it('leave the session unchanged when pruned earlier', () => {
    const { session } = createSkippedMessage().recipient;

    expect(pruneSkippedKeys(session, EXPIRY_TIME - 1)).toBe(session);
  });
});
