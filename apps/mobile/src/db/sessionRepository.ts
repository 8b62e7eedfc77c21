import type { Reader, Transaction } from './transaction';

export interface StoredSession {
  sharedKey: Uint8Array;
  bundleHash: string | null;
  state: Uint8Array;
}

interface SessionState {
  state: Uint8Array;
  canEncrypt: boolean;
}

export function findSession(reader: Reader, contactId: string): Promise<StoredSession | null> {
  return reader.selectRow(
    `SELECT shared_key AS sharedKey, bundle_hash AS bundleHash, state FROM sessions
     WHERE contact_id = ?`,
    [contactId],
  );
}

export function listSessionContactIds(reader: Reader): Promise<string[]> {
  return reader.selectValues('SELECT contact_id FROM sessions');
}

export async function replaceSession(
  transaction: Transaction,
  contactId: string,
  session: StoredSession & SessionState,
): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO sessions (contact_id, shared_key, bundle_hash, can_encrypt, state)
     VALUES (?, ?, ?, ?, ?)`,
    [contactId, session.sharedKey, session.bundleHash, Number(session.canEncrypt), session.state],
  );
}

export async function updateSessionState(
  transaction: Transaction,
  contactId: string,
  { state, canEncrypt }: SessionState,
): Promise<void> {
  await transaction.execute('UPDATE sessions SET state = ?, can_encrypt = ? WHERE contact_id = ?', [
    state,
    Number(canEncrypt),
    contactId,
  ]);
}
