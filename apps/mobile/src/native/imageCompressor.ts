import { Platform } from 'react-native';
import { getImageMetaData } from 'react-native-compressor';
import { type Image, Images } from 'react-native-nitro-image';
import type { EncodedFile, JpegOptions } from '../platform';
import { convertPathToUri } from './fileUri';
import { createTemporaryPath } from './temporaryFiles';

/** A clockwise rotation, then a horizontal mirror. */
interface Correction {
  degrees: number;
  isMirrored: boolean;
}

const NO_CORRECTION: Correction = { degrees: 0, isMirrored: false };

const CORRECTIONS_BY_EXIF_ORIENTATION: Record<number, Correction> = {
  2: { degrees: 0, isMirrored: true },
  3: { degrees: 180, isMirrored: false },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90, isMirrored: false },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270, isMirrored: false },
};

const WHITE = { r: 1, g: 1, b: 1, a: 1 };

async function readCorrection(path: string): Promise<Correction> {
  // UIImage applies the orientation when it is drawn; Android's decoder ignores it.
  if (Platform.OS === 'ios') return NO_CORRECTION;
  const { Orientation } = await getImageMetaData(convertPathToUri(path));
  return CORRECTIONS_BY_EXIF_ORIENTATION[Orientation] ?? NO_CORRECTION;
}

/**
 * Encodes the decoded pixels, so no metadata is carried over. react-native-compressor's image
 * function copies EXIF, can return the original file, and crashes iOS on undecodable input.
 */
export async function compressImage(
  sourcePath: string,
  { maxDimension, quality }: JpegOptions,
): Promise<EncodedFile> {
  // The garbage collector would keep these bitmaps, tens of megabytes each, for too long.
  const allocatedImages: Image[] = [];
  async function trackImage(pendingImage: Promise<Image>): Promise<Image> {
    const image = await pendingImage;
    allocatedImages.push(image);
    return image;
  }

  try {
    let image = await trackImage(Images.loadFromFileAsync(sourcePath));
    const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
    const scaleLength = (length: number): number => Math.max(1, Math.round(length * scale));
    image = await trackImage(
      image.resizeAsync(scaleLength(image.width), scaleLength(image.height)),
    );

    const { degrees, isMirrored } = await readCorrection(sourcePath);
    if (degrees !== 0) image = await trackImage(image.rotateAsync(degrees));
    if (isMirrored) image = await trackImage(image.mirrorHorizontallyAsync());

    // JPEG has no alpha channel, and Android would encode transparent pixels as black. The
    // background keeps its alpha channel because Android's opaque bitmaps have 16-bit colour.
    // This also converts to sRGB, so the file needs no colour profile. On iOS, see patches/.
    const { width, height } = image;
    const background = await trackImage(Images.createBlankImageAsync(width, height, true, WHITE));
    image = await trackImage(background.renderIntoAsync(image, 0, 0, width, height));

    const path = await createTemporaryPath('.jpg');
    await image.saveToFileAsync(path, 'jpg', Math.round(quality * 100));
    return { path, width, height };
  } finally {
    allocatedImages.forEach((image) => image.dispose());
  }
}
