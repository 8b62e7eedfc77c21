import { compareAlbumItems, getAlbumKey } from '../model/album';
import {
  compareMessages,
  groupIdsByContact,
  type Direction,
  type Message,
  type MessageCursor,
  type MessageKey,
  type MessageKind,
  type MessageStatus,
  type NoticeKind,
  type Reaction,
} from '../model/message';
import { TIMER_DURATIONS_MS, type Timer } from '../model/timer';
import { parseMedia, type MediaColumns } from './mediaRepository';
import { inList, type SqlParameters } from './namedParameters';
import type { Reader } from './transaction';
import { IS_UNREAD } from './unreadCondition';

interface MessageRow extends Omit<MediaColumns, 'description'> {
  contact_id: string;
  id: string;
  direction: Direction;
  kind: MessageKind;
  body: string | null;
  body_byte_count: number | null;
  revision: number;
  is_edit_pending: number;
  notice: NoticeKind | null;
  reply_to_id: string | null;
  own_reaction: Reaction | null;
  peer_reaction: Reaction | null;
  sent_at: number;
  sender_seq: number;
  status: MessageStatus;
  timer: Timer;
  read_at: number | null;
  resume_fraction: number;
  has_open_failed: number;
  expires_at: number;
  description: string | null;
  quote_direction: Direction | null;
  quote_kind: MessageKind;
  quote_body: string | null;
}

/** Quoting an incoming message without `read_at` would show its text without starting its timer. */
const SELECT_MESSAGES = `
  SELECT m.*, length(CAST(m.body AS BLOB)) AS body_byte_count,
    media.description, media.state, media.next_fragment_index, media.transfer_error,
    media.album_id, media.pause,
    original.direction AS quote_direction, original.kind AS quote_kind,
    CASE WHEN original.kind = 'text' AND (original.direction = 'out' OR original.read_at NOT NULL)
      THEN original.body END AS quote_body
  FROM messages m
  LEFT JOIN media ON media.contact_id = m.contact_id AND media.message_id = m.id
  LEFT JOIN messages original
    ON original.contact_id = m.contact_id AND original.id = m.reply_to_id
    AND original.expires_at > :now
  WHERE m.contact_id = :contactId AND m.expires_at > :now`;

const SORT_KEY = '(m.sent_at, m.sender_seq, m.id)';
const CURSOR = '(:sentAt, :senderSeq, :id)';

function parseMessage(row: MessageRow): Message {
  const { description } = row;
  return {
    contactId: row.contact_id,
    id: row.id,
    direction: row.direction,
    kind: row.kind,
    body: row.body,
    bodyByteCount: row.body_byte_count ?? 0,
    revision: row.revision,
    isEditPending: row.is_edit_pending === 1,
    media: description === null ? null : parseMedia({ ...row, description }),
    notice: row.notice,
    replyToId: row.reply_to_id,
    quote: row.quote_direction && {
      direction: row.quote_direction,
      kind: row.quote_kind,
      body: row.quote_body,
    },
    ownReaction: row.own_reaction,
    peerReaction: row.peer_reaction,
    sentAt: row.sent_at,
    senderSeq: row.sender_seq,
    status: row.status,
    timer: row.timer,
    readAt: row.read_at,
    resumeFraction: row.resume_fraction,
    hasOpenFailed: row.has_open_failed === 1,
    expiresAt: row.expires_at,
  };
}

async function selectMessages(
  reader: Reader,
  contactId: string,
  clauses: string,
  parameters: SqlParameters = {},
): Promise<Message[]> {
  const rows = await reader.selectRows<MessageRow>(`${SELECT_MESSAGES} ${clauses}`, {
    ...parameters,
    contactId,
  });
  return rows.map(parseMessage);
}

/** Omits deleted and expired messages, like every query here. The order is unspecified. */
export function findMessages(
  reader: Reader,
  contactId: string,
  ids: readonly string[],
): Promise<Message[]> {
  return selectMessages(reader, contactId, `AND m.id ${inList(':ids')}`, { ids });
}

export async function findMessage(reader: Reader, key: MessageKey): Promise<Message | null> {
  return (await findMessages(reader, key.contactId, [key.id]))[0] ?? null;
}

/** The message and the other items of its album, in the order in which they were picked. */
export async function listAlbumMessages(reader: Reader, key: MessageKey): Promise<Message[]> {
  const message = await findMessage(reader, key);
  if (!message?.media?.albumId) return message ? [message] : [];
  const ids = await reader.selectValues<string>(
    'SELECT message_id FROM media WHERE contact_id = :contactId AND album_id = :albumId',
    { contactId: key.contactId, albumId: message.media.albumId },
  );
  return (await findMessages(reader, key.contactId, ids))
    .filter((item) => getAlbumKey(item) === getAlbumKey(message))
    .sort(compareAlbumItems);
}

/** Returns the nearest `limit` messages before `cursor`, or the latest ones, in ascending order. */
export async function listMessagesBefore(
  reader: Reader,
  contactId: string,
  cursor: MessageCursor | null,
  limit: number,
): Promise<Message[]> {
  const order = 'ORDER BY m.sent_at DESC, m.sender_seq DESC, m.id DESC LIMIT :limit';
  const messages = await selectMessages(
    reader,
    contactId,
    cursor ? `AND ${SORT_KEY} < ${CURSOR} ${order}` : order,
    { ...cursor, limit },
  );
  return messages.reverse();
}

export function listMessagesAfter(
  reader: Reader,
  contactId: string,
  cursor: MessageCursor,
  limit: number,
): Promise<Message[]> {
  return selectMessages(
    reader,
    contactId,
    `AND ${SORT_KEY} > ${CURSOR} ORDER BY m.sent_at, m.sender_seq, m.id LIMIT :limit`,
    { ...cursor, limit },
  );
}

/** The oldest `limit` unread messages, in ascending order. */
export async function listUnreadMessages(
  reader: Reader,
  contactId: string,
  limit: number,
): Promise<Message[]> {
  const ids = await reader.selectValues<string>(
    `SELECT id FROM messages INDEXED BY messages_unread
     WHERE contact_id = :contactId AND ${IS_UNREAD} AND expires_at > :now
     ORDER BY sent_at, sender_seq, id LIMIT :limit`,
    { contactId, limit },
  );
  return (await findMessages(reader, contactId, ids)).sort(compareMessages);
}

export function findLatestIncomingTimer(reader: Reader, contactId: string): Promise<Timer | null> {
  return reader.selectValue(
    `SELECT timer FROM messages
     WHERE contact_id = :contactId AND direction = 'in' AND kind != 'notice' AND expires_at > :now
     ORDER BY sent_at DESC, sender_seq DESC, id DESC LIMIT 1`,
    { contactId },
  );
}

/** The incoming messages whose "After read" countdown is running. */
export async function listCountingDownMessages(
  reader: Reader,
  contactId: string,
): Promise<Message[]> {
  const keys = await reader.selectRows<MessageKey>(
    `SELECT contact_id AS contactId, id FROM messages
     WHERE expires_at BETWEEN :now AND :now + :countdownMs
       AND direction = 'in' AND timer = 'afterRead' AND read_at IS NOT NULL`,
    { countdownMs: TIMER_DURATIONS_MS.afterRead },
  );
  return findMessages(reader, contactId, groupIdsByContact(keys).get(contactId) ?? []);
}

/** In ascending order. */
export function listMessagesByStatus(
  reader: Reader,
  contactId: string,
  statuses: readonly MessageStatus[],
): Promise<Message[]> {
  return selectMessages(
    reader,
    contactId,
    `AND m.status ${inList(':statuses')} ORDER BY m.sent_at, m.sender_seq, m.id`,
    { statuses },
  );
}

export function listReplyIds(
  reader: Reader,
  contactId: string,
  originalIds: readonly string[],
): Promise<string[]> {
  return reader.selectValues(
    `SELECT id FROM messages INDEXED BY messages_by_original
     WHERE contact_id = :contactId AND reply_to_id ${inList(':originalIds')}
       AND reply_to_id IS NOT NULL`,
    { contactId, originalIds },
  );
}

/** Resolves to null if no message is unread. */
export function findLatestUnreadDeadline(reader: Reader): Promise<number | null> {
  return reader.selectValue(
    `SELECT MAX(expires_at) FROM messages INDEXED BY messages_unread
     WHERE ${IS_UNREAD} AND expires_at > :now`,
  );
}

export function findLatestSentAt(reader: Reader, contactId: string): Promise<number | null> {
  return reader.selectValue('SELECT MAX(sent_at) FROM messages WHERE contact_id = :contactId', {
    contactId,
  });
}

/** Newest first, notices and expired rows included. */
export function listMessageIds(reader: Reader, contactId: string): Promise<string[]> {
  return reader.selectValues(
    'SELECT id FROM messages WHERE contact_id = :contactId ORDER BY sent_at DESC',
    { contactId },
  );
}
