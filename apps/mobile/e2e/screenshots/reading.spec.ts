import { MINUTE_MS } from '../../src/model/timer';
import { expect, test } from '../harness/fixtures';
import { breakPlayback, readMediaFixture, sendFile, sendVoiceMessage } from '../harness/media';
import {
  createLongText,
  expectUnreadCount,
  getMaskedBubbles,
  scrollView,
} from '../harness/reading';
import { captureVariants } from './variants';

test('masked messages and the reader', async ({ pair: { initiator, joiner } }) => {
  test.slow();
  await joiner.tap('Back');
  for (const text of [
    'I found the second folder.',
    'It has the dates you asked about, and two names I had not seen.',
    'Call me after eight.',
    'The scans are poor, but page two is the one that matters.',
    'Ok?',
    createLongText('of the story'),
    'Look at the stamp, and then at the date beside it. They cannot both be right.',
    'That is everything.',
  ]) {
    await initiator.send(text);
  }
  await expect(joiner.getText('8 new messages')).toBeVisible();
  await joiner.openChat('Kite');
  await getMaskedBubbles(joiner).first().click();
  await expectUnreadCount(joiner, 7);
  await joiner.captureScreenshot('reading-revealed');
  await captureVariants(joiner, 'reading-masked');

  await joiner.tap('Long message');
  await expect(joiner.getText('Start of the story.')).toBeVisible();
  await scrollView(joiner, 'reader-text', 600);
  await captureVariants(joiner, 'reading-reader');
});

test('unfinished, failed and expired messages', async ({ pair, advanceClock }) => {
  test.slow();
  const { initiator, joiner } = pair;
  await joiner.tap('Back');
  await initiator.setTimer('5 minutes');
  await initiator.send('Never opened');
  await expect(initiator.getStatusIcon('Never opened', 'Delivered')).toBeVisible();
  await advanceClock(5 * MINUTE_MS);
  await initiator.setTimer('After read');
  await joiner.openChat('Kite');
  await initiator.send(createLongText('A'));
  await joiner.tap('Long message');
  await expect(joiner.getText('Start A.')).toBeVisible();
  await joiner.tap('Close');
  await sendVoiceMessage(initiator, 6);
  await joiner.tap('Play voice message');
  await expect(joiner.getText('0:02')).toBeVisible();
  await joiner.tap('Pause voice message');
  await sendFile(
    initiator,
    'Photos and videos',
    await readMediaFixture('location.mp4', 'video/mp4'),
  );
  await breakPlayback(joiner);
  await joiner.tap('Video', 'Back to chat');
  const photo = await readMediaFixture('gps.png', 'image/png');
  await sendFile(initiator, 'Photos and videos', photo, 'Taken from the bridge at noon');
  await expectUnreadCount(joiner, 2);

  await captureVariants(joiner, 'reading-unfinished');
  await initiator.captureScreenshot('reading-unfinished-sender');
});
