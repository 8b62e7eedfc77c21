import { Buffer } from 'node:buffer';
import { InMemoryFileSystem } from '../../../test/fakes/inMemoryFileSystem';
import { createMediaFakes, readMediaFixture } from '../../../test/fakes/mediaFakes';
import { MAX_FILE_BYTES, MAX_THUMBNAIL_BYTES } from '../../model/media';
import { pickFile, prepareAttachment } from './preparation';

let platform;
let controller;

beforeEach(() => {
  const files = new InMemoryFileSystem();
  platform = { files, ...createMediaFakes(files) };
  controller = new AbortController();
});

async function prepareBytes(
  kind,
  bytes,
  { fileName = null, mime = null, onProgress = jest.fn() } = {},
) {
  await platform.picker.selectFile(bytes, fileName, mime);
  const file = await pickFile(platform, kind, 'library');
  return prepareAttachment(platform, kind, file, { signal: controller.signal, onProgress });
}

async function expectRefusal(preparation, reason) {
  await expect(preparation).rejects.toMatchObject({ reason });
  expect(platform.files.listFiles()).toEqual([]);
}

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    expect(await pickFile(platform, 'image', 'camera')).toBeNull();
  });

  it.each(['permissionDenied', 'cameraUnavailable', 'unreadable'])(
    'reports %s',
    async (outcome) => {
      platform.picker.result = { outcome };
      await expect(pickFile(platform, 'video', 'camera')).rejects.toMatchObject({
        reason: outcome,
      });
    },
  );
});

describe('preparing an image', () => {
  it('re-encodes it at 2,048 pixels', async () => {
    const compressImage = jest.spyOn(platform.compressor, 'compressImage');
    await prepareBytes('image', readMediaFixture('progressive.jpg'));
    expect(compressImage.mock.calls[0][1].maxDimension).toBe(2048);
  });

  it('turns a PNG into a JPEG without the metadata that the encoder carried over', async () => {
    platform.compressor.transform = () => readMediaFixture('gps-png-reencoded.jpg');
    const { path, mime } = await prepareBytes('image', readMediaFixture('gps.png'));

    expect(mime).toBe('image/jpeg');
    const output = Buffer.from(await platform.files.readFile(path));
    expect(output.toString('latin1')).not.toMatch(/Secret|Exif/);
  });

  it('refuses a PNG that the encoder returned unchanged', async () => {
    await expectRefusal(prepareBytes('image', readMediaFixture('gps.png')), 'cannotClean');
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
  ['video', 'location.mp4'],
  ['document', 'gps.png'],
])('preparing any %s', (kind, fixtureName) => {
  it("leaves only the attachment's file", async () => {
    const { path } = await prepareBytes(kind, readMediaFixture(fixtureName));
    expect(platform.files.listFiles()).toEqual([path]);
  });

  it('refuses an empty file', async () => {
    await expectRefusal(prepareBytes(kind, new Uint8Array(0)), 'empty');
  });
});
