import { createStore, type StoreApi } from 'zustand/vanilla';

import { canRevealAutomatically } from '../../model/reading';
import type { ScreenReader, Unsubscribe } from '../../platform';
import type { Services } from '../../services';
import type { MessageListState } from './messageListStore';

export interface RevealState {
  /** The chat is in front with nothing over it, and the app is active and unlocked. */
  isChatVisible: boolean;

  /** Reveals automatically on opening and on arrivals, until the returned function is called. */
  start: () => Unsubscribe;
  setChatVisible: (isChatVisible: boolean) => void;
  recordInteraction: () => void;
  /** These two also move the screen reader's focus to the first message that they reveal. */
  revealMessage: (id: string) => Promise<void>;
  /** Reveals the oldest unread messages, up to the limit, and scrolls to them. */
  showNext: () => Promise<void>;
}

export function createRevealStore(
  { clock, messages }: Pick<Services, 'clock' | 'messages'>,
  screenReader: ScreenReader,
  messageList: StoreApi<MessageListState>,
  contactId: string,
): StoreApi<RevealState> {
  let lastInteractionAt = clock.getTime();
  let isShowingNext = false;

  return createStore<RevealState>((set, get) => {
    async function revealAutomatically(isListAtEnd: boolean): Promise<void> {
      const isScreenReaderEnabled = await screenReader.isEnabled();
      const { isChatVisible } = get();
      const idleMs = clock.getTime() - lastInteractionAt;
      const conditions = { isListAtEnd, isChatVisible, isScreenReaderEnabled, idleMs };
      if (!canRevealAutomatically(conditions)) return;
      const firstMessage = await messages.revealNewest(contactId);
      if (firstMessage) await messageList.getState().scrollToMessage(firstMessage);
    }

    function handleListChange(list: MessageListState, previous: MessageListState): void {
      const hasOpened = previous.position === 'unknown' && list.position !== 'unknown';
      if (hasOpened || list.arrivalCount > previous.arrivalCount) {
        // After a failure the messages stay masked, and a tap reports the cause.
        revealAutomatically(list.position === 'end').catch(() => undefined);
      }
    }

    return {
      isChatVisible: false,

      start: () => messageList.subscribe(handleListChange),

      setChatVisible(isChatVisible) {
        messages.setChatVisible(contactId, isChatVisible);
        set({ isChatVisible });
      },

      recordInteraction() {
        lastInteractionAt = clock.getTime();
      },

      async revealMessage(id) {
        await messages.markRead(contactId, [id]);
        await messageList.getState().requestFocus(id);
      },

      async showNext() {
        // A second batch would scroll the first one away before it has been drawn.
        if (isShowingNext) return;
        isShowingNext = true;
        try {
          get().recordInteraction();
          const firstMessage = await messages.revealNext(contactId);
          if (!firstMessage) return;
          await messageList.getState().scrollToMessage(firstMessage);
          await messageList.getState().requestFocus(firstMessage.id);
        } finally {
          isShowingNext = false;
        }
      },
    };
  });
}
