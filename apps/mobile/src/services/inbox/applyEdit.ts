import { saveEdit } from '../../db/editRepository';
import { findMessage } from '../../db/messageQueries';
import type { Transaction } from '../../db/transaction';
import { canApplyEdit, type Edit } from '../../model/edit';
import type { MessageKey } from '../../model/message';
import { enqueueControl } from '../outbox/enqueue';

/** Confirms the edit only if this phone then holds its revision. Without a target, stores nothing. */
export async function applyEdit(
  transaction: Transaction,
  key: MessageKey,
  edit: Edit,
): Promise<void> {
  const message = await findMessage(transaction, key);
  if (message?.direction !== 'in') return;

  // The confirmation of a repeated edit can have been lost with a previous session.
  const isRepeated = edit.revision === message.revision;
  if (canApplyEdit(message, edit)) await saveEdit(transaction, key, edit);
  else if (!isRepeated) return;

  const { revision } = edit;
  await enqueueControl(transaction, key.contactId, { kind: 'editAck', targetId: key.id, revision });
}
