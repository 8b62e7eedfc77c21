import { hasRelayErrorCode } from '../../api/relayError';
import { setNextFragmentIndex, setTransferError } from '../../db/mediaRepository';
import { AttachmentError } from '../../model/attachment';
import type { Media, MediaSecrets, TransferError } from '../../model/media';
import type { MessageKey } from '../../model/message';
import { DiskFullError } from '../../platform/errors';
import type { MediaContext } from './context';
import { transferFragments } from './fragmentWindow';
import { createTransferClient } from './transferClient';

function toTransferError(error: unknown): TransferError {
  if (error instanceof DiskFullError) return 'diskFull';
  if (error instanceof AttachmentError && error.reason === 'damaged') return 'damaged';
  return hasRelayErrorCode(error, 'media_not_found', 'not_paired') ? 'missing' : 'network';
}

async function downloadMissingFragments(
  context: MediaContext,
  key: MessageKey,
  { id: mediaId, relayId, fragmentCount, nextFragmentIndex }: Media & MediaSecrets,
  signal: AbortSignal,
): Promise<void> {
  const { store } = context;
  const client = await createTransferClient(context, key);
  if (client === null) return;
  await store.createDirectory(mediaId);
  await transferFragments({
    startIndex: nextFragmentIndex,
    fragmentCount,
    signal,
    transferFragment: (index, windowSignal) =>
      // Writing inside the request bounds the number of fragments in memory.
      client.runRequest(windowSignal, async (requestSignal) => {
        const ciphertext = await client.http.downloadFragment({
          mediaId: relayId,
          index,
          signal: requestSignal,
        });
        await store.writeFragment(mediaId, index, ciphertext);
      }),
    saveProgress: client.saveProgress,
  });
}

async function recordFailure(
  { database, store }: MediaContext,
  key: MessageKey,
  mediaId: string,
  reason: TransferError,
): Promise<void> {
  // Deleting first frees a full disk for this commit and for other messages.
  const canResume = reason === 'network';
  if (!canResume) await store.deleteFragments(mediaId);
  await database.writeUsingReserve(async (transaction) => {
    if (!canResume) await setNextFragmentIndex(transaction, key, 0);
    await setTransferError(transaction, key, reason);
  });
}

/** Stores the ciphertext, verifies it and acknowledges it, or records why that failed. */
export async function downloadMedia(
  context: MediaContext,
  key: MessageKey,
  media: Media & MediaSecrets,
  signal: AbortSignal,
): Promise<void> {
  try {
    await downloadMissingFragments(context, key, media, signal);
    await context.store.verifyFile(media, { signal });
  } catch (error) {
    if (!signal.aborted) await recordFailure(context, key, media.id, toTransferError(error));
    return;
  }
  await context.messages.completeDownload(key);
}
