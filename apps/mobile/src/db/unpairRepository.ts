import { RETRY_DELAYS_MS } from '../model/retry';
import { TIMER_DURATIONS_MS } from '../model/timer';
import { deleteContactEntries } from './outboxRepository';
import type { Reader, Transaction } from './transaction';

/** By then every message that a control message can refer to has expired. */
const MAX_UNPAIR_DELAY_MS = TIMER_DURATIONS_MS['7d'];

/** A removed contact whose pairing the relay still holds. */
export interface PendingUnpair {
  contactId: string;
  deviceId: string;
}

/**
 * An unpair is ready once the relay has accepted the contact's control messages. After
 * MAX_UNPAIR_DELAY_MS it no longer waits for those that have used their retries.
 */
export function listReadyUnpairs(reader: Reader): Promise<PendingUnpair[]> {
  return reader.selectRows(
    `SELECT contact_id AS contactId, device_id AS deviceId FROM pending_unpairs
     WHERE NOT EXISTS (
       SELECT 1 FROM outbox WHERE outbox.contact_id = pending_unpairs.contact_id
         AND (attempt_count <= :retryCount OR :now < removed_at + :maxDelayMs))`,
    { retryCount: RETRY_DELAYS_MS.length, maxDelayMs: MAX_UNPAIR_DELAY_MS },
  );
}

export async function hasPendingUnpairs(reader: Reader): Promise<boolean> {
  return (await reader.selectRow('SELECT 1 FROM pending_unpairs LIMIT 1')) !== null;
}

export function findRemovedContactId(reader: Reader, deviceId: string): Promise<string | null> {
  return reader.selectValue('SELECT contact_id FROM pending_unpairs WHERE device_id = :deviceId', {
    deviceId,
  });
}

/** Call it before the contact is deleted. */
export async function insertPendingUnpair(
  transaction: Transaction,
  contactId: string,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO pending_unpairs (contact_id, device_id, removed_at)
     SELECT id, device_id, :now FROM contacts WHERE id = :contactId`,
    { contactId },
  );
  transaction.changes.record('unpairQueued');
}

/** Also deletes whatever is still queued for the removed contact. */
export async function deletePendingUnpair(
  transaction: Transaction,
  contactId: string,
): Promise<void> {
  await deleteContactEntries(transaction, contactId);
  await transaction.execute('DELETE FROM pending_unpairs WHERE contact_id = :contactId', {
    contactId,
  });
}
