import {
  findLatestIncomingTimer,
  findMessages,
  listAlbumMessages,
  listMessagesAfter,
  listMessagesBefore,
  listUnreadMessages,
} from '../../db/messageQueries';
import type { Reader } from '../../db/transaction';
import type { Message, MessageCursor, MessageKey } from '../../model/message';
import type { Timer } from '../../model/timer';
import type { ServiceContext } from '../context';

export const PAGE_SIZE = 50;

export interface MessagePage {
  messages: Message[];
  hasMore: boolean;
}

export interface MessageRange {
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
}

export interface InitialPage extends MessageRange {
  firstUnreadId: string | null;
}

/** Pages are in ascending order. No result contains a deleted or expired message. */
export interface MessageHistory {
  /** The timer of the peer's latest remaining message. */
  getPeerTimer(contactId: string): Promise<Timer | null>;
  /** The messages around the first unread one, or the latest ones. */
  loadInitialPage(contactId: string): Promise<InitialPage>;
  /** The messages around `cursor`, or the latest ones. */
  loadRange(contactId: string, cursor: MessageCursor | null): Promise<MessageRange>;
  /** A null `cursor` gives the latest page. */
  loadPageBefore(contactId: string, cursor: MessageCursor | null): Promise<MessagePage>;
  loadPageAfter(contactId: string, cursor: MessageCursor): Promise<MessagePage>;
  getMessages(contactId: string, ids: string[]): Promise<Message[]>;
  /** The items of the message's album, or the message alone. */
  getAlbum(key: MessageKey): Promise<Message[]>;
}

async function readPageBefore(reader: Reader, contactId: string, cursor: MessageCursor | null) {
  const messages = await listMessagesBefore(reader, contactId, cursor, PAGE_SIZE + 1);
  return { messages: messages.slice(-PAGE_SIZE), hasMore: messages.length > PAGE_SIZE };
}

async function readPageAfter(reader: Reader, contactId: string, cursor: MessageCursor) {
  const messages = await listMessagesAfter(reader, contactId, cursor, PAGE_SIZE + 1);
  return { messages: messages.slice(0, PAGE_SIZE), hasMore: messages.length > PAGE_SIZE };
}

async function readRange(
  reader: Reader,
  contactId: string,
  cursor: MessageCursor | null,
): Promise<MessageRange> {
  const olderPage = await readPageBefore(reader, contactId, cursor);
  if (!cursor)
    return { messages: olderPage.messages, hasOlder: olderPage.hasMore, hasNewer: false };
  const cursorMessages = await findMessages(reader, contactId, [cursor.id]);
  const newerPage = await readPageAfter(reader, contactId, cursor);
  return {
    messages: [...olderPage.messages, ...cursorMessages, ...newerPage.messages],
    hasOlder: olderPage.hasMore,
    hasNewer: newerPage.hasMore,
  };
}

async function readInitialPage(reader: Reader, contactId: string): Promise<InitialPage> {
  const [firstUnread = null] = await listUnreadMessages(reader, contactId, 1);
  const range = await readRange(reader, contactId, firstUnread);
  return { ...range, firstUnreadId: firstUnread?.id ?? null };
}

export function createMessageHistory({
  database,
}: Pick<ServiceContext, 'database'>): MessageHistory {
  return {
    getPeerTimer: (contactId) =>
      database.read((reader) => findLatestIncomingTimer(reader, contactId)),
    loadInitialPage: (contactId) => database.read((reader) => readInitialPage(reader, contactId)),
    loadRange: (contactId, cursor) =>
      database.read((reader) => readRange(reader, contactId, cursor)),
    loadPageBefore: (contactId, cursor) =>
      database.read((reader) => readPageBefore(reader, contactId, cursor)),
    loadPageAfter: (contactId, cursor) =>
      database.read((reader) => readPageAfter(reader, contactId, cursor)),
    getMessages: (contactId, ids) =>
      database.read((reader) => findMessages(reader, contactId, ids)),
    getAlbum: (key) => database.read((reader) => listAlbumMessages(reader, key)),
  };
}
