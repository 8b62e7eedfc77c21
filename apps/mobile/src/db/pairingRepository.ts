import type { Reader, Transaction } from './transaction';

export interface StoredCode {
  code: string;
  /** Null once the claim has been stored as a contact. */
  prekeySecrets: Uint8Array | null;
  isCancelled: 0 | 1;
}

export function listCodes(reader: Reader, identityId: string): Promise<StoredCode[]> {
  return reader.selectRows(
    `SELECT code, prekey_secrets AS prekeySecrets, is_cancelled AS isCancelled FROM pairing_codes
     WHERE identity_id = :identityId ORDER BY rowid`,
    { identityId },
  );
}

export function findCodeIdentityId(reader: Reader, code: string): Promise<string | null> {
  return reader.selectValue('SELECT identity_id FROM pairing_codes WHERE code = :code', { code });
}

export function saveCode(
  transaction: Transaction,
  identityId: string,
  code: string,
  prekeySecrets: Uint8Array | null,
): Promise<void> {
  return transaction.execute(
    `INSERT OR REPLACE INTO pairing_codes (code, identity_id, prekey_secrets)
     VALUES (:code, :identityId, :prekeySecrets)`,
    { code, identityId, prekeySecrets },
  );
}

export function markCodeCancelled(transaction: Transaction, code: string): Promise<void> {
  return transaction.execute('UPDATE pairing_codes SET is_cancelled = 1 WHERE code = :code', {
    code,
  });
}

export async function deleteCode(transaction: Transaction, code: string): Promise<void> {
  await transaction.execute('DELETE FROM pairing_codes WHERE code = :code', { code });
  transaction.changes.record('identityReleased');
}
