// A claim is pending while the relay may have recorded it and this phone has stored no contact.
// Only the identity that made it can finish it.

import type { PairingOffer } from '../model/invitation';
import { DAY_MS } from '../model/timer';
import type { Reader, Transaction } from './transaction';

/** How long the relay keeps a claim that the initiator has not collected. */
const CLAIM_RETENTION_MS = 7 * DAY_MS;

/** `code` is the code, or the invitation's lookup ID. */
export type ClaimKey = { code: string; identityId: string };

export interface PendingClaim extends ClaimKey {
  offer: PairingOffer;
  /** The user's own. */
  nickname: string | null;
}

/** Returns the ID of the alias with a pending claim of `code`, and updates `attempted_at`. */
export function renewAliasClaim(transaction: Transaction, code: string): Promise<string | null> {
  return transaction.selectValue(
    `UPDATE pending_claims SET attempted_at = :now
     WHERE code = :code AND identity_id IN (SELECT id FROM identities WHERE is_alias)
     RETURNING identity_id`,
    { code },
  );
}

export async function listPendingClaims(
  reader: Reader,
  identityId: string,
): Promise<PendingClaim[]> {
  const rows = await reader.selectRows<Omit<PendingClaim, 'offer'> & { offer: string }>(
    `SELECT code, identity_id AS identityId, offer, nickname FROM pending_claims
     WHERE identity_id = :identityId`,
    { identityId },
  );
  return rows.map((row) => ({ ...row, offer: JSON.parse(row.offer) }));
}

export function savePendingClaim(transaction: Transaction, claim: PendingClaim): Promise<void> {
  return transaction.execute(
    `INSERT OR REPLACE INTO pending_claims (code, identity_id, offer, nickname, attempted_at)
     VALUES (:code, :identityId, :offer, :nickname, :now)`,
    { ...claim, offer: JSON.stringify(claim.offer) },
  );
}

/** With `minAgeMs`, a more recent claim is not deleted. Returns whether it was deleted. */
export async function deletePendingClaim(
  transaction: Transaction,
  { code, identityId }: ClaimKey,
  minAgeMs: number | null = null,
): Promise<boolean> {
  const isDeleted = await transaction.hasRow(
    `DELETE FROM pending_claims WHERE code = :code AND identity_id = :identityId
       AND (:minAgeMs IS NULL OR attempted_at <= :now - :minAgeMs)
     RETURNING 1`,
    { code, identityId, minAgeMs },
  );
  if (isDeleted) transaction.changes.record('identityReleased');
  return isDeleted;
}

export async function deleteExpiredClaims(transaction: Transaction): Promise<void> {
  const isDeleted = await transaction.hasRow(
    `DELETE FROM pending_claims WHERE attempted_at <= :now - ${CLAIM_RETENTION_MS} RETURNING 1`,
  );
  if (isDeleted) transaction.changes.record('identityReleased');
}
