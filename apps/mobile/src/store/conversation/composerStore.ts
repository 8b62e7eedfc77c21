import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Message, Quote } from '../../model/message';
import type { AppStateMonitor, Unsubscribe } from '../../platform';
import type { Services } from '../../services';

const DRAFT_SAVE_DELAY_MS = 400;

export interface Reply {
  id: string;
  /** Null once the original is gone. */
  quote: Quote | null;
}

export interface ComposerState {
  draft: string;
  reply: Reply | null;

  /** Loads the stored draft and keeps it saved until the returned function is called. */
  start: () => Unsubscribe;
  setDraft: (draft: string) => void;
  startReply: (message: Message) => void;
  cancelReply: () => void;
  /** Resolves to false if there is nothing to send. On failure, restores the draft and rejects. */
  sendDraft: () => Promise<boolean>;
}

export function createComposerStore(
  services: Pick<Services, 'events' | 'clock' | 'contacts' | 'messages'>,
  appState: AppStateMonitor,
  contactId: string,
): StoreApi<ComposerState> {
  let cancelScheduledSave: (() => void) | null = null;

  return createStore<ComposerState>((set, get) => {
    function cancelSave(): void {
      cancelScheduledSave?.();
      cancelScheduledSave = null;
    }

    function saveChangedDraft(): void {
      if (cancelScheduledSave === null) return;
      cancelSave();
      // After a failed write the draft is still in the composer, and the next edit saves it.
      services.contacts.saveDraft(contactId, get().draft).catch(() => undefined);
    }

    async function loadDraft(): Promise<void> {
      const storedDraft = await services.contacts.getDraft(contactId).catch(() => '');
      set({ draft: storedDraft + get().draft });
    }

    async function clearQuoteIfDeleted(id: string): Promise<void> {
      const [original] = await services.messages.getMessages(contactId, [id]).catch(() => []);
      if (!original && get().reply?.id === id) set({ reply: { id, quote: null } });
    }

    function handleMessagesChanged(event: { contactId: string; ids: string[] }): void {
      const { reply } = get();
      if (reply && event.contactId === contactId && event.ids.includes(reply.id)) {
        void clearQuoteIfDeleted(reply.id);
      }
    }

    function handleMediaQueued(event: { contactId: string }): void {
      if (event.contactId === contactId) set({ reply: null });
    }

    return {
      draft: '',
      reply: null,

      start() {
        services.events.on('messagesChanged', handleMessagesChanged);
        services.events.on('mediaQueued', handleMediaQueued);
        // The system can kill the process at any time after the app leaves the foreground.
        const unsubscribeFromAppState = appState.onChange(saveChangedDraft);
        void loadDraft();
        return () => {
          services.events.off('messagesChanged', handleMessagesChanged);
          services.events.off('mediaQueued', handleMediaQueued);
          unsubscribeFromAppState();
          saveChangedDraft();
        };
      },

      setDraft(draft) {
        set({ draft });
        cancelSave();
        cancelScheduledSave = services.clock.schedule(DRAFT_SAVE_DELAY_MS, saveChangedDraft);
      },

      startReply({ id, direction, kind, body }) {
        set({ reply: { id, quote: { direction, kind, body: kind === 'text' ? body : null } } });
      },

      cancelReply: () => set({ reply: null }),

      async sendDraft() {
        const { draft, reply } = get();
        if (draft.trim() === '') return false;

        // Clearing before the write makes a second tap a no-op and keeps later keystrokes apart.
        cancelSave();
        set({ draft: '', reply: null });
        try {
          await services.messages.sendText({
            contactId,
            body: draft,
            replyToId: reply?.id ?? null,
          });
          return true;
        } catch (error) {
          get().setDraft(draft + get().draft);
          saveChangedDraft();
          set({ reply: get().reply ?? reply });
          if (reply) void clearQuoteIfDeleted(reply.id);
          throw error;
        }
      },
    };
  });
}
