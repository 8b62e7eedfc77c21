import type { Edit } from '../model/edit';
import type { MessageKey } from '../model/message';
import { recordQuoteChanges, updateMessages } from './messageRepository';
import type { Reader, Transaction } from './transaction';

/** Overwrites the body, and keeps no earlier one. An outgoing edit awaits its confirmation. */
export async function saveEdit(
  transaction: Transaction,
  { contactId, id }: MessageKey,
  { revision, body }: Edit,
): Promise<void> {
  await updateMessages(transaction, contactId, [id], {
    set: `body = :body, revision = :revision, is_edit_pending = (direction = 'out')`,
    parameters: { body, revision },
  });
  await recordQuoteChanges(transaction, contactId, [id]);
}

/** Ignores the confirmation of any revision but the latest. */
export async function confirmEdit(
  transaction: Transaction,
  { contactId, id }: MessageKey,
  revision: number,
): Promise<void> {
  await updateMessages(transaction, contactId, [id], {
    set: 'is_edit_pending = 0',
    where: 'is_edit_pending AND revision = :revision',
    parameters: { revision },
  });
}

/** The messages with a pending edit that the peer is known to have. */
export function listDeliveredPendingEditIds(reader: Reader, contactId: string): Promise<string[]> {
  return reader.selectValues(
    `SELECT id FROM messages INDEXED BY messages_with_pending_edit
     WHERE contact_id = :contactId AND is_edit_pending AND status IN ('delivered', 'read')`,
    { contactId },
  );
}
