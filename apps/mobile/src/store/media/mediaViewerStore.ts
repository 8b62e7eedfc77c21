import { createStore, type StoreApi } from 'zustand/vanilla';
import { AttachmentError, type OpenedMedia } from '../../model/attachment';
import type { Message, MessageKey } from '../../model/message';
import type { Sharing, Unsubscribe } from '../../platform';
import type { Services } from '../../services';
import { createProgressRecorder, type ProgressRecorder } from './progressRecorder';
import { watchMessage } from './watchMessage';

export type Viewing =
  | { phase: 'opening'; progress: number }
  | { phase: 'open'; file: OpenedMedia }
  | { phase: 'failed'; error: unknown }
  /** The message was deleted or has expired. */
  | { phase: 'revoked' };

export interface MediaViewerState extends Pick<
  ProgressRecorder,
  'recordProgress' | 'recordFinish'
> {
  viewing: Viewing;
  message: Message | null;

  /** Decrypts the media. The returned function deletes the plaintext and ends the viewing. */
  start: () => Unsubscribe;
  reportUnplayable: () => void;
  /** Finishes a document: Mayfly itself shows only its name. */
  openWithAnotherApp: () => Promise<void>;
}

export function createMediaViewerStore(
  services: Pick<Services, 'events' | 'clock' | 'messages' | 'media' | 'appLock'>,
  sharing: Sharing,
  key: MessageKey,
): StoreApi<MediaViewerState> {
  const controller = new AbortController();
  const { signal } = controller;
  const recorder = createProgressRecorder(services, key);
  let openedMedia: OpenedMedia | null = null;

  return createStore<MediaViewerState>((set, get) => {
    const revokeViewing = (): void => set({ viewing: { phase: 'revoked' }, message: null });

    function setViewing(viewing: Viewing): void {
      if (get().viewing.phase !== 'revoked') set({ viewing });
    }

    const setFailure = (error: unknown): void => setViewing({ phase: 'failed', error });

    function reportOpenFailure(error: unknown): void {
      if (signal.aborted) return;
      setFailure(error);
      recorder.recordFailure();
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

    return {
      viewing: { phase: 'opening', progress: 0 },
      message: null,
      recordProgress: recorder.recordProgress,
      recordFinish: recorder.recordFinish,

      start() {
        const unsubscribe = watchMessage(services, key, {
          onChange: (message) => set({ message }),
          onDelete: revokeViewing,
          onError: setFailure,
        });
        openFile().catch(reportOpenFailure);
        return () => {
          unsubscribe();
          controller.abort();
          recorder.recordClose();
          void openedMedia?.close();
        };
      },

      reportUnplayable: () => reportOpenFailure(new AttachmentError('unplayable')),

      async openWithAnotherApp() {
        const media = get().message?.media;
        if (!media || openedMedia === null) return;
        const file = { path: openedMedia.path, mime: media.mime };
        await services.appLock.runSystemPrompt(() => sharing.openFile(file));
        recorder.recordFinish();
      },
    };
  });
}
