import { writeFile } from 'node:fs/promises';
import type { Browser } from '@playwright/test';
import { FRAGMENT_BYTES, MAX_FILE_BYTES } from '../../src/model/media';
import { expect, test } from '../harness/fixtures';
import {
  createDocument,
  generateVideo,
  holdMicrophone,
  pickFile,
  readMediaFixture,
  sendFile,
  sendVoiceMessage,
  type TestFile,
} from '../mediaHelpers';
import { captureVariants } from './variants';

const LANDSCAPE_SVG = `
  <svg width="1200" height="900" viewBox="0 0 240 180">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#35586E" /><stop offset="1" stop-color="#F2B077" />
    </linearGradient>
    <path d="M0 0h240v110H0z" fill="url(#sky)" />
    <circle cx="150" cy="98" r="16" fill="#FFE9BC" />
    <path d="M0 105l50-36 45 34 30-14 45 21 70-36v50H0z" fill="#2B3F48" />
    <path d="M0 122h240v58H0z" fill="#1D3038" />
    <path d="M132 130h36m-30 8h24m-18 8h12" stroke="#F2B077" stroke-width="2" />
  </svg>`;

async function drawPhoto(browser: Browser): Promise<TestFile> {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(LANDSCAPE_SVG);
  const buffer = await page.locator('svg').screenshot({ type: 'jpeg' });
  await page.close();
  return { name: 'view.jpg', mimeType: 'image/jpeg', buffer };
}

async function createStillVideo(photo: TestFile): Promise<TestFile> {
  const photoPath = test.info().outputPath(photo.name);
  await writeFile(photoPath, photo.buffer);
  return generateVideo(['-loop', '1', '-framerate', '2', '-i', photoPath, '-t', '31']);
}

test('photo and video', async ({ pair: { kite, wren }, browser }) => {
  test.slow();
  const photo = await drawPhoto(browser);
  await kite.setTimer('1 hour');
  await wren.setTimer('1 hour');
  await pickFile(kite, 'Choose photo', photo);
  await kite.getField('Add a caption').fill('The view from here');
  await captureVariants(kite, 'attachment-photo');
  await kite.tap('Close');
  await kite.captureScreenshot('attachment-discard');
  await kite.tap('Keep it', 'Send');

  await pickFile(wren, 'Choose video', await createStillVideo(photo));
  await expect(wren.getControl('Play')).toBeVisible();
  await wren.captureScreenshot('attachment-video');
  await wren.tap('Send');
  await expect(kite.getControl('Video')).toBeVisible();
  await captureVariants(wren, 'chat-media');

  await wren.tap('Photo');
  await wren.captureScreenshot('viewer-photo');
  await wren.page.mouse.dblclick(240, 420);
  await wren.captureScreenshot('viewer-photo-zoomed');
  await kite.tap('Video', 'Pause');
  await kite.page.getByRole('slider').click();
  await captureVariants(kite, 'viewer-video');
  await kite.page.locator('video').dispatchEvent('error');
  await expect(kite.getText('This can’t be played')).toBeVisible();
  await kite.captureScreenshot('viewer-unplayable');
});

test('documents, tiles and voice', async ({ pair: { kite, wren }, browser }) => {
  test.slow();
  await sendFile(kite, 'Choose photo', await drawPhoto(browser));
  await pickFile(kite, 'Document', createDocument('minutes-march.pdf', Buffer.alloc(300_000)));
  await expect(kite.getField('Add a caption')).toBeVisible();
  await captureVariants(kite, 'attachment-document');
  await kite.tap('Send');
  await sendFile(wren, 'Document', createDocument(`${'报告 #1 100% '.repeat(20)}.pdf`, '%PDF'));
  await sendVoiceMessage(wren, 10);
  await sendVoiceMessage(kite, 14);
  await expect(wren.getControl('Play voice message')).toHaveCount(2);
  await wren.page.getByRole('slider').last().click();
  await wren.tap('Pause voice message', 'Playback speed');
  await captureVariants(wren, 'chat-files');

  await wren.tap('minutes-march.pdf');
  await expect(wren.getControl('Open with…')).toBeVisible();
  await captureVariants(wren, 'viewer-document');
});

test('recording', async ({ pair: { kite } }) => {
  await kite.tap('Attach');
  await kite.captureScreenshot('chat-attach');
  await kite.configure({ deniedPermissions: ['microphone'] });
  await kite.tap('Voice message');
  await expect(kite.getControl('Open settings')).toBeVisible();
  await kite.captureScreenshot('chat-permission-denied');
  await kite.tap('Not now');
  await kite.configure({ deniedPermissions: [] });

  const slide = await holdMicrophone(kite, 3);
  await kite.captureScreenshot('chat-recording');
  await slide(0, -120);
  await kite.page.mouse.up();
  await kite.captureScreenshot('chat-recording-locked');
  await kite.configure({ appState: 'background' });
  await expect(kite.page.getByText(/^Recording stopped/)).toBeAttached();
  await kite.configure({ appState: 'active' });
  await captureVariants(kite, 'chat-recording-stopped');
});

test('transfers', async ({ pair: { kite, wren }, browser, relayUrl }) => {
  test.slow();
  const photo = await drawPhoto(browser);
  await kite.setTimer('1 hour');
  await wren.setTimer('1 hour');

  await wren.page.route(
    `${relayUrl}/media/*/0`,
    (route) => route.fulfill({ body: 'altered', headers: { 'Access-Control-Allow-Origin': '*' } }),
    { times: 1 },
  );
  await sendFile(kite, 'Choose photo', photo);
  await expect(wren.getText('Media damaged — ask to resend')).toBeVisible();
  await wren.configure({ isDiskFull: true });
  await sendFile(kite, 'Document', createDocument('floor-plan.pdf', '%PDF'));
  await expect(wren.getText(/^Your phone is out of space/)).toBeVisible();
  await wren.configure({ isDiskFull: false });
  await wren.captureScreenshot('chat-transfer-errors');

  // Requests that are never answered hold each transfer where it is.
  await wren.page.route(/\/media\/.+\/[5-8]\?/, () => undefined);
  await sendFile(
    wren,
    'Document',
    createDocument('minutes-march.pdf', Buffer.alloc(8.5 * FRAGMENT_BYTES)),
  );
  await expect(wren.getText(/^Sending · 5 of/)).toBeVisible();
  await wren.page.route(`${relayUrl}/media/*/0`, () => undefined);
  await sendFile(kite, 'Choose photo', photo);
  await expect(wren.getText(/^Receiving/)).toBeVisible();
  await captureVariants(wren, 'chat-transfers');
});

test('attachment errors', async ({ pair: { kite } }) => {
  test.slow();
  await pickFile(kite, 'Document', createDocument('empty.pdf', ''));
  await expect(kite.getText('This file is empty')).toBeVisible();
  await kite.captureScreenshot('attachment-empty');
  await kite.tap('Back to chat');

  await pickFile(kite, 'Choose video', {
    ...createDocument('clip.mp4', 'text'),
    mimeType: 'video/mp4',
  });
  await expect(kite.getText('This file can’t be read')).toBeVisible();
  await kite.captureScreenshot('attachment-unreadable');
  await kite.tap('Back to chat');

  const oversizedPath = test.info().outputPath('archive.zip');
  await writeFile(oversizedPath, Buffer.alloc(MAX_FILE_BYTES + 1));
  await pickFile(kite, 'Document', oversizedPath);
  await expect(kite.getText('This file is too large')).toBeVisible();
  await kite.captureScreenshot('attachment-too-large');
  await kite.tap('Back to chat');

  // A frame that never decodes holds the preparation at its last step.
  await kite.page.evaluate(() => (window.createImageBitmap = () => new Promise(() => undefined)));
  await pickFile(kite, 'Choose video', await readMediaFixture('location.mp4', 'video/mp4'));
  await expect(kite.getText('Compressing video')).toBeVisible();
  await kite.captureScreenshot('attachment-compressing');
});
