import { hasRelayErrorCode } from '../../api/relayError';
import { setTransferError } from '../../db/mediaRepository';
import { setOutgoingStatus } from '../../db/messageRepository';
import type { Media } from '../../model/media';
import type { MessageKey } from '../../model/message';
import { endPairing } from '../outbox/attemptResults';
import { waitForPromise } from './cancellation';
import type { MediaContext } from './context';
import { transferFragments } from './fragmentWindow';
import { createTransferClient } from './transferClient';

async function uploadMissingFragments(
  context: MediaContext,
  key: MessageKey,
  { id: mediaId, fragmentCount, nextFragmentIndex }: Media,
  signal: AbortSignal,
): Promise<void> {
  const { store } = context;
  const client = await createTransferClient(context, key);
  if (client === null) return;
  const uploadFrom = (startIndex: number): Promise<void> =>
    transferFragments({
      startIndex,
      fragmentCount,
      signal,
      transferFragment: (index, windowSignal) =>
        client.runRequest(windowSignal, (requestSignal) =>
          client.http.uploadFragment({
            mediaId,
            index,
            to: client.peerDeviceId,
            path: store.getFragmentPath(mediaId, index),
            signal: requestSignal,
          }),
        ),
      saveProgress: client.saveProgress,
    });

  await uploadFrom(nextFragmentIndex);
  if (nextFragmentIndex === 0) return;

  // The relay may have purged the fragments of an earlier attempt.
  const storedMedia = await client.runRequest(signal, (requestSignal) =>
    client.http.getMedia(mediaId, requestSignal),
  );
  if (storedMedia.fragmentCount < fragmentCount) await uploadFrom(0);
}

/**
 * Uploads the stored ciphertext and queues the message, or marks the message as failed. The message
 * is queued only once `earlierUploads` have ended, so that files keep their order.
 */
export async function uploadMedia(
  context: MediaContext,
  key: MessageKey,
  media: Media,
  earlierUploads: Promise<unknown>,
  signal: AbortSignal,
): Promise<void> {
  try {
    await uploadMissingFragments(context, key, media, signal);
    await waitForPromise(signal, earlierUploads);
  } catch (error) {
    if (signal.aborted) return;
    const reason = hasRelayErrorCode(error, 'media_quota_exceeded') ? 'quota' : 'network';
    await context.database.write(async (transaction) => {
      await setTransferError(transaction, key, reason);
      await setOutgoingStatus(transaction, key.contactId, [key.id], 'failed');
      if (hasRelayErrorCode(error, 'not_paired')) await endPairing(transaction, key.contactId);
    });
    return;
  }
  await context.messages.completeUpload(key);
}
