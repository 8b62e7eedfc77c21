import { readFile } from 'node:fs/promises';
import axios from 'axios';
import { FRAGMENT_BYTES } from '../src/model/media';
import { MINUTE_MS, SECOND_MS } from '../src/model/timer';
import { expect, test, type Device } from './harness/fixtures';
import { isTextStored } from './harness/storage';
import {
  createDocument,
  generateVideo,
  pickFile,
  readMediaFixture,
  sendFile,
  sendVoiceMessage,
} from './mediaHelpers';

/** Noise does not compress, so 10 s at a constant 17 Mbit/s make a file just over 20 MiB. */
const LARGE_VIDEO_OPTIONS = [
  ...['-f', 'lavfi', '-i', 'testsrc2=size=640x360:rate=24:duration=10,noise=alls=40:allf=t'],
  ...['-b:v', '17M', '-minrate', '17M', '-maxrate', '17M', '-bufsize', '2M', '-nal-hrd', 'cbr'],
];

const readPhoto = () => readMediaFixture('gps-orientation-6.jpg', 'image/jpeg');

/** The bytes, the size and two pixels of the photo in the open viewer. */
function inspectOpenPhoto(device: Device) {
  const image = device.page.getByRole('img', { name: 'Photo' });
  return image.evaluate(async (element: HTMLImageElement) => {
    const blob = await (await fetch(element.src)).blob();
    const bitmap = await createImageBitmap(blob);
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const getColorName = (y: number) => {
      const [red, , blue] = context.getImageData(bitmap.width / 2, y, 1, 1).data;
      return red > blue ? 'red' : 'blue';
    };
    return {
      bytes: new TextDecoder('latin1').decode(await blob.arrayBuffer()),
      size: [bitmap.width, bitmap.height],
      topAndBottom: [getColorName(4), getColorName(bitmap.height - 4)],
    };
  });
}

function getVideoTime(device: Device): Promise<number> {
  return device.page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

async function waitUntilVideoPlays(device: Device): Promise<void> {
  await expect.poll(() => getVideoTime(device), { timeout: 60_000 }).toBeGreaterThan(0.5);
}

test('acceptance 8: a 20 MB video plays on the other phone and leaves the relay', async ({
  pair: { kite, wren },
  relayUrl,
}) => {
  test.slow();
  const video = await generateVideo(LARGE_VIDEO_OPTIONS);
  expect(video.buffer.length).toBeGreaterThanOrEqual(20 * FRAGMENT_BYTES);
  await wren.configure({ isOnline: false });

  await sendFile(kite, 'Choose video', video);
  await expect(kite.getStatusIcon('Video', 'Sent')).toBeVisible({ timeout: 120_000 });
  const mediaId = kite.requestedUrls.join(' ').match(/\/media\/([\w-]+)\/0/)![1];
  const fetchFragmentCount = async () =>
    (await axios.get(`${relayUrl}/dev/media/${mediaId}`)).data.fragmentCount;
  expect(await fetchFragmentCount()).toBe(Math.ceil(video.buffer.length / FRAGMENT_BYTES));

  await wren.configure({ isOnline: true });
  await wren.getControl('Video').click({ timeout: 120_000 });

  await expect(wren.page.locator('video')).toBeAttached({ timeout: 60_000 });
  await waitUntilVideoPlays(wren);
  await expect.poll(fetchFragmentCount).toBe(0);
});

test('a photo with a location and a rotation arrives upright and without metadata', async ({
  pair: { kite, wren },
}) => {
  await sendFile(kite, 'Choose photo', await readPhoto());

  await wren.tap('Photo');

  const { bytes, size, topAndBottom } = await inspectOpenPhoto(wren);
  expect(size).toEqual([48, 64]);
  expect(topAndBottom).toEqual(['red', 'blue']);
  expect(bytes).not.toMatch(/Secret|Exif|xmp/);
  expect(await isTextStored(wren, 'gps-orientation-6')).toBe(false);
});

test('an "After read" photo shows neither its picture nor its caption until it is opened', async ({
  pair: { kite, wren },
}) => {
  await sendFile(kite, 'Choose photo', await readPhoto(), 'From the bridge');
  const bubble = wren.getBubble('Tap to view');
  await expect(bubble).not.toContainText('From the bridge');
  await expect(bubble.locator('img')).toHaveCount(0);

  await wren.tap('Photo');

  await expect(wren.getText('From the bridge')).toBeVisible();
});

test('a PNG with a location arrives as a JPEG without metadata', async ({
  pair: { kite, wren },
}) => {
  await sendFile(kite, 'Choose photo', await readMediaFixture('gps.png', 'image/png'));

  await wren.tap('Photo');

  const { bytes } = await inspectOpenPhoto(wren);
  expect(bytes.slice(0, 2)).toBe('\xff\xd8');
  expect(bytes).not.toMatch(/Secret|Exif|xmp/);
});

test('a document arrives unchanged and opens in another app', async ({ pair: { kite, wren } }) => {
  const document = createDocument('报告 #1 100%.pdf', '%PDF-1.7 minutes');
  await pickFile(kite, 'Document', document);
  await expect(kite.getText(/^Documents are sent unchanged/)).toBeVisible();
  await kite.tap('Send');

  await wren.tap('报告 #1 100%.pdf');
  const download = wren.page.waitForEvent('download');
  await wren.tap('Open with…');

  expect(await readFile(await (await download).path())).toEqual(document.buffer);
});

test('a document is plaintext on the phone only while its viewer is open', async ({
  pair: { kite, wren },
}) => {
  await sendFile(kite, 'Document', createDocument('notes.pdf', 'PLAINTEXT-MARKER'));
  await wren.tap('notes.pdf');
  await expect(wren.getControl('Open with…')).toBeVisible();
  expect(await isTextStored(wren, 'PLAINTEXT-MARKER')).toBe(true);

  await wren.tap('Close');

  await expect.poll(() => isTextStored(wren, 'PLAINTEXT-MARKER')).toBe(false);
  expect(await isTextStored(kite, 'PLAINTEXT-MARKER')).toBe(false);
});

test('an "After read" photo stays while it is open and goes 30 seconds after it closes', async ({
  pair: { kite, wren },
  advanceClock,
}) => {
  await sendFile(kite, 'Choose photo', await readPhoto());
  await wren.tap('Photo');
  await expect(kite.getStatusIcon('Photo', 'Read')).toBeVisible();

  await advanceClock(2 * MINUTE_MS);
  await wren.tap('Close');
  await expect(kite.getBubble('Photo').getByRole('timer')).toBeVisible();
  await advanceClock(30 * SECOND_MS);

  await expect(wren.getBubble('Photo')).toBeHidden();
  await expect(kite.getBubble('Photo')).toBeHidden();
});

test('the viewer closes when the sender deletes the message for both', async ({
  pair: { kite, wren },
}) => {
  await sendFile(kite, 'Choose photo', await readPhoto());
  await wren.tap('Photo');
  await expect(wren.page.getByRole('img', { name: 'Photo' })).toBeAttached();

  await kite.longPress('Photo');
  await kite.tap('Delete for both');

  await expect(wren.getText('No messages')).toBeVisible();
  await expect(wren.page.getByRole('img', { name: 'Photo' })).not.toBeAttached();
});

test('dragging the position slider seeks a video', async ({ pair: { kite } }) => {
  await pickFile(kite, 'Choose video', await readMediaFixture('location.mp4', 'video/mp4'));
  const slider = kite.page.getByRole('slider', { name: 'Playback position' });
  await expect(slider).toHaveAttribute('aria-valuetext', '0:00 of 0:01');
  const { x, y, width, height } = (await slider.boundingBox())!;

  await kite.page.mouse.move(x + 1, y + height / 2);
  await kite.page.mouse.down();
  await kite.page.mouse.move(x + width * 0.75, y + height / 2, { steps: 8 });
  await kite.page.mouse.up();

  await expect.poll(() => getVideoTime(kite)).toBeCloseTo(0.75, 1);
});

test('an empty file is refused with its cause', async ({ pair: { kite } }) => {
  await pickFile(kite, 'Document', createDocument('empty.pdf', ''));

  await expect(kite.getText('This file is empty')).toBeVisible();
});

test('closing the preview asks before it discards a caption', async ({ pair: { kite } }) => {
  await pickFile(kite, 'Choose photo', await readPhoto());
  await kite.getField('Add a caption').fill('From the bridge');

  await kite.tap('Close', 'Keep it');
  await expect(kite.getField('Add a caption')).toHaveValue('From the bridge');

  await kite.tap('Close', 'Discard');
  await expect(kite.getText('No messages')).toBeVisible();
});

test('a denied camera offers the system settings', async ({ pair: { kite } }) => {
  await kite.configure({ deniedPermissions: ['camera'] });

  await kite.tap('Attach', 'Take photo', 'Open settings');

  await expect.poll(async () => (await kite.getState()).systemEvent?.kind).toBe('settings');
});

test('a conversation with links and every kind of media contacts only the relay', async ({
  pair: { kite, wren },
  relayUrl,
}) => {
  await kite.setTimer('1 hour');
  await kite.send('See https://example.org/map');
  await sendFile(kite, 'Choose photo', await readPhoto());
  await sendFile(wren, 'Choose video', await readMediaFixture('location.mp4', 'video/mp4'));
  await sendFile(wren, 'Document', createDocument('notes.pdf', '%PDF-1.7'));
  await sendVoiceMessage(kite, 1);

  await wren.tap('Play voice message', 'Photo');
  await expect(wren.page.getByRole('img', { name: 'Photo' })).toBeAttached();
  await kite.tap('Video');
  await waitUntilVideoPlays(kite);
  await kite.tap('Close', 'notes.pdf', 'Open with…', 'Close');
  await wren.tap('Close');
  await expect(wren.getStatusIcon('notes.pdf', 'Read')).toBeVisible();

  const hosts = [...kite.requestedUrls, ...wren.requestedUrls]
    .filter((url) => !/^(blob|data):/.test(url))
    .map((url) => new URL(url).host);
  expect(new Set(hosts)).toEqual(
    new Set([new URL(relayUrl).host, new URL(process.env.PREVIEW_URL!).host]),
  );
});
