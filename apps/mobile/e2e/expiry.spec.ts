import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';
import { isTextStored } from './harness/storage';

test('acceptance 6: an "After read" message leaves both devices 30 seconds after it is read', async ({
  pair: { kite, wren },
  advanceClock,
}) => {
  await wren.tap('Back');
  await kite.send('Read me once');
  await expect(kite.getStatusIcon('Read me once', 'Delivered')).toBeVisible();
  await advanceClock(HOUR_MS);

  await wren.openChat('Kite');
  await expect(kite.getStatusIcon('Read me once', 'Read')).toBeVisible();
  await expect(wren.getBubble('Read me once').getByRole('timer')).toHaveText(/0:[1-3]\d/);
  await advanceClock(30 * SECOND_MS);

  for (const device of [kite, wren]) {
    await expect(device.getBubble('Read me once')).toBeHidden();
    await expect.poll(() => isTextStored(device, 'Read me once')).toBe(false);
  }
});

test('a fixed timer removes a message from both phones while they are offline', async ({
  pair: { kite, wren },
  advanceClock,
}) => {
  await kite.setTimer('1 hour');
  await kite.sendUntilRead('For an hour', wren);
  await Promise.all([kite.configure({ isOnline: false }), wren.configure({ isOnline: false })]);

  await advanceClock(55 * MINUTE_MS);
  await expect(wren.getBubble('For an hour').getByRole('timer')).toHaveText(/^[34]:\d\d$/);
  await advanceClock(5 * MINUTE_MS);

  await expect(kite.getBubble('For an hour')).toBeHidden();
  await expect(wren.getBubble('For an hour')).toBeHidden();
});

test('a message that expired while the app was killed is never rendered', async ({
  pair: { kite, wren },
  advanceClock,
}) => {
  await kite.sendUntilRead('Expired text', wren);
  await kite.setTimer('1 hour');
  await kite.sendUntilRead('Lasting text', wren);
  await wren.kill();
  await advanceClock(MINUTE_MS);

  await wren.launch();
  const renderedTexts = await wren.page.evaluateHandle(() => {
    const texts: string[] = [];
    const observer = new MutationObserver(() => texts.push(document.body.textContent));
    observer.observe(document.body, { childList: true, characterData: true, subtree: true });
    return texts;
  });
  await wren.openChat('Kite');

  await expect(wren.getBubble('Lasting text')).toBeVisible();
  expect((await renderedTexts.jsonValue()).join()).not.toContain('Expired text');
});

test('a message stays unread while its open chat is in the background', async ({
  pair: { kite, wren },
  advanceClock,
}) => {
  await wren.configure({ appState: 'background' });
  await kite.send('Not seen yet');
  await expect(kite.getStatusIcon('Not seen yet', 'Delivered')).toBeVisible();
  await wren.waitPastReadDelay();

  await advanceClock(MINUTE_MS);
  await expect(kite.getStatusIcon('Not seen yet', 'Delivered')).toBeVisible();

  await wren.configure({ appState: 'active' });
  await expect(kite.getStatusIcon('Not seen yet', 'Read')).toBeVisible();
  await expect(wren.getBubble('Not seen yet')).toBeVisible();
});

test('a chat with 40 unread messages opens at the first and reads only those on screen', async ({
  pair: { kite, wren },
}) => {
  await wren.tap('Back');
  for (let number = 1; number <= 40; number++) {
    await kite.send(`Message ${number}.`);
  }
  await expect(wren.getText('40 new messages')).toBeVisible();

  await wren.openChat('Kite');
  await expect(wren.getBubble('Message 1.')).toBeInViewport();
  await expect(wren.getBubble('Message 1.').getByRole('timer')).toBeVisible();
  await wren.waitPastReadDelay();
  await wren.tap('Back');

  // Between 6 and 15 bubbles fit on the screen.
  await expect(wren.getText(/^(2[5-9]|3[0-4]) new messages$/)).toBeVisible();
});

test('a message that expires on the relay leaves a notice without its content', async ({
  pair: { kite, wren },
  advanceClock,
}) => {
  await wren.kill();
  await kite.setTimer('5 minutes');
  await kite.send('Too late');
  await expect(kite.getStatusIcon('Too late', 'Sent')).toBeVisible();

  await advanceClock(5 * MINUTE_MS);

  await expect(kite.getText('Expired before delivery')).toBeVisible();
  await expect(kite.getBubble('Too late')).toBeHidden();
});
