import { Buffer } from 'node:buffer';

export const VIDEO_SAMPLE_BYTE = 0x56;
export const METADATA_SAMPLE = Buffer.from('SecretSample');

interface Options {
  sampleCount: number;
  sampleSize: number;
  codec?: string;
  /** A box inside the video's sample entry. */
  extension?: Uint8Array;
  /** Follows each video sample with a sample of an Apple timed-metadata track. */
  hasMetadataTrack?: boolean;
  /** Writes many small `mdat` boxes, like react-native-compressor on Android. */
  hasMdatPerSample?: boolean;
}

function encodeUint32(values: number[]): Buffer {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

const SAMPLE_ENTRY_FIELDS = Buffer.alloc(78);

export function createBox(type: string, ...parts: Uint8Array[]): Buffer {
  const payload = Buffer.concat(parts);
  return Buffer.concat([encodeUint32([8 + payload.length]), Buffer.from(type), payload]);
}

function createTrack(
  handler: string,
  sampleEntry: Buffer,
  offsets: number[],
  size: number,
): Buffer {
  const table = createBox(
    'stbl',
    createBox('stsd', encodeUint32([0, 1]), sampleEntry),
    createBox('stsc', encodeUint32([0, 1, 1, 1, 1])),
    createBox('stsz', encodeUint32([0, 0, offsets.length, ...offsets.map(() => size)])),
    createBox('co64', encodeUint32([0, offsets.length, ...offsets.flatMap((low) => [0, low])])),
  );
  const handlerBox = createBox('hdlr', Buffer.alloc(8), Buffer.from(handler), Buffer.alloc(13));
  return createBox('trak', createBox('mdia', handlerBox, createBox('minf', table)));
}

/** An MP4 of any size with 64-bit offsets and one sample per chunk. It does not decode. */
export function createSyntheticMp4(options: Options): Buffer {
  const { sampleCount, sampleSize, codec = 'avc1', hasMetadataTrack, hasMdatPerSample } = options;
  const fileType = createBox('ftyp', Buffer.from('isom\0\0\0\0isom'));
  const videoSample = Buffer.alloc(sampleSize, VIDEO_SAMPLE_BYTE);
  const samples = hasMetadataTrack ? Buffer.concat([videoSample, METADATA_SAMPLE]) : videoSample;
  const period = hasMdatPerSample ? createBox('mdat', samples) : samples;
  const data = Buffer.alloc(sampleCount * period.length, period);
  const getOffsets = (firstOffset: number) =>
    Array.from({ length: sampleCount }, (_, index) => firstOffset + index * period.length);

  const firstOffset = fileType.length + 8;
  const videoEntry = createBox(codec, SAMPLE_ENTRY_FIELDS, options.extension ?? Buffer.alloc(0));
  const tracks = [createTrack('vide', videoEntry, getOffsets(firstOffset), sampleSize)];
  if (hasMetadataTrack) {
    const offsets = getOffsets(firstOffset + sampleSize);
    tracks.push(
      createTrack('meta', createBox('mebx', SAMPLE_ENTRY_FIELDS), offsets, METADATA_SAMPLE.length),
    );
  }
  return Buffer.concat([
    fileType,
    hasMdatPerSample ? data : createBox('mdat', data),
    createBox('moov', ...tracks),
  ]);
}
