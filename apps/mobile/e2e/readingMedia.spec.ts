import { MINUTE_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';
import {
  breakPlayback,
  generateVideo,
  getVideoTime,
  readMediaFixture,
  sendFile,
  sendVoiceMessage,
} from './harness/media';
import { expectUnreadCount, scrollView } from './harness/reading';

const readPhoto = () => readMediaFixture('progressive.jpg', 'image/jpeg');

test('a voice message that is left unfinished resumes', async ({ pair, advanceClock }) => {
  const { initiator, joiner } = pair;
  const slider = joiner.page.getByRole('slider', { name: 'Playback position' });
  await sendVoiceMessage(initiator, 12);
  await joiner.tap('Play voice message');
  await expect(slider).toHaveAttribute('aria-valuetext', /^0:0[1-9]/);

  await joiner.tap('Back');
  await advanceClock(MINUTE_MS);
  await joiner.openChat('Kite');

  await expect(joiner.getBubble('Unfinished · goes in')).toBeVisible();
  await expect(slider).toHaveAttribute('aria-valuetext', /^0:0[1-9]/);
});

test('a video resumes after the app is killed', async ({ pair, advanceClock }) => {
  const { initiator, joiner } = pair;
  const video = await generateVideo(['-f', 'lavfi', '-i', 'testsrc2=size=160x90:duration=120']);
  await sendFile(initiator, 'Photos and videos', video);
  await joiner.tap('Video');
  await expect.poll(() => getVideoTime(joiner)).toBeGreaterThan(5);

  await joiner.kill();
  await advanceClock(MINUTE_MS);
  await joiner.relaunchIntoChat('Kite');
  await expect(joiner.getBubble('Unfinished · goes in')).toContainText('Tap to continue');
  await joiner.tap('Video');

  const getPlaybackStart = () =>
    joiner.page.locator('video').evaluate(({ played }: HTMLVideoElement) => {
      return played.length > 0 ? played.start(played.length - 1) : 0;
    });
  await expect.poll(getPlaybackStart).toBeGreaterThan(2);
});

test('a video that cannot be played stays unread', async ({ pair: { initiator, joiner } }) => {
  await sendFile(
    initiator,
    'Photos and videos',
    await readMediaFixture('location.mp4', 'video/mp4'),
  );
  await breakPlayback(joiner);

  await joiner.tap('Video', 'Back to chat');

  await expect(joiner.getBubble('Couldn’t be played')).toContainText('Tap to retry');
  await expectUnreadCount(joiner, 1);
  await expect(initiator.getStatusIcon('Video', 'Delivered')).toBeVisible();
});

test('a photo with a fixed timer is read without a tap', async ({ pair }) => {
  const { initiator, joiner } = pair;
  await initiator.setTimer('7 days');

  await sendFile(initiator, 'Photos and videos', await readPhoto(), 'The bridge');

  await expect(initiator.getStatusIcon('The bridge', 'Read')).toBeVisible();
  await joiner.tap('Back');
  await expect(joiner.getText('1 new message')).toBeHidden();
});

test('closing the viewer leaves the list where it was', async ({ pair: { initiator, joiner } }) => {
  await joiner.kill();
  await initiator.setTimer('1 hour');
  await initiator.sendNumberedTexts(12);
  await sendFile(initiator, 'Photos and videos', await readPhoto(), 'The bridge');
  for (let number = 1; number <= 12; number++) await initiator.send(`Later ${number}.`);
  await scrollView(initiator, 'message-list', -300);
  await expect(initiator.getControl('Photo')).toBeInViewport({ ratio: 1 });
  await initiator.waitPastReadDelay();
  const expectedBox = await initiator.getControl('Photo').boundingBox();

  await initiator.tap('Photo', 'Close');
  await initiator.waitPastReadDelay();

  expect(await initiator.getControl('Photo').boundingBox()).toEqual(expectedBox);
});
