import type { PairingParties } from '../model/contact';
import { MAX_LIFETIME_MS } from '../model/expiry';
import { RETRY_DELAYS_MS } from '../model/retry';
import { HAS_PARTIES } from './contactRepository';
import { deleteContactEntries } from './outboxRepository';
import type { Reader, Transaction } from './transaction';

/** By then every message that a control message can refer to has expired. */
const MAX_UNPAIR_DELAY_MS = MAX_LIFETIME_MS;

/** A removed contact whose pairing the relay still holds. */
export interface PendingUnpair {
  contactId: string;
  deviceId: string;
}

/**
 * An unpair is ready once the relay has accepted the contact's control messages. After
 * MAX_UNPAIR_DELAY_MS it no longer waits for those that have exhausted their retries.
 */
export function listReadyUnpairs(reader: Reader, identityId: string): Promise<PendingUnpair[]> {
  return reader.selectRows(
    `SELECT contact_id AS contactId, device_id AS deviceId FROM pending_unpairs
     WHERE identity_id = :identityId AND NOT EXISTS (
       SELECT 1 FROM outbox WHERE outbox.contact_id = pending_unpairs.contact_id
         AND (attempt_count <= :retryCount OR :now < removed_at + :maxDelayMs))`,
    { identityId, retryCount: RETRY_DELAYS_MS.length, maxDelayMs: MAX_UNPAIR_DELAY_MS },
  );
}

export function hasPendingUnpairs(reader: Reader, identityId: string): Promise<boolean> {
  return reader.hasRow('SELECT 1 FROM pending_unpairs WHERE identity_id = :identityId LIMIT 1', {
    identityId,
  });
}

export function findRemovedContactId(
  reader: Reader,
  parties: PairingParties,
): Promise<string | null> {
  return reader.selectValue(`SELECT contact_id FROM pending_unpairs WHERE ${HAS_PARTIES}`, parties);
}

/** Call it before the contact is deleted. */
export async function insertPendingUnpair(
  transaction: Transaction,
  contactId: string,
): Promise<void> {
  const identityIds = await transaction.selectValues<string>(
    `INSERT INTO pending_unpairs (contact_id, identity_id, device_id, removed_at)
     SELECT id, identity_id, device_id, :now FROM contacts WHERE id = :contactId
     RETURNING identity_id`,
    { contactId },
  );
  transaction.changes.recordSenders('unpairQueued', identityIds);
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
  transaction.changes.record('identityReleased');
}
