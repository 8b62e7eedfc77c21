import { RETRY_DELAYS_MS } from '../../src/model/retry';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/model/timer';
import { expect, test } from '../harness/fixtures';
import { ARABIC_NAME, captureVariants, LONG_NAME, SMALL_VIEWPORT } from './variants';

test('conversation', async ({ pair: { kite, wren }, advanceClock }) => {
  test.slow();
  await wren.captureScreenshot('chat-empty');

  await kite.setTimer('1 hour');
  await wren.setTimer('5 minutes');
  await kite.send('Are you still at the station?');
  await wren.send('Just left. Ten minutes away.');
  await kite.send('The café by the bridge?');
  await kite.longPress('Just left');
  await kite.tap('React with 👍');
  await wren.longPress('The café by the bridge?');
  await wren.tap('Reply');
  await wren.getField('Message').fill('That works for me. I’ll find us a table by the window.');
  await wren.captureScreenshot('chat-replying');
  await wren.tap('Send');
  await expect(wren.getStatusIcon('That works', 'Read')).toBeVisible();
  await kite.tap('Back');
  await wren.setTimer('After read');
  await wren.send('I’ll bring the notes.');
  await advanceClock(90 * SECOND_MS);
  await captureVariants(wren, 'chat');

  await wren.longPress('I’ll bring the notes.');
  await wren.captureScreenshot('chat-message-actions');
});

test('sheets', async ({ pair: { kite, wren }, advanceClock }) => {
  test.slow();
  await kite.setTimer('1 day');
  await kite.send('The map is at https://example.org/harbour/east-gate?floor=2');
  await wren.tap('https://example.org');
  await wren.captureScreenshot('chat-link');
  await wren.tap('Cancel', 'Disappearing timer:');
  await wren.captureScreenshot('chat-timer');
  await wren.tap('1 hour', 'Chat menu');
  await wren.captureScreenshot('chat-menu');

  await wren.tap('Connection expiry', 'In 1 hour', 'Start countdown');
  await expect(wren.getText(/^This connection ends in/)).toBeVisible();
  await wren.captureScreenshot('chat-connection-expiry');
  await advanceClock(HOUR_MS - 4 * MINUTE_MS);
  await wren.captureScreenshot('chat-connection-expiry-final');
});

test('sheets on a small phone', async ({ pair: { wren } }) => {
  await wren.page.setViewportSize(SMALL_VIEWPORT);
  await wren.tap('Disappearing timer:');
  await wren.captureScreenshot('chat-timer-small');
  await wren.tap('1 hour');
  await expect(wren.getControl('Disappearing timer: 1 hour')).toBeVisible();
  await wren.send('I’ll bring the notes, the map and the keys to the east gate.');
  await wren.longPress('I’ll bring the notes');
  await wren.captureScreenshot('chat-message-actions-small');
  await wren.tap('Copy', 'Attach');
  await wren.captureScreenshot('chat-attach-small');
});

test('delivery problems', async ({ pair: { kite, wren }, advanceClock }) => {
  test.slow();
  await wren.setTimer('1 hour');
  await wren.send('Wrong chat, sorry');
  await kite.setTimer('1 hour');
  await kite.longPress('Wrong chat, sorry');
  await kite.tap('Reply');
  await kite.send('No harm done.');
  await wren.getBubble('Wrong chat, sorry').first().click({ delay: SECOND_MS });
  await wren.tap('Delete for both');
  await expect(wren.getText('Their phone confirmed the deletion')).toBeVisible();

  await wren.blockRelay();
  await wren.openChat('Kite');
  await wren.setTimer('5 minutes');
  await wren.send('Leaving now');
  await advanceClock(5 * MINUTE_MS);
  await wren.setTimer('1 hour');
  await wren.send('Did it come through?');
  await expect(async () => {
    await advanceClock(Math.max(...RETRY_DELAYS_MS));
    await expect(wren.getControl('Not sent')).toBeVisible({ timeout: SECOND_MS });
  }).toPass();
  await wren.configure({ isOnline: false });
  await wren.send('I’ll try again from the square.');
  await captureVariants(wren, 'chat-offline');
});

test('unread backlog', async ({ pair: { kite, wren } }) => {
  test.slow();
  await wren.setTimer('1 day');
  await wren.send('Read me the list?');
  await wren.tap('Back');
  await kite.setTimer('1 day');
  for (let stopNumber = 1; stopNumber <= 20; stopNumber++) {
    await kite.send(`Stop ${stopNumber} is on the route.`);
  }
  await wren.openChat('Kite');
  await expect(wren.getControl('Jump to latest')).toBeVisible();
  await wren.captureScreenshot('chat-unread');
});

test('long, right-to-left and emoji text', async ({ createDevice }) => {
  test.slow();
  const [first, second] = await Promise.all([createDevice(LONG_NAME), createDevice(ARABIC_NAME)]);
  await first.pairWith(second);
  await first.setTimer('7 days');
  await second.setTimer('1 day');
  await first.send(
    'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft',
  );
  await second.send('سأصل إلى المحطة بعد عشر دقائق، هل ما زلت هناك؟');
  await first.longPress('سأصل');
  await first.tap('Reply');
  await first.send('👍🏽 👨‍👩‍👧‍👦 ⚓ 我在桥边等你');
  await captureVariants(first, 'chat-right-to-left');

  await second.getField('Message').fill('A line that is long enough to wrap. '.repeat(280));
  await expect(second.getText(/^The limit is/)).toBeVisible();
  await captureVariants(second, 'chat-too-long');
});

test('ended connection', async ({ pair: { kite, wren } }) => {
  await wren.setTimer('1 hour');
  await wren.send('See you at the bridge.');
  await kite.tap('Chat menu', 'Remove contact');
  await expect(kite.getControl('Keep contact')).toBeVisible();
  await kite.tap('Remove contact');
  await expect(kite.getText('No connections yet')).toBeVisible();
  await wren.send('Are you there?');
  await expect(wren.getText('This connection has ended')).toBeVisible();
  await captureVariants(wren, 'chat-ended');
});
