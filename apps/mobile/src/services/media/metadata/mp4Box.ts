import { createView, utf8ToBytes } from '@noble/ciphers/utils.js';
import { UnsupportedFileError } from './fileCopier';

export const BOX_HEADER_BYTES = 8;
export const LARGE_BOX_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;

export interface BoxHeader {
  type: string;
  headerSize: number;
  size: number;
}

/** A box in memory. `header` and `payload` are views, so a write changes the enclosing box. */
export interface Box {
  type: string;
  header: Uint8Array;
  payload: Uint8Array;
}

export function readFourCc(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Returns null unless `bytes` starts a box of at most `availableSize` bytes. */
export function parseBoxHeader(bytes: Uint8Array, availableSize: number): BoxHeader | null {
  if (availableSize < BOX_HEADER_BYTES) {
    return null;
  }
  const view = createView(bytes);
  // Size 0 extends to the end of the container; size 1 means that a 64-bit size follows.
  const declaredSize = view.getUint32(0) || availableSize;
  const isLarge = declaredSize === 1 && availableSize >= LARGE_BOX_HEADER_BYTES;
  const headerSize = isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES;
  const size = isLarge ? readUint64(view, BOX_HEADER_BYTES) : declaredSize;
  if (size < headerSize || size > availableSize) {
    return null;
  }
  return { type: readFourCc(bytes, TYPE_OFFSET), headerSize, size };
}

export function createBox({ type, headerSize, size }: BoxHeader, bytes: Uint8Array): Box {
  return { type, header: bytes.subarray(0, headerSize), payload: bytes.subarray(headerSize, size) };
}

/** Splits `bytes` into boxes. QuickTime may end the sequence with a few zero bytes. */
export function parseBoxes(bytes: Uint8Array): Box[] {
  const boxes: Box[] = [];
  let remainder = bytes;
  while (remainder.length >= BOX_HEADER_BYTES || remainder.some((byte) => byte !== 0)) {
    const header = parseBoxHeader(remainder, remainder.length);
    if (header === null) {
      throw new UnsupportedFileError(`invalid box at offset=${bytes.length - remainder.length}`);
    }
    boxes.push(createBox(header, remainder));
    remainder = remainder.subarray(header.size);
  }
  return boxes;
}

export function findChildren(parent: Box, type: string): Box[] {
  return parseBoxes(parent.payload).filter((child) => child.type === type);
}

/** Returns the first descendant at `path`, such as `mdia/hdlr`. */
export function getDescendant(ancestor: Box, path: string): Box {
  return path.split('/').reduce((parent, type) => {
    const [child] = findChildren(parent, type);
    if (child === undefined) {
      throw new UnsupportedFileError(`box ${parent.type} has no ${type}`);
    }
    return child;
  }, ancestor);
}

/** Changes the type in `header` to `free`, which every parser skips. */
export function markBoxAsFree(header: Uint8Array): void {
  header.set(utf8ToBytes('free'), TYPE_OFFSET);
}

/** Erases a box without changing its size, so every offset in the file stays valid. */
export function eraseBox(box: Box): void {
  markBoxAsFree(box.header);
  box.payload.fill(0);
}
