import { DRAFT_LIFETIME_MS } from '../model/contact';
import { MAX_CLOCK_SKEW_MS, UNFINISHED_LIFETIME_MS } from '../model/expiry';
import type { Message, MessageKey } from '../model/message';
import { TIMER_DURATIONS_MS } from '../model/timer';
import { makeEntriesDue } from './outboxRepository';
import type { Reader, Transaction } from './transaction';

export type ExpiredMessage = MessageKey &
  Pick<Message, 'direction' | 'status' | 'sentAt' | 'senderSeq'>;

export function listExpiredMessages(reader: Reader, limit: number): Promise<ExpiredMessage[]> {
  return reader.selectRows(
    `SELECT contact_id AS contactId, id, direction, status, sent_at AS sentAt,
       sender_seq AS senderSeq
     FROM messages WHERE expires_at <= :now ORDER BY expires_at LIMIT :limit`,
    { limit },
  );
}

export function listExpiredContactIds(reader: Reader): Promise<string[]> {
  return reader.selectValues('SELECT id FROM contacts WHERE pairing_expires_at <= :now');
}

/** After a backward correction, a pairing that queries omitted as expired can be live again. */
export async function recordPairingDeadlineChanges(transaction: Transaction): Promise<void> {
  const contactIds = await transaction.selectValues<string>(
    'SELECT id FROM contacts WHERE pairing_expires_at IS NOT NULL',
  );
  contactIds.forEach((id) => transaction.changes.recordContact('contactSaved', id));
}

/**
 * The earliest deadline of any message, or of a pairing after `pairingsAfter`. It can be in the
 * past.
 */
export function findNextDeadline(reader: Reader, pairingsAfter = -1): Promise<number | null> {
  return reader.selectValue(
    `SELECT MIN(deadline) FROM (
       SELECT MIN(expires_at) AS deadline FROM messages
       UNION ALL
       SELECT MIN(pairing_expires_at) FROM contacts WHERE pairing_expires_at > :pairingsAfter)`,
    { pairingsAfter },
  );
}

/**
 * After the clock has been corrected backwards by `deltaMs`, moves back the timestamps that it
 * wrote while it was fast, with their deadlines. Returns the pairings whose deadline moved.
 */
export async function shiftFutureTimestamps(
  transaction: Transaction,
  deltaMs: number,
): Promise<{ contactId: string; expiresAt: number }[]> {
  const sentMessages = await transaction.selectRows<MessageKey>(
    `UPDATE messages SET sent_at = sent_at - :deltaMs, expires_at = expires_at - :deltaMs
     WHERE sent_at > :now + :maxSkewMs RETURNING contact_id AS contactId, id`,
    { deltaMs, maxSkewMs: MAX_CLOCK_SKEW_MS },
  );
  const readMessages = await transaction.selectRows<MessageKey>(
    `UPDATE messages SET read_at = read_at - :deltaMs,
       expires_at = CASE timer
         WHEN 'afterRead' THEN MIN(expires_at, read_at - :deltaMs + :countdownMs)
         ELSE expires_at END
     WHERE read_at > :now RETURNING contact_id AS contactId, id`,
    { deltaMs, countdownMs: TIMER_DURATIONS_MS.afterRead },
  );
  const openedMessages = await transaction.selectRows<MessageKey>(
    `UPDATE messages SET opened_at = opened_at - :deltaMs, finished_at = finished_at - :deltaMs,
       expires_at = CASE timer
         WHEN 'afterRead' THEN MIN(expires_at, opened_at - :deltaMs + :lifetimeMs)
         ELSE expires_at END
     WHERE opened_at > :now RETURNING contact_id AS contactId, id`,
    { deltaMs, lifetimeMs: UNFINISHED_LIFETIME_MS },
  );
  for (const { contactId, id } of [...sentMessages, ...readMessages, ...openedMessages]) {
    transaction.changes.recordMessages('messageSaved', contactId, [id]);
  }
  await makeEntriesDue(transaction);
  await transaction.execute(
    `UPDATE contacts SET draft_expires_at = draft_expires_at - :deltaMs
     WHERE draft_expires_at > :now + :lifetimeMs`,
    { deltaMs, lifetimeMs: DRAFT_LIFETIME_MS },
  );

  const activeContactIds = await transaction.selectValues<string>(
    'UPDATE contacts SET last_activity_at = :now WHERE last_activity_at > :now RETURNING id',
  );
  const pairings = await transaction.selectRows<{ contactId: string; expiresAt: number }>(
    `UPDATE contacts SET pairing_expires_at = pairing_expires_at - :deltaMs,
       pairing_expiry_set_at = pairing_expiry_set_at - :deltaMs
     WHERE pairing_expiry_set_at > :now
     RETURNING id AS contactId, pairing_expires_at AS expiresAt`,
    { deltaMs },
  );
  for (const contactId of [...activeContactIds, ...pairings.map((row) => row.contactId)]) {
    transaction.changes.recordContact('contactSaved', contactId);
  }
  return pairings;
}

/** Clamps the deadline of each of the contact's stored messages to `expiresAt`. */
export async function limitMessageDeadlines(
  transaction: Transaction,
  contactId: string,
  expiresAt: number,
): Promise<void> {
  const ids = await transaction.selectValues<string>(
    `UPDATE messages SET expires_at = :expiresAt
     WHERE contact_id = :contactId AND expires_at > :expiresAt RETURNING id`,
    { contactId, expiresAt },
  );
  transaction.changes.recordMessages('messageSaved', contactId, ids);
}
