// A claim is pending while the relay may have recorded it and this phone has stored no contact.
// Only the identity that made it can repeat it.

import { CODE_LIFETIME_MS } from '../model/pairingCode';
import type { Reader, Transaction } from './transaction';

export type ClaimKey = { code: string; identityId: string };

export function findClaimingAliasId(reader: Reader, code: string): Promise<string | null> {
  return reader.selectValue(
    `SELECT identity_id FROM pending_claims JOIN identities ON id = identity_id
     WHERE code = :code AND is_alias AND expires_at > :now`,
    { code },
  );
}

export function savePendingClaim(transaction: Transaction, key: ClaimKey): Promise<void> {
  return transaction.execute(
    `INSERT OR REPLACE INTO pending_claims (code, identity_id, expires_at)
     VALUES (:code, :identityId, :now + ${CODE_LIFETIME_MS})`,
    key,
  );
}

export async function deletePendingClaim(transaction: Transaction, key: ClaimKey): Promise<void> {
  await transaction.execute(
    'DELETE FROM pending_claims WHERE code = :code AND identity_id = :identityId',
    key,
  );
  transaction.changes.record('identityReleased');
}

export async function deleteExpiredClaims(transaction: Transaction): Promise<void> {
  const row = await transaction.selectRow(
    'DELETE FROM pending_claims WHERE expires_at <= :now RETURNING 1',
  );
  if (row) transaction.changes.record('identityReleased');
}
