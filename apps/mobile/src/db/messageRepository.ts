import { UNFINISHED_LIFETIME_MS } from '../model/expiry';
import type { Message, MessageKey, MessageStatus, Reaction } from '../model/message';
import { TIMER_DURATIONS_MS } from '../model/timer';
import { insertTombstones } from './tombstoneRepository';
import { listReplyIds } from './messageQueries';
import { inList, type SqlParameters } from './namedParameters';
import type { Transaction } from './transaction';

export type NewMessage = Omit<
  Message,
  | 'media'
  | 'quote'
  | 'ownReaction'
  | 'peerReaction'
  | 'readAt'
  | 'bodyByteCount'
  | 'revision'
  | 'isEditPending'
  | 'resumeFraction'
  | 'hasOpenFailed'
>;

/** The statuses from which an outgoing message can reach each status. */
const PRECEDING_STATUSES: Record<MessageStatus, MessageStatus[]> = {
  pending: ['failed'],
  failed: ['pending'],
  sent: ['pending', 'failed'],
  delivered: ['pending', 'failed', 'sent'],
  read: ['pending', 'failed', 'sent', 'delivered'],
};

/** Returns the IDs of the rows that were updated. */
export async function updateMessages(
  transaction: Transaction,
  contactId: string,
  ids: readonly string[],
  update: { set: string; where?: string; parameters?: SqlParameters },
): Promise<string[]> {
  const updatedIds = await transaction.selectValues<string>(
    `UPDATE messages SET ${update.set}
     WHERE ${update.where ?? 'TRUE'}
       AND contact_id = :contactId AND id ${inList(':ids')} AND expires_at > :now
     RETURNING id`,
    { ...update.parameters, contactId, ids },
  );
  transaction.changes.recordMessages('messageSaved', contactId, updatedIds);
  return updatedIds;
}

/** A reply's quote is read from its original, so the reply changes with it. */
export async function recordQuoteChanges(
  transaction: Transaction,
  contactId: string,
  originalIds: readonly string[],
): Promise<void> {
  transaction.changes.recordMessages(
    'messageSaved',
    contactId,
    await listReplyIds(transaction, contactId, originalIds),
  );
}

/** Returns false, and changes nothing, if the conversation already has a message with this ID. */
export async function insertMessage(
  transaction: Transaction,
  message: NewMessage,
): Promise<boolean> {
  const insertedIds = await transaction.selectValues<string>(
    `INSERT INTO messages (contact_id, id, direction, kind, body, notice, reply_to_id, sent_at,
       sender_seq, status, timer, expires_at)
     VALUES (:contactId, :id, :direction, :kind, :body, :notice, :replyToId, :sentAt,
       :senderSeq, :status, :timer, :expiresAt)
     ON CONFLICT DO NOTHING RETURNING id`,
    message,
  );
  transaction.changes.recordMessages('messageSaved', message.contactId, insertedIds);
  return insertedIds.length > 0;
}

/** Also deletes the messages' media and outbox entries. Returns the IDs that existed. */
export async function deleteMessages(
  transaction: Transaction,
  contactId: string,
  ids: readonly string[],
): Promise<string[]> {
  const rows = await transaction.selectRows<Pick<Message, 'id' | 'direction'>>(
    `DELETE FROM messages WHERE contact_id = :contactId AND id ${inList(':ids')}
     RETURNING id, direction`,
    { contactId, ids },
  );
  if (rows.length === 0) return [];

  const deletedIds = rows.map((row) => row.id);
  const incomingIds = rows.filter((row) => row.direction === 'in').map((row) => row.id);
  await insertTombstones(transaction, contactId, incomingIds);
  await recordQuoteChanges(transaction, contactId, deletedIds);
  transaction.changes.recordMessages('messageDeleted', contactId, deletedIds);
  return deletedIds;
}

/** Skips any message whose current status is not in `PRECEDING_STATUSES[status]`. */
export function setOutgoingStatus(
  transaction: Transaction,
  contactId: string,
  ids: readonly string[],
  status: MessageStatus,
): Promise<string[]> {
  return updateMessages(transaction, contactId, ids, {
    set: 'status = :status',
    where: `direction = 'out' AND status ${inList(':precedingStatuses')}`,
    parameters: { status, precedingStatuses: PRECEDING_STATUSES[status] },
  });
}

const SET_OPENED = `opened_at = :openedAt, expires_at = CASE timer
  WHEN 'afterRead' THEN MIN(expires_at, :openedAt + ${UNFINISHED_LIFETIME_MS}) ELSE expires_at END`;

/** Gives the sender's copy the deadline of a message that the peer has opened. */
export async function setOutgoingOpened(
  transaction: Transaction,
  contactId: string,
  ids: readonly string[],
  openedAt: number,
): Promise<void> {
  await updateMessages(transaction, contactId, ids, {
    set: SET_OPENED,
    where: `direction = 'out' AND opened_at IS NULL`,
    parameters: { openedAt },
  });
}

/** Returns the IDs of the messages that were unread. */
export function setIncomingOpened(
  transaction: Transaction,
  contactId: string,
  ids: readonly string[],
): Promise<string[]> {
  return updateMessages(transaction, contactId, ids, {
    set: `status = 'read', ${SET_OPENED}`,
    // The unary + makes SQLite use the primary key instead of scanning all unread messages.
    where: `direction = 'in' AND +status = 'delivered'`,
    parameters: { openedAt: transaction.now },
  });
}

/** Sets `readAt` once, on messages with the status `read`, and starts an `afterRead` countdown. */
export function setReadAt(
  transaction: Transaction,
  contactId: string,
  ids: readonly string[],
  { direction, readAt }: { direction: Message['direction']; readAt: number },
): Promise<string[]> {
  return updateMessages(transaction, contactId, ids, {
    set: `read_at = :readAt,
      expires_at = CASE timer WHEN 'afterRead' THEN MIN(expires_at, :deadline) ELSE expires_at END`,
    where: `direction = :direction AND status = 'read' AND read_at IS NULL`,
    parameters: { readAt, deadline: readAt + TIMER_DURATIONS_MS.afterRead, direction },
  });
}

export async function setMessageTimes(
  transaction: Transaction,
  key: MessageKey,
  { sentAt, expiresAt }: Pick<Message, 'sentAt' | 'expiresAt'>,
): Promise<void> {
  await updateMessages(transaction, key.contactId, [key.id], {
    set: 'sent_at = :sentAt, expires_at = :expiresAt',
    parameters: { sentAt, expiresAt },
  });
}

export async function setOwnReaction(
  transaction: Transaction,
  key: MessageKey,
  reaction: Reaction | null,
): Promise<void> {
  await updateMessages(transaction, key.contactId, [key.id], {
    set: 'own_reaction = :reaction',
    parameters: { reaction },
  });
}

/** Ignores a reaction that is older than the stored one. */
export async function setPeerReaction(
  transaction: Transaction,
  key: MessageKey,
  reaction: Reaction | null,
  senderSeq: number,
): Promise<void> {
  await updateMessages(transaction, key.contactId, [key.id], {
    set: 'peer_reaction = :reaction, peer_reaction_seq = :senderSeq',
    where: 'peer_reaction_seq < :senderSeq',
    parameters: { reaction, senderSeq },
  });
}

/** For a pairing that has ended: no request can reach the peer any more. */
export async function setDeletionsUnconfirmed(
  transaction: Transaction,
  contactId: string,
): Promise<void> {
  const ids = await transaction.selectValues<string>(
    `UPDATE messages SET notice = 'deletionUnconfirmed'
     WHERE contact_id = :contactId AND notice = 'deletionPending' RETURNING id`,
    { contactId },
  );
  transaction.changes.recordMessages('messageSaved', contactId, ids);
}
