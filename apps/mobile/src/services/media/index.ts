import type { OpenedMedia, Recording } from '../../model/attachment';
import type { MessageKey } from '../../model/message';
import type { PickedItem, PickSource } from '../../platform';
import { BackgroundTask } from '../backgroundTask';
import { MediaCleanup } from './cleanup';
import type { MediaContext, MediaDependencies } from './context';
import { FragmentRequests } from './fragmentRequests';
import { FragmentStore } from './fragmentStore';
import { discardPickedItem, pickItems } from './picking';
import type { PreparationOptions } from './preparation';
import { startRecording } from './recording';
import { sendStagedAttachments, type StagedMessages } from './sending';
import {
  discardStagedAttachment,
  openStagedAttachment,
  restagePhoto,
  stageItem,
  stageRecording,
  type StagedAttachment,
} from './staging';
import { TransferManager } from './transferManager';
import { ViewingManager, type OpenOptions } from './viewing';

export type { StagedAttachment };

/** Methods that handle a file reject with AttachmentError. */
export interface MediaService {
  start(): Promise<void>;
  /** Call it after stopping the scope. Resolves once no transfer or viewer uses a file. */
  stop(): Promise<void>;

  /** Resolves to no items if the user cancels. The caller stages or discards each one. */
  pickItems(source: PickSource): Promise<PickedItem[]>;
  discardPickedItem(item: PickedItem): Promise<void>;
  /** Applies the limits, compresses, cleans and encrypts. Only `diskFull` leaves `item` behind. */
  stageItem(item: PickedItem, options: PreparationOptions): Promise<StagedAttachment>;
  /** Replaces `staged` with the same photo in another quality. */
  restagePhoto(staged: StagedAttachment, options: PreparationOptions): Promise<StagedAttachment>;
  openStagedAttachment(staged: StagedAttachment, signal: AbortSignal): Promise<OpenedMedia>;
  discardStagedAttachment(staged: StagedAttachment): Promise<void>;
  /** Queues all of them, or rejects with SendError and leaves them staged. */
  sendStagedAttachments(messages: StagedMessages): Promise<void>;

  startRecording(onLevel: (level: number) => void): Promise<Recording<StagedAttachment>>;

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
  const resumptionTask = new BackgroundTask(scope, () => transfers.retryInterruptedTransfers());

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

    pickItems: (source) => pickItems(platform, source),
    discardPickedItem: (item) => discardPickedItem(platform, item),
    stageItem: (item, options) =>
      platform.screenWakeLock.holdDuring(() => stageItem(context, item, options)),
    restagePhoto: (staged, options) =>
      platform.screenWakeLock.holdDuring(() => restagePhoto(context, staged, options)),
    openStagedAttachment: (staged, signal) => openStagedAttachment(context, staged, signal),
    discardStagedAttachment: (staged) => discardStagedAttachment(context, staged),
    sendStagedAttachments: (messages) => sendStagedAttachments(context, messages),
    startRecording: async (onLevel) =>
      stageRecording(context, await startRecording(platform, onLevel)),
    cancelTransfer: (key) => transfers.cancelTransfer(key),
    retryDownload: (key) => transfers.retryDownload(key),
    openMedia: (key, options = {}) => viewings.openMedia(key, options),
  };
}
