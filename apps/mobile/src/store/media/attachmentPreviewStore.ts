import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Attachment, PickableKind } from '../../model/attachment';
import type { PickedFile, Unsubscribe } from '../../platform';
import type { Services } from '../../services';

export interface AttachmentSource {
  contactId: string;
  kind: PickableKind;
  file: PickedFile;
  replyToId: string | null;
}

export type AttachmentPreview =
  | { phase: 'preparing' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'ready' | 'sending' | 'sent'; attachment: Attachment };

export interface AttachmentPreviewState {
  preview: AttachmentPreview;
  /** Of the preparation, then of the encryption. From 0 to 1. */
  progress: number;

  /** Prepares the file. The returned function cancels that, or deletes an unsent attachment. */
  start: () => Unsubscribe;
  /** Keeps the attachment if it rejects. */
  send: (caption: string) => Promise<void>;
}

export function createAttachmentPreviewStore(
  { media }: Pick<Services, 'media'>,
  { contactId, kind, file, replyToId }: AttachmentSource,
): StoreApi<AttachmentPreviewState> {
  const controller = new AbortController();
  const { signal } = controller;

  return createStore<AttachmentPreviewState>((set, get) => {
    const onProgress = (progress: number): void => set({ progress });

    function discardIfClosed(): void {
      const { preview } = get();
      if (signal.aborted && preview.phase === 'ready')
        void media.discardAttachment(preview.attachment);
    }

    function setReady(attachment: Attachment): void {
      set({ preview: { phase: 'ready', attachment } });
      discardIfClosed();
    }

    return {
      preview: { phase: 'preparing' },
      progress: 0,

      start() {
        media
          .prepareAttachment(kind, file, { signal, onProgress })
          .then(setReady, (error: unknown) => set({ preview: { phase: 'failed', error } }));
        return () => {
          controller.abort();
          discardIfClosed();
        };
      },

      async send(caption) {
        const { preview } = get();
        if (preview.phase !== 'ready') return;
        const { attachment } = preview;
        set({ preview: { phase: 'sending', attachment }, progress: 0 });
        try {
          await media.sendAttachment({
            contactId,
            attachment,
            caption: caption.trim() || null,
            replyToId,
            onProgress,
          });
        } catch (error) {
          setReady(attachment);
          throw error;
        }
        set({ preview: { phase: 'sent', attachment } });
      },
    };
  });
}
