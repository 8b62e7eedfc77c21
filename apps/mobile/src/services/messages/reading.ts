import { queueRelayMediaDeletion, setMediaState } from '../../db/mediaRepository';
import { findMessage, findMessages, listOpenedMessages } from '../../db/messageQueries';
import { recordQuoteChanges, setIncomingOpened, setReadAt } from '../../db/messageRepository';
import type { Transaction } from '../../db/transaction';
import { isReadWhenVisible, type MessageKey } from '../../model/message';
import type { ServiceContext } from '../context';
import type { AppLock } from '../identity/appLock';
import { enqueueControl, enqueueReceipts } from '../outbox/enqueue';

export interface MessageReading {
  /** For messages on screen. Ignored unless the app is active and unlocked. */
  markRead(contactId: string, ids: string[]): Promise<void>;
  /** Sets the media `ready`, and only now reports its message as delivered. */
  completeDownload(key: MessageKey): Promise<void>;
  /** Sets the status of incoming media to `read`, without starting its countdown. */
  markOpened(key: MessageKey): Promise<void>;
  /** Sets `readAt`, the first time that it is called. */
  markViewingEnded(key: MessageKey): Promise<void>;
}

async function finishReading(
  transaction: Transaction,
  contactId: string,
  ids: string[],
  readAt: number,
): Promise<void> {
  const readIds = await setReadAt(transaction, contactId, ids, { direction: 'in', readAt });
  await enqueueReceipts(transaction, contactId, { kind: 'read', ids: readIds, readAt });
}

/** Media that was open when the process was killed counts as read when it was opened. */
export async function finishInterruptedViewings({
  database,
}: Pick<ServiceContext, 'database'>): Promise<void> {
  const messages = await database.read(listOpenedMessages);
  if (messages.length === 0) return;
  await database.write(async (transaction) => {
    for (const { contactId, id, openedAt } of messages) {
      await finishReading(transaction, contactId, [id], openedAt);
    }
  });
}

export function createMessageReading(
  { database, platform }: Pick<ServiceContext, 'database' | 'platform'>,
  appLock: Pick<AppLock, 'isLocked'>,
): MessageReading {
  return {
    async markRead(contactId, ids) {
      if (platform.appState.getState() !== 'active' || appLock.isLocked()) return;
      await database.write(async (transaction) => {
        const readAt = transaction.now;
        const messages = (await findMessages(transaction, contactId, ids)).filter(
          isReadWhenVisible,
        );
        const textIds = messages.filter(({ media }) => !media).map(({ id }) => id);
        const lostMediaIds = messages.filter(({ media }) => media).map(({ id }) => id);

        await setIncomingOpened(transaction, contactId, [...textIds, ...lostMediaIds]);
        await finishReading(transaction, contactId, textIds, readAt);
        await recordQuoteChanges(transaction, contactId, textIds);
        // No receipt: the sender must not be told that a file was read which never arrived.
        await setReadAt(transaction, contactId, lostMediaIds, { direction: 'in', readAt });
      });
    },

    completeDownload: (key) =>
      database.write(async (transaction) => {
        const media = (await findMessage(transaction, key))?.media;
        if (media?.state !== 'downloading') return;
        await setMediaState(transaction, key, 'ready');
        await enqueueReceipts(transaction, key.contactId, { kind: 'delivered', ids: [key.id] });
        await enqueueControl(transaction, key.contactId, { kind: 'mediaAck', mediaId: media.id });
        await queueRelayMediaDeletion(transaction, key.contactId, media.id);
      }),

    markOpened: ({ contactId, id }) =>
      database.write(async (transaction) => {
        const ids = await setIncomingOpened(transaction, contactId, [id]);
        await enqueueReceipts(transaction, contactId, { kind: 'read', ids, readAt: null });
      }),

    markViewingEnded: ({ contactId, id }) =>
      database.write((transaction) => finishReading(transaction, contactId, [id], transaction.now)),
  };
}
