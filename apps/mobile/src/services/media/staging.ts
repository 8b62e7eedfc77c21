// A picked file waits for Send as ciphertext, so that a selection is never plaintext all at once.
// Its fragments have no database row yet, and the next start deletes them if the app is killed.

import {
  AttachmentError,
  type Attachment,
  type OpenedMedia,
  type Recording,
} from '../../model/attachment';
import type { PickedFile, PickedItem } from '../../platform';
import { toAttachmentError } from './attachmentErrors';
import type { MediaContext } from './context';
import type { EncryptedFile, StreamOptions } from './fragmentStore';
import { prepareAttachment, type PreparationOptions } from './preparation';
import {
  createTemporaryPath,
  deleteDerivedFile,
  deleteTemporaryFile,
  getFileExtension,
} from './temporaryFiles';

/** The share of the progress that compression takes; encryption takes the rest. */
const PREPARATION_PROGRESS = { image: 0.5, video: 0.9, document: 0 };

export interface StagedAttachment extends Omit<Attachment, 'path'> {
  file: EncryptedFile;
  /** A photo as it was picked, for a change of quality. It is never sent. */
  original: EncryptedFile | null;
}

type StagingContext = Pick<MediaContext, 'platform' | 'store'>;

/** Leaves the attachment's plaintext to the caller. */
async function encryptAttachment(
  { store }: StagingContext,
  { path, ...description }: Attachment,
  options: StreamOptions,
): Promise<StagedAttachment> {
  try {
    const file = await store.encryptFile({ path, sizeBytes: description.sizeBytes }, options);
    return { ...description, file, original: null };
  } catch (error) {
    throw toAttachmentError(error, 'unreadable');
  }
}

async function encryptOriginal(
  { platform, store }: StagingContext,
  { path }: PickedFile,
  signal: AbortSignal,
): Promise<EncryptedFile> {
  return store.encryptFile({ path, sizeBytes: await platform.files.getFileSize(path) }, { signal });
}

async function prepareAndEncrypt(
  context: StagingContext,
  file: PickedFile,
  options: PreparationOptions,
): Promise<StagedAttachment> {
  const { signal, onProgress } = options;
  const share = PREPARATION_PROGRESS[file.kind];
  const attachment = await prepareAttachment(context.platform, file, {
    ...options,
    onProgress: (fraction) => onProgress(fraction * share),
  });
  return encryptAttachment(context, attachment, {
    signal,
    onProgress: (fraction) => onProgress(share + fraction * (1 - share)),
  }).finally(() => deleteDerivedFile(context.platform.files, attachment.path, file.path));
}

/** Deletes `item`, except after `diskFull`: a camera shot has no other copy for a retry. */
export async function stageItem(
  context: StagingContext,
  item: PickedItem,
  options: PreparationOptions,
): Promise<StagedAttachment> {
  if ('failure' in item) throw new AttachmentError(item.failure);
  const { files } = context.platform;
  let original: EncryptedFile | null = null;
  try {
    if (item.kind === 'image') original = await encryptOriginal(context, item, options.signal);
    const staged = await prepareAndEncrypt(context, item, options);
    await deleteTemporaryFile(files, item.path);
    return { ...staged, original };
  } catch (error) {
    const failure = toAttachmentError(error, 'unreadable');
    if (failure.reason !== 'diskFull') await deleteTemporaryFile(files, item.path);
    await deleteEncryptedFile(context, original);
    throw failure;
  }
}

/** Encrypts `recording` when it stops, since it can wait for Send in the background. */
export function stageRecording(
  context: StagingContext,
  recording: Recording,
): Recording<StagedAttachment> {
  let attachment: Attachment | null = null;

  async function deletePlaintext(): Promise<void> {
    if (attachment) await deleteTemporaryFile(context.platform.files, attachment.path);
  }

  return {
    async stop() {
      attachment ??= await recording.stop();
      try {
        const staged = await encryptAttachment(context, attachment, {});
        await deletePlaintext();
        return staged;
      } catch (error) {
        if (toAttachmentError(error, 'unreadable').reason !== 'diskFull') await deletePlaintext();
        throw error;
      }
    },
    async cancel() {
      await recording.cancel();
      await deletePlaintext();
    },
  };
}

async function decryptToTemporaryFile(
  { platform: { files }, store }: StagingContext,
  file: EncryptedFile,
  extension: string,
  signal: AbortSignal,
): Promise<string> {
  const path = await createTemporaryPath(files, extension);
  try {
    await store.decryptFile(file, path, { signal });
    return path;
  } catch (error) {
    await deleteTemporaryFile(files, path);
    throw toAttachmentError(error, 'unreadable');
  }
}

/** Prepares a photo again from its original. After a rejection, `staged` is still valid. */
export async function restagePhoto(
  context: StagingContext,
  staged: StagedAttachment,
  options: PreparationOptions,
): Promise<StagedAttachment> {
  const { original } = staged;
  if (original === null) return staged;
  const path = await decryptToTemporaryFile(context, original, 'original', options.signal);
  const file: PickedFile = { kind: 'image', path, mime: null, fileName: null };
  const restaged = await prepareAndEncrypt(context, file, options).finally(() =>
    deleteTemporaryFile(context.platform.files, path),
  );
  await deleteEncryptedFile(context, staged.file);
  return { ...restaged, original };
}

export async function openStagedAttachment(
  context: StagingContext,
  staged: StagedAttachment,
  signal: AbortSignal,
): Promise<OpenedMedia> {
  const { files } = context.platform;
  const extension = getFileExtension(staged.kind, staged);
  const path = await decryptToTemporaryFile(context, staged.file, extension, signal);
  return { path, uri: await files.getFileUri(path), close: () => deleteTemporaryFile(files, path) };
}

/** A failure must not hide the caller's result; the next start deletes what remains. */
export async function deleteEncryptedFile(
  { store }: StagingContext,
  file: EncryptedFile | null,
): Promise<void> {
  if (file !== null) await store.deleteFragments(file.id).catch(() => undefined);
}

export async function discardStagedAttachment(
  context: StagingContext,
  { file, original }: StagedAttachment,
): Promise<void> {
  await deleteEncryptedFile(context, file);
  await deleteEncryptedFile(context, original);
}
