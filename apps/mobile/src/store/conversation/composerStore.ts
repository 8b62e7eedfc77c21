import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_DRAFT } from '../../model/contact';
import type { Message, Quote } from '../../model/message';
import { withholdMaskedBody } from '../../model/reading';
import { isBlankText } from '../../model/text';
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

function createQuote(message: Message): Quote {
  const { direction, kind, body } = withholdMaskedBody(message);
  return { direction, kind, body: kind === 'text' ? body : null };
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

    function editDraft(change: Partial<Pick<ComposerState, 'draft' | 'reply'>>): void {
      set(change);
      cancelSave();
      cancelScheduledSave = services.clock.schedule(DRAFT_SAVE_DELAY_MS, saveChangedDraft);
    }

    function saveChangedDraft(): void {
      if (cancelScheduledSave === null) return;
      cancelSave();
      const { draft: text, reply } = get();
      // After a failed write the draft is still in the composer, and the next edit saves it.
      services.contacts
        .saveDraft(contactId, { text, replyToId: reply?.id ?? null })
        .catch(() => undefined);
    }

    async function loadDraft(): Promise<void> {
      const { text, replyToId } = await services.contacts
        .getDraft(contactId)
        .catch(() => EMPTY_DRAFT);
      const storedReply = replyToId === null ? null : await loadReply(replyToId);
      set({ draft: text + get().draft, reply: get().reply ?? storedReply });
    }

    async function loadReply(id: string): Promise<Reply> {
      const [original] = await services.messages.getMessages(contactId, [id]).catch(() => []);
      return { id, quote: original ? createQuote(original) : null };
    }

    async function refreshQuote(id: string): Promise<void> {
      const reply = await loadReply(id);
      if (get().reply?.id === id) set({ reply });
    }

    function handleMessagesChanged(event: { contactId: string; ids: string[] }): void {
      const { reply } = get();
      if (reply && event.contactId === contactId && event.ids.includes(reply.id)) {
        void refreshQuote(reply.id);
      }
    }

    function handleMediaQueued(event: { contactId: string }): void {
      if (event.contactId === contactId && get().reply) editDraft({ reply: null });
    }

    function handleDraftsExpired({ contactIds }: { contactIds: string[] }): void {
      const hasUnsavedEdit = cancelScheduledSave !== null;
      if (contactIds.includes(contactId) && !hasUnsavedEdit) set({ draft: '', reply: null });
    }

    return {
      draft: '',
      reply: null,

      start() {
        services.events.on('messagesChanged', handleMessagesChanged);
        services.events.on('mediaQueued', handleMediaQueued);
        services.events.on('draftsExpired', handleDraftsExpired);
        // The system can kill the process at any time after the app leaves the foreground.
        const unsubscribeFromAppState = appState.onChange(saveChangedDraft);
        void loadDraft();
        return () => {
          services.events.off('messagesChanged', handleMessagesChanged);
          services.events.off('mediaQueued', handleMediaQueued);
          services.events.off('draftsExpired', handleDraftsExpired);
          unsubscribeFromAppState();
          saveChangedDraft();
        };
      },

      setDraft: (draft) => editDraft({ draft }),
      startReply: (message) =>
        editDraft({ reply: { id: message.id, quote: createQuote(message) } }),
      cancelReply: () => editDraft({ reply: null }),

      async sendDraft() {
        const { draft, reply } = get();
        if (isBlankText(draft)) return false;

        // Clearing before the write makes a second tap a no-op and starts a new draft for later keystrokes.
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
          editDraft({ draft: draft + get().draft, reply: get().reply ?? reply });
          saveChangedDraft();
          if (reply) void refreshQuote(reply.id);
          throw error;
        }
      },
    };
  });
}
