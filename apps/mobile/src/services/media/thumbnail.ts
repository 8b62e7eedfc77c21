import { encodeBase64 } from '../../model/encoding';
import { MAX_THUMBNAIL_BYTES } from '../../model/media';
import type { EncodedFile, FileSystem, JpegOptions } from '../../platform';
import { createCleanFile } from './cleanFile';
import { deleteTemporaryFile } from './temporaryFiles';

/** Tried in order, until the result is within MAX_THUMBNAIL_BYTES. */
const THUMBNAIL_OPTIONS: JpegOptions[] = [
  { maxDimension: 480, quality: 0.6 },
  { maxDimension: 320, quality: 0.5 },
  { maxDimension: 160, quality: 0.5 },
];

async function readCleanJpeg(files: FileSystem, encodedPath: string): Promise<Uint8Array> {
  const { path } = await createCleanFile(files, 'image', encodedPath).finally(() =>
    deleteTemporaryFile(files, encodedPath),
  );
  return files.readFile(path).finally(() => deleteTemporaryFile(files, path));
}

/** Returns a base64 JPEG without metadata, or null: a message does not need its thumbnail. */
export async function createThumbnail(
  files: FileSystem,
  encodeJpeg: (options: JpegOptions) => Promise<EncodedFile>,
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
