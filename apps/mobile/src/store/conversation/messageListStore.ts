import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Message } from '../../model/message';
import type { AppStateMonitor, Unsubscribe } from '../../platform';
import type { Services } from '../../services';
import { createCursor, mergeMessages, type MessageWindow } from './messageWindow';

export const REMOVAL_ANIMATION_MS = 600;

/** Below this count the list may be too short to scroll, so no scroll event would load a page. */
const MIN_LOADED_COUNT = 20;

export interface MessageListState extends MessageWindow {
  status: 'loading' | 'ready' | 'failed';
  /** The first message that was unread when the chat opened. */
  firstUnreadId: string | null;
  /** Already deleted from the database; their rows stay for the removal animation. */
  removedIds: ReadonlySet<string>;
  /** Increases when the window is replaced, which invalidates the scroll position. */
  windowVersion: number;

  /** Loads the first page and follows changes until the returned function is called. */
  start: () => Unsubscribe;
  loadInitialPage: () => Promise<void>;
  loadOlderPage: () => Promise<void>;
  loadNewerPage: () => Promise<void>;
  loadLatestPage: () => Promise<void>;
}

/** A backlog that arrives in an empty chat opens at its start. One live message is no backlog. */
function findBacklogStart(messages: Message[]): string | null {
  const [first, second] = messages.filter(
    ({ direction, status }) => direction === 'in' && status !== 'read',
  );
  return first && second ? first.id : null;
}

export function createMessageListStore(
  services: Pick<Services, 'events' | 'clock' | 'messages'>,
  appState: AppStateMonitor,
  contactId: string,
): StoreApi<MessageListState> {
  // Reads are serialized so that an older result never overwrites a newer one.
  const mutex = new Mutex();
  const changedIds = new Set<string>();

  return createStore<MessageListState>((set, get) => {
    const runRead = (read: () => Promise<void>): Promise<void> =>
      mutex.runExclusive(read).catch(() => set({ status: 'failed', messages: [] }));

    function replaceWindow(range: MessageWindow, firstUnreadId: string | null): void {
      const windowVersion = get().windowVersion + 1;
      set({ ...range, firstUnreadId, windowVersion, status: 'ready', removedIds: new Set() });
    }

    function dropRows(ids: string[]): void {
      if (ids.length === 0) return;
      const droppedIds = new Set(ids);
      const { messages, removedIds, loadOlderPage, loadNewerPage } = get();
      set({
        messages: messages.filter((message) => !droppedIds.has(message.id)),
        removedIds: new Set([...removedIds].filter((id) => !droppedIds.has(id))),
      });
      if (get().messages.length < MIN_LOADED_COUNT) void loadOlderPage().then(loadNewerPage);
    }

    function removeRows(ids: string[]): void {
      if (ids.length === 0) return;
      if (appState.getState() !== 'active') return dropRows(ids);
      set({ removedIds: new Set([...get().removedIds, ...ids]) });
      services.clock.schedule(REMOVAL_ANIMATION_MS, () =>
        dropRows(ids.filter((id) => get().removedIds.has(id))),
      );
    }

    /** Timers stop in the background, so rows can be overdue in the first frame after it. */
    function dropOverdueRows(): void {
      const now = services.clock.getTime();
      const { messages, removedIds } = get();
      const isOverdue = ({ id, expiresAt }: Message) => expiresAt <= now || removedIds.has(id);
      dropRows(messages.filter(isOverdue).map((message) => message.id));
    }

    async function readChanges(): Promise<void> {
      const ids = new Set(changedIds);
      changedIds.clear();
      if (ids.size === 0 || get().status !== 'ready') return;

      const updates = await services.messages.getMessages(contactId, [...ids]);
      const storedIds = new Set(updates.map((message) => message.id));
      const messages = mergeMessages(get(), updates);
      // A notice has a fixed ID, so it can return while its row is being removed.
      const removedIds = new Set([...get().removedIds].filter((id) => !storedIds.has(id)));
      const firstUnreadId =
        get().messages.length === 0 ? findBacklogStart(messages) : get().firstUnreadId;
      set({ messages, removedIds, firstUnreadId });
      removeRows(messages.map(({ id }) => id).filter((id) => ids.has(id) && !storedIds.has(id)));
    }

    function handleMessagesChanged(event: { contactId: string; ids: string[] }): void {
      if (event.contactId !== contactId) return;
      event.ids.forEach((id) => changedIds.add(id));
      void runRead(readChanges);
    }

    return {
      status: 'loading',
      messages: [],
      olderCursor: null,
      newerCursor: null,
      firstUnreadId: null,
      removedIds: new Set(),
      windowVersion: 0,

      start() {
        services.events.on('messagesChanged', handleMessagesChanged);
        const unsubscribeFromAppState = appState.onChange(dropOverdueRows);
        void get().loadInitialPage();
        return () => {
          services.events.off('messagesChanged', handleMessagesChanged);
          unsubscribeFromAppState();
        };
      },

      loadInitialPage: () =>
        runRead(async () => {
          const page = await services.messages.loadInitialPage(contactId);
          const { messages } = page;
          const olderCursor = createCursor(messages[0], page.hasOlder);
          const newerCursor = createCursor(messages.at(-1), page.hasNewer);
          replaceWindow({ messages, olderCursor, newerCursor }, page.firstUnreadId);
        }),

      loadOlderPage: () =>
        runRead(async () => {
          const cursor = get().olderCursor;
          if (cursor === null) return;
          const page = await services.messages.loadPageBefore(contactId, cursor);
          const olderCursor = createCursor(page.messages[0], page.hasMore);
          set({ olderCursor, messages: mergeMessages({ ...get(), olderCursor }, page.messages) });
        }),

      loadNewerPage: () =>
        runRead(async () => {
          const cursor = get().newerCursor;
          if (cursor === null) return;
          const page = await services.messages.loadPageAfter(contactId, cursor);
          const newerCursor = createCursor(page.messages.at(-1), page.hasMore);
          set({ newerCursor, messages: mergeMessages({ ...get(), newerCursor }, page.messages) });
        }),

      loadLatestPage: () =>
        runRead(async () => {
          if (get().newerCursor === null) return;
          const { messages, hasMore } = await services.messages.loadPageBefore(contactId, null);
          const olderCursor = createCursor(messages[0], hasMore);
          replaceWindow({ messages, olderCursor, newerCursor: null }, null);
        }),
    };
  });
}
