import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { readMediaFixture } from '../../../../test/fakes/mediaFakes';
import { removeMetadataInMemory } from '../../../../test/removeMetadataInMemory';
import { BLOCK_BYTES, UnsupportedFileError } from './fileCopier';
import { removeGifMetadata } from './gif';
import { removePngMetadata } from './png';

const METADATA_PATTERN = /Secret|xmp|Exif/i;
const GIF = Buffer.from(readMediaFixture('animated.gif'));
const PNG = Buffer.from(readMediaFixture('gps.png'));

describe.each([
  ['PNG', removePngMetadata, PNG],
  ['GIF', removeGifMetadata, GIF],
])('cleaning a %s', (_format, removeMetadata, input) => {
  it('removes its metadata and the data after its end', async () => {
    const output = await removeMetadataInMemory(
      removeMetadata,
      Buffer.concat([input, Buffer.from('Secret')]),
    );

    expect(input.toString('latin1')).toMatch(METADATA_PATTERN);
    expect(output.toString('latin1')).not.toMatch(METADATA_PATTERN);
  });

  it('leaves a clean file unchanged', async () => {
    const output = await removeMetadataInMemory(removeMetadata, input);

    expect(await removeMetadataInMemory(removeMetadata, output)).toEqual(output);
  });

  it('refuses another format', async () => {
    const cleaning = removeMetadataInMemory(removeMetadata, readMediaFixture('progressive.jpg'));

    await expect(cleaning).rejects.toThrow(UnsupportedFileError);
  });

  it('refuses a truncated file', async () => {
    const cleaning = removeMetadataInMemory(
      removeMetadata,
      input.subarray(0, input.indexOf('Secret')),
    );

    await expect(cleaning).rejects.toThrow(UnsupportedFileError);
  });

  it('either cleans or refuses a corrupted file', async () => {
    const property = fc.asyncProperty(
      fc.nat(input.length - 1),
      fc.nat(255),
      async (offset, byte) => {
        const result = await removeMetadataInMemory(removeMetadata, input.with(offset, byte)).catch(
          (error) => error,
        );
        expect([Buffer, UnsupportedFileError]).toContain(result.constructor);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('removePngMetadata', () => {
  it('keeps the pixel data', async () => {
    const offset = PNG.indexOf('IDAT');
    const chunk = PNG.subarray(offset, offset + PNG.readUInt32BE(offset - 4) + 8);

    expect((await removeMetadataInMemory(removePngMetadata, PNG)).includes(chunk)).toBe(true);
  });
});

describe('removeGifMetadata', () => {
  it('keeps the loop count and the delay of each frame', async () => {
    const output = (await removeMetadataInMemory(removeGifMetadata, GIF)).toString('hex');

    expect(output).toContain(`${Buffer.from('NETSCAPE2.0').toString('hex')}0301000000`);
    expect(output.match(/21f904..1e00/g)).toHaveLength(2);
  });

  it('keeps a frame that spans several blocks', async () => {
    const header = Buffer.concat([Buffer.from('GIF89a'), Buffer.from('01000100000000', 'hex')]);
    const descriptor = Buffer.from('2c00000000010001000008', 'hex');
    const subBlocks = Buffer.alloc(2 * BLOCK_BYTES, 0xff);
    const input = Buffer.concat([header, descriptor, subBlocks, Buffer.from('003b', 'hex')]);

    expect((await removeMetadataInMemory(removeGifMetadata, input)).equals(input)).toBe(true);
  });
});
