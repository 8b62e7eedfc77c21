import { findMediaWithSecrets } from '../../db/mediaRepository';
import { findMessage } from '../../db/messageQueries';
import type { Reader } from '../../db/transaction';
import { linkAbortController, type LinkedAbortController } from '../../model/abortSignal';
import { AttachmentError, type OpenedMedia, type ProgressListener } from '../../model/attachment';
import { MEDIA_KINDS, type Media, type MediaKind, type MediaSecrets } from '../../model/media';
import type { MessageKey } from '../../model/message';
import { isAppVisible } from '../identity/lockState';
import { toAttachmentError } from './attachmentErrors';
import { throwIfAborted, waitForEvent } from './cancellation';
import type { MediaContext } from './context';
import { createViewingPath, deleteViewedFile } from './temporaryFiles';

export interface OpenOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
  /** The message was deleted or has expired, and the plaintext file has been deleted. */
  onRevoked?: () => void;
}

interface DecryptOptions {
  signal: AbortSignal;
  onProgress?: ProgressListener;
}

interface Viewing {
  key: MessageKey;
  controller: LinkedAbortController;
  /** Resolves to the path of the plaintext. If it rejects, no file remains. */
  decryption: Promise<string>;
  /** Set once the caller has received the file. */
  onRevoked?: () => void;
}

async function getLocalMedia(
  reader: Reader,
  key: MessageKey,
): Promise<{ kind: MediaKind; media: Media & MediaSecrets }> {
  const message = await findMessage(reader, key);
  const kind = MEDIA_KINDS.find((mediaKind) => mediaKind === message?.kind);
  const media = await findMediaWithSecrets(reader, key);
  if (kind === undefined || media === null || media.state === 'downloading') {
    throw new AttachmentError('unavailable');
  }
  return { kind, media };
}

/** Owns the plaintext files of open media. None outlives its viewer or its message. */
export class ViewingManager {
  private readonly viewings = new Set<Viewing>();

  constructor(private readonly context: MediaContext) {}

  async openMedia(key: MessageKey, options: OpenOptions): Promise<OpenedMedia> {
    const { signal, onProgress, onRevoked } = options;
    throwIfAborted(signal);
    const controller = linkAbortController(signal);
    const decryption = this.decryptWhileVisible(key, { signal: controller.signal, onProgress });
    const viewing: Viewing = { key, controller, decryption };
    this.viewings.add(viewing);

    try {
      const path = await decryption;
      const uri = await this.context.platform.files.getFileUri(path);
      throwIfAborted(controller.signal);
      viewing.onRevoked = onRevoked;
      return { path, uri, close: () => this.deletePlaintext(viewing) };
    } catch (error) {
      const isRevoked = !this.viewings.has(viewing);
      await this.deletePlaintext(viewing);
      throw isRevoked ? new AttachmentError('unavailable') : toAttachmentError(error, 'unreadable');
    } finally {
      controller.unlink();
    }
  }

  async revokeDeletedMedia(): Promise<void> {
    for (const viewing of [...this.viewings]) {
      const { key } = viewing;
      const message = await this.context.database.read((reader) => findMessage(reader, key));
      if (message === null) await this.revokeViewing(viewing);
    }
  }

  async revokeAllMedia(): Promise<void> {
    await Promise.all([...this.viewings].map((viewing) => this.revokeViewing(viewing)));
  }

  private waitForVisibilityChange(signal: AbortSignal): Promise<void> {
    const { events, platform } = this.context;
    return waitForEvent(signal, (listener) => {
      const unsubscribeFromAppState = platform.appState.onChange(listener);
      events.on('lockChanged', listener);
      return () => {
        unsubscribeFromAppState();
        events.off('lockChanged', listener);
      };
    });
  }

  /** If the user leaves during decryption, the media stays unread and encrypted until they return. */
  private async decryptWhileVisible(key: MessageKey, options: DecryptOptions): Promise<string> {
    const { appLock, platform } = this.context;
    for (;;) {
      while (!isAppVisible(platform.appState, appLock)) {
        await this.waitForVisibilityChange(options.signal);
      }
      const path = await this.decryptMedia(key, options);
      if (isAppVisible(platform.appState, appLock)) return path;
      await deleteViewedFile(platform.files, path);
    }
  }

  private async decryptMedia(key: MessageKey, options: DecryptOptions): Promise<string> {
    const { database, platform, store } = this.context;
    const { kind, media } = await database.read((reader) => getLocalMedia(reader, key));
    const path = await createViewingPath(platform.files, kind, media);
    try {
      await store.decryptFile(media, path, options);
      return path;
    } catch (error) {
      await deleteViewedFile(platform.files, path);
      throw error;
    }
  }

  private async revokeViewing(viewing: Viewing): Promise<void> {
    if (!this.viewings.has(viewing)) return;
    await this.deletePlaintext(viewing);
    viewing.onRevoked?.();
  }

  private async deletePlaintext(viewing: Viewing): Promise<void> {
    if (!this.viewings.delete(viewing)) return;
    viewing.controller.abort();
    const path = await viewing.decryption.catch(() => null);
    if (path !== null) await deleteViewedFile(this.context.platform.files, path);
  }
}
