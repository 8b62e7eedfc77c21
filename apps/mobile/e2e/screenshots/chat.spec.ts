import { RETRY_DELAYS_MS } from '../../src/model/retry';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/model/timer';
import { SMALL_VIEWPORT } from '../harness/display';
import { expect, test } from '../harness/fixtures';
import { ARABIC_NAME, captureVariants, LONG_NAME } from './variants';

test('conversation', async ({ pair: { initiator, joiner }, advanceClock }) => {
  test.slow();
  await joiner.captureScreenshot('chat-empty');

  await initiator.setTimer('1 hour');
  await joiner.setTimer('5 minutes');
  await initiator.send('Are you still at the station?');
  await joiner.send('Just left. Ten minutes away.');
  await initiator.send('The café by the bridge?');
  await initiator.longPress('Just left');
  await initiator.tap('React with 👍');
  await joiner.longPress('The café by the bridge?');
  await joiner.tap('Reply');
  await joiner.getField('Message').fill('That works for me. I’ll find us a table by the window.');
  await joiner.captureScreenshot('chat-replying');
  await joiner.tap('Send');
  await expect(joiner.getStatusIcon('That works', 'Read')).toBeVisible();
  await initiator.tap('Back');
  await joiner.setTimer('After read');
  await joiner.send('I’ll bring the notes.');
  await advanceClock(90 * SECOND_MS);
  await captureVariants(joiner, 'chat');

  await joiner.longPress('I’ll bring the notes.');
  await joiner.captureScreenshot('chat-message-actions');
});

test('sheets', async ({ pair: { initiator, joiner }, advanceClock }) => {
  test.slow();
  await initiator.setTimer('1 day');
  await initiator.send('The map is at https://example.org/harbour/east-gate?floor=2');
  await joiner.tap('https://example.org');
  await joiner.captureScreenshot('chat-link');
  await joiner.tap('Cancel', 'Disappearing timer:');
  await joiner.captureScreenshot('chat-timer');
  await joiner.tap('1 hour', 'Chat menu');
  await joiner.captureScreenshot('chat-menu');

  await joiner.tap('Connection expiry', 'In 1 hour', 'Start countdown');
  await expect(joiner.getText(/^This connection ends in/)).toBeVisible();
  await joiner.captureScreenshot('chat-pairing-expiry');
  await advanceClock(HOUR_MS - 4 * MINUTE_MS);
  await joiner.captureScreenshot('chat-pairing-expiry-final');
});

test('sheets on a small phone', async ({ pair: { joiner } }) => {
  await joiner.page.setViewportSize(SMALL_VIEWPORT);
  await joiner.tap('Disappearing timer:');
  await joiner.captureScreenshot('chat-timer-small');
  await joiner.tap('1 hour');
  await expect(joiner.getControl('Disappearing timer: 1 hour')).toBeVisible();
  await joiner.send('I’ll bring the notes, the map and the keys to the east gate.');
  await joiner.longPress('I’ll bring the notes');
  await joiner.captureScreenshot('chat-message-actions-small');
  await joiner.tap('Copy', 'Attach');
  await joiner.captureScreenshot('chat-attach-small');
});

test('delivery problems', async ({ pair: { initiator, joiner }, advanceClock }) => {
  test.slow();
  await joiner.setTimer('1 hour');
  await joiner.send('Wrong chat, sorry');
  await initiator.setTimer('1 hour');
  await initiator.longPress('Wrong chat, sorry');
  await initiator.tap('Reply');
  await initiator.send('No harm done.');
  await joiner.getBubble('Wrong chat, sorry').first().click({ delay: SECOND_MS });
  await joiner.tap('Delete for both');
  await expect(joiner.getText('Their phone confirmed the deletion')).toBeVisible();

  await joiner.blockRelay();
  await joiner.openChat('Kite');
  await joiner.setTimer('5 minutes');
  await joiner.send('Leaving now');
  await advanceClock(5 * MINUTE_MS);
  await joiner.setTimer('1 hour');
  await joiner.send('Did it come through?');
  await expect(async () => {
    await advanceClock(Math.max(...RETRY_DELAYS_MS));
    await expect(joiner.getControl('Not sent')).toBeVisible({ timeout: SECOND_MS });
  }).toPass();
  await joiner.configure({ isOnline: false });
  await joiner.send('I’ll try again from the square.');
  await captureVariants(joiner, 'chat-offline');
});

test('unread backlog', async ({ pair: { initiator, joiner } }) => {
  test.slow();
  await joiner.setTimer('1 day');
  await joiner.send('Read me the list?');
  await joiner.tap('Back');
  await initiator.setTimer('1 day');
  for (let stopNumber = 1; stopNumber <= 20; stopNumber++) {
    await initiator.send(`Stop ${stopNumber} is on the route.`);
  }
  await joiner.openChat('Kite');
  await expect(joiner.getControl('Jump to latest')).toBeVisible();
  await joiner.captureScreenshot('chat-unread');
});

test('long, right-to-left and emoji text', async ({ createDevice }) => {
  test.slow();
  const [initiator, joiner] = await Promise.all([
    createDevice(LONG_NAME),
    createDevice(ARABIC_NAME),
  ]);
  await initiator.pairWith(joiner);
  await initiator.setTimer('7 days');
  await joiner.setTimer('1 day');
  await initiator.send(
    'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft',
  );
  await joiner.send('سأصل إلى المحطة بعد عشر دقائق، هل ما زلت هناك؟');
  await initiator.longPress('سأصل');
  await initiator.tap('Reply');
  await expect(initiator.getControl('Cancel reply')).toBeVisible();
  await initiator.send('👍🏽 👨‍👩‍👧‍👦 ⚓ 我在桥边等你');
  await captureVariants(initiator, 'chat-right-to-left');

  await joiner.getField('Message').fill('A line that is long enough to wrap. '.repeat(280));
  await expect(joiner.getText(/^The limit is/)).toBeVisible();
  await captureVariants(joiner, 'chat-too-long');
});

test('ended pairing', async ({ pair: { initiator, joiner } }) => {
  await joiner.setTimer('1 hour');
  await joiner.send('See you at the bridge.');
  await joiner.tap('Chat menu', 'Connection expiry', 'In 1 hour', 'Start countdown');
  await initiator.tap('Chat menu', 'Remove contact');
  await expect(initiator.getControl('Keep contact')).toBeVisible();
  await initiator.tap('Remove contact');
  await expect(initiator.getText('No connections yet')).toBeVisible();
  await expect(joiner.getText('This connection has ended')).toBeVisible();
  await expect(joiner.getText(/^This chat will be deleted in/)).toBeVisible();
  await captureVariants(joiner, 'chat-ended');
});
