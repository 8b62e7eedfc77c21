import jsQR from 'jsqr';
import type { Image } from 'react-native-nitro-image';

/** jsQR runs on the JavaScript thread, and its time grows with the pixel count. */
const MAX_SNAPSHOT_DIMENSION = 480;

/** Returns the payload of a QR code in an Android bitmap, whose pixels are RGBA. Disposes it. */
export async function decodeQrCode(snapshot: Image): Promise<string | null> {
  const scale = Math.min(1, MAX_SNAPSHOT_DIMENSION / Math.max(snapshot.width, snapshot.height));
  let image: Image | undefined;
  try {
    image = await snapshot.resizeAsync(
      Math.round(snapshot.width * scale),
      Math.round(snapshot.height * scale),
    );
    const { buffer, width, height } = await image.toRawPixelDataAsync();
    const pixels = new Uint8ClampedArray(buffer);
    return jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' })?.data || null;
  } finally {
    image?.dispose();
    snapshot.dispose();
  }
}
