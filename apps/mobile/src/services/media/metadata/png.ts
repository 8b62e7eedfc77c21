import { createView, equalBytes, hexToBytes } from '@noble/ciphers/utils.js';
import type { FileSystem } from '../../../platform';
import { FileCopier, UnsupportedFileError, type CopyOptions } from './fileCopier';
import { readFourCc } from './mp4Box';

export const PNG_SIGNATURE = hexToBytes('89504e470d0a1a0a');

const CHUNK_HEADER_BYTES = 8;
const CHUNK_CHECKSUM_BYTES = 4;

/** The chunks that a decoder needs. */
const RETAINED_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];

/** `size` includes the header and the checksum. */
function parseChunkHeader(bytes: Uint8Array): { type: string; size: number } {
  const size = CHUNK_HEADER_BYTES + createView(bytes).getUint32(0) + CHUNK_CHECKSUM_BYTES;
  return { type: readFourCc(bytes, 4), size };
}

export async function readChunkHeader(
  files: FileSystem,
  path: string,
  offset: number,
): Promise<{ type: string; size: number }> {
  return parseChunkHeader(await files.readRange(path, offset, CHUNK_HEADER_BYTES));
}

/** Copies a PNG without its text, EXIF, time and profile chunks, and without data after its end. */
export async function removePngMetadata(files: FileSystem, options: CopyOptions): Promise<void> {
  const copier = await FileCopier.open(files, options);
  if (!equalBytes(await copier.read(0, PNG_SIGNATURE.length), PNG_SIGNATURE)) {
    throw new UnsupportedFileError('the PNG signature is missing');
  }
  await copier.write(PNG_SIGNATURE);

  for (let offset = PNG_SIGNATURE.length; ;) {
    const { type, size } = parseChunkHeader(await copier.peek(offset, CHUNK_HEADER_BYTES));
    if (RETAINED_TYPES.includes(type)) await copier.copy(offset, size);
    if (type === 'IEND') return copier.flush();
    offset += size;
  }
}
