// The size and format in which an image is sent. The platform's encoder only applies them.

export interface Size {
  width: number;
  height: number;
}

export type PhotoQuality = 'standard' | 'full';

export const IMAGE_MIMES = { jpeg: 'image/jpeg', png: 'image/png', gif: 'image/gif' };

/** 64 MB when decoded. Android refuses to draw a bitmap above 100 MB. */
const MAX_IMAGE_PIXELS = 16_000_000;

/** The limit of JPEG encoders. */
const MAX_SIDE = 65_500;
const STANDARD_LONG_SIDE = 2048;
/** Keeps the text of a scrolling screenshot readable. */
const STANDARD_SHORT_SIDE = 1080;

/** A preview in the chat crops a taller or wider image. */
export const MIN_THUMBNAIL_ASPECT_RATIO = 3 / 4;
export const MAX_THUMBNAIL_ASPECT_RATIO = 2;

const SMALL_PNG_BYTES = 1024 * 1024;
const MAX_PNG_TO_JPEG_RATIO = 4;

export function isWithinPixelLimit({ width, height }: Size): boolean {
  return width * height <= MAX_IMAGE_PIXELS;
}

function scaleSize({ width, height }: Size, scale: number, round = Math.round): Size {
  return { width: Math.max(1, round(width * scale)), height: Math.max(1, round(height * scale)) };
}

/** Never enlarges. */
export function getPhotoSize(source: Size, quality: PhotoQuality): Size {
  const longSide = Math.max(source.width, source.height);
  const shortSide = Math.min(source.width, source.height);
  const standardScale = Math.max(STANDARD_LONG_SIDE / longSide, STANDARD_SHORT_SIDE / shortSide);
  const scale = Math.min(1, MAX_SIDE / longSide, quality === 'full' ? 1 : standardScale);
  const size = scaleSize(source, scale);
  if (isWithinPixelLimit(size)) return size;
  return scaleSize(source, Math.sqrt(MAX_IMAGE_PIXELS / (longSide * shortSide)), Math.floor);
}

/** The part of `source` that the chat shows, scaled to at most `maxSide`. */
export function getThumbnailCropSize({ width, height }: Size, maxSide: number): Size {
  const crop = {
    width: Math.min(width, height * MAX_THUMBNAIL_ASPECT_RATIO),
    height: Math.min(height, width / MIN_THUMBNAIL_ASPECT_RATIO),
  };
  return scaleSize(crop, Math.min(1, maxSide / Math.max(crop.width, crop.height)));
}

/** The smallest size with the proportions of `source` that covers `output`. */
export function getCoverSize(source: Size, output: Size): Size {
  return scaleSize(source, Math.max(output.width / source.width, output.height / source.height));
}

/** A screenshot compresses well without loss. A photograph that was saved as a PNG does not. */
export function isPngPreferred(pngBytes: number, jpegBytes: number): boolean {
  return pngBytes <= Math.max(SMALL_PNG_BYTES, jpegBytes * MAX_PNG_TO_JPEG_RATIO);
}
