import { findContactSettings } from '../../db/contactRepository';
import { countDeletionRequests } from '../../db/deletionRequestRepository';
import { deferRelayDeletion } from '../../db/mediaDeletionRepository';
import { findMessage } from '../../db/messageQueries';
import { deleteMessages, setOwnReaction } from '../../db/messageRepository';
import type { ClearScope, MessageKey, Reaction } from '../../model/message';
import type { DeletionRequestCounts } from '../../model/wipe';
import type { ServiceContext } from '../context';
import { enqueueControl, enqueueReaction } from '../outbox/enqueue';
import { clearChat } from './clearChat';
import { insertDeletionNotice } from './notices';

export interface MessageActions {
  /** `wasPending`: the relay had not accepted the message, and it is not sent again. */
  deleteForMe(key: MessageKey): Promise<{ wasPending: boolean }>;
  /** For the user's own messages. Inserts a notice, which the peer's confirmation updates. */
  deleteForBoth(key: MessageKey): Promise<void>;
  /** `both` also asks the peer to delete the user's own messages, and leaves one notice. */
  clearChat(contactId: string, scope: ClearScope): Promise<void>;
  countDeletionRequests(): Promise<DeletionRequestCounts>;
  setReaction(key: MessageKey, reaction: Reaction | null): Promise<void>;
}

export function createMessageActions(
  context: Pick<ServiceContext, 'database' | 'platform'>,
): MessageActions {
  const { database } = context;
  return {
    deleteForMe: (key) =>
      database.writeUsingReserve(async (transaction) => {
        const message = await findMessage(transaction, key);
        await deferRelayDeletion(transaction, key);
        await deleteMessages(transaction, key.contactId, [key.id]);
        return { wasPending: message?.status === 'pending' };
      }),

    deleteForBoth: (key) =>
      database.writeUsingReserve(async (transaction) => {
        const { contactId, id } = key;
        const message = await findMessage(transaction, key);
        if (message?.direction !== 'out' || message.kind === 'notice') return;
        await deleteMessages(transaction, contactId, [id]);

        const contact = await findContactSettings(transaction, contactId);
        if (!contact) return;
        if (contact.hasEnded)
          return insertDeletionNotice(transaction, message, 'deletionUnconfirmed');
        await enqueueControl(transaction, contactId, { kind: 'deleteRequest', targetId: id });
        await insertDeletionNotice(transaction, message, 'deletionPending');
      }),

    clearChat: (contactId, scope) => clearChat(context, contactId, scope),
    countDeletionRequests: () => database.read(countDeletionRequests),

    setReaction: (key, reaction) =>
      database.write(async (transaction) => {
        const message = await findMessage(transaction, key);
        if (!message || message.kind === 'notice') return;
        await setOwnReaction(transaction, key, reaction);
        await enqueueReaction(transaction, message, reaction);
      }),
  };
}
