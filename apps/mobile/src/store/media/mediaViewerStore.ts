import { createStore, type StoreApi } from 'zustand/vanilla';
import { AttachmentError, type OpenedMedia } from '../../model/attachment';
import type { Message, MessageKey } from '../../model/message';
import type { Sharing, Unsubscribe } from '../../platform';
import type { Services } from '../../services';

export type Viewing =
  | { phase: 'opening'; progress: number }
  | { phase: 'open'; file: OpenedMedia }
  | { phase: 'failed'; error: unknown }
  /** The message was deleted or has expired. */
  | { phase: 'revoked' };

export interface MediaViewerState {
  viewing: Viewing;
  message: Message | null;

  /** Decrypts the media. The returned function deletes the plaintext and ends the viewing. */
  start: () => Unsubscribe;
  reportUnplayable: () => void;
  openWithAnotherApp: () => Promise<void>;
}

export function createMediaViewerStore(
  services: Pick<Services, 'events' | 'messages' | 'media' | 'appLock'>,
  sharing: Sharing,
  key: MessageKey,
): StoreApi<MediaViewerState> {
  const controller = new AbortController();
  const { signal } = controller;
  let openedMedia: OpenedMedia | null = null;

  return createStore<MediaViewerState>((set, get) => {
    const revokeViewing = (): void => set({ viewing: { phase: 'revoked' }, message: null });

    function setViewing(viewing: Viewing): void {
      if (get().viewing.phase !== 'revoked') set({ viewing });
    }

    const setFailure = (error: unknown): void => setViewing({ phase: 'failed', error });

    async function readMessage(): Promise<void> {
      const [message] = await services.messages.getMessages(key.contactId, [key.id]);
      if (message?.media) set({ message });
      else revokeViewing();
    }

    async function openFile(): Promise<void> {
      openedMedia = await services.media.openMedia(key, {
        signal,
        onProgress: (progress) => setViewing({ phase: 'opening', progress }),
        onRevoked: revokeViewing,
      });
      if (signal.aborted) await openedMedia.close();
      else setViewing({ phase: 'open', file: openedMedia });
    }

    function handleMessagesChanged(event: { contactId: string; ids: string[] }): void {
      if (event.contactId === key.contactId && event.ids.includes(key.id))
        readMessage().catch(setFailure);
    }

    return {
      viewing: { phase: 'opening', progress: 0 },
      message: null,

      start() {
        services.events.on('messagesChanged', handleMessagesChanged);
        readMessage().then(openFile).catch(setFailure);
        return () => {
          services.events.off('messagesChanged', handleMessagesChanged);
          controller.abort();
          void openedMedia?.close();
        };
      },

      reportUnplayable: () => setFailure(new AttachmentError('unplayable')),

      async openWithAnotherApp() {
        const media = get().message?.media;
        if (!media || openedMedia === null) return;
        const file = {
          path: openedMedia.path,
          mime: media.mime,
          fileName: media.fileName ?? 'Document',
        };
        await services.appLock.runSystemPrompt(() => sharing.openFile(file));
      },
    };
  });
}
