import { writeFile } from 'node:fs/promises';
import { FRAGMENT_BYTES } from '../src/model/media';
import { expect, test } from './harness/fixtures';
import {
  drawTextScreenshot,
  getOpenPhoto,
  readBrightness,
  readOpenPhoto,
  readTags,
} from './harness/images';
import { createDocument, pickFile, readMediaFixture, sendFile } from './harness/media';

/** What a decoder needs, and what ExifTool derives from that. */
const STRUCTURAL_TAG = new RegExp(
  '^(SourceFile|ExifTool:ExifToolVersion|Composite:(ImageSize|Megapixels)' +
    '|File:(File\\w+|MIMEType|Image(Width|Height)|EncodingProcess|BitsPerSample' +
    '|ColorComponents|YCbCrSubSampling)' +
    '|PNG:(Image(Width|Height)|BitDepth|ColorType|Compression|Filter|Interlace)' +
    '|GIF:(GIFVersion|Image(Width|Height)|HasColorMap|ColorResolutionDepth|BitsPerPixel' +
    '|BackgroundColor|AnimationIterations|FrameCount|Duration))$',
);

for (const [name, mimeType] of [
  ['gps-orientation-6.jpg', 'image/jpeg'],
  ['gps.png', 'image/png'],
  ['animated.gif', 'image/gif'],
]) {
  test(`ExifTool finds no metadata in ${name}, which keeps its format`, async ({
    pair: { initiator, joiner },
  }) => {
    const file = await readMediaFixture(name, mimeType);
    expect(Object.keys(readTags(file.buffer)).join()).toContain('GPSLatitude');
    await sendFile(initiator, 'Photos and videos', file);

    await joiner.tap('Photo');

    const tags = readTags(await readOpenPhoto(joiner));
    expect(tags['File:MIMEType']).toBe(mimeType);
    expect(Object.keys(tags).filter((tag) => !STRUCTURAL_TAG.test(tag))).toEqual([]);
  });
}

test('a scrolling screenshot arrives in full and opens fitted to the width, at its top', async ({
  pair: { initiator, joiner },
  browser,
}) => {
  await sendFile(initiator, 'Photos and videos', await drawTextScreenshot(browser, 9000));

  await joiner.tap('Photo');

  expect(readTags(await readOpenPhoto(joiner))['Composite:ImageSize']).toBe('1080x9000');
  await expect
    .poll(() => getOpenPhoto(joiner).boundingBox())
    .toMatchObject({ x: 0, width: 390, y: expect.closeTo(100, -2) });
});

test('black text on transparency is visible', async ({ pair: { initiator, joiner }, browser }) => {
  await sendFile(initiator, 'Photos and videos', await drawTextScreenshot(browser, 120));

  await joiner.tap('Photo');

  const brightness = readBrightness(await readOpenPhoto(joiner));
  expect([brightness.at(-1), brightness.includes(0)]).toEqual([255, true]);
});

test('an animated GIF plays', async ({ pair: { initiator, joiner } }) => {
  const gif = await readMediaFixture('animated.gif', 'image/gif');
  await sendFile(initiator, 'Photos and videos', gif);
  await joiner.tap('Photo');
  await expect(getOpenPhoto(joiner)).toBeAttached();

  // The frames are red and blue.
  const colors = new Set<number>();
  await expect
    .poll(
      async () => {
        const clip = { x: 195, y: 422, width: 1, height: 1 };
        colors.add(readBrightness(await joiner.page.screenshot({ clip }))[0]);
        return [...colors];
      },
      { intervals: [110] },
    )
    .toEqual(expect.arrayContaining([76, 29]));
});

test('the preview says that another animated format is sent as a still', async ({
  pair: { initiator },
}) => {
  const webp = await readMediaFixture('animated.webp', 'image/webp');

  await pickFile(initiator, 'Photos and videos', webp);

  await expect(initiator.getText(/^This animation is sent as a still picture/)).toBeVisible();
});

test('closing the preview during "Encrypting" sends nothing', async ({ pair: { initiator } }) => {
  const documentPath = test.info().outputPath('scans.pdf');
  await writeFile(documentPath, Buffer.alloc(57 * FRAGMENT_BYTES));
  const session = await initiator.page.context().newCDPSession(initiator.page);
  await pickFile(initiator, 'Document', documentPath);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  await initiator.tap('Send');
  await expect(initiator.getControl('Cancel')).toBeEnabled();
  await initiator.tap('Close');
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await sendFile(initiator, 'Document', createDocument('later.pdf', '%PDF'));

  await expect(initiator.getTestId('message-bubble')).toHaveText([/later\.pdf/]);
});

test('an upload that the relay pauses says why and until when', async ({
  pair: { initiator },
  relayUrl,
}) => {
  await initiator.page.route(`${relayUrl}/media/**`, (route) =>
    route.fulfill({
      status: 429,
      json: { code: 'rate_limited', message: 'upload rate limit exceeded' },
      headers: {
        'Retry-After': '1800',
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Expose-Headers': 'Retry-After',
      },
    }),
  );

  await sendFile(initiator, 'Document', createDocument('notes.pdf', '%PDF'));

  await expect(initiator.getText(/^Relay limit reached · resumes at \d\d:\d\d$/)).toBeVisible();
});
