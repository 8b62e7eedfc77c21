import type { MessageKey } from '../model/message';
import { DAY_MS } from '../model/timer';
import type { Reader, Transaction } from './transaction';

/** A sender can resend for 7 days, and the relay can then hold the envelope for 7 more. */
const TOMBSTONE_LIFETIME_MS = 15 * DAY_MS;

/** Records incoming message IDs that must not be stored again. */
export async function insertTombstones(
  transaction: Transaction,
  contactId: string,
  messageIds: readonly string[],
): Promise<void> {
  if (messageIds.length === 0) return;
  await transaction.execute(
    `INSERT OR REPLACE INTO tombstones
     SELECT :contactId, value, :expiresAt FROM json_each(:messageIds)`,
    { contactId, expiresAt: transaction.now + TOMBSTONE_LIFETIME_MS, messageIds },
  );
}

export function hasTombstone(reader: Reader, key: MessageKey): Promise<boolean> {
  return reader.hasRow(
    'SELECT 1 FROM tombstones WHERE contact_id = :contactId AND message_id = :id',
    { ...key },
  );
}

export function deleteExpiredTombstones(transaction: Transaction): Promise<void> {
  return transaction.execute('DELETE FROM tombstones WHERE expires_at <= :now');
}
