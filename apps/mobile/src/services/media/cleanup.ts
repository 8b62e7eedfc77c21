import { RelayError } from '../../api/relayError';
import { FRAGMENT_TIMEOUT_MS } from '../../api/relayHttpClient';
import {
  completeDeletions,
  findNextRelayDeletion,
  listLocalDeletions,
  repeatRelayDeletion,
  type RelayDeletion,
} from '../../db/mediaDeletionRepository';
import { listMediaIds } from '../../db/mediaRepository';
import { MINUTE_MS } from '../../model/timer';
import { BackgroundTask } from '../backgroundTask';
import type { MediaContext } from './context';
import type { TransferManager } from './transferManager';

const RELAY_RETRY_DELAY_MS = MINUTE_MS;
/**
 * An aborted PUT can still reach the relay. After this long, the relay has stored it or timed it
 * out.
 */
const LATE_FRAGMENT_DELAY_MS = FRAGMENT_TIMEOUT_MS + MINUTE_MS;

/** Deletes the fragments that `media_deletions` lists. Local deletion never waits for the relay. */
export class MediaCleanup {
  readonly localTask: BackgroundTask;
  readonly relayTask: BackgroundTask;

  constructor(
    private readonly context: MediaContext,
    private readonly transfers: TransferManager,
  ) {
    this.localTask = new BackgroundTask(context.scope, () => this.deleteLocalFragments());
    this.relayTask = new BackgroundTask(context.scope, () => this.deleteRelayFragments());
  }

  /**
   * Deletes the ciphertext of a send that was killed before its commit. It must end before the
   * first file is encrypted, since that file has no row yet either.
   */
  async deleteOrphanedFragments(): Promise<void> {
    const { database, store } = this.context;
    const storedIds = await store.listMediaIds();
    const referencedIds = new Set(await database.read(listMediaIds));
    for (const mediaId of storedIds) {
      if (!referencedIds.has(mediaId)) await store.deleteFragments(mediaId);
    }
  }

  private async deleteLocalFragments(): Promise<void> {
    const { database, store } = this.context;
    const mediaIds = await database.read(listLocalDeletions);
    for (const mediaId of mediaIds) {
      await this.transfers.abortTransfer(mediaId);
      await store.deleteFragments(mediaId);
    }
    if (mediaIds.length > 0) {
      await database.write((transaction) =>
        completeDeletions(transaction, 'has_local_files', mediaIds),
      );
    }
    this.relayTask.request();
  }

  private async deleteRelayFragments(): Promise<void> {
    try {
      for (;;) {
        const { deletion, now } = await this.context.database.read(async (reader) => ({
          deletion: await findNextRelayDeletion(reader),
          now: reader.now,
        }));
        if (deletion === null) return;
        if (deletion.dueAt > now) return this.relayTask.requestAfter(deletion.dueAt - now);
        await this.requestDeletion(deletion);
      }
    } catch (error) {
      if (!(error instanceof RelayError)) throw error;
      this.relayTask.requestAfter(RELAY_RETRY_DELAY_MS);
    }
  }

  private async requestDeletion(deletion: RelayDeletion): Promise<void> {
    const { mediaId, relayId, identityId, mayReceiveFragments } = deletion;
    await this.context.getHttpClient(identityId).deleteMedia(relayId);
    await this.context.database.write((transaction) =>
      mayReceiveFragments
        ? repeatRelayDeletion(transaction, mediaId, transaction.now + LATE_FRAGMENT_DELAY_MS)
        : completeDeletions(transaction, 'has_relay_copy', [mediaId]),
    );
  }
}
