import jsQR from 'jsqr';

/**
 * jsQR runs on the JavaScript thread, and its time grows with the pixel count. This gives about
 * 5 pixels to each module of a code that fills the viewfinder.
 */
export const MAX_SCAN_DIMENSION = 288;

/** `pixels` is RGBA. */
export function decodeQrPixels(
  pixels: Uint8ClampedArray,
  width: number,
  height: number,
): string | null {
  return jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' })?.data || null;
}
