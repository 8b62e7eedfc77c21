import { saveEarlyReaction } from '../../db/earlyReactionRepository';
import { findMessage } from '../../db/messageQueries';
import { setPeerReaction } from '../../db/messageRepository';
import { hasTombstone } from '../../db/tombstoneRepository';
import type { Transaction } from '../../db/transaction';
import type { Control } from '../envelopes/payloads';

/**
 * A reaction to the peer's own message can arrive before that message, and is stored until then.
 */
export async function applyReaction(
  transaction: Transaction,
  contactId: string,
  control: Extract<Control, { kind: 'reaction' }>,
): Promise<void> {
  const key = { contactId, id: control.targetId };
  if (await findMessage(transaction, key)) {
    await setPeerReaction(transaction, key, control.reaction, control.senderSeq);
  } else if (control.isOwnTarget && !(await hasTombstone(transaction, key))) {
    await saveEarlyReaction(transaction, key, control);
  }
}
