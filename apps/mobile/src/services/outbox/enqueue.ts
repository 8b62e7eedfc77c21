import { allocateSenderSeq } from '../../db/contactRepository';
import { listDeliveredPendingEditIds } from '../../db/editRepository';
import { findLatestSentAt } from '../../db/messageQueries';
import { setMessageTimes } from '../../db/messageRepository';
import {
  deleteMessageEntry,
  deleteOutboxEntry,
  insertOutboxEntry,
  listControlEntries,
} from '../../db/outboxRepository';
import type { Reader, Transaction } from '../../db/transaction';
import { computeExpiresAt } from '../../model/expiry';
import type { Message, MessageKey, Reaction } from '../../model/message';
import {
  deserializeControl,
  MAX_RECEIPT_IDS,
  serializeControl,
  type Control,
} from '../envelopes/payloads';

/**
 * Later than every message of the conversation, so that a reply sorts after its original. It can be
 * in the future, so timers count from the current time instead.
 */
export async function allocateSentAt(reader: Reader, contactId: string): Promise<number> {
  const latestSentAt = (await findLatestSentAt(reader, contactId)) ?? 0;
  return Math.max(reader.now, latestSentAt + 1);
}

export function enqueueMessage(transaction: Transaction, key: MessageKey): Promise<void> {
  return insertOutboxEntry(transaction, key.contactId, { kind: 'message', messageId: key.id });
}

/** Discards the unsent envelope, if any. The new entry is sealed with the current body. */
export async function replaceMessageEntry(
  transaction: Transaction,
  key: MessageKey,
): Promise<void> {
  await deleteMessageEntry(transaction, key);
  await enqueueMessage(transaction, key);
}

/** Sends the pending edits of delivered messages again: all of them, or those among `ids`. */
export async function repeatPendingEdits(
  transaction: Transaction,
  contactId: string,
  ids?: readonly string[],
): Promise<void> {
  for (const id of await listDeliveredPendingEditIds(transaction, contactId)) {
    if (!ids || ids.includes(id)) await replaceMessageEntry(transaction, { contactId, id });
  }
}

/** Gives the message a new `sentAt`, deadline and envelope. */
export async function requeueMessage(transaction: Transaction, message: Message): Promise<void> {
  const sentAt = await allocateSentAt(transaction, message.contactId);
  const expiresAt = computeExpiresAt(message.timer, transaction.now);
  await setMessageTimes(transaction, message, { sentAt, expiresAt });
  await repeatMessage(transaction, message);
}

/** Gives the message a new envelope. Its ID stays, so the peer can deduplicate. */
export async function repeatMessage(transaction: Transaction, message: Message): Promise<void> {
  await replaceMessageEntry(transaction, message);
  // The peer can have lost the reaction with the message.
  if (message.ownReaction) await enqueueReaction(transaction, message, message.ownReaction);
}

export function enqueueControl(
  transaction: Transaction,
  contactId: string,
  control: Control,
): Promise<void> {
  const content = { kind: 'control', control: serializeControl(control) } as const;
  const changeKind = control.kind === 'delivered' ? 'deliveredReceiptQueued' : 'outboxEntryQueued';
  return insertOutboxEntry(transaction, contactId, content, changeKind);
}

export async function enqueueReceipts(
  transaction: Transaction,
  contactId: string,
  receipt: Extract<Control, { ids: string[] }>,
): Promise<void> {
  if (receipt.kind === 'read' && receipt.ids.length > 0) {
    await cancelDeliveredReceipts(transaction, contactId, new Set(receipt.ids));
  }
  for (let index = 0; index < receipt.ids.length; index += MAX_RECEIPT_IDS) {
    const ids = receipt.ids.slice(index, index + MAX_RECEIPT_IDS);
    await enqueueControl(transaction, contactId, { ...receipt, ids });
  }
}

/** `read` implies `delivered`, so an unsent receipt for these messages alone is not needed. */
async function cancelDeliveredReceipts(
  transaction: Transaction,
  contactId: string,
  readIds: Set<string>,
): Promise<void> {
  for (const entry of await listControlEntries(transaction, contactId)) {
    if (entry.state !== 'queued') continue;
    const control = deserializeControl(entry.control);
    if (control.kind === 'delivered' && control.ids.every((id) => readIds.has(id))) {
      await deleteOutboxEntry(transaction, entry.position);
    }
  }
}

/** Unlike other control messages, a queued reaction is deleted with its target. */
export async function enqueueReaction(
  transaction: Transaction,
  { contactId, id, direction }: Message,
  reaction: Reaction | null,
): Promise<void> {
  const senderSeq = await allocateSenderSeq(transaction, contactId);
  const control = serializeControl({
    kind: 'reaction',
    targetId: id,
    reaction,
    senderSeq,
    isOwnTarget: direction === 'out',
  });
  await insertOutboxEntry(transaction, contactId, { kind: 'reaction', messageId: id, control });
}
