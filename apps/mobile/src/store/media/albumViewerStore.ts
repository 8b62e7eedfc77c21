import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Message, MessageKey } from '../../model/message';
import type { Unsubscribe } from '../../platform';
import type { Services } from '../../services';
import { createProgressRecorder, type ProgressRecorder } from './progressRecorder';

/** A page outlives its message, so that a deletion never moves an unseen item onto the screen. */
export interface AlbumPage {
  id: string;
  /** Null once the message is deleted or has expired. */
  message: Message | null;
}

export interface AlbumViewerState {
  phase: 'loading' | 'ready' | 'failed' | 'revoked';
  pages: AlbumPage[];
  currentId: string;

  /** The returned function starts the countdown of every item that was finished. */
  start: () => Unsubscribe;
  showPage: (id: string) => void;
  getRecorder: (id: string) => ProgressRecorder;
  retryDownload: (id: string) => Promise<void>;
}

/** `album` is in order. Pages whose message was deleted keep their index. */
function mergePages(pages: AlbumPage[], album: Message[]): AlbumPage[] {
  const merged: AlbumPage[] = album.map((message) => ({ id: message.id, message }));
  for (const [index, { id }] of pages.entries()) {
    if (!album.some((message) => message.id === id)) merged.splice(index, 0, { id, message: null });
  }
  return merged;
}

/** The pages of one viewer: the items of an album, or a single message. */
export function createAlbumViewerStore(
  services: Pick<Services, 'events' | 'clock' | 'messages' | 'media'>,
  { contactId, id: initialId }: MessageKey,
): StoreApi<AlbumViewerState> {
  const { events, messages, media } = services;
  const recordersById = new Map<string, ProgressRecorder>();

  return createStore<AlbumViewerState>((set, get) => {
    async function readAlbum(): Promise<void> {
      const ids = [initialId, ...get().pages.map(({ id }) => id)];
      const [member] = await messages.getMessages(contactId, ids);
      const album = member ? await messages.getAlbum({ contactId, id: member.id }) : [];
      const pages = mergePages(get().pages, album);
      set({ phase: album.length > 0 ? 'ready' : 'revoked', pages });
    }

    function refreshPages(event: { contactId: string }): void {
      if (event.contactId === contactId) readAlbum().catch(() => set({ phase: 'failed' }));
    }

    return {
      phase: 'loading',
      pages: [],
      currentId: initialId,

      start() {
        events.on('messagesChanged', refreshPages);
        refreshPages({ contactId });
        return () => {
          events.off('messagesChanged', refreshPages);
          recordersById.forEach((recorder) => recorder.recordClose());
        };
      },

      showPage: (currentId) => set({ currentId }),

      getRecorder(id) {
        const recorder =
          recordersById.get(id) ?? createProgressRecorder(services, { contactId, id });
        recordersById.set(id, recorder);
        return recorder;
      },

      retryDownload: (id) => media.retryDownload({ contactId, id }),
    };
  });
}
