import {
  getPhotoSize,
  isPngPreferred,
  isWithinPixelLimit,
  type PhotoQuality,
  type Size,
} from '../../model/image';
import type { ImageOptions, Platform } from '../../platform';
import { createCleanFile, type CleanFile } from './cleanFile';
import { inspectImage } from './imageSource';
import { deleteTemporaryFile } from './temporaryFiles';

const JPEG_QUALITIES: Record<PhotoQuality, number> = { standard: 0.8, full: 0.95 };

/** Scaling would blur a PNG's text and enlarge the file. */
const PNG_OPTIONS: ImageOptions = {
  format: 'png',
  quality: 1,
  getOutputSize: (source) => getPhotoSize(source, 'full'),
};

export type Codecs = Pick<Platform, 'files' | 'compressor'>;
type EncodedImage = CleanFile & Size;

async function encodeImage(
  { files, compressor }: Codecs,
  sourcePath: string,
  options: ImageOptions,
): Promise<EncodedImage> {
  const { path, width, height } = await compressor.compressImage(sourcePath, options);
  try {
    return { ...(await createCleanFile(files, options.format, path)), width, height };
  } finally {
    await deleteTemporaryFile(files, path);
  }
}

function encodeJpeg(codecs: Codecs, path: string, quality: PhotoQuality): Promise<EncodedImage> {
  return encodeImage(codecs, path, {
    format: 'jpeg',
    quality: JPEG_QUALITIES[quality],
    getOutputSize: (source) => getPhotoSize(source, quality),
  });
}

async function encodePngOrJpeg(
  codecs: Codecs,
  path: string,
  quality: PhotoQuality,
): Promise<EncodedImage> {
  const png = await encodeImage(codecs, path, PNG_OPTIONS);
  if (quality === 'full') return png;
  try {
    const jpeg = await encodeJpeg(codecs, path, quality);
    const [selectedImage, rejectedImage] = isPngPreferred(png.sizeBytes, jpeg.sizeBytes)
      ? [png, jpeg]
      : [jpeg, png];
    await deleteTemporaryFile(codecs.files, rejectedImage.path);
    return selectedImage;
  } catch (error) {
    await deleteTemporaryFile(codecs.files, png.path);
    throw error;
  }
}

/** Writes the image as it is sent, without metadata. Only a GIF keeps its animation. */
export async function createCleanImage(
  codecs: Codecs,
  path: string,
  quality: PhotoQuality,
): Promise<EncodedImage & { isAnimationLost: boolean }> {
  const source = await inspectImage(codecs.files, path);
  if (source.format === 'gif' && isWithinPixelLimit(source.size)) {
    const gif = await createCleanFile(codecs.files, 'gif', path);
    return { ...gif, ...source.size, isAnimationLost: false };
  }
  const encode = source.format === 'png' ? encodePngOrJpeg : encodeJpeg;
  const isAnimationLost = source.format === 'gif' || source.isAnimated;
  return { ...(await encode(codecs, path, quality)), isAnimationLost };
}
