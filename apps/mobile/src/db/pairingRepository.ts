import type { Reader, Transaction } from './transaction';

export interface StoredCode {
  code: string;
  /** Null once the claim has been stored as a contact. */
  prekeySecrets: Uint8Array | null;
  isCancelled: 0 | 1;
}

export function listCodes(reader: Reader): Promise<StoredCode[]> {
  return reader.selectRows(
    `SELECT code, prekey_secrets AS prekeySecrets, is_cancelled AS isCancelled FROM pairing_codes
     ORDER BY rowid`,
  );
}

export function saveCode(
  transaction: Transaction,
  code: string,
  prekeySecrets: Uint8Array | null,
): Promise<void> {
  return transaction.execute(
    'INSERT OR REPLACE INTO pairing_codes (code, prekey_secrets) VALUES (:code, :prekeySecrets)',
    { code, prekeySecrets },
  );
}

export function markCodeCancelled(transaction: Transaction, code: string): Promise<void> {
  return transaction.execute('UPDATE pairing_codes SET is_cancelled = 1 WHERE code = :code', {
    code,
  });
}

export function deleteCode(transaction: Transaction, code: string): Promise<void> {
  return transaction.execute('DELETE FROM pairing_codes WHERE code = :code', { code });
}

/** An unpair is ready once the control messages queued for that device have been sent. */
export function listPendingUnpairs(
  reader: Reader,
): Promise<{ deviceId: string; isReady: 0 | 1 }[]> {
  return reader.selectRows(
    `SELECT device_id AS deviceId,
       NOT EXISTS (
         SELECT 1 FROM outbox
         WHERE outbox.contact_id = pending_unpairs.contact_id AND next_attempt_at IS NOT NULL
       ) AS isReady
     FROM pending_unpairs`,
  );
}

/** Call it before the contact is deleted. */
export async function insertPendingUnpair(
  transaction: Transaction,
  contactId: string,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO pending_unpairs (contact_id, device_id)
     SELECT id, device_id FROM contacts WHERE id = :contactId`,
    { contactId },
  );
  transaction.changes.record('unpairQueued');
}

/** Also deletes whatever is still queued for the removed contact. */
export async function deletePendingUnpair(
  transaction: Transaction,
  deviceId: string,
): Promise<void> {
  await transaction.execute(
    `DELETE FROM outbox
     WHERE contact_id IN (SELECT contact_id FROM pending_unpairs WHERE device_id = :deviceId)`,
    { deviceId },
  );
  await transaction.execute('DELETE FROM pending_unpairs WHERE device_id = :deviceId', {
    deviceId,
  });
}
