import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import {
  createBox,
  createSyntheticMp4,
  METADATA_SAMPLE,
  VIDEO_SAMPLE_BYTE,
} from '../../../../test/createSyntheticMp4';
import { readMediaFixture } from '../../../../test/fakes/mediaFakes';
import { removeMetadataInMemory } from '../../../../test/removeMetadataInMemory';
import { UnsupportedFileError } from './fileCopier';
import { removeMp4Metadata } from './mp4';

const METADATA_PATTERN = /Secret|48\.858|Lavf|FFMP|udta|loci|uuid|prft|xmpmeta/;

/** 2024-05-06T07:08:09Z in seconds since 1904. */
const CREATION_TIME = Buffer.from('e25e3259', 'hex');

const cleanMp4 = (bytes) => removeMetadataInMemory(removeMp4Metadata, bytes);

/** The range of the first box of `type`, found without the parser under test. */
function findBoxRange(bytes, type) {
  const offset = bytes.indexOf(type) - 4;
  return [offset, offset + bytes.readUInt32BE(offset)];
}

const readFixture = (name) => Buffer.from(readMediaFixture(name));

describe.each(['location.mp4', 'timed-metadata.mov', 'fragmented.mp4', 'voice.m4a'])(
  'cleaning %s',
  (fixtureName) => {
    const input = readFixture(fixtureName);

    it('removes locations, names and tags', async () => {
      expect(input.toString('latin1')).toMatch(METADATA_PATTERN);
      expect((await cleanMp4(input)).toString('latin1')).not.toMatch(METADATA_PATTERN);
    });

    it('removes the creation times', async () => {
      expect(input.includes(CREATION_TIME)).toBe(true);
      expect((await cleanMp4(input)).includes(CREATION_TIME)).toBe(false);
    });

    it.each(['stco', 'stsz', 'esds'])('keeps the %s box at its offset', async (type) => {
      const range = findBoxRange(input, type);
      expect((await cleanMp4(input)).subarray(...range)).toEqual(input.subarray(...range));
    });
  },
);

describe('removeMp4Metadata', () => {
  it.each(['location.mp4', 'fragmented.mp4', 'voice.m4a'])(
    'keeps the samples of %s',
    async (name) => {
      const input = readFixture(name);
      const range = findBoxRange(input, 'mdat');
      expect((await cleanMp4(input)).subarray(...range)).toEqual(input.subarray(...range));
    },
  );

  it.each(['location.mp4', 'timed-metadata.mov'])('keeps the rotation of %s', async (name) => {
    const input = readFixture(name);
    const [, endOffset] = findBoxRange(input, 'tkhd');
    const getMatrixAndSize = (bytes) => bytes.subarray(endOffset - 44, endOffset);
    expect(getMatrixAndSize(await cleanMp4(input))).toEqual(getMatrixAndSize(input));
  });

  it('erases only the samples of a timed-metadata track, across many blocks', async () => {
    const [sampleCount, sampleSize] = [2000, 1000];
    const input = createSyntheticMp4({ sampleCount, sampleSize, hasMetadataTrack: true });
    const [startOffset, endOffset] = findBoxRange(input, 'mdat');
    const period = Buffer.alloc(sampleSize + METADATA_SAMPLE.length);
    period.fill(VIDEO_SAMPLE_BYTE, 0, sampleSize);

    const samples = (await cleanMp4(input)).subarray(startOffset + 8, endOffset);
    expect(samples.equals(Buffer.alloc(sampleCount * period.length, period))).toBe(true);
  });

  it('keeps samples that are spread over many mdat boxes', async () => {
    const input = createSyntheticMp4({
      sampleCount: 300,
      sampleSize: 3000,
      hasMdatPerSample: true,
    });
    expect((await cleanMp4(input)).equals(input)).toBe(true);
  });

  it.each([
    ['an unknown box', createBox('sefd', Buffer.from('SecretTrailer'))],
    ['an unreferenced mdat box', createBox('mdat', Buffer.from('SecretTrailer'))],
    ['data that is not a box', Buffer.from('SecretTrailer')],
  ])('removes %s at the end of the file', async (_name, trailer) => {
    const output = await cleanMp4(Buffer.concat([readFixture('location.mp4'), trailer]));
    expect(output.includes('Secret')).toBe(false);
  });

  it.each(['d263', 'damr'])('zeroes the vendor of %s and keeps its configuration', async (type) => {
    const extension = createBox(type, Buffer.from('NOKI123'));
    const input = createSyntheticMp4({ sampleCount: 1, sampleSize: 1, codec: 's263', extension });
    expect((await cleanMp4(input)).includes(`${type}\0\0\0\x00123`)).toBe(true);
  });

  it('refuses a video with an unknown codec', async () => {
    const input = createSyntheticMp4({ sampleCount: 1, sampleSize: 1, codec: 'jpeg' });
    await expect(cleanMp4(input)).rejects.toThrow(UnsupportedFileError);
  });

  it('refuses a track whose samples are in another file', async () => {
    const input = readFixture('location.mp4');
    input.writeUInt32BE(0, input.indexOf('url ') + 4);
    await expect(cleanMp4(input)).rejects.toThrow(UnsupportedFileError);
  });

  it('refuses a fragmented file with a metadata track', async () => {
    const input = readFixture('fragmented.mp4');
    input.write('meta', input.indexOf('soun'));
    await expect(cleanMp4(input)).rejects.toThrow(UnsupportedFileError);
  });

  it('refuses a file that ends inside its samples', async () => {
    const input = readFixture('location.mp4');
    const [, endOffset] = findBoxRange(input, 'mdat');
    await expect(cleanMp4(input.subarray(0, endOffset - 1))).rejects.toThrow(UnsupportedFileError);
  });

  it('never passes the camera model of a corrupted file', async () => {
    const input = readFixture('timed-metadata.mov');
    const corruption = [fc.nat(input.length - 1), fc.nat(255)];
    const property = fc.asyncProperty(...corruption, async (offset, byte) => {
      const output = await cleanMp4(input.with(offset, byte)).catch(() => Buffer.alloc(0));
      expect(output.includes('SecretModel')).toBe(false);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
