import { v4 as generateUuid } from 'uuid';
import type { OutgoingMedia } from '../messages/sending';
import type { MediaContext } from './context';
import { deleteEncryptedFile, type StagedAttachment } from './staging';

export interface StagedMessages extends Omit<OutgoingMedia, 'items'> {
  attachments: StagedAttachment[];
}

/** Queues one message for each attachment. Several photos and videos share an album ID. */
export async function sendStagedAttachments(
  context: MediaContext,
  { attachments, ...fields }: StagedMessages,
): Promise<void> {
  const isAlbum = attachments.length > 1 && attachments.every(({ kind }) => kind !== 'document');
  const albumId = isAlbum ? generateUuid() : null;
  const items = attachments.map((attachment) => {
    // The fields are listed so that an original's key can never reach the peer.
    const { kind, mime, fileName, durationMs, width, height, waveform, thumbnail } = attachment;
    const details = { mime, fileName, durationMs, width, height, waveform, thumbnail, albumId };
    return { kind, media: { ...details, ...attachment.file } };
  });
  await context.messages.sendMedia({ ...fields, items });
  for (const { original } of attachments) await deleteEncryptedFile(context, original);
}
