import { AttachmentError, type ProgressListener } from '../../model/attachment';
import { IMAGE_MIMES } from '../../model/image';
import { MAX_FILE_BYTES } from '../../model/media';
import type { FileSystem } from '../../platform';
import { toAttachmentError } from './attachmentErrors';
import { removeGifMetadata } from './metadata/gif';
import { removeJpegMetadata } from './metadata/jpeg';
import { isQuickTimeFile, removeMp4Metadata } from './metadata/mp4';
import { removePngMetadata } from './metadata/png';
import {
  createTemporaryPath,
  deleteTemporaryFile,
  getFileExtension,
  QUICKTIME_MIME,
} from './temporaryFiles';

const FORMATS = {
  jpeg: { kind: 'image', mime: IMAGE_MIMES.jpeg, removeMetadata: removeJpegMetadata },
  png: { kind: 'image', mime: IMAGE_MIMES.png, removeMetadata: removePngMetadata },
  gif: { kind: 'image', mime: IMAGE_MIMES.gif, removeMetadata: removeGifMetadata },
  video: { kind: 'video', mime: 'video/mp4', removeMetadata: removeMp4Metadata },
  voice: { kind: 'voice', mime: 'audio/mp4', removeMetadata: removeMp4Metadata },
} as const;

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
  format: keyof typeof FORMATS,
  inputPath: string,
  onProgress?: ProgressListener,
): Promise<CleanFile> {
  await getSendableSize(files, inputPath);
  const { kind, mime: defaultMime, removeMetadata } = FORMATS[format];
  const isQuickTime = kind === 'video' && (await isQuickTimeFile(files, inputPath));
  const mime = isQuickTime ? QUICKTIME_MIME : defaultMime;
  const path = await createTemporaryPath(files, getFileExtension(kind, { mime, fileName: null }));
  try {
    await removeMetadata(files, { inputPath, outputPath: path, onProgress });
    return { path, mime, sizeBytes: await files.getFileSize(path) };
  } catch (error) {
    await deleteTemporaryFile(files, path);
    throw toAttachmentError(error, 'cannotClean');
  }
}
