import {
  findMediaWithSecrets,
  queueRelayMediaDeletion,
  setMediaState,
} from '../../db/mediaRepository';
import {
  findMessage,
  findMessages,
  listCountingDownMessages,
  listMessagesAfter,
  listMessagesBefore,
  listUnreadMessages,
} from '../../db/messageQueries';
import { recordQuoteChanges, setIncomingOpened, setReadAt } from '../../db/messageRepository';
import type { Transaction } from '../../db/transaction';
import {
  isViewingFinished,
  listFinishedViewings,
  setOpenFailed,
  setResumeFraction,
  setViewingFinished,
} from '../../db/viewingRepository';
import { getCursor, type Message, type MessageCursor, type MessageKey } from '../../model/message';
import {
  findNextUnread,
  isReadWhenVisible,
  isRevealable,
  MAX_REVEAL_COUNT,
  selectAutomaticReveal,
  selectNextReveal,
} from '../../model/reading';
import type { ServiceContext } from '../context';
import type { AppLock } from '../identity/appLock';
import { isAppVisible } from '../identity/lockState';
import { enqueueControl, enqueueReceipts } from '../outbox/enqueue';
import { PAGE_SIZE } from './history';

/** The first three methods do nothing unless the app is active and unlocked. */
export interface MessageReading {
  /** Reveals masked text, and marks messages with a fixed timer as read. Skips any other. */
  markRead(contactId: string, ids: string[]): Promise<void>;
  /** Reveals the oldest unread messages, up to the limit. Returns the first, revealed or not. */
  revealNext(contactId: string): Promise<MessageCursor | null>;
  /** Reveals the masked messages if they are the newest and fit the limit. Returns the first. */
  revealNewest(contactId: string): Promise<MessageCursor | null>;

  /** For a long message or media. The first call sends `read` without starting the countdown. */
  saveProgress(key: MessageKey, resumeFraction: number): Promise<void>;
  /** Its end has been shown or played. */
  markFinished(key: MessageKey): Promise<void>;
  /** Starts the countdown if the message has been finished. */
  markClosed(key: MessageKey): Promise<void>;
  markOpenFailed(key: MessageKey): Promise<void>;

  /** Sets the media `ready`, and only now reports its message as delivered. */
  completeDownload(key: MessageKey): Promise<void>;

  /** A visible chat's `delivered` receipts wait briefly, so that `read` can replace them. */
  setChatVisible(contactId: string, isVisible: boolean): void;
  isChatVisible(contactId: string): boolean;
}

async function startCountdown(
  transaction: Transaction,
  contactId: string,
  ids: string[],
  readAt: number,
): Promise<void> {
  const readIds = await setReadAt(transaction, contactId, ids, { direction: 'in', readAt });
  await enqueueReceipts(transaction, contactId, { kind: 'read', ids: readIds, readAt });
  await recordQuoteChanges(transaction, contactId, readIds);
}

async function markMessagesRead(transaction: Transaction, contactId: string, messages: Message[]) {
  const ids = messages.map(({ id }) => id);
  await setIncomingOpened(transaction, contactId, ids);
  await startCountdown(transaction, contactId, ids, transaction.now);
}

async function markMessageOpened(transaction: Transaction, { contactId, id }: MessageKey) {
  const ids = await setIncomingOpened(transaction, contactId, [id]);
  const openedAt = transaction.now;
  await enqueueReceipts(transaction, contactId, { kind: 'read', ids, readAt: null, openedAt });
}

/**
 * Starts the countdowns of the finished messages whose viewer was open when the process was killed.
 * Each starts at its `finishedAt`.
 */
export async function finishInterruptedViewings({
  database,
}: Pick<ServiceContext, 'database'>): Promise<void> {
  const viewings = await database.read(listFinishedViewings);
  if (viewings.length === 0) return;
  await database.writeUsingReserve(async (transaction) => {
    for (const { contactId, id, finishedAt } of viewings) {
      await startCountdown(transaction, contactId, [id], finishedAt);
    }
  });
}

export function createMessageReading(
  { database, platform }: Pick<ServiceContext, 'database' | 'platform'>,
  appLock: Pick<AppLock, 'isLocked'>,
): MessageReading {
  const visibleContactIds = new Set<string>();

  /** Checks inside the transaction, since the user can leave while it waits for the database. */
  function writeIfVisible<Result>(work: (transaction: Transaction) => Promise<Result>) {
    return database.write(async (transaction) =>
      isAppVisible(platform.appState, appLock) ? work(transaction) : null,
    );
  }

  return {
    isChatVisible: (contactId) => visibleContactIds.has(contactId),

    setChatVisible(contactId, isVisible) {
      if (isVisible) visibleContactIds.add(contactId);
      else visibleContactIds.delete(contactId);
    },

    async markRead(contactId, ids) {
      await writeIfVisible(async (transaction) => {
        const messages = (await findMessages(transaction, contactId, ids)).filter(
          (message) => isRevealable(message) || isReadWhenVisible(message),
        );
        await markMessagesRead(transaction, contactId, messages);
      });
    },

    revealNext: (contactId) =>
      writeIfVisible(async (transaction) => {
        const firstUnread = findNextUnread(
          await listUnreadMessages(transaction, contactId, PAGE_SIZE),
        );
        if (!firstUnread) return null;
        const followingMessages = await listMessagesAfter(
          transaction,
          contactId,
          firstUnread,
          MAX_REVEAL_COUNT,
        );
        await markMessagesRead(
          transaction,
          contactId,
          selectNextReveal([firstUnread, ...followingMessages]),
        );
        return getCursor(firstUnread);
      }),

    revealNewest: (contactId) =>
      writeIfVisible(async (transaction) => {
        const messages = selectAutomaticReveal({
          unread: await listUnreadMessages(transaction, contactId, PAGE_SIZE),
          latest: await listMessagesBefore(transaction, contactId, null, PAGE_SIZE),
          countingDown: await listCountingDownMessages(transaction, contactId),
        });
        await markMessagesRead(transaction, contactId, messages);
        return messages[0] ? getCursor(messages[0]) : null;
      }),

    saveProgress: (key, resumeFraction) =>
      database.write(async (transaction) => {
        await markMessageOpened(transaction, key);
        await setResumeFraction(transaction, key, resumeFraction);
      }),

    markFinished: (key) =>
      database.write(async (transaction) => {
        await markMessageOpened(transaction, key);
        await setViewingFinished(transaction, key);
      }),

    markClosed: (key) =>
      database.write(async (transaction) => {
        if (!(await isViewingFinished(transaction, key))) return;
        await startCountdown(transaction, key.contactId, [key.id], transaction.now);
      }),

    markOpenFailed: (key) => database.write((transaction) => setOpenFailed(transaction, key)),

    completeDownload: (key) =>
      database.write(async (transaction) => {
        const media =
          (await findMessage(transaction, key)) && (await findMediaWithSecrets(transaction, key));
        if (media?.state !== 'downloading') return;
        await setMediaState(transaction, key, 'ready');
        await enqueueReceipts(transaction, key.contactId, { kind: 'delivered', ids: [key.id] });
        await enqueueControl(transaction, key.contactId, {
          kind: 'mediaAck',
          mediaId: media.relayId,
        });
        await queueRelayMediaDeletion(transaction, key.contactId, media.relayId);
      }),
  };
}
