import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Message } from '../../model/message';
import type { Unsubscribe } from '../../platform';
import type { Services } from '../../services';
import { watchMessage } from '../media/watchMessage';

/** Only in memory, and apart from the draft, so that the text cannot outlive its message. */
export type Editing =
  | { phase: 'closed' }
  | { phase: 'open'; message: Message; text: string }
  /** The message expired or was deleted while it was being edited. */
  | { phase: 'revoked' };

export interface EditState {
  editing: Editing;

  /** The returned function discards an open edit. */
  start: () => Unsubscribe;
  openEdit: (message: Message) => void;
  setText: (text: string) => void;
  closeEdit: () => void;
  /** On failure, keeps the edit open and rejects. */
  saveEdit: () => Promise<void>;
}

export function createEditStore(
  services: Pick<Services, 'events' | 'messages'>,
): StoreApi<EditState> {
  let stopWatching: Unsubscribe | null = null;

  return createStore<EditState>((set, get) => {
    function updateOpenEdit(change: { text: string } | { message: Message }): void {
      const { editing } = get();
      if (editing.phase === 'open') set({ editing: { ...editing, ...change } });
    }

    function endEdit(phase: 'closed' | 'revoked'): void {
      stopWatching?.();
      stopWatching = null;
      set({ editing: { phase } });
    }

    return {
      editing: { phase: 'closed' },

      start: () => get().closeEdit,

      openEdit(message) {
        stopWatching?.();
        set({ editing: { phase: 'open', message, text: message.body ?? '' } });
        stopWatching = watchMessage(services, message, {
          onChange: (updatedMessage) => updateOpenEdit({ message: updatedMessage }),
          onDelete: () => endEdit('revoked'),
          // Saving reads the message again, and reports the failure.
          onError: () => undefined,
        });
      },

      setText: (text) => updateOpenEdit({ text }),
      closeEdit: () => endEdit('closed'),

      async saveEdit() {
        const { editing } = get();
        if (editing.phase !== 'open') return;
        const { contactId, id } = editing.message;
        await services.messages.editMessage({ contactId, id }, editing.text);
        endEdit('closed');
      },
    };
  });
}
