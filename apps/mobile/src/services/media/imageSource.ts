import { createView, equalBytes } from '@noble/ciphers/utils.js';
import type { Size } from '../../model/image';
import type { FileSystem } from '../../platform';
import { GIF_SIGNATURE } from './metadata/gif';
import { readFourCc } from './metadata/mp4Box';
import { PNG_SIGNATURE, readChunkHeader } from './metadata/png';

const HEADER_BYTES = 32;
/** Each header is one file read, and a zero-filled file has an empty chunk every 12 bytes. */
const MAX_INSPECTED_CHUNK_COUNT = 256;
const WEBP_FLAGS_OFFSET = 20;
const WEBP_ANIMATION_FLAG = 0x02;
/** The brands of AVIF and HEIF image sequences. */
const SEQUENCE_BRANDS = ['avis', 'msf1', 'hevc'];

export type ImageSource =
  { format: 'gif'; size: Size } | { format: 'png' | 'other'; isAnimated: boolean };

/** An animation control chunk precedes the first pixel data. */
async function isAnimatedPng(files: FileSystem, path: string): Promise<boolean> {
  let offset = PNG_SIGNATURE.length;
  for (let index = 0; index < MAX_INSPECTED_CHUNK_COUNT; index++) {
    const { type, size } = await readChunkHeader(files, path, offset);
    if (type === 'acTL' || type === 'IDAT') return type === 'acTL';
    offset += size;
  }
  return false;
}

/** Reads the file's own header, since a picker's MIME type follows the file name. */
export async function inspectImage(files: FileSystem, path: string): Promise<ImageSource> {
  const header = await files.readRange(path, 0, HEADER_BYTES);
  if (readFourCc(header, 0) === GIF_SIGNATURE) {
    const view = createView(header);
    const size = { width: view.getUint16(6, true), height: view.getUint16(8, true) };
    return { format: 'gif', size };
  }
  if (equalBytes(header.subarray(0, PNG_SIGNATURE.length), PNG_SIGNATURE)) {
    return { format: 'png', isAnimated: await isAnimatedPng(files, path) };
  }
  const isAnimatedWebp =
    readFourCc(header, 12) === 'VP8X' &&
    ((header[WEBP_FLAGS_OFFSET] ?? 0) & WEBP_ANIMATION_FLAG) !== 0;
  const isSequence =
    readFourCc(header, 4) === 'ftyp' && SEQUENCE_BRANDS.includes(readFourCc(header, 8));
  return { format: 'other', isAnimated: isAnimatedWebp || isSequence };
}
