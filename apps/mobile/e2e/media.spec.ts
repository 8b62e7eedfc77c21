import { readFile } from 'node:fs/promises';
import axios from 'axios';
import { FRAGMENT_BYTES } from '../src/model/media';
import { MINUTE_MS, SECOND_MS } from '../src/model/timer';
import { expect, test, type Device } from './harness/fixtures';
import { getOpenPhoto } from './harness/images';
import { isTextStored } from './harness/storage';
import {
  createDocument,
  generateVideo,
  getVideoTime,
  pickFile,
  readMediaFixture,
  sendFile,
  sendVoiceMessage,
} from './harness/media';

/** Noise does not compress, so 10 s at a constant 17 Mbit/s make a file just over 20 MiB. */
const LARGE_VIDEO_OPTIONS = [
  ...['-f', 'lavfi', '-i', 'testsrc2=size=640x360:rate=24:duration=10,noise=alls=40:allf=t'],
  ...['-b:v', '17M', '-minrate', '17M', '-maxrate', '17M', '-bufsize', '2M', '-nal-hrd', 'cbr'],
];

const readPhoto = () => readMediaFixture('gps-orientation-6.jpg', 'image/jpeg');

/** The bytes, the size and two pixels of the photo in the open viewer. */
function inspectOpenPhoto(device: Device) {
  const image = getOpenPhoto(device);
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

async function waitUntilVideoPlays(device: Device): Promise<void> {
  await expect.poll(() => getVideoTime(device), { timeout: 60_000 }).toBeGreaterThan(0.5);
}

test('acceptance 8: a 20 MB video plays on the other phone and leaves the relay', async ({
  pair: { initiator, joiner },
  relayUrl,
}) => {
  test.slow();
  const video = await generateVideo(LARGE_VIDEO_OPTIONS);
  expect(video.buffer.length).toBeGreaterThanOrEqual(20 * FRAGMENT_BYTES);
  await joiner.configure({ isOnline: false });

  await sendFile(initiator, 'Photos and videos', video);
  await expect(initiator.getStatusIcon('Video', 'Sent')).toBeVisible({ timeout: 120_000 });
  const mediaId = initiator.requestedUrls.join(' ').match(/\/media\/([\w-]+)\/0/)![1];
  const fetchFragmentCount = async () =>
    (await axios.get(`${relayUrl}/dev/media/${mediaId}`)).data.fragmentCount;
  expect(await fetchFragmentCount()).toBe(Math.ceil(video.buffer.length / FRAGMENT_BYTES));

  await joiner.configure({ isOnline: true });
  await joiner.getControl('Video').click({ timeout: 120_000 });

  await expect(joiner.page.locator('video')).toBeAttached({ timeout: 60_000 });
  await waitUntilVideoPlays(joiner);
  await expect.poll(fetchFragmentCount).toBe(0);
});

test('a photo with a location and a rotation arrives upright and without metadata', async ({
  pair: { initiator, joiner },
}) => {
  await sendFile(initiator, 'Photos and videos', await readPhoto());

  await joiner.tap('Photo');

  const { bytes, size, topAndBottom } = await inspectOpenPhoto(joiner);
  expect(size).toEqual([48, 64]);
  expect(topAndBottom).toEqual(['red', 'blue']);
  expect(bytes).not.toMatch(/Secret|Exif|xmp/);
  expect(await isTextStored(joiner, 'gps-orientation-6')).toBe(false);
});

test('an "After read" photo shows neither its picture nor its caption until it is opened', async ({
  pair: { initiator, joiner },
}) => {
  await sendFile(initiator, 'Photos and videos', await readPhoto(), 'From the bridge');
  const bubble = joiner.getBubble('Tap to view');
  await expect(bubble).not.toContainText('From the bridge');
  await expect(bubble.locator('img')).toHaveCount(0);

  await joiner.tap('Photo');

  await expect(joiner.getText('From the bridge')).toBeVisible();
});

test('a document arrives unchanged and opens in another app', async ({
  pair: { initiator, joiner },
}) => {
  const document = createDocument('报告 #1 100%.pdf', '%PDF-1.7 minutes');
  await pickFile(initiator, 'Document', document);
  await expect(initiator.getText(/^Documents are sent unchanged/)).toBeVisible();
  await initiator.tap('Send');

  await joiner.tap('报告 #1 100%.pdf');
  const download = joiner.page.waitForEvent('download');
  await joiner.tap('Open with…');

  expect(await readFile(await (await download).path())).toEqual(document.buffer);
});

test('a document is plaintext on the phone only while its viewer is open', async ({
  pair: { initiator, joiner },
}) => {
  await sendFile(initiator, 'Document', createDocument('notes.pdf', 'PLAINTEXT-MARKER'));
  await joiner.tap('notes.pdf');
  await expect(joiner.getControl('Open with…')).toBeVisible();
  expect(await isTextStored(joiner, 'PLAINTEXT-MARKER')).toBe(true);

  await joiner.tap('Close');

  await expect.poll(() => isTextStored(joiner, 'PLAINTEXT-MARKER')).toBe(false);
  expect(await isTextStored(initiator, 'PLAINTEXT-MARKER')).toBe(false);
});

test('an "After read" photo stays while it is open and goes 30 seconds after it closes', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await sendFile(initiator, 'Photos and videos', await readPhoto());
  await joiner.tap('Photo');
  await expect(initiator.getStatusIcon('Photo', 'Read')).toBeVisible();

  await advanceClock(2 * MINUTE_MS);
  await joiner.tap('Close');
  await expect(initiator.getBubble('Photo').getByTestId('countdown')).toBeVisible();
  await advanceClock(30 * SECOND_MS);

  await expect(joiner.getBubble('Photo')).toBeHidden();
  await expect(initiator.getBubble('Photo')).toBeHidden();
});

test('the viewer closes when the sender deletes the message for both', async ({
  pair: { initiator, joiner },
}) => {
  await sendFile(initiator, 'Photos and videos', await readPhoto());
  await joiner.tap('Photo');
  await expect(getOpenPhoto(joiner)).toBeAttached();

  await initiator.longPress('Photo');
  await initiator.tap('Delete for both');

  await expect(joiner.getText('No messages')).toBeVisible();
  await expect(getOpenPhoto(joiner)).not.toBeAttached();
});

test('dragging the position slider seeks a video', async ({ pair: { initiator } }) => {
  await pickFile(
    initiator,
    'Photos and videos',
    await readMediaFixture('location.mp4', 'video/mp4'),
  );
  const slider = initiator.page.getByRole('slider', { name: 'Playback position' });
  await expect(slider).toHaveAttribute('aria-valuetext', '0:00 of 0:01');
  const { x, y, width, height } = (await slider.boundingBox())!;

  await initiator.page.mouse.move(x + 1, y + height / 2);
  await initiator.page.mouse.down();
  await initiator.page.mouse.move(x + width * 0.75, y + height / 2, { steps: 8 });
  await initiator.page.mouse.up();

  await expect.poll(() => getVideoTime(initiator)).toBeCloseTo(0.75, 1);
});

test('an empty file is refused with its cause', async ({ pair: { initiator } }) => {
  await pickFile(initiator, 'Document', createDocument('empty.pdf', ''));

  await expect(initiator.getText('This file is empty')).toBeVisible();
});

test('closing the preview asks before it discards a caption', async ({ pair: { initiator } }) => {
  await pickFile(initiator, 'Photos and videos', await readPhoto());
  await initiator.getField('Add a caption').fill('From the bridge');

  await initiator.tap('Close', 'Keep it');
  await expect(initiator.getField('Add a caption')).toHaveValue('From the bridge');

  await initiator.tap('Close', 'Discard');
  await expect(initiator.getText('No messages')).toBeVisible();
});

test('the composer’s camera button leads to the preview', async ({ pair: { initiator } }) => {
  const fileChooser = initiator.page.waitForEvent('filechooser');

  await initiator.tap('Camera');
  await (await fileChooser).setFiles(await readMediaFixture('progressive.jpg', 'image/jpeg'));

  await expect(initiator.getField('Add a caption')).toBeVisible();
});

test('a denied camera offers the system settings', async ({ pair: { initiator } }) => {
  await initiator.configure({ deniedPermissions: ['camera'] });

  await initiator.tap('Attach', 'Take photo', 'Open settings');

  await expect.poll(async () => (await initiator.getState()).systemEvent?.kind).toBe('settings');
});

test('a conversation with links and every kind of media contacts only the relay', async ({
  pair: { initiator, joiner },
  relayUrl,
}) => {
  await initiator.setTimer('1 hour');
  await initiator.send('See https://example.org/map');
  await sendFile(initiator, 'Photos and videos', await readPhoto());
  await sendFile(joiner, 'Photos and videos', await readMediaFixture('location.mp4', 'video/mp4'));
  await sendFile(joiner, 'Document', createDocument('notes.pdf', '%PDF-1.7'));
  await sendVoiceMessage(initiator, 1);

  await joiner.tap('Play voice message', 'Photo');
  await expect(getOpenPhoto(joiner)).toBeAttached();
  await initiator.tap('Video');
  await waitUntilVideoPlays(initiator);
  await initiator.tap('Close', 'notes.pdf', 'Open with…', 'Close');
  await joiner.tap('Close');
  await expect(joiner.getStatusIcon('notes.pdf', 'Read')).toBeVisible();

  const hosts = [...initiator.requestedUrls, ...joiner.requestedUrls]
    .filter((url) => !/^(blob|data):/.test(url))
    .map((url) => new URL(url).host);
  expect(new Set(hosts)).toEqual(
    new Set([new URL(relayUrl).host, new URL(process.env.PREVIEW_URL!).host]),
  );
});
