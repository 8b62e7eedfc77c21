import type { EncodedFile, JpegOptions, MediaCompressor } from '../../src/platform';
import type { IndexedDbFileSystem } from './indexedDbFileSystem';

export function createCompressor(files: IndexedDbFileSystem): MediaCompressor {
  async function writeJpeg(
    source: ImageBitmapSource,
    { maxDimension, quality }: JpegOptions,
  ): Promise<EncodedFile> {
    const bitmap = await createImageBitmap(source);
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { path: await files.writeTemporaryBlob(jpeg), width, height };
  }

  /** Resolves when the first frame is decoded. */
  async function loadVideo(path: string): Promise<HTMLVideoElement> {
    const video = document.createElement('video');
    video.preload = 'auto';
    video.src = await files.getFileUri(path);
    await new Promise((resolve, reject) => {
      video.onloadedmetadata = () => (video.currentTime = 0);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(`Cannot decode video: code=${video.error?.code}`));
    });
    if (video.videoWidth === 0) {
      throw new Error('Cannot decode video: videoWidth=0');
    }
    return video;
  }

  return {
    compressImage: async (path, options) => writeJpeg(await files.readBlob(path), options),

    extractVideoFrame: async (path, options) => writeJpeg(await loadVideo(path), options),

    /** Copies the video unchanged: a browser can re-encode it only in real time. */
    async compressVideo(path, { signal, onProgress }) {
      const video = await loadVideo(path);
      signal.throwIfAborted();
      const outputPath = await files.writeTemporaryBlob(await files.readBlob(path));
      onProgress(1);
      return {
        path: outputPath,
        width: video.videoWidth,
        height: video.videoHeight,
        durationMs: Math.round(video.duration * 1000),
      };
    },
  };
}
