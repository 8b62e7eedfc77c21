import type { Image } from 'react-native-nitro-image';
import { decodeQrPixels, MAX_SCAN_DIMENSION } from './decodeQrPixels';

/** The side of the centred square that is searched, relative to the snapshot's shorter side. */
const CROP_RATIO = 0.8;

/** Returns the payload of a QR code in an Android bitmap, whose pixels are RGBA. Disposes it. */
export async function decodeQrCode(snapshot: Image): Promise<string | null> {
  const cropSize = Math.round(CROP_RATIO * Math.min(snapshot.width, snapshot.height));
  const left = Math.floor((snapshot.width - cropSize) / 2);
  const top = Math.floor((snapshot.height - cropSize) / 2);
  const scanSize = Math.min(cropSize, MAX_SCAN_DIMENSION);
  let croppedImage: Image | undefined;
  let resizedImage: Image | undefined;
  try {
    croppedImage = await snapshot.cropAsync(left, top, left + cropSize, top + cropSize);
    resizedImage = await croppedImage.resizeAsync(scanSize, scanSize);
    const { buffer, width, height } = await resizedImage.toRawPixelDataAsync();
    return decodeQrPixels(new Uint8ClampedArray(buffer), width, height);
  } finally {
    [resizedImage, croppedImage, snapshot].forEach((image) => image?.dispose());
  }
}
