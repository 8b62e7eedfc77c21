import type { Attachment, OpenedMedia, PickableKind, Recording } from '../../model/attachment';
import type { MessageKey } from '../../model/message';
import type { CaptureSource, PickedFile } from '../../platform';
import { BackgroundTask } from '../backgroundTask';
import { MediaCleanup } from './cleanup';
import type { MediaContext, MediaDependencies } from './context';
import { FragmentRequests } from './fragmentRequests';
import { FragmentStore } from './fragmentStore';
import { pickFile, prepareAttachment, type PreparationOptions } from './preparation';
import { startRecording } from './recording';
import { sendAttachment, type AttachmentMessage } from './sending';
import { deleteTemporaryFile } from './temporaryFiles';
import { TransferManager } from './transferManager';
import { ViewingManager, type OpenOptions } from './viewing';

/** Methods that handle a file reject with AttachmentError. */
export interface MediaService {
  start(): Promise<void>;
  /** Call it after stopping the scope. Resolves once no transfer or viewer uses a file. */
  stop(): Promise<void>;

  /** Resolves to null if the user cancels. */
  pickFile(kind: PickableKind, source: CaptureSource): Promise<PickedFile | null>;
  /** Applies the limits, compresses and removes metadata. Always consumes `file`. */
  prepareAttachment(
    kind: PickableKind,
    file: PickedFile,
    options: PreparationOptions,
  ): Promise<Attachment>;
  startRecording(onLevel: (level: number) => void): Promise<Recording>;
  discardAttachment(attachment: Attachment): Promise<void>;
  /** Also rejects with SendError. After any rejection the attachment can be sent again. */
  sendAttachment(message: AttachmentMessage): Promise<void>;

  /** An upload is deleted with its message; a download can be retried. */
  cancelTransfer(key: MessageKey): Promise<void>;
  retryDownload(key: MessageKey): Promise<void>;
  /** Decrypts and verifies the file. */
  openMedia(key: MessageKey, options?: OpenOptions): Promise<OpenedMedia>;
}

export function createMediaService(dependencies: MediaDependencies): MediaService {
  const { platform, database, events, scope } = dependencies;
  const context: MediaContext = {
    ...dependencies,
    store: new FragmentStore(platform.files, platform.mediaCipher),
    requests: new FragmentRequests(platform.network, platform.screenWakeLock, scope),
  };
  const transfers = new TransferManager(context);
  const cleanup = new MediaCleanup(context, transfers);
  const viewings = new ViewingManager(context);
  const revocationTask = new BackgroundTask(scope, () => viewings.revokeDeletedMedia());
  const resumptionTask = new BackgroundTask(scope, () => transfers.retryInterruptedDownloads());

  function resumeRelayRequests(): void {
    resumptionTask.request();
    cleanup.relayTask.request();
  }

  return {
    async start() {
      await cleanup.deleteOrphanedFragments().catch(scope.reportError);
      database.onCommit(
        ['mediaStateChanged', 'messageDeleted', 'pairingEnded'],
        transfers.task.request,
      );
      database.onCommit(['messageDeleted', 'mediaDeletionQueued'], cleanup.localTask.request);
      events.on('synchronized', resumeRelayRequests);
      events.on('messagesChanged', revocationTask.request);

      transfers.task.request();
      cleanup.localTask.request();
    },

    async stop() {
      await Promise.all([transfers.abortAllTransfers(), viewings.revokeAllMedia()]);
    },

    pickFile: (kind, source) => pickFile(platform, kind, source),
    prepareAttachment: (kind, file, options) =>
      platform.screenWakeLock.holdDuring(() => prepareAttachment(platform, kind, file, options)),
    startRecording: (onLevel) => startRecording(platform, onLevel),
    discardAttachment: (attachment) => deleteTemporaryFile(platform.files, attachment.path),
    sendAttachment: (message) => sendAttachment(context, message),
    cancelTransfer: (key) => transfers.cancelTransfer(key),
    retryDownload: (key) => transfers.retryDownload(key),
    openMedia: (key, options = {}) => viewings.openMedia(key, options),
  };
}
