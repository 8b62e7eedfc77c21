import { writeFile } from 'node:fs/promises';
import { FRAGMENT_BYTES, MAX_FILE_BYTES } from '../../src/model/media';
import { expect, test } from '../harness/fixtures';
import { drawPhoto } from '../harness/images';
import {
  createDocument,
  generateVideo,
  holdMicrophone,
  pickFile,
  readMediaFixture,
  sendFile,
  sendVoiceMessage,
  type TestFile,
} from '../harness/media';
import { captureVariants } from './variants';

async function createStillVideo(photo: TestFile): Promise<TestFile> {
  const photoPath = test.info().outputPath(photo.name);
  await writeFile(photoPath, photo.buffer);
  return generateVideo(['-loop', '1', '-framerate', '2', '-i', photoPath, '-t', '31']);
}

test('photo and video', async ({ pair: { initiator, joiner }, browser }) => {
  test.slow();
  const photo = await drawPhoto(browser);
  await initiator.setTimer('1 hour');
  await joiner.setTimer('1 hour');
  await pickFile(initiator, 'Photos and videos', photo);
  await initiator.getField('Add a caption').fill('The view from here');
  await captureVariants(initiator, 'attachment-photo');
  await initiator.tap('Close');
  await initiator.captureScreenshot('attachment-discard');
  await initiator.tap('Keep it', 'Send');

  await pickFile(joiner, 'Photos and videos', await createStillVideo(photo));
  await expect(joiner.getControl('Play')).toBeVisible();
  await joiner.captureScreenshot('attachment-video');
  await joiner.tap('Send');
  await expect(initiator.getControl('Video')).toBeVisible();
  await captureVariants(joiner, 'chat-media');

  await joiner.tap('Photo');
  await joiner.captureScreenshot('viewer-photo');
  await joiner.page.mouse.dblclick(240, 420);
  await joiner.captureScreenshot('viewer-photo-zoomed');
  await initiator.tap('Video', 'Pause');
  await initiator.page.getByRole('slider').click();
  await captureVariants(initiator, 'viewer-video');
  await initiator.page.locator('video').dispatchEvent('error');
  await expect(initiator.getText('This can’t be played')).toBeVisible();
  await initiator.captureScreenshot('viewer-unplayable');
});

test('documents, tiles and voice', async ({ pair: { initiator, joiner }, browser }) => {
  test.slow();
  await sendFile(initiator, 'Photos and videos', await drawPhoto(browser));
  await pickFile(initiator, 'Document', createDocument('minutes-march.pdf', Buffer.alloc(300_000)));
  await expect(initiator.getField('Add a caption')).toBeVisible();
  await captureVariants(initiator, 'attachment-document');
  await initiator.tap('Send');
  await sendFile(joiner, 'Document', createDocument(`${'报告 #1 100% '.repeat(20)}.pdf`, '%PDF'));
  await sendVoiceMessage(joiner, 10);
  await sendVoiceMessage(initiator, 14);
  await expect(joiner.getControl('Play voice message')).toHaveCount(2);
  await joiner.page.getByRole('slider').last().click();
  await joiner.tap('Play voice message', 'Pause voice message', 'Playback speed');
  await captureVariants(joiner, 'chat-files');

  await joiner.tap('minutes-march.pdf');
  await expect(joiner.getControl('Open with…')).toBeVisible();
  await captureVariants(joiner, 'viewer-document');
});

test('recording', async ({ pair: { initiator } }) => {
  await initiator.tap('Attach');
  await initiator.captureScreenshot('chat-attach');
  await initiator.configure({ deniedPermissions: ['microphone'] });
  await initiator.tap('Voice message');
  await expect(initiator.getControl('Open settings')).toBeVisible();
  await initiator.captureScreenshot('chat-permission-denied');
  await initiator.tap('Not now');
  await initiator.configure({ deniedPermissions: [] });

  const dragPointer = await holdMicrophone(initiator, 3);
  await initiator.captureScreenshot('chat-recording');
  await dragPointer(0, -120);
  await initiator.page.mouse.up();
  await initiator.captureScreenshot('chat-recording-locked');
  await initiator.configure({ appState: 'background' });
  await expect(initiator.page.getByText(/^Recording stopped/)).toBeAttached();
  await initiator.configure({ appState: 'active' });
  await captureVariants(initiator, 'chat-recording-stopped');
});

test('transfers', async ({ pair: { initiator, joiner }, browser, relayUrl }) => {
  test.slow();
  const photo = await drawPhoto(browser);
  await initiator.setTimer('1 hour');
  await joiner.setTimer('1 hour');

  await joiner.page.route(
    `${relayUrl}/media/*/0`,
    (route) => route.fulfill({ body: 'altered', headers: { 'Access-Control-Allow-Origin': '*' } }),
    { times: 1 },
  );
  await sendFile(initiator, 'Photos and videos', photo);
  await expect(joiner.getText('Media damaged — ask to resend')).toBeVisible();
  // The disk fills up after the message has arrived, and before its file has.
  await joiner.page.route(
    `${relayUrl}/media/*/0`,
    (route) => joiner.configure({ isDiskFull: true }).then(() => route.continue()),
    { times: 1 },
  );
  await sendFile(initiator, 'Document', createDocument('floor-plan.pdf', '%PDF'));
  await expect(joiner.getText(/^Your phone is out of space/)).toBeVisible();
  await joiner.configure({ isDiskFull: false });
  await joiner.captureScreenshot('chat-transfer-errors');

  // Requests without a response stall each transfer.
  await joiner.page.route(/\/media\/.+\/[5-8]\?/, () => undefined);
  await sendFile(
    joiner,
    'Document',
    createDocument('minutes-march.pdf', Buffer.alloc(8.5 * FRAGMENT_BYTES)),
  );
  await expect(joiner.getText(/^Sending · 5 of/)).toBeVisible();
  await joiner.page.route(`${relayUrl}/media/*/0`, () => undefined);
  await sendFile(initiator, 'Photos and videos', photo);
  await expect(joiner.getText(/^Receiving/)).toBeVisible();
  await captureVariants(joiner, 'chat-transfers');
});

test('attachment errors', async ({ pair: { initiator } }) => {
  test.slow();
  await pickFile(initiator, 'Document', createDocument('empty.pdf', ''));
  await expect(initiator.getText('This file is empty')).toBeVisible();
  await initiator.captureScreenshot('attachment-empty');
  await initiator.tap('Back to chat');

  await pickFile(initiator, 'Photos and videos', {
    ...createDocument('clip.mp4', 'text'),
    mimeType: 'video/mp4',
  });
  await expect(initiator.getText('This file can’t be read')).toBeVisible();
  await initiator.captureScreenshot('attachment-unreadable');
  await initiator.tap('Back to chat');

  const oversizedPath = test.info().outputPath('archive.zip');
  await writeFile(oversizedPath, Buffer.alloc(MAX_FILE_BYTES + 1));
  await pickFile(initiator, 'Document', oversizedPath);
  await expect(initiator.getText('This file is too large')).toBeVisible();
  await initiator.captureScreenshot('attachment-too-large');
  await initiator.tap('Back to chat');

  // A frame that never decodes blocks the preparation at its last step.
  await initiator.page.evaluate(
    () => (window.createImageBitmap = () => new Promise(() => undefined)),
  );
  await pickFile(
    initiator,
    'Photos and videos',
    await readMediaFixture('location.mp4', 'video/mp4'),
  );
  await expect(initiator.getText('Compressing video')).toBeVisible();
  await initiator.captureScreenshot('attachment-compressing');
});
