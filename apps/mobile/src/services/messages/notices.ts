// A notice is a local row without content. Its ID is not a UUID, so a peer cannot address it.

import { findContactSettings } from '../../db/contactRepository';
import { deleteDeletionRequest, hasUnconfirmedDeletions } from '../../db/deletionRequestRepository';
import { findMessage, findMessages } from '../../db/messageQueries';
import { deleteMessages, insertMessage } from '../../db/messageRepository';
import type { Transaction } from '../../db/transaction';
import type { Direction, Message, MessageKey, NoticeKind } from '../../model/message';
import { TIMER_DURATIONS_MS, type Timer } from '../../model/timer';
import { allocateSentAt } from '../outbox/enqueue';

type MessagePosition = MessageKey & Pick<Message, 'sentAt' | 'senderSeq'>;

const NOTICE_TIMERS: Record<NoticeKind, Timer> = {
  deliveryUnconfirmed: '1d',
  readUnconfirmed: '1d',
  expiredUnread: '1d',
  deletionPending: '7d',
  deletionConfirmed: '1d',
  deletionUnconfirmed: '7d',
  updateRequired: '7d',
  pairingExpirySet: '1d',
};

const PAIRING_EXPIRY_NOTICE_ID = 'pairingExpiry';
const CLEAR_NOTICE_ID = 'clear';
const UPDATE_NOTICE_ID = 'update';
const getExpiryNoticeId = (messageId: string) => `undelivered:${messageId}`;
const getDeletionNoticeId = (messageId: string) => `deletion:${messageId}`;

async function replaceNotice(
  transaction: Transaction,
  notice: NoticeKind,
  { contactId, id, sentAt, senderSeq }: MessagePosition,
  direction: Direction = 'out',
): Promise<void> {
  const timer = NOTICE_TIMERS[notice];
  await deleteMessages(transaction, contactId, [id]);
  await insertMessage(transaction, {
    contactId,
    id,
    direction,
    kind: 'notice',
    notice,
    body: null,
    replyToId: null,
    sentAt,
    senderSeq,
    status: 'read',
    timer,
    expiresAt: transaction.now + TIMER_DURATIONS_MS[timer],
  });
}

/** Marks the position of a message that expired before its status became `read`. */
export function insertExpiryNotice(
  transaction: Transaction,
  notice: 'deliveryUnconfirmed' | 'readUnconfirmed' | 'expiredUnread',
  message: MessagePosition,
): Promise<void> {
  return replaceNotice(transaction, notice, { ...message, id: getExpiryNoticeId(message.id) });
}

/** For a `delivered` receipt that arrives after its messages have expired. */
export async function confirmExpiredDeliveries(
  transaction: Transaction,
  contactId: string,
  messageIds: string[],
): Promise<void> {
  const notices = await findMessages(transaction, contactId, messageIds.map(getExpiryNoticeId));
  for (const notice of notices) await replaceNotice(transaction, 'readUnconfirmed', notice);
}

export async function deleteExpiryNotices(
  transaction: Transaction,
  contactId: string,
  messageIds: string[],
): Promise<void> {
  await deleteMessages(transaction, contactId, messageIds.map(getExpiryNoticeId));
}

export function insertDeletionNotice(
  transaction: Transaction,
  message: MessagePosition,
  notice: 'deletionPending' | 'deletionUnconfirmed',
): Promise<void> {
  const id = getDeletionNoticeId(message.id);
  return replaceNotice(transaction, notice, { ...message, id });
}

export async function confirmDeletionNotice(
  transaction: Transaction,
  { contactId, id }: MessageKey,
): Promise<void> {
  await deleteDeletionRequest(transaction, { contactId, id });
  const notice = await findMessage(transaction, { contactId, id: getDeletionNoticeId(id) });
  if (notice && notice.notice !== 'deletionConfirmed') {
    await replaceNotice(transaction, 'deletionConfirmed', notice);
  }
  await confirmClearNotice(transaction, contactId);
}

/** One notice represents all the deletion requests of Clear chat. */
export async function replaceClearNotice(
  transaction: Transaction,
  contactId: string,
): Promise<void> {
  const contact = await findContactSettings(transaction, contactId);
  if (!contact) return;
  const key = { contactId, id: CLEAR_NOTICE_ID };
  if (contact.hasEnded) return appendNotice(transaction, 'deletionUnconfirmed', key, 'out');
  await appendNotice(transaction, 'deletionPending', key, 'out');
  await confirmClearNotice(transaction, contactId);
}

async function confirmClearNotice(transaction: Transaction, contactId: string): Promise<void> {
  const notice = await findMessage(transaction, { contactId, id: CLEAR_NOTICE_ID });
  if (notice?.notice !== 'deletionPending') return;
  if (await hasUnconfirmedDeletions(transaction, contactId)) return;
  await replaceNotice(transaction, 'deletionConfirmed', notice);
}

/** The contact's one notice with this ID moves to the end of the conversation. */
async function appendNotice(
  transaction: Transaction,
  notice: NoticeKind,
  key: MessageKey,
  direction: Direction,
): Promise<void> {
  const sentAt = await allocateSentAt(transaction, key.contactId);
  await replaceNotice(transaction, notice, { ...key, sentAt, senderSeq: 0 }, direction);
}

export function replaceUpdateNotice(transaction: Transaction, contactId: string): Promise<void> {
  return appendNotice(transaction, 'updateRequired', { contactId, id: UPDATE_NOTICE_ID }, 'in');
}

/** `direction` tells which side set the deadline. */
export function replacePairingExpiryNotice(
  transaction: Transaction,
  contactId: string,
  direction: Direction,
): Promise<void> {
  const key = { contactId, id: PAIRING_EXPIRY_NOTICE_ID };
  return appendNotice(transaction, 'pairingExpirySet', key, direction);
}

export async function deletePairingExpiryNotice(
  transaction: Transaction,
  contactId: string,
): Promise<void> {
  await deleteMessages(transaction, contactId, [PAIRING_EXPIRY_NOTICE_ID]);
}
