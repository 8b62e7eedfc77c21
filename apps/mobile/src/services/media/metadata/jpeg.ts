import { createView, equalBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import type { FileSystem } from '../../../platform';
import { FileCopier, UnsupportedFileError, type CopyOptions } from './fileCopier';

const MARKER_PREFIX = 0xff;
const MARKER_BYTES = 2;
const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = 0xffd9;
const START_OF_SCAN = 0xffda;
const FILL = 0xffff;
const ADOBE_APPLICATION = 0xffee;

/** The segments that a decoder needs. */
const RETAINED_MARKERS = new Set([
  0xffc0, // baseline frame
  0xffc1, // extended sequential frame
  0xffc2, // progressive frame
  0xffc4, // Huffman tables
  0xffdb, // quantization tables
  0xffdd, // restart interval
  START_OF_SCAN,
]);

/** The fixed-size segment that names the colour transform of an RGB or CMYK image. */
const ADOBE_SEGMENT_PREFIX = utf8ToBytes('\x00\x0eAdobe');

function isAdobeSegment(marker: number, segment: Uint8Array): boolean {
  const prefix = segment.subarray(MARKER_BYTES, MARKER_BYTES + ADOBE_SEGMENT_PREFIX.length);
  return marker === ADOBE_APPLICATION && equalBytes(prefix, ADOBE_SEGMENT_PREFIX);
}

async function readUint16(copier: FileCopier, offset: number): Promise<number> {
  return createView(await copier.peek(offset, 2)).getUint16(0);
}

/** In scan data, 0xff is followed only by a stuffed zero or a restart marker. */
function continuesScan(code: number | undefined): boolean {
  return code === 0 || (code !== undefined && code >= 0xd0 && code <= 0xd7);
}

/** Copies the entropy-coded data at `startOffset` and returns the offset of the next marker. */
async function copyScanData(copier: FileCopier, startOffset: number): Promise<number> {
  let offset = startOffset;
  for (;;) {
    const block = await copier.peek(offset, MARKER_BYTES);
    let index = block.indexOf(MARKER_PREFIX);
    while (index !== -1 && continuesScan(block[index + 1])) {
      index = block.indexOf(MARKER_PREFIX, index + MARKER_BYTES);
    }
    if (index === 0) {
      return offset;
    }
    const dataLength = index === -1 ? block.length : index;
    await copier.write(block.subarray(0, dataLength));
    offset += dataLength;
  }
}

/**
 * Copies a JPEG without its EXIF, XMP, IPTC, ICC and comment segments, and without the data after
 * its end marker, where cameras append further images.
 */
export async function removeJpegMetadata(files: FileSystem, options: CopyOptions): Promise<void> {
  const copier = await FileCopier.open(files, options);
  if ((await readUint16(copier, 0)) !== START_OF_IMAGE) {
    throw new UnsupportedFileError('the JPEG start marker is missing');
  }
  await copier.copy(0, MARKER_BYTES);

  let offset = MARKER_BYTES;
  let hasScan = false;
  let marker = await readUint16(copier, offset);
  while (marker !== END_OF_IMAGE) {
    if (marker >> 8 !== MARKER_PREFIX) {
      throw new UnsupportedFileError(`expected a JPEG marker at offset=${offset}`);
    }
    if (marker === FILL) {
      offset += 1;
    } else {
      const length = MARKER_BYTES + (await readUint16(copier, offset + MARKER_BYTES));
      const segment = await copier.read(offset, length);
      if (RETAINED_MARKERS.has(marker) || isAdobeSegment(marker, segment)) {
        await copier.write(segment);
      }
      offset += length;
    }
    if (marker === START_OF_SCAN) {
      hasScan = true;
      offset = await copyScanData(copier, offset);
    }
    marker = await readUint16(copier, offset);
  }
  if (!hasScan) {
    throw new UnsupportedFileError('the JPEG has no scan');
  }
  await copier.copy(offset, MARKER_BYTES);
  await copier.flush();
}
