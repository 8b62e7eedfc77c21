import { AttachmentError, type ProgressListener } from '../../model/attachment';
import { MAX_FILE_BYTES, type MediaKind } from '../../model/media';
import type { FileSystem } from '../../platform';
import { toAttachmentError } from './attachmentErrors';
import { removeJpegMetadata } from './metadata/jpeg';
import { isQuickTimeFile, removeMp4Metadata } from './metadata/mp4';
import {
  createTemporaryPath,
  deleteTemporaryFile,
  getFileExtension,
  QUICKTIME_MIME,
} from './temporaryFiles';

type EncodedKind = Exclude<MediaKind, 'document'>;

const MIME_BY_KIND = { image: 'image/jpeg', video: 'video/mp4', voice: 'audio/mp4' };

export interface CleanFile {
  path: string;
  mime: string;
  sizeBytes: number;
}

export async function getSendableSize(files: FileSystem, path: string): Promise<number> {
  const sizeBytes = await files.getFileSize(path);
  if (sizeBytes === 0) {
    throw new AttachmentError('empty');
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new AttachmentError('tooLarge');
  }
  return sizeBytes;
}

/** Writes a temporary copy of an encoder's output without its metadata. */
export async function createCleanFile(
  files: FileSystem,
  kind: EncodedKind,
  inputPath: string,
  onProgress?: ProgressListener,
): Promise<CleanFile> {
  await getSendableSize(files, inputPath);
  const isQuickTime = kind === 'video' && (await isQuickTimeFile(files, inputPath));
  const mime = isQuickTime ? QUICKTIME_MIME : MIME_BY_KIND[kind];
  const path = await createTemporaryPath(files, getFileExtension(kind, { mime, fileName: null }));
  const removeMetadata = kind === 'image' ? removeJpegMetadata : removeMp4Metadata;
  try {
    await removeMetadata(files, { inputPath, outputPath: path, onProgress });
    return { path, mime, sizeBytes: await files.getFileSize(path) };
  } catch (error) {
    await deleteTemporaryFile(files, path);
    throw toAttachmentError(error, 'cannotClean');
  }
}
