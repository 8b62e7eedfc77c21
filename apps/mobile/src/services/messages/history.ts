import {
  findFirstUnreadMessage,
  findMessages,
  listMessagesAfter,
  listMessagesBefore,
} from '../../db/messageQueries';
import type { Reader } from '../../db/transaction';
import type { Message, MessageCursor } from '../../model/message';
import type { ServiceContext } from '../context';

export const PAGE_SIZE = 50;

export interface MessagePage {
  messages: Message[];
  hasMore: boolean;
}

export interface InitialPage {
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  firstUnreadId: string | null;
}

/** Pages are in ascending order. No result contains a deleted or expired message. */
export interface MessageHistory {
  /** The messages around the first unread one, or the latest ones. */
  loadInitialPage(contactId: string): Promise<InitialPage>;
  /** A null `cursor` gives the latest page. */
  loadPageBefore(contactId: string, cursor: MessageCursor | null): Promise<MessagePage>;
  loadPageAfter(contactId: string, cursor: MessageCursor): Promise<MessagePage>;
  getMessages(contactId: string, ids: string[]): Promise<Message[]>;
}

async function readPageBefore(reader: Reader, contactId: string, cursor: MessageCursor | null) {
  const messages = await listMessagesBefore(reader, contactId, cursor, PAGE_SIZE + 1);
  return { messages: messages.slice(-PAGE_SIZE), hasMore: messages.length > PAGE_SIZE };
}

async function readPageAfter(reader: Reader, contactId: string, cursor: MessageCursor) {
  const messages = await listMessagesAfter(reader, contactId, cursor, PAGE_SIZE + 1);
  return { messages: messages.slice(0, PAGE_SIZE), hasMore: messages.length > PAGE_SIZE };
}

async function readInitialPage(reader: Reader, contactId: string): Promise<InitialPage> {
  const firstUnread = await findFirstUnreadMessage(reader, contactId);
  const older = await readPageBefore(reader, contactId, firstUnread);
  const newer = firstUnread && (await readPageAfter(reader, contactId, firstUnread));
  return {
    messages: newer ? [...older.messages, firstUnread, ...newer.messages] : older.messages,
    hasOlder: older.hasMore,
    hasNewer: newer?.hasMore ?? false,
    firstUnreadId: firstUnread?.id ?? null,
  };
}

export function createMessageHistory({
  database,
}: Pick<ServiceContext, 'database'>): MessageHistory {
  return {
    loadInitialPage: (contactId) => database.read((reader) => readInitialPage(reader, contactId)),
    loadPageBefore: (contactId, cursor) =>
      database.read((reader) => readPageBefore(reader, contactId, cursor)),
    loadPageAfter: (contactId, cursor) =>
      database.read((reader) => readPageAfter(reader, contactId, cursor)),
    getMessages: (contactId, ids) =>
      database.read((reader) => findMessages(reader, contactId, ids)),
  };
}
