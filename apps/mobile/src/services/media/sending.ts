import { v4 as generateUuid } from 'uuid';
import type { Attachment } from '../../model/attachment';
import type { OutgoingMedia } from '../messages/sending';
import type { MediaContext } from './context';
import {
  deleteEncryptedFile,
  discardStagedAttachment,
  encryptAttachment,
  type StagedAttachment,
} from './staging';
import { deleteTemporaryFile } from './temporaryFiles';

type MessageFields = Omit<OutgoingMedia, 'items'>;

export interface AttachmentMessage extends MessageFields {
  attachment: Attachment;
}

export interface StagedMessages extends MessageFields {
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

/** Encrypts the attachment, queues its message and deletes the plaintext. */
export async function sendAttachment(
  context: MediaContext,
  { attachment, ...fields }: AttachmentMessage,
): Promise<void> {
  await context.messages.assertCanSend(fields.contactId);
  const staged = await encryptAttachment(context, attachment, {});
  try {
    await sendStagedAttachments(context, { ...fields, attachments: [staged] });
  } catch (error) {
    await discardStagedAttachment(context, staged);
    throw error;
  }
  await deleteTemporaryFile(context.platform.files, attachment.path);
}
