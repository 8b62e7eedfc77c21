import { hasRelayErrorCode } from '../../api/relayError';
import { findParties } from '../../db/contactRepository';
import { setNextFragmentIndex, setTransferError } from '../../db/mediaRepository';
import { setOutgoingStatus } from '../../db/messageRepository';
import type { Media } from '../../model/media';
import type { MessageKey } from '../../model/message';
import { endPairing } from '../outbox/attemptResults';
import { waitForPromise } from './cancellation';
import type { MediaContext } from './context';
import { transferFragments } from './fragmentWindow';
import { createPauseRecorder } from './transferPause';

async function uploadMissingFragments(
  { database, getHttpClient, requests, store }: MediaContext,
  key: MessageKey,
  { id: mediaId, fragmentCount, nextFragmentIndex }: Media,
  signal: AbortSignal,
): Promise<void> {
  const parties = await database.read((reader) => findParties(reader, key.contactId));
  if (parties === null) return;

  const http = getHttpClient(parties.identityId);
  const onPause = createPauseRecorder({ database }, key);
  const uploadFrom = (startIndex: number): Promise<void> =>
    transferFragments({
      startIndex,
      fragmentCount,
      signal,
      transferFragment: (index, windowSignal) =>
        requests.run(windowSignal, onPause, (requestSignal) =>
          http.uploadFragment({
            mediaId,
            index,
            to: parties.deviceId,
            path: store.getFragmentPath(mediaId, index),
            signal: requestSignal,
          }),
        ),
      saveProgress: (index) =>
        database.write((transaction) => setNextFragmentIndex(transaction, key, index)),
    });

  await uploadFrom(nextFragmentIndex);
  if (nextFragmentIndex === 0) return;

  // The relay may have purged the fragments of an earlier attempt.
  const stored = await requests.run(signal, onPause, (requestSignal) =>
    http.getMedia(mediaId, requestSignal),
  );
  if (stored.fragmentCount < fragmentCount) await uploadFrom(0);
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
