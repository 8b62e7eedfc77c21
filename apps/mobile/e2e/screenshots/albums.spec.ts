import { expect, test } from '../harness/fixtures';
import { drawPhotos, drawTextScreenshot, getOpenPhoto } from '../harness/images';
import { createDocument, pickFile, readMediaFixture, sendFile } from '../harness/media';
import { captureVariants } from './variants';

const LIBRARY = 'Photos and videos';

test('albums', async ({ pair: { initiator, joiner }, browser }) => {
  test.slow();
  await sendFile(joiner, LIBRARY, await drawPhotos(browser, 8));
  const invalidPhoto = { ...createDocument('broken.jpg', 'text'), mimeType: 'image/jpeg' };
  await initiator.setTimer('1 day');
  await pickFile(initiator, LIBRARY, [invalidPhoto, ...(await drawPhotos(browser, 6))]);
  await expect(initiator.getText('This file can’t be read')).toBeVisible();
  await initiator.captureScreenshot('album-preview-failed-item');
  await initiator.tap('Remove it');
  await initiator.getField('Add a caption').fill('The same place?');
  await expect(getOpenPhoto(initiator)).toBeAttached();
  await captureVariants(initiator, 'album-preview');
  await initiator.tap('Send', '8 photos');
  for (const label of ['1 of 8', '2 of 8']) {
    await expect(initiator.getText(label)).toBeVisible();
    await expect(getOpenPhoto(initiator)).toBeAttached();
    await initiator.tap('Next');
  }
  await captureVariants(initiator, 'album-viewer');
  await initiator.tap('Close');
  await captureVariants(initiator, 'album-chat');
});

test('album transfers and tall pictures', async ({
  pair: { initiator, joiner },
  browser,
  relayUrl,
}) => {
  test.slow();
  await initiator.setTimer('1 hour');
  await sendFile(initiator, LIBRARY, await drawTextScreenshot(browser, 9000));
  await joiner.tap('Photo');
  await expect(getOpenPhoto(joiner)).toBeAttached();
  await joiner.captureScreenshot('viewer-scrolling-screenshot');
  await joiner.tap('Close');

  await joiner.page.route(
    `${relayUrl}/media/*/0`,
    (route) => route.fulfill({ body: 'altered', headers: { 'Access-Control-Allow-Origin': '*' } }),
    { times: 1 },
  );
  const video = await readMediaFixture('location.mp4', 'video/mp4');
  await sendFile(initiator, LIBRARY, [...(await drawPhotos(browser, 2)), video]);
  await expect(joiner.getText('1 not downloaded')).toBeVisible();
  await joiner.captureScreenshot('album-failed-item');
  await joiner.tap('Photo 1 of 3');
  await joiner.captureScreenshot('album-viewer-failed-item');

  await initiator.configure({ isOnline: false });
  await sendFile(initiator, LIBRARY, await drawPhotos(browser, 2));
  await initiator.captureScreenshot('album-sending');
});
