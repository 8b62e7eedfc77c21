import {
  findMediaWithSecrets,
  listInterruptedTransfers,
  listTransfers,
  setTransferError,
  setTransferPause,
  type Transfer,
} from '../../db/mediaRepository';
import { findMessage } from '../../db/messageQueries';
import { deleteMessages } from '../../db/messageRepository';
import type { MessageKey } from '../../model/message';
import { SECOND_MS } from '../../model/timer';
import { BackgroundTask } from '../backgroundTask';
import type { MediaContext } from './context';
import { downloadMedia } from './download';
import { uploadMedia } from './upload';

/** The delay before a transfer whose outcome could not be committed runs again. */
const RESTART_DELAY_MS = 10 * SECOND_MS;

interface RunningTransfer extends Transfer {
  controller: AbortController;
  /** Never rejects. */
  completion: Promise<void>;
}

/** Keeps the running transfers equal to those that the database lists, so a restart resumes them. */
export class TransferManager {
  readonly task: BackgroundTask;
  private readonly runningByMediaId = new Map<string, RunningTransfer>();

  constructor(private readonly context: MediaContext) {
    this.task = new BackgroundTask(context.scope, () => this.reconcileTransfers());
  }

  /** An upload is deleted with its message; a download can be retried. */
  cancelTransfer(key: MessageKey): Promise<void> {
    return this.context.database.writeUsingReserve(async (transaction) => {
      const state = (await findMessage(transaction, key))?.media?.state;
      if (state === 'uploading') await deleteMessages(transaction, key.contactId, [key.id]);
      if (state === 'downloading') await setTransferError(transaction, key, 'cancelled');
    });
  }

  retryDownload(key: MessageKey): Promise<void> {
    return this.context.database.write((transaction) => setTransferError(transaction, key, null));
  }

  async retryInterruptedTransfers(): Promise<void> {
    const { database } = this.context;
    for (const key of await database.read(listInterruptedTransfers)) {
      await database.write((transaction) => setTransferError(transaction, key, null));
    }
  }

  /** Resolves once the transfer no longer uses its files or the network. */
  async abortTransfer(mediaId: string): Promise<void> {
    const transfer = this.runningByMediaId.get(mediaId);
    transfer?.controller.abort();
    await transfer?.completion;
  }

  async abortAllTransfers(): Promise<void> {
    await Promise.all([...this.runningByMediaId.keys()].map((id) => this.abortTransfer(id)));
  }

  private async reconcileTransfers(): Promise<void> {
    const transfers = await this.context.database.read(listTransfers);
    if (this.context.scope.isStopped) return;

    const expectedIds = new Set(transfers.map((transfer) => transfer.mediaId));
    for (const [mediaId, { controller }] of this.runningByMediaId) {
      if (!expectedIds.has(mediaId)) controller.abort();
    }
    for (const transfer of transfers) {
      if (!this.runningByMediaId.has(transfer.mediaId)) this.startTransfer(transfer);
    }
  }

  private startTransfer(transfer: Transfer): void {
    const { mediaId, contactId, id } = transfer;
    const { scope } = this.context;
    const controller = new AbortController();
    const completion = this.runTransfer({ contactId, id }, controller.signal)
      .finally(() => this.runningByMediaId.delete(mediaId))
      // The user may have retried it while it was ending.
      .then(this.task.request, (error: unknown) => {
        if (scope.isStopped) return;
        scope.reportError(error);
        scope.schedule(RESTART_DELAY_MS, this.task.request);
      });
    this.runningByMediaId.set(mediaId, { ...transfer, controller, completion });
  }

  private async waitForRunningUploads(contactId: string): Promise<void> {
    const uploads = [...this.runningByMediaId.values()].filter(
      (transfer) => transfer.contactId === contactId && transfer.state === 'uploading',
    );
    await Promise.all(uploads.map(({ completion }) => completion));
  }

  private async runTransfer(key: MessageKey, signal: AbortSignal): Promise<void> {
    const { database } = this.context;
    const earlierUploads = this.waitForRunningUploads(key.contactId);
    const media = await database.read((reader) => findMediaWithSecrets(reader, key));
    // A restart or a retry ignores the stored pause and repeats the request.
    if (media?.pause)
      await database.write((transaction) => setTransferPause(transaction, key, null));
    if (media?.state === 'uploading')
      await uploadMedia(this.context, key, media, earlierUploads, signal);
    if (media?.state === 'downloading') await downloadMedia(this.context, key, media, signal);
  }
}
