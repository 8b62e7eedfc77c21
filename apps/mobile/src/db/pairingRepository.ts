// The user's own codes and invitations. An invitation's `code` is its lookup ID.

import type { Reader, Transaction } from './transaction';

interface CodeFields {
  code: string;
  identityId: string;
  kind: 'code' | 'invitation';
  /** The user's own. */
  nickname: string | null;
  note: string | null;
  lifetimeMs: number;
  expiresAt: number;
}

export interface OpenCodeRow extends CodeFields {
  state: 'open';
  prekeySecrets: Uint8Array;
  /** Null for a code. */
  secret: string | null;
}

/** The secrets are erased when a row leaves `open`. */
export interface ClosedCodeRow extends CodeFields {
  /**
   * `cancelled`: the relay has yet to delete it. `claimed`: its contact is stored, and the claim
   * has yet to be collected on the relay. `failed`: an invitation that can no longer be used,
   * listed until it expires.
   */
  state: 'cancelled' | 'claimed' | 'failed';
}

export type CodeRow = OpenCodeRow | ClosedCodeRow;

const SELECT_CODES = `
  SELECT code, identity_id AS identityId, kind, state, prekey_secrets AS prekeySecrets, secret,
    nickname, note, lifetime_ms AS lifetimeMs, expires_at AS expiresAt
  FROM pairing_codes`;

const ERASE_SECRETS = 'prekey_secrets = NULL, secret = NULL';

export function listCodes(reader: Reader, identityId: string): Promise<CodeRow[]> {
  return reader.selectRows(`${SELECT_CODES} WHERE identity_id = :identityId ORDER BY rowid`, {
    identityId,
  });
}

/** The unexpired `open` and `failed` rows of every identity, newest first. */
export function listWaitingCodes(reader: Reader, kind: CodeRow['kind']): Promise<CodeRow[]> {
  return reader.selectRows(
    `${SELECT_CODES} WHERE kind = :kind AND state IN ('open', 'failed') AND expires_at > :now
     ORDER BY rowid DESC`,
    { kind },
  );
}

export function findCode(reader: Reader, code: string): Promise<CodeRow | null> {
  return reader.selectRow(`${SELECT_CODES} WHERE code = :code`, { code });
}

/** True while the contact that claimed `code` has sent no frame. */
export function isAwaitingFirstFrame(reader: Reader, code: string): Promise<boolean> {
  return reader.hasRow(
    `SELECT 1 FROM pairing_codes JOIN sessions USING (contact_id)
     WHERE code = :code AND NOT can_encrypt`,
    { code },
  );
}

async function executeCodeChange(
  transaction: Transaction,
  ...statement: Parameters<Transaction['execute']>
): Promise<void> {
  await transaction.execute(...statement);
  transaction.changes.record('codeChanged');
}

export function insertCode(
  transaction: Transaction,
  row: Omit<OpenCodeRow, 'state' | 'note'>,
): Promise<void> {
  return executeCodeChange(
    transaction,
    `INSERT OR REPLACE INTO pairing_codes
       (code, identity_id, kind, prekey_secrets, secret, nickname, lifetime_ms, expires_at)
     VALUES
       (:code, :identityId, :kind, :prekeySecrets, :secret, :nickname, :lifetimeMs, :expiresAt)`,
    row,
  );
}

export function setCodeNote(
  transaction: Transaction,
  code: string,
  note: string | null,
): Promise<void> {
  const sql = 'UPDATE pairing_codes SET note = :note WHERE code = :code';
  return executeCodeChange(transaction, sql, { code, note });
}

/** Skips an expired code, because a claim that was made before its expiry still pairs. */
export function markCodeCancelled(transaction: Transaction, code: string): Promise<void> {
  return executeCodeChange(
    transaction,
    `UPDATE pairing_codes SET state = 'cancelled', ${ERASE_SECRETS}, note = NULL
     WHERE code = :code AND state != 'claimed' AND expires_at > :now`,
    { code },
  );
}

export function markCodeClaimed(
  transaction: Transaction,
  code: string,
  contactId: string,
): Promise<void> {
  return executeCodeChange(
    transaction,
    `UPDATE pairing_codes SET state = 'claimed', ${ERASE_SECRETS}, note = NULL,
       contact_id = :contactId
     WHERE code = :code`,
    { code, contactId },
  );
}

export function markCodeFailed(transaction: Transaction, code: string): Promise<void> {
  return executeCodeChange(
    transaction,
    `UPDATE pairing_codes SET state = 'failed', ${ERASE_SECRETS}
     WHERE code = :code AND state = 'open'`,
    { code },
  );
}

export async function deleteCode(transaction: Transaction, code: string): Promise<void> {
  await executeCodeChange(transaction, 'DELETE FROM pairing_codes WHERE code = :code', { code });
  transaction.changes.record('identityReleased');
}
