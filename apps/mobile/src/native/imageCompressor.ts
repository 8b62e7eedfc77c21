import { Platform } from 'react-native';
import { getImageMetaData } from 'react-native-compressor';
import { type Image, Images } from 'react-native-nitro-image';
import { getCoverSize, type Size } from '../model/image';
import type { EncodedFile, ImageOptions } from '../platform';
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

function rotateSize({ width, height }: Size, degrees: number): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/**
 * Encodes the decoded pixels, so no metadata is carried over. react-native-compressor's image
 * function copies EXIF, can return the original file, and crashes iOS on undecodable input.
 */
export async function compressImage(
  sourcePath: string,
  { format, quality, getOutputSize }: ImageOptions,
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
    const { degrees, isMirrored } = await readCorrection(sourcePath);
    const uprightSize = rotateSize(image, degrees);
    const { width, height } = getOutputSize(uprightSize);
    const cover = getCoverSize(uprightSize, { width, height });

    // Scaling comes first, so that the other steps copy a smaller bitmap.
    const storedSize = rotateSize(cover, degrees);
    image = await trackImage(image.resizeAsync(storedSize.width, storedSize.height));
    if (degrees !== 0) image = await trackImage(image.rotateAsync(degrees));
    if (isMirrored) image = await trackImage(image.mirrorHorizontallyAsync());

    // Dark text on transparent pixels would be invisible in a JPEG and in the dark viewer. The
    // background keeps its alpha channel because Android's opaque bitmaps have 16-bit colour.
    // This also converts to sRGB, so the file needs no colour profile. On iOS, see patches/.
    const background = await trackImage(Images.createBlankImageAsync(width, height, true, WHITE));
    image = await trackImage(background.renderIntoAsync(image, 0, 0, cover.width, cover.height));

    const extension = format === 'png' ? 'png' : 'jpg';
    const path = await createTemporaryPath(`.${extension}`);
    await image.saveToFileAsync(path, extension, Math.round(quality * 100));
    return { path, width, height };
  } finally {
    allocatedImages.forEach((image) => image.dispose());
  }
}
