import { recordPairingDeadlineChanges, shiftFutureTimestamps } from '../../db/expiryRepository';
import { findMessage, listMessagesBefore } from '../../db/messageQueries';
import { setMessageTimes } from '../../db/messageRepository';
import { listUnsealedMessageKeys } from '../../db/outboxRepository';
import type { Transaction } from '../../db/transaction';
import type { ServiceContext } from '../context';
import { enqueueControl } from '../outbox/enqueue';

/**
 * Sets the clock to the relay's time. A fast clock is set inside the transaction that shifts its
 * timestamps back, so no commit sees one change without the other.
 */
export async function correctClock(
  {
    clock,
    database,
    events,
    platform,
  }: Pick<ServiceContext, 'clock' | 'database' | 'events' | 'platform'>,
  serverTime: number,
): Promise<void> {
  if (clock.measureCorrection(serverTime) >= 0) {
    return events.emit('clockCorrected', { deltaMs: clock.correct(serverTime) });
  }

  const receivedAt = platform.clock.getMonotonicTime();
  const deltaMs = await database.write(async (transaction) => {
    const now = Math.floor(serverTime + platform.clock.getMonotonicTime() - receivedAt);
    const fastSince = Math.min(now, clock.getEarliestFastTime(-clock.measureCorrection(now)));
    const deltaMs = clock.correct(now);
    transaction.now = clock.getTime();
    if (deltaMs < 0) await shiftTimestampsBack(transaction, -deltaMs, fastSince);
    return deltaMs;
  });
  events.emit('clockCorrected', { deltaMs });
}

/** Keeps the correction from extending the lifetimes that the fast clock started. */
async function shiftTimestampsBack(
  transaction: Transaction,
  leadMs: number,
  fastSince: number,
): Promise<void> {
  await restampUnsealedMessages(transaction, leadMs, fastSince);
  for (const { contactId, expiresAt } of await shiftFutureTimestamps(transaction, leadMs)) {
    await enqueueControl(transaction, contactId, { kind: 'connectionExpiry', expiresAt });
  }
  await recordPairingDeadlineChanges(transaction);
}

/** Preserves the order of the messages. */
async function restampUnsealedMessages(
  transaction: Transaction,
  leadMs: number,
  fastSince: number,
): Promise<void> {
  for (const key of await listUnsealedMessageKeys(transaction, fastSince)) {
    const message = await findMessage(transaction, key);
    if (!message) continue;
    const [previousMessage] = await listMessagesBefore(transaction, key.contactId, message, 1);
    await setMessageTimes(transaction, key, {
      sentAt: Math.max(message.sentAt - leadMs, (previousMessage?.sentAt ?? 0) + 1),
      expiresAt: message.expiresAt - leadMs,
    });
  }
}
