import type { Attachment, ProgressListener } from '../../model/attachment';
import { toAttachmentError } from './attachmentErrors';
import type { MediaContext } from './context';
import { deleteTemporaryFile } from './temporaryFiles';

export interface AttachmentMessage {
  contactId: string;
  attachment: Attachment;
  caption: string | null;
  replyToId: string | null;
  /** The progress of encryption. */
  onProgress?: ProgressListener;
}

/** Encrypts the attachment, queues its message and deletes the plaintext. */
export async function sendAttachment(
  { messages, platform, store }: MediaContext,
  { contactId, attachment, caption, replyToId, onProgress }: AttachmentMessage,
): Promise<void> {
  // The fields are listed so that a local path can never reach the peer.
  const { kind, mime, fileName, durationMs, width, height, waveform, thumbnail } = attachment;
  const details = { mime, fileName, durationMs, width, height, waveform, thumbnail };

  await messages.assertCanSend(contactId);
  const file = await store.encryptFile(attachment, { onProgress }).catch((error: unknown) => {
    throw toAttachmentError(error, 'unreadable');
  });
  try {
    await messages.sendMedia({
      contactId,
      kind,
      caption,
      replyToId,
      media: { ...details, ...file },
    });
  } catch (error) {
    await store.deleteFragments(file.id);
    throw error;
  }
  await deleteTemporaryFile(platform.files, attachment.path);
}
