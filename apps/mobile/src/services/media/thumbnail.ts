import { encodeBase64 } from '../../model/encoding';
import { getThumbnailCropSize } from '../../model/image';
import { MAX_THUMBNAIL_BYTES } from '../../model/media';
import type { EncodedFile, FileSystem, ImageOptions } from '../../platform';
import { createCleanFile } from './cleanFile';
import { deleteTemporaryFile } from './temporaryFiles';

/** Tried in order, until the result is within MAX_THUMBNAIL_BYTES. */
const THUMBNAIL_OPTIONS = [
  { maxSide: 480, quality: 0.6 },
  { maxSide: 400, quality: 0.4 },
  { maxSide: 320, quality: 0.4 },
  { maxSide: 160, quality: 0.5 },
].map(({ maxSide, quality }): ImageOptions => ({
  format: 'jpeg',
  quality,
  getOutputSize: (source) => getThumbnailCropSize(source, maxSide),
}));

async function readCleanJpeg(files: FileSystem, encodedPath: string): Promise<Uint8Array> {
  const { path } = await createCleanFile(files, 'jpeg', encodedPath).finally(() =>
    deleteTemporaryFile(files, encodedPath),
  );
  return files.readFile(path).finally(() => deleteTemporaryFile(files, path));
}

/** Returns a base64 JPEG without metadata, or null: a message does not need its thumbnail. */
export async function createThumbnail(
  files: FileSystem,
  encodeJpeg: (options: ImageOptions) => Promise<EncodedFile>,
): Promise<string | null> {
  try {
    for (const options of THUMBNAIL_OPTIONS) {
      const jpeg = await readCleanJpeg(files, (await encodeJpeg(options)).path);
      if (jpeg.length <= MAX_THUMBNAIL_BYTES) {
        return encodeBase64(jpeg);
      }
    }
    return null;
  } catch {
    return null;
  }
}
