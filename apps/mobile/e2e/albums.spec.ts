import { MINUTE_MS } from '../src/model/timer';
import { expect, test, type Device } from './harness/fixtures';
import { drawPhoto, drawPhotos, getOpenPhoto, readOpenPhoto, readTags } from './harness/images';
import { createDocument, pickFile, readMediaFixture, sendFile } from './harness/media';
import { expectUnreadCount } from './harness/reading';

const LIBRARY = 'Photos and videos';

async function swipeToPage(device: Device, positionLabel: string): Promise<void> {
  const { mouse } = device.page;
  await mouse.move(330, 420);
  await mouse.down();
  await mouse.move(60, 420, { steps: 8 });
  await mouse.up();
  await expect(device.getText(positionLabel)).toBeVisible();
  await expect.poll(async () => (await getOpenPhoto(device).boundingBox())?.x).toBe(0);
}

test('an album of 8 is sent in 3 taps besides the selection, and arrives as one bubble', async ({
  pair: { initiator, joiner },
  browser,
}) => {
  const photos = await drawPhotos(browser, 8);
  const pointerEvents = await initiator.page.evaluateHandle(() => {
    const events: Event[] = [];
    document.addEventListener('pointerdown', (event) => events.push(event), true);
    return events;
  });

  await pickFile(initiator, LIBRARY, photos);
  await initiator.tap('Send');

  await expect(joiner.getTestId('message-bubble')).toHaveText([/^8 photosTap to view$/]);
  expect(await pointerEvents.evaluate((events) => events.length)).toBe(3);
});

test('only the items that were shown count down, from when the viewer closes', async ({
  pair: { initiator, joiner },
  browser,
  advanceClock,
}) => {
  await sendFile(initiator, LIBRARY, await drawPhotos(browser, 8));
  await expect(joiner.getBubble(/^8 photosTap to view$/)).toBeVisible();
  await joiner.tap('8 photos');
  await expect(getOpenPhoto(joiner)).toBeAttached();
  await swipeToPage(joiner, '2 of 8');
  await swipeToPage(joiner, '3 of 8');
  await advanceClock(MINUTE_MS);

  await joiner.tap('Close');
  await expect(joiner.getText('Tap to view · 3 seen')).toBeVisible();
  await expect(initiator.getText('Tap to view · 3 seen')).toBeVisible();
  await advanceClock(MINUTE_MS);

  await expect(joiner.getBubble('5 photos')).toBeVisible();
  await expect(initiator.getBubble('5 photos')).toBeVisible();
  await expectUnreadCount(joiner, 5);
});

test('with a fixed timer, the items behind the last tile stay unread', async ({
  pair: { initiator, joiner },
  browser,
}) => {
  await initiator.setTimer('1 hour');

  await sendFile(initiator, LIBRARY, await drawPhotos(browser, 6), 'The same place?');

  await expect(joiner.getControl('+3 more')).toBeVisible();
  await expect(initiator.getStatusIcon('The same place?', 'Delivered')).toBeVisible();
  await joiner.waitPastReadDelay();
  await expectUnreadCount(joiner, 3);
});

test('the preview removes an item, adds a caption and changes the timer', async ({
  pair: { initiator, joiner },
  browser,
}) => {
  const video = await readMediaFixture('location.mp4', 'video/mp4');
  await pickFile(initiator, LIBRARY, [...(await drawPhotos(browser, 2)), video]);

  await initiator.tap('Photo 2', 'Remove this item', 'Disappearing timer:', '1 day');
  await initiator.getField('Add a caption').fill('Both of them');
  await initiator.tap('Send');

  const bubble = joiner.getBubble('Both of them');
  await expect(bubble.getByRole('button', { name: 'Photo 1 of 2' })).toBeVisible();
  await expect(bubble.getByRole('button', { name: 'Video 2 of 2' })).toBeVisible();
  await expect(bubble.getByTestId('countdown')).toHaveText('23h');
});

test('"Full quality" sends a photo at its own size', async ({
  pair: { initiator, joiner },
  browser,
}) => {
  await pickFile(initiator, LIBRARY, await drawPhoto(browser, 0, 4000));

  await initiator.tap('Full quality', 'Send');

  await joiner.tap('Photo');
  expect(readTags(await readOpenPhoto(joiner))['Composite:ImageSize']).toBe('4000x3000');
});

test('an item that cannot be read does not fail the rest', async ({
  pair: { initiator, joiner },
  browser,
}) => {
  const invalidPhoto = { ...createDocument('broken.jpg', 'text'), mimeType: 'image/jpeg' };

  await sendFile(initiator, LIBRARY, [invalidPhoto, ...(await drawPhotos(browser, 2))]);

  await expect(initiator.getText('1 of 3 couldn’t be sent.')).toBeVisible();
  await expect(joiner.getBubble('2 photos')).toBeVisible();
});

test('several documents arrive as separate messages, in order', async ({
  pair: { initiator, joiner },
}) => {
  const documents = ['a.pdf', 'b.pdf'].map((name) => createDocument(name, '%PDF'));

  await sendFile(initiator, 'Document', documents);

  await expect(joiner.getTestId('message-bubble')).toHaveText([/a\.pdf/, /b\.pdf/]);
});

test('a selection of 21 is refused', async ({ pair: { initiator } }) => {
  await pickFile(initiator, 'Document', Array(21).fill(createDocument('a.pdf', '%PDF')));

  await expect(initiator.getText('That’s too many at once. Choose up to 20.')).toBeVisible();
});

test('"Delete for both" deletes the whole album', async ({
  pair: { initiator, joiner },
  browser,
}) => {
  await sendFile(initiator, LIBRARY, await drawPhotos(browser, 3));
  await expect(joiner.getBubble('3 photos')).toBeVisible();

  await initiator.longPress('3 photos');
  await initiator.tap('Delete for both');

  await expect(joiner.getText('No messages')).toBeVisible();
  await expect(initiator.getText('Their phone confirmed the deletion (3)')).toBeVisible();
});
