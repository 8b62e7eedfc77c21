import { getCoverSize, IMAGE_MIMES } from '../../src/model/image';
import type { EncodedFile, ImageOptions, MediaCompressor } from '../../src/platform';
import type { IndexedDbFileSystem } from './indexedDbFileSystem';

export function createCompressor(files: IndexedDbFileSystem): MediaCompressor {
  async function writeImage(
    source: ImageBitmapSource,
    { format, quality, getOutputSize }: ImageOptions,
  ): Promise<EncodedFile> {
    const bitmap = await createImageBitmap(source);
    const { width, height } = getOutputSize(bitmap);
    const cover = getCoverSize(bitmap, { width, height });
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, cover.width, cover.height);
    bitmap.close();
    const image = await canvas.convertToBlob({ type: IMAGE_MIMES[format], quality });
    return { path: await files.writeTemporaryBlob(image), width, height };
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
    compressImage: async (path, options) => writeImage(await files.readBlob(path), options),

    extractVideoFrame: async (path, options) => writeImage(await loadVideo(path), options),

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
