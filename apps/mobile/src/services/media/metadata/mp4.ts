import type { FileSystem } from '../../../platform';
import { FileCopier, UnsupportedFileError, type CopyOptions } from './fileCopier';
import {
  BOX_HEADER_BYTES,
  createBox,
  eraseBox,
  findChildren,
  LARGE_BOX_HEADER_BYTES,
  markBoxAsFree,
  parseBoxHeader,
  readFourCc,
  type Box,
  type BoxHeader,
} from './mp4Box';
import { iterateChunks, type Chunk } from './mp4Chunks';
import { cleanBox, partitionTracks, QUICKTIME_BRAND } from './mp4Structure';

/** The sample tables of an hour of video take about 4 MiB. */
const MAX_LOADED_BOX_BYTES = 16 * 1024 * 1024;

/** Top-level boxes that are loaded, cleaned and written, besides `moov`. */
const STRUCTURE_TYPES = ['ftyp', 'moof', 'sidx'];

interface TopLevelBox extends BoxHeader {
  offset: number;
}

interface ChunkCursor {
  chunk: Chunk | undefined;
  remainingChunks: Iterator<Chunk, undefined>;
}

/** Stops at the first bytes that are not a box, which drops a proprietary trailer. */
async function listTopLevelBoxes(copier: FileCopier): Promise<TopLevelBox[]> {
  const boxes: TopLevelBox[] = [];
  for (let offset = 0; ;) {
    const availableSize = copier.inputSize - offset;
    const bytes = await copier.peek(offset, Math.min(LARGE_BOX_HEADER_BYTES, availableSize));
    const header = parseBoxHeader(bytes, availableSize);
    if (header === null) {
      return boxes;
    }
    boxes.push({ ...header, offset });
    offset += header.size;
  }
}

async function loadBox(copier: FileCopier, box: TopLevelBox): Promise<Box> {
  if (box.size > MAX_LOADED_BOX_BYTES) {
    throw new UnsupportedFileError(
      `size=${box.size} exceeds MAX_LOADED_BOX_BYTES=${MAX_LOADED_BOX_BYTES}`,
    );
  }
  return createBox(box, await copier.read(box.offset, box.size));
}

async function writeCleanBox(copier: FileCopier, box: Box): Promise<void> {
  cleanBox(box);
  await copier.write(box.header);
  await copier.write(box.payload);
}

async function writeErasedBox(copier: FileCopier, box: TopLevelBox): Promise<void> {
  const header = await copier.read(box.offset, box.headerSize);
  markBoxAsFree(header);
  await copier.write(header);
  await copier.writeZeros(box.size - box.headerSize);
}

/** Writes an `mdat` box with zeros wherever no retained track has samples. */
async function writeSamples(
  copier: FileCopier,
  box: TopLevelBox,
  cursor: ChunkCursor,
): Promise<void> {
  const endOffset = box.offset + box.size;
  let offset = box.offset + box.headerSize;
  await copier.copy(box.offset, box.headerSize);
  while (cursor.chunk !== undefined && cursor.chunk.offset < endOffset) {
    const { chunk } = cursor;
    if (chunk.offset < offset || chunk.offset + chunk.size > endOffset) {
      throw new UnsupportedFileError(`chunk at offset=${chunk.offset} overlaps other data`);
    }
    await copier.writeZeros(chunk.offset - offset);
    await copier.copy(chunk.offset, chunk.size);
    offset = chunk.offset + chunk.size;
    cursor.chunk = cursor.remainingChunks.next().value;
  }
  await copier.writeZeros(endOffset - offset);
}

/**
 * Copies an MP4 or QuickTime file with one video track, one audio track and only the boxes that
 * playback needs. Everything else becomes zeros of the same length, so sample offsets stay valid.
 * The samples themselves are not parsed.
 */
export async function removeMp4Metadata(files: FileSystem, options: CopyOptions): Promise<void> {
  const copier = await FileCopier.open(files, options);
  const boxes = await listTopLevelBoxes(copier);
  const movieBox = boxes.find((box) => box.type === 'moov');
  if (movieBox === undefined) {
    throw new UnsupportedFileError('the file has no moov box');
  }
  const movie = await loadBox(copier, movieBox);

  const { retainedTracks, removedTracks } = partitionTracks(movie);
  // The samples of movie fragments are copied whole, so they must all be audio or video.
  const isFragmented = findChildren(movie, 'mvex').length > 0;
  if (isFragmented && removedTracks.length > 0) {
    throw new UnsupportedFileError('a fragmented file has an additional track');
  }
  removedTracks.forEach(eraseBox);

  const chunks = iterateChunks(retainedTracks);
  const cursor = { chunk: isFragmented ? undefined : chunks.next().value, remainingChunks: chunks };
  for (const box of boxes) {
    if (box === movieBox) {
      await writeCleanBox(copier, movie);
    } else if (STRUCTURE_TYPES.includes(box.type)) {
      await writeCleanBox(copier, await loadBox(copier, box));
    } else if (box.type !== 'mdat') {
      await writeErasedBox(copier, box);
    } else if (isFragmented) {
      await copier.copy(box.offset, box.size);
    } else {
      await writeSamples(copier, box, cursor);
    }
  }
  if (cursor.chunk !== undefined) {
    throw new UnsupportedFileError(`chunk at offset=${cursor.chunk.offset} is outside every mdat`);
  }
  await copier.flush();
}

export async function isQuickTimeFile(files: FileSystem, path: string): Promise<boolean> {
  return readFourCc(await files.readRange(path, BOX_HEADER_BYTES, 4), 0) === QUICKTIME_BRAND;
}
