import type { ClearScope, Message, Reaction } from '../../model/message';
import { isReadWhenVisible } from '../../model/reading';
import type { PickedItem, PickSource } from '../../platform';
import type { Services } from '../../services';

/** Commands on one conversation. Their results reach the list through `messagesChanged`. */
export interface ConversationActions {
  /** Marks as read those of `visibleMessages` that are read by being seen. */
  markVisible: (visibleMessages: Message[]) => Promise<void>;
  resend: (id: string) => Promise<void>;
  resendAll: () => Promise<void>;
  /** These two delete the message's whole album, including items outside the loaded pages. */
  deleteForMe: (id: string) => Promise<{ wasPending: boolean }>;
  deleteForBoth: (id: string) => Promise<void>;
  clearChat: (scope: ClearScope) => Promise<void>;
  setReaction: (id: string, reaction: Reaction | null) => Promise<void>;
  cancelTransfer: (id: string) => Promise<void>;
  retryDownload: (id: string) => Promise<void>;
  /** Resolves to no items if the user cancels the picker. */
  pickItems: (source: PickSource) => Promise<PickedItem[]>;
}

export function createConversationActions(
  { messages, media }: Services,
  contactId: string,
): ConversationActions {
  return {
    async markVisible(visibleMessages) {
      const ids = visibleMessages.filter(isReadWhenVisible).map((message) => message.id);
      if (ids.length > 0) await messages.markRead(contactId, ids);
    },
    resend: (id) => messages.resend({ contactId, id }),
    resendAll: () => messages.resendAll(contactId),
    async deleteForMe(id) {
      const album = await messages.getAlbum({ contactId, id });
      const results = await Promise.all(
        album.map((item) => messages.deleteForMe({ contactId, id: item.id })),
      );
      return { wasPending: results.some(({ wasPending }) => wasPending) };
    },
    async deleteForBoth(id) {
      const album = await messages.getAlbum({ contactId, id });
      await Promise.all(album.map((item) => messages.deleteForBoth({ contactId, id: item.id })));
    },
    clearChat: (scope) => messages.clearChat(contactId, scope),
    setReaction: (id, reaction) => messages.setReaction({ contactId, id }, reaction),
    cancelTransfer: (id) => media.cancelTransfer({ contactId, id }),
    retryDownload: (id) => media.retryDownload({ contactId, id }),
    pickItems: (source) => media.pickItems(source),
  };
}
