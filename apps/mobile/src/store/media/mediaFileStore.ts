import { createStore, type StoreApi } from 'zustand/vanilla';
import { AttachmentError, type OpenedMedia } from '../../model/attachment';
import type { MessageKey } from '../../model/message';
import type { Sharing, Unsubscribe } from '../../platform';
import type { Services } from '../../services';

export type Viewing =
  | { phase: 'opening'; progress: number }
  | { phase: 'open'; file: OpenedMedia }
  | { phase: 'failed'; error: unknown };

export interface MediaFileState {
  viewing: Viewing;

  /** Decrypts the media. The returned function deletes the plaintext. */
  start: () => Unsubscribe;
  /** Deletes the plaintext, and decrypts the media again once the app is visible. */
  reopen: () => void;
  reportUnplayable: () => void;
  openWithAnotherApp: (mime: string) => Promise<void>;
}

/** The plaintext of one page of the viewer. Decrypting it reads nothing. */
export function createMediaFileStore(
  { media, appLock }: Pick<Services, 'media' | 'appLock'>,
  sharing: Sharing,
  key: MessageKey,
): StoreApi<MediaFileState> {
  const controller = new AbortController();
  const { signal } = controller;
  let openedMedia: OpenedMedia | null = null;

  return createStore<MediaFileState>((set, get) => {
    const setFailure = (error: unknown): void => set({ viewing: { phase: 'failed', error } });

    async function openFile(): Promise<void> {
      openedMedia = await media.openMedia(key, {
        signal,
        onProgress: (progress) => set({ viewing: { phase: 'opening', progress } }),
        onRevoked: () => setFailure(new AttachmentError('unavailable')),
      });
      if (signal.aborted) await openedMedia.close();
      else set({ viewing: { phase: 'open', file: openedMedia } });
    }

    return {
      viewing: { phase: 'opening', progress: 0 },

      start() {
        openFile().catch(setFailure);
        return () => {
          controller.abort();
          void openedMedia?.close();
        };
      },

      reopen() {
        const { viewing } = get();
        if (viewing.phase !== 'open') return;
        set({ viewing: { phase: 'opening', progress: 0 } });
        viewing.file.close().then(openFile).catch(setFailure);
      },

      reportUnplayable: () => setFailure(new AttachmentError('unplayable')),

      async openWithAnotherApp(mime) {
        if (openedMedia === null) throw new AttachmentError('unavailable');
        const file = { path: openedMedia.path, mime };
        await appLock.runSystemPrompt(() => sharing.openFile(file));
      },
    };
  });
}
