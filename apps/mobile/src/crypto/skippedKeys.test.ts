import { createEstablishedSessions, SESSION_START_TIME } from '../../test/createSessions';
import { DAY_MS } from '../model/timer';
import { LargeGapError, MAX_SKIP_PER_STEP, skipGapInSteps } from './chainGap';
import { DecryptionError } from './errors';
import { getSkippedKeyExpiry, pruneSkippedKeys } from './session';

const EXPIRY_TIME = SESSION_START_TIME + 7 * DAY_MS;

function createSkippedMessage() {
  const { sender, recipient } = createEstablishedSessions();
  const skipped = sender.seal('skipped');
  recipient.open(sender.seal('next'));
  return { recipient, skipped };
}

describe('the skip limit', () => {
  it('allows 20,000 lost messages', async () => {
    const { sender, recipient } = createEstablishedSessions();
    sender.loseMessages(20_000);

    expect(await recipient.openAcrossGaps(sender.seal('next'))).toBe('next');
  });

  it('refuses 20,001 lost messages', () => {
    const { sender, recipient } = createEstablishedSessions();
    sender.loseMessages(20_001);

    expect(() => recipient.open(sender.seal('next'))).toThrow(DecryptionError);
  });
});

describe('a large gap', () => {
  it('is not skipped in one call', () => {
    const { sender, recipient } = createEstablishedSessions();
    sender.loseMessages(MAX_SKIP_PER_STEP + 1);

    expect(() => recipient.open(sender.seal('next'))).toThrow(LargeGapError);
  });

  it('is skipped with a pause before each step', async () => {
    const gap = { chainKey: new Uint8Array(32), messageNumber: 0, until: 10 * MAX_SKIP_PER_STEP };
    const pause = jest.fn(async () => undefined);

    await skipGapInSteps(gap, pause);

    expect(pause).toHaveBeenCalledTimes(10);
  });

  it('is skipped in the previous chain and in the new chain of one envelope', async () => {
    const { sender, recipient } = createEstablishedSessions();
    recipient.open(sender.seal('received'));
    sender.loseMessages(120);
    const endOfPreviousChain = sender.seal('previous chain');
    sender.open(recipient.seal('new ratchet key'));
    sender.loseMessages(120);

    expect(await recipient.openAcrossGaps(sender.seal('new chain'))).toBe('new chain');
    expect(recipient.open(endOfPreviousChain)).toBe('previous chain');
  });
});

describe('skipped keys', () => {
  it('are stored for the newest 2,000 messages of a gap', async () => {
    const { sender, recipient } = createEstablishedSessions();
    const dropped = sender.seal('dropped');
    const oldestStored = sender.seal('oldest stored');
    sender.loseMessages(1999);

    await recipient.openAcrossGaps(sender.seal('next'));

    expect(() => recipient.open(dropped)).toThrow(DecryptionError);
    expect(recipient.open(oldestStored)).toBe('oldest stored');
  });

  it('are limited to 2,000 over several gaps', async () => {
    const { sender, recipient } = createEstablishedSessions();
    for (const gapLength of [1500, 1500]) {
      sender.loseMessages(gapLength);
      await recipient.openAcrossGaps(sender.seal('next'));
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
