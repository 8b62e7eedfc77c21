import type { PairingParties } from '../model/contact';
import { HAS_PARTIES } from './contactRepository';
import type { Reader, Transaction } from './transaction';

export interface StoredSession {
  state: Uint8Array;
  canEncrypt: boolean;
  skippedKeysExpireAt: number | null;
}

export function findSessionState(reader: Reader, contactId: string): Promise<Uint8Array | null> {
  return reader.selectValue('SELECT state FROM sessions WHERE contact_id = :contactId', {
    contactId,
  });
}

/** The contact whose session this identity, as a joiner, created from that prekey bundle. */
export function findContactIdByBundle(
  reader: Reader,
  parties: PairingParties,
  bundleHash: string,
): Promise<string | null> {
  return reader.selectValue(
    `SELECT id FROM contacts JOIN sessions ON contact_id = id
     WHERE ${HAS_PARTIES} AND bundle_hash = :bundleHash`,
    { ...parties, bundleHash },
  );
}

export function listContactIdsWithExpiredKeys(reader: Reader): Promise<string[]> {
  return reader.selectValues(
    'SELECT contact_id FROM sessions WHERE skipped_keys_expire_at <= :now',
  );
}

export function upsertSession(
  transaction: Transaction,
  contactId: string,
  session: StoredSession,
): Promise<void> {
  return transaction.execute(
    `INSERT INTO sessions (contact_id, can_encrypt, skipped_keys_expire_at, state)
     VALUES (:contactId, :canEncrypt, :skippedKeysExpireAt, :state)
     ON CONFLICT (contact_id) DO UPDATE SET can_encrypt = excluded.can_encrypt,
       skipped_keys_expire_at = excluded.skipped_keys_expire_at, state = excluded.state`,
    { ...session, contactId },
  );
}

export async function activateSession(transaction: Transaction, contactId: string): Promise<void> {
  const identityIds = await transaction.selectValues<string>(
    `UPDATE sessions SET can_encrypt = 1 WHERE contact_id = :contactId
     RETURNING (SELECT identity_id FROM contacts WHERE id = :contactId)`,
    { contactId },
  );
  transaction.changes.recordSenders('sessionActivated', identityIds);
}

export function setBundleHash(
  transaction: Transaction,
  contactId: string,
  bundleHash: string | null,
): Promise<void> {
  return transaction.execute(
    'UPDATE sessions SET bundle_hash = :bundleHash WHERE contact_id = :contactId',
    { bundleHash, contactId },
  );
}
