import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { readMediaFixture } from '../../../../test/fakes/mediaFakes';
import { removeMetadataInMemory } from '../../../../test/removeMetadataInMemory';
import { BLOCK_BYTES, UnsupportedFileError } from './fileCopier';
import { removeJpegMetadata } from './jpeg';

const QUANTIZATION_TABLE = Buffer.from('ffdb0043', 'hex');
const END_MARKER = Buffer.from('ffd9', 'hex');
const START_AND_SCAN_HEADER = Buffer.from('ffd8ffda0002', 'hex');

const cleanJpeg = (bytes) => removeMetadataInMemory(removeJpegMetadata, bytes);

const createJpeg = (...parts) => Buffer.concat([START_AND_SCAN_HEADER, ...parts, END_MARKER]);

describe.each(['gps-orientation-6.jpg', 'progressive.jpg'])('cleaning %s', (fixtureName) => {
  const input = Buffer.from(readMediaFixture(fixtureName));

  it('removes the metadata', async () => {
    const pattern = /Secret|Exif|Photoshop|xmpmeta|2024/;
    expect(input.toString('latin1')).toMatch(pattern);
    expect((await cleanJpeg(input)).toString('latin1')).not.toMatch(pattern);
  });

  it('keeps everything from the first table to the end marker', async () => {
    const image = input.subarray(
      input.indexOf(QUANTIZATION_TABLE),
      input.lastIndexOf(END_MARKER) + 2,
    );
    expect((await cleanJpeg(input)).subarray(2)).toEqual(image);
  });
});

describe('removeJpegMetadata', () => {
  it('removes a comment between two scans', async () => {
    const secondScan = Buffer.from('ffda000202', 'hex');
    const input = createJpeg(Buffer.from('\x01\xff\xfe\x00\x08Secret', 'latin1'), secondScan);
    expect(await cleanJpeg(input)).toEqual(createJpeg(Buffer.of(1), secondScan));
  });

  it('keeps the colour transform of an Adobe segment', async () => {
    const input = createJpeg(Buffer.from('\xff\xee\x00\x0eAdobe\x00\x64\0\0\0\0\x02', 'latin1'));
    expect(await cleanJpeg(input)).toEqual(input);
  });

  it.each([-2, -1, 0, 1])('keeps escapes at offset %i from a block boundary', async (offset) => {
    const padding = Buffer.alloc(BLOCK_BYTES - START_AND_SCAN_HEADER.length + offset, 1);
    const input = createJpeg(padding, Buffer.from('ff00ffd3', 'hex'));
    expect((await cleanJpeg(input)).equals(input)).toBe(true);
  });

  it('refuses another format', async () => {
    await expect(cleanJpeg(readMediaFixture('gps.png'))).rejects.toThrow(UnsupportedFileError);
  });

  it('refuses a truncated file', async () => {
    const input = readMediaFixture('progressive.jpg');
    const property = fc.asyncProperty(fc.nat(input.length - 1), (length) =>
      expect(cleanJpeg(input.subarray(0, length))).rejects.toThrow(UnsupportedFileError),
    );
    await fc.assert(property, { seed: 1 });
  });
});
