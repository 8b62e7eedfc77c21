import { concatBytes, equalBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import type { FileSystem } from '../../../platform';
import { FileCopier, UnsupportedFileError, type CopyOptions } from './fileCopier';
import { readFourCc } from './mp4Box';

export const GIF_SIGNATURE = 'GIF8';

const HEADER_BYTES = 13;
const HEADER_FLAGS_OFFSET = 10;
const IMAGE_DESCRIPTOR_BYTES = 10;
const EXTENSION_HEADER_BYTES = 2;
const MAX_SUB_BLOCK_BYTES = 256;

const EXTENSION = 0x21;
const IMAGE = 0x2c;
const TRAILER = 0x3b;
const TERMINATOR = Uint8Array.of(0);

/** The extensions that playback needs: each one's first bytes, and the size of its fields. */
const RETAINED_EXTENSIONS = [
  // A frame's delay, disposal and transparency.
  { prefix: Uint8Array.of(EXTENSION, 0xf9, 4), fieldBytes: 4 },
  // The loop count.
  {
    prefix: concatBytes(Uint8Array.of(EXTENSION, 0xff), utf8ToBytes('\x0bNETSCAPE2.0\x03\x01')),
    fieldBytes: 2,
  },
];

async function readByte(copier: FileCopier, offset: number): Promise<number> {
  return (await copier.peek(offset, 1))[0] ?? 0;
}

function getColorTableBytes(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

/** Follows a sequence of length-prefixed sub-blocks to its terminator. Returns the next offset. */
async function readSubBlocks(
  copier: FileCopier,
  startOffset: number,
  onSubBlock?: (bytes: Uint8Array) => Promise<void>,
): Promise<number> {
  for (let offset = startOffset; ;) {
    const availableLength = Math.max(1, copier.inputSize - offset);
    const block = await copier.peek(offset, Math.min(MAX_SUB_BLOCK_BYTES, availableLength));
    const length = 1 + (block[0] ?? 0);
    await onSubBlock?.(block.subarray(0, length));
    offset += length;
    if (length === 1) return offset;
  }
}

async function copyImage(copier: FileCopier, offset: number): Promise<number> {
  const flags = await readByte(copier, offset + IMAGE_DESCRIPTOR_BYTES - 1);
  // The last byte is the LZW code size.
  const headerLength = IMAGE_DESCRIPTOR_BYTES + getColorTableBytes(flags) + 1;
  await copier.copy(offset, headerLength);
  return readSubBlocks(copier, offset + headerLength, (bytes) => copier.write(bytes));
}

async function copyRetainedExtension(copier: FileCopier, offset: number): Promise<number> {
  for (const { prefix, fieldBytes } of RETAINED_EXTENSIONS) {
    const start = await copier.read(offset, Math.min(prefix.length, copier.inputSize - offset));
    if (equalBytes(start, prefix)) {
      await copier.copy(offset, prefix.length + fieldBytes);
      await copier.write(TERMINATOR);
    }
  }
  return readSubBlocks(copier, offset + EXTENSION_HEADER_BYTES);
}

/** Copies a GIF without its comments, XMP and other extensions, and without data after its end. */
export async function removeGifMetadata(files: FileSystem, options: CopyOptions): Promise<void> {
  const copier = await FileCopier.open(files, options);
  if (readFourCc(await copier.peek(0, HEADER_BYTES), 0) !== GIF_SIGNATURE) {
    throw new UnsupportedFileError('the GIF signature is missing');
  }
  let offset = HEADER_BYTES + getColorTableBytes(await readByte(copier, HEADER_FLAGS_OFFSET));
  await copier.copy(0, offset);

  // Some encoders omit the trailer.
  while (offset < copier.inputSize) {
    const introducer = await readByte(copier, offset);
    if (introducer === TRAILER) break;
    if (introducer === IMAGE) offset = await copyImage(copier, offset);
    else if (introducer === EXTENSION) offset = await copyRetainedExtension(copier, offset);
    else throw new UnsupportedFileError(`expected a GIF block at offset=${offset}`);
  }
  await copier.write(Uint8Array.of(TRAILER));
  await copier.flush();
}
