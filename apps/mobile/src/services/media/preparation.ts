import mime from 'mime';
import { AttachmentError, type Attachment, type ProgressListener } from '../../model/attachment';
import { normalizeFileName } from '../../model/fileName';
import type { PhotoQuality } from '../../model/image';
import type { PickedFile } from '../../platform';
import { toAttachmentError } from './attachmentErrors';
import { throwIfAborted } from './cancellation';
import { createCleanFile, getSendableSize } from './cleanFile';
import { createCleanImage, type Codecs } from './imagePreparation';
import { deleteDerivedFile } from './temporaryFiles';
import { createThumbnail } from './thumbnail';

/** The fraction of a video's progress that compression takes; metadata removal takes the rest. */
const COMPRESSION_PROGRESS = 0.9;

const MIME_PATTERN = /^[\w.+-]{1,32}\/[\w.+-]{1,94}$/;

const NO_DETAILS = {
  fileName: null,
  durationMs: null,
  width: null,
  height: null,
  waveform: null,
  thumbnail: null,
};

export interface PreparationOptions {
  quality: PhotoQuality;
  signal: AbortSignal;
  onProgress: ProgressListener;
}

type PreparedFile = Pick<Attachment, 'path' | 'mime' | 'sizeBytes'> & Partial<Attachment>;

async function prepareImage(
  codecs: Codecs,
  path: string,
  { quality }: PreparationOptions,
): Promise<PreparedFile> {
  const image = await createCleanImage(codecs, path, quality);
  const thumbnail = await createThumbnail(codecs.files, (options) =>
    codecs.compressor.compressImage(image.path, options),
  );
  return { ...image, thumbnail };
}

async function prepareVideo(
  { files, compressor }: Codecs,
  path: string,
  { signal, onProgress }: PreparationOptions,
): Promise<PreparedFile> {
  const encodedVideo = await compressor.compressVideo(path, {
    signal,
    onProgress: (fraction) => onProgress(fraction * COMPRESSION_PROGRESS),
  });
  const video = await createCleanFile(files, 'video', encodedVideo.path, (fraction) => {
    throwIfAborted(signal);
    onProgress(COMPRESSION_PROGRESS + fraction * (1 - COMPRESSION_PROGRESS));
  }).finally(() => deleteDerivedFile(files, encodedVideo.path, path));
  const thumbnail = await createThumbnail(files, (options) =>
    compressor.extractVideoFrame(video.path, options),
  );
  const { width, height, durationMs } = encodedVideo;
  return { ...video, width, height, durationMs: Math.round(durationMs), thumbnail };
}

async function prepareDocument({ files }: Codecs, file: PickedFile): Promise<PreparedFile> {
  const fileName = normalizeFileName(file.fileName);
  const declaredMime = file.mime?.match(MIME_PATTERN)?.[0];
  return {
    path: file.path,
    mime: declaredMime ?? mime.getType(fileName ?? '') ?? 'application/octet-stream',
    sizeBytes: await getSendableSize(files, file.path),
    fileName,
  };
}

async function prepareFile(
  codecs: Codecs,
  file: PickedFile,
  options: PreparationOptions,
): Promise<PreparedFile> {
  if ((await codecs.files.getFileSize(file.path)) === 0) {
    throw new AttachmentError('empty');
  }
  switch (file.kind) {
    case 'image':
      return prepareImage(codecs, file.path, options);
    case 'video':
      return prepareVideo(codecs, file.path, options);
    case 'document':
      return prepareDocument(codecs, file);
  }
}

/** Does not delete `file`. A document's attachment has the same path. */
export async function prepareAttachment(
  codecs: Codecs,
  file: PickedFile,
  options: PreparationOptions,
): Promise<Attachment> {
  let preparedFile: PreparedFile | undefined;
  try {
    preparedFile = await prepareFile(codecs, file, options);
    throwIfAborted(options.signal);
    return { ...NO_DETAILS, ...preparedFile, kind: file.kind };
  } catch (error) {
    if (preparedFile) await deleteDerivedFile(codecs.files, preparedFile.path, file.path);
    throwIfAborted(options.signal);
    throw toAttachmentError(error, 'unreadable');
  }
}
