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
