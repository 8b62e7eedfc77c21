import { Buffer } from 'node:buffer';
import { InMemoryFileSystem } from '../../../test/fakes/inMemoryFileSystem';
import { createMediaFakes, readMediaFixture } from '../../../test/fakes/mediaFakes';
import { MAX_PICKED_COUNT } from '../../model/attachment';
import { MAX_FILE_BYTES, MAX_THUMBNAIL_BYTES } from '../../model/media';
import { pickItems } from './picking';
import { prepareAttachment } from './preparation';

let platform;
let controller;
let pickedFile;

beforeEach(() => {
  const files = new InMemoryFileSystem();
  platform = { files, ...createMediaFakes(files) };
  controller = new AbortController();
  pickedFile = null;
});

async function prepareBytes(
  kind,
  bytes,
  { fileName = null, mime = null, quality = 'standard', onProgress = jest.fn() } = {},
) {
  await platform.picker.selectFiles([{ kind, bytes, fileName, mime }]);
  [pickedFile] = await pickItems(platform, 'library');
  return prepareAttachment(platform, pickedFile, {
    quality,
    signal: controller.signal,
    onProgress,
  });
}

async function expectRefusal(preparation, reason) {
  await expect(preparation).rejects.toMatchObject({ reason });
  expect(platform.files.listFiles()).toEqual(pickedFile ? [pickedFile.path] : []);
}

describe('pickItems', () => {
  it('resolves to no items when the user cancels', async () => {
    expect(await pickItems(platform, 'photoCamera')).toEqual([]);
  });

  it('refuses a selection above the limit', async () => {
    await platform.picker.selectFiles(Array(MAX_PICKED_COUNT + 1).fill({ bytes: Buffer.of(1) }));
    await expectRefusal(pickItems(platform, 'library'), 'tooMany');
  });

  it.each(['permissionDenied', 'cameraUnavailable', 'unreadable'])(
    'reports %s',
    async (outcome) => {
      platform.picker.result = { outcome };
      await expect(pickItems(platform, 'videoCamera')).rejects.toMatchObject({
        reason: outcome,
      });
    },
  );
});

describe('preparing an image', () => {
  /** The fixture with `paddingBytes` of pixel data before its last chunk. */
  function createLargePng(paddingBytes) {
    const png = Buffer.from(readMediaFixture('gps.png'));
    const chunk = Buffer.alloc(paddingBytes + 12);
    chunk.write('IDAT', chunk.writeUInt32BE(paddingBytes));
    const endOffset = png.indexOf('IEND') - 4;
    return Buffer.concat([png.subarray(0, endOffset), chunk, png.subarray(endOffset)]);
  }

  it.each([
    ['progressive.jpg', 'standard', { mime: 'image/jpeg', width: 2048 }],
    ['progressive.jpg', 'full', { mime: 'image/jpeg', width: 4096 }],
    ['gps.png', 'standard', { mime: 'image/png', width: 4096 }],
    ['animated.gif', 'standard', { mime: 'image/gif', width: 64 }],
  ])('sends %s in %s quality as %j', async (fixtureName, quality, expected) => {
    platform.compressor.sourceSize = { width: 4096, height: 3072 };
    const attachment = await prepareBytes('image', readMediaFixture(fixtureName), { quality });
    expect(attachment).toMatchObject(expected);
  });

  it.each([
    ['standard', 'image/jpeg'],
    ['full', 'image/png'],
  ])('sends a much larger PNG in %s quality as %s, without metadata', async (quality, mime) => {
    const attachment = await prepareBytes('image', createLargePng(2_000_000), { quality });

    expect(attachment.mime).toBe(mime);
    const output = Buffer.from(await platform.files.readFile(attachment.path));
    expect(output.toString('latin1')).not.toMatch(/Secret|Exif/);
  });

  it.each([
    ['animated.gif', false],
    ['animated.png', true],
    ['animated.webp', true],
    ['gps.png', false],
    ['progressive.jpg', false],
  ])('reports for %s that isAnimationLost=%s', async (fixtureName, isAnimationLost) => {
    const attachment = await prepareBytes('image', readMediaFixture(fixtureName));
    expect(attachment).toMatchObject({ isAnimationLost });
  });

  it('refuses a zero-filled PNG without a read for each empty chunk', async () => {
    const bytes = Buffer.concat([
      readMediaFixture('gps.png').subarray(0, 8),
      Buffer.alloc(120_000),
    ]);
    const readRange = jest.spyOn(platform.files, 'readRange');

    await expect(prepareBytes('image', bytes)).rejects.toThrow();

    expect(readRange.mock.calls.length).toBeLessThan(1000);
  });

  it('refuses an unknown format that the encoder returned unchanged', async () => {
    platform.compressor.transform = (bytes) => bytes;
    await expectRefusal(prepareBytes('image', readMediaFixture('animated.webp')), 'cannotClean');
  });

  it('refuses a file that the encoder cannot decode', async () => {
    jest.spyOn(platform.compressor, 'compressImage').mockRejectedValue(new Error());
    await expectRefusal(prepareBytes('image', Buffer.from('text')), 'unreadable');
  });

  it('omits a thumbnail that stays above its limit', async () => {
    const scanData = '01'.repeat(MAX_THUMBNAIL_BYTES);
    const attachment = await prepareBytes(
      'image',
      Buffer.from(`ffd8ffda0002${scanData}ffd9`, 'hex'),
    );
    expect(attachment.thumbnail).toBeNull();
  });
});

describe('preparing a video', () => {
  const video = readMediaFixture('location.mp4');

  it('applies the size limit after compression', async () => {
    platform.compressor.transform = () => video;
    const attachment = await prepareBytes('video', new Uint8Array(MAX_FILE_BYTES + 1));
    expect(attachment.sizeBytes).toBe(video.length);
  });

  it('refuses output above the size limit', async () => {
    platform.compressor.transform = () => new Uint8Array(MAX_FILE_BYTES + 1);
    await expectRefusal(prepareBytes('video', video), 'tooLarge');
  });

  it('refuses a container that it cannot clean', async () => {
    await expectRefusal(
      prepareBytes('video', Buffer.from('1a45dfa39f428681', 'hex')),
      'cannotClean',
    );
  });

  it('gives a QuickTime file its own type and extension', async () => {
    expect(await prepareBytes('video', readMediaFixture('timed-metadata.mov'))).toMatchObject({
      mime: 'video/quicktime',
      path: expect.stringMatching(/\.mov$/),
    });
  });

  it('accepts a compressor that returns its input path', async () => {
    platform.compressor.compressVideo = async (path) => ({
      path,
      width: 1,
      height: 1,
      durationMs: 1,
    });
    expect((await prepareBytes('video', video)).sizeBytes).toBe(video.length);
  });

  it('stops when it is cancelled', async () => {
    const onProgress = () => controller.abort();
    await expectRefusal(prepareBytes('video', video, { onProgress }), 'cancelled');
  });

  it('reports a full disk', async () => {
    platform.files.capacityBytes = 2.5 * video.length;
    await expectRefusal(prepareBytes('video', video), 'diskFull');
  });
});

describe('preparing a document', () => {
  it.each([
    [null, 'notes.pdf', 'application/pdf'],
    ['not a type', null, 'application/octet-stream'],
    ['text/csv', 'table.txt', 'text/csv'],
  ])('types mime=%s and fileName=%s as %s', async (mime, fileName, expectedMime) => {
    const attachment = await prepareBytes('document', Buffer.of(1), { fileName, mime });
    expect(attachment.mime).toBe(expectedMime);
  });
});

describe.each([
  ['image', 'gps-orientation-6.jpg'],
  ['image', 'gps.png'],
  ['image', 'animated.gif'],
  ['video', 'location.mp4'],
  ['document', 'gps.png'],
])('preparing any %s', (kind, fixtureName) => {
  it("leaves only the picked file and the attachment's", async () => {
    const { path } = await prepareBytes(kind, readMediaFixture(fixtureName));
    expect(new Set(platform.files.listFiles())).toEqual(new Set([pickedFile.path, path]));
  });

  it('refuses an empty file', async () => {
    await expectRefusal(prepareBytes(kind, new Uint8Array(0)), 'empty');
  });
});
