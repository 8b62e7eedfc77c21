import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCursor, type Message, type MessageCursor } from '../../model/message';
import { isUnread } from '../../model/reading';
import type { AppStateMonitor, Unsubscribe } from '../../platform';
import type { Services } from '../../services';
import type { MessageRange } from '../../services/messages/history';
import { createCursor, createWindow, mergeMessages, type MessageWindow } from './messageWindow';

export const REMOVAL_ANIMATION_MS = 600;
const HIGHLIGHT_MS = 1500;
/** A request ends so that its row does not take the focus again when it scrolls back into view. */
const FOCUS_REQUEST_MS = 1500;

/** Below this count the list may be too short to scroll, so no scroll event would load a page. */
const MIN_LOADED_COUNT = 20;

/** `unknown` until the first page has been laid out. */
export type ListPosition = 'unknown' | 'end' | 'beforeEnd';

/** A null `messageId` is the end of the conversation. Each request is a new object. */
export interface ScrollRequest {
  messageId: string | null;
}

/** No masked text is in this state, so no view can show, quote or copy it. */
export interface MessageListState extends MessageWindow {
  status: 'loading' | 'ready' | 'failed';
  /** The first message that was unread when the chat opened. */
  firstUnreadId: string | null;
  /** Already deleted from the database; their rows stay for the removal animation. */
  removedIds: ReadonlySet<string>;
  /** Increases when the window is replaced, which invalidates the scroll position. */
  windowVersion: number;
  position: ListPosition;
  scrollRequest: ScrollRequest;
  /** The original of the quote that the user has just tapped. */
  highlightedId: string | null;
  /** The message to which the screen reader's focus is to move. */
  focusRequestId: string | null;
  /** Increases when an incoming message is added. */
  arrivalCount: number;

  /** Loads the first page and follows changes until the returned function is called. */
  start: () => Unsubscribe;
  loadInitialPage: () => Promise<void>;
  loadOlderPage: () => Promise<void>;
  loadNewerPage: () => Promise<void>;
  setPosition: (position: ListPosition) => void;
  /** Takes effect after the changes that have already been reported, such as a reveal. */
  requestFocus: (id: string) => Promise<void>;
  /** These three replace the window if their target is outside it. */
  scrollToMessage: (cursor: MessageCursor) => Promise<void>;
  scrollToOriginal: (id: string) => Promise<void>;
  scrollToLatest: () => Promise<void>;
}

/** A backlog that arrives in an empty chat opens at its start. A backlog has at least two. */
function findBacklogStart(messages: Message[]): string | null {
  const [first, second] = messages.filter(isUnread);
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
  let cancelHighlightEnd: (() => void) | null = null;
  let cancelFocusRequestEnd: (() => void) | null = null;

  return createStore<MessageListState>((set, get) => {
    const runRead = (read: () => Promise<void>): Promise<void> =>
      mutex.runExclusive(read).catch(() => set({ status: 'failed', messages: [] }));

    function replaceWindow(range: MessageRange, messageId: string | null): void {
      set({
        ...createWindow(range),
        status: 'ready',
        removedIds: new Set(),
        windowVersion: get().windowVersion + 1,
        scrollRequest: { messageId },
      });
    }

    async function requestScroll(cursor: MessageCursor): Promise<void> {
      const isLoaded = get().messages.some(({ id }) => id === cursor.id);
      if (isLoaded) set({ scrollRequest: { messageId: cursor.id } });
      else replaceWindow(await services.messages.loadRange(contactId, cursor), cursor.id);
    }

    function highlightRow(id: string): void {
      set({ highlightedId: id });
      cancelHighlightEnd?.();
      cancelHighlightEnd = services.clock.schedule(HIGHLIGHT_MS, () =>
        set({ highlightedId: null }),
      );
    }

    function focusRow(id: string): void {
      set({ focusRequestId: id });
      cancelFocusRequestEnd?.();
      cancelFocusRequestEnd = services.clock.schedule(FOCUS_REQUEST_MS, () =>
        set({ focusRequestId: null }),
      );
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
      const loadedIds = new Set(get().messages.map((message) => message.id));
      const hasArrival = messages.some(
        (message) => isUnread(message) && !loadedIds.has(message.id),
      );
      if (loadedIds.size === 0) {
        const scrollRequest = { messageId: messages.find(isUnread)?.id ?? null };
        set({ firstUnreadId: findBacklogStart(messages), scrollRequest, position: 'end' });
      }
      set({ messages, removedIds, arrivalCount: get().arrivalCount + Number(hasArrival) });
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
      position: 'unknown',
      scrollRequest: { messageId: null },
      highlightedId: null,
      focusRequestId: null,
      arrivalCount: 0,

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
          set({ firstUnreadId: page.firstUnreadId });
          replaceWindow(page, page.firstUnreadId);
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

      setPosition: (position) => set({ position }),

      requestFocus: (id) => runRead(async () => focusRow(id)),

      scrollToMessage: (cursor) => runRead(() => requestScroll(cursor)),

      scrollToOriginal: (id) =>
        runRead(async () => {
          const [original] = await services.messages.getMessages(contactId, [id]);
          if (!original) return;
          await requestScroll(getCursor(original));
          highlightRow(id);
          focusRow(id);
        }),

      scrollToLatest: () =>
        runRead(async () => {
          if (get().newerCursor === null) set({ scrollRequest: { messageId: null } });
          else replaceWindow(await services.messages.loadRange(contactId, null), null);
        }),
    };
  });
}
