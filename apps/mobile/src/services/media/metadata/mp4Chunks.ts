import { createView } from '@noble/ciphers/utils.js';
import { BLOCK_BYTES } from './fileCopier';
import { findChildren, getDescendant, readUint64, type Box } from './mp4Box';

/** A contiguous run of samples in the file. */
export interface Chunk {
  offset: number;
  size: number;
}

const SAMPLE_TO_CHUNK_ENTRY_BYTES = 12;

function sumSampleSizes(sampleSizes: DataView, firstIndex: number, sampleCount: number): number {
  const constantSize = sampleSizes.getUint32(4);
  if (constantSize > 0) {
    return constantSize * sampleCount;
  }
  let totalSize = 0;
  for (let index = firstIndex; index < firstIndex + sampleCount; index += 1) {
    totalSize += sampleSizes.getUint32(12 + 4 * index);
  }
  return totalSize;
}

/** Reads the sample tables lazily: a long recording has more than 100,000 chunks. */
function* iterateTrackChunks(track: Box): Generator<Chunk, undefined> {
  const table = getDescendant(track, 'mdia/minf/stbl');
  const [largeOffsetBox] = findChildren(table, 'co64');
  const offsets = createView((largeOffsetBox ?? getDescendant(table, 'stco')).payload);
  const sampleSizes = createView(getDescendant(table, 'stsz').payload);
  const runs = createView(getDescendant(table, 'stsc').payload);
  const runsEnd = 8 + runs.getUint32(4) * SAMPLE_TO_CHUNK_ENTRY_BYTES;

  let nextRunOffset = 8;
  let samplesPerChunk = 0;
  let sampleIndex = 0;
  for (let chunkIndex = 0; chunkIndex < offsets.getUint32(4); chunkIndex += 1) {
    // A run names its first chunk, counted from 1.
    if (nextRunOffset < runsEnd && runs.getUint32(nextRunOffset) === chunkIndex + 1) {
      samplesPerChunk = runs.getUint32(nextRunOffset + 4);
      nextRunOffset += SAMPLE_TO_CHUNK_ENTRY_BYTES;
    }
    yield {
      offset: largeOffsetBox
        ? readUint64(offsets, 8 + 8 * chunkIndex)
        : offsets.getUint32(8 + 4 * chunkIndex),
      size: sumSampleSizes(sampleSizes, sampleIndex, samplesPerChunk),
    };
    sampleIndex += samplesPerChunk;
  }
}

/** Merges the chunks of `tracks` in order of offset. */
function* mergeTrackChunks(tracks: Box[]): Generator<Chunk, undefined> {
  const cursors = tracks
    .map(iterateTrackChunks)
    .map((remainingChunks) => ({ chunk: remainingChunks.next().value, remainingChunks }));
  for (;;) {
    const cursor = cursors.reduce((lowest, other) =>
      (other.chunk?.offset ?? Infinity) < (lowest.chunk?.offset ?? Infinity) ? other : lowest,
    );
    if (cursor.chunk === undefined) {
      return;
    }
    yield cursor.chunk;
    cursor.chunk = cursor.remainingChunks.next().value;
  }
}

/** Yields the samples of `tracks` in file order, with adjacent chunks joined into fewer copies. */
export function* iterateChunks(tracks: Box[]): Generator<Chunk, undefined> {
  let mergedChunk: Chunk | undefined;
  for (const chunk of mergeTrackChunks(tracks)) {
    if (
      mergedChunk &&
      mergedChunk.size < BLOCK_BYTES &&
      mergedChunk.offset + mergedChunk.size === chunk.offset
    ) {
      mergedChunk.size += chunk.size;
    } else {
      if (mergedChunk) {
        yield mergedChunk;
      }
      mergedChunk = chunk;
    }
  }
  if (mergedChunk) {
    yield mergedChunk;
  }
}
