// The columns of a contact's row that only pairing reads and writes.

import { IS_PAIRING_LIVE } from './contactRepository';
import type { Reader, Transaction } from './transaction';

/** The contacts of `identityId` whose pairing has neither expired nor been marked as ended. */
export function listPairedContacts(
  reader: Reader,
  identityId: string,
): Promise<{ id: string; deviceId: string }[]> {
  return reader.selectRows(
    `SELECT id, device_id AS deviceId FROM contacts
     WHERE identity_id = :identityId AND NOT has_ended AND ${IS_PAIRING_LIVE}`,
    { identityId },
  );
}

/** The joiner of an invitation sends its nickname inside the session. */
export function markContactInvited(
  transaction: Transaction,
  contactId: string,
  note: string | null,
): Promise<void> {
  return transaction.execute(
    `UPDATE contacts SET awaits_nickname = 1, local_name = COALESCE(local_name, :note)
     WHERE id = :contactId`,
    { contactId, note },
  );
}

/** Applies once per invitation, so that a contact cannot rename itself later. */
export async function setAwaitedNickname(
  transaction: Transaction,
  contactId: string,
  nickname: string | null,
): Promise<void> {
  await transaction.execute(
    `UPDATE contacts SET nickname = :nickname, awaits_nickname = 0
     WHERE id = :contactId AND awaits_nickname`,
    { contactId, nickname },
  );
  transaction.changes.recordContact('contactSaved', contactId);
}
