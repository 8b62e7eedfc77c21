import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';
import type { EncodedFile, ImageOptions, MediaCompressor } from '../platform';
import { deletePath, SYSTEM_TEMPORARY_DIRECTORY } from './directories';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { compressImage } from './imageCompressor';
import { deleteMatchingEntries, moveToPlaintextDirectory } from './temporaryFiles';

type VideoOptions = Parameters<MediaCompressor['compressVideo']>[1];

const MAX_VIDEO_DIMENSION = 1280;

/** Writes an upright JPEG, which the caller deletes. */
async function writeFirstFrame(videoPath: string): Promise<EncodedFile> {
  const { path, width, height } = await createVideoThumbnail(convertPathToUri(videoPath));
  return { path: convertUriToPath(path), width, height };
}

/** Resolves to the output's URI. */
function transcodeVideo(sourcePath: string, { signal, onProgress }: VideoOptions): Promise<string> {
  return new Promise((resolve, reject) => {
    const abortError = new Error('Video compression aborted: signal.aborted=true');
    if (signal.aborted) throw abortError;

    let cancellationId = '';
    // Android may never settle the promise of a cancelled compression.
    const cancelCompression = (): void => {
      Video.cancelCompression(cancellationId);
      reject(abortError);
    };
    signal.addEventListener('abort', cancelCompression);

    Video.compress(
      convertPathToUri(sourcePath),
      {
        maxSize: MAX_VIDEO_DIMENSION,
        // Reports whole percentages instead of every frame.
        progressDivider: 1,
        getCancellationId: (id) => (cancellationId = id),
      },
      onProgress,
    )
      .finally(() => signal.removeEventListener('abort', cancelCompression))
      .then(resolve, reject);
  });
}

export async function compressVideo(
  sourcePath: string,
  options: VideoOptions,
): Promise<EncodedFile & { durationMs: number }> {
  try {
    const outputUri = await transcodeVideo(sourcePath, options);
    const { width, height, duration } = await getVideoMetaData(outputUri);
    // The metadata's dimensions ignore the track's rotation, which the frame has applied.
    const frame = await writeFirstFrame(convertUriToPath(outputUri));
    await deletePath(frame.path);
    const isRotated = frame.width > frame.height !== width > height;
    return {
      path: await moveToPlaintextDirectory(convertUriToPath(outputUri)),
      width: isRotated ? height : width,
      height: isRotated ? width : height,
      durationMs: Math.round(duration * 1000),
    };
  } catch (error) {
    // The library does not report the path of a partial output.
    await deleteMatchingEntries(SYSTEM_TEMPORARY_DIRECTORY, (name) => name.endsWith('.mp4'));
    throw error;
  }
}

export async function extractVideoFrame(
  videoPath: string,
  options: ImageOptions,
): Promise<EncodedFile> {
  const frame = await writeFirstFrame(videoPath);
  try {
    return await compressImage(frame.path, options);
  } finally {
    await deletePath(frame.path);
  }
}
