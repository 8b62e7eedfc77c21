import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';
import { isTextStored } from './harness/storage';

test('acceptance 6: an "After read" message leaves both devices 30 seconds after it is read', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await joiner.tap('Back');
  await initiator.send('Read me once');
  await expect(initiator.getStatusIcon('Read me once', 'Delivered')).toBeVisible();
  await advanceClock(HOUR_MS);

  await joiner.openChat('Kite');
  await expect(initiator.getStatusIcon('Read me once', 'Read')).toBeVisible();
  await expect(joiner.getBubble('Read me once').getByTestId('countdown')).toHaveText(/^[1-3]\ds$/);
  await advanceClock(30 * SECOND_MS);

  for (const device of [initiator, joiner]) {
    await expect(device.getBubble('Read me once')).toBeHidden();
    await expect.poll(() => isTextStored(device, 'Read me once')).toBe(false);
  }
});

test('a fixed timer removes a message from both phones while they are offline', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await initiator.setTimer('1 hour');
  await initiator.sendUntilRead('For an hour', joiner);
  await Promise.all([
    initiator.configure({ isOnline: false }),
    joiner.configure({ isOnline: false }),
  ]);

  await advanceClock(55 * MINUTE_MS);
  await expect(joiner.getBubble('For an hour').getByTestId('countdown')).toHaveText(/^[34]m$/);
  await advanceClock(5 * MINUTE_MS);

  await expect(initiator.getBubble('For an hour')).toBeHidden();
  await expect(joiner.getBubble('For an hour')).toBeHidden();
});

test('a message that expired while the app was killed is never rendered', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await initiator.sendUntilRead('Expired text', joiner);
  await initiator.setTimer('1 hour');
  await initiator.sendUntilRead('Lasting text', joiner);
  await joiner.kill();
  await advanceClock(MINUTE_MS);

  await joiner.launch();
  const renderedTexts = await joiner.page.evaluateHandle(() => {
    const texts: string[] = [];
    const observer = new MutationObserver(() => texts.push(document.body.textContent));
    observer.observe(document.body, { childList: true, characterData: true, subtree: true });
    return texts;
  });
  await joiner.openChat('Kite');

  await expect(joiner.getBubble('Lasting text')).toBeVisible();
  expect((await renderedTexts.jsonValue()).join()).not.toContain('Expired text');
});

test('a message stays unread while its open chat is in the background', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await joiner.configure({ appState: 'background' });
  await initiator.send('Not seen yet');
  await expect(initiator.getStatusIcon('Not seen yet', 'Delivered')).toBeVisible();
  await joiner.waitPastReadDelay();

  await advanceClock(MINUTE_MS);
  await expect(initiator.getStatusIcon('Not seen yet', 'Delivered')).toBeVisible();

  await joiner.configure({ appState: 'active' });
  await joiner.tap('Show next');
  await expect(initiator.getStatusIcon('Not seen yet', 'Read')).toBeVisible();
  await expect(joiner.getBubble('Not seen yet')).toBeVisible();
});

test('a fixed-timer backlog opens at its first message, and only those on screen are read', async ({
  pair: { initiator, joiner },
}) => {
  await joiner.tap('Back');
  await initiator.setTimer('1 hour');
  await initiator.sendNumberedTexts(40);
  await expect(joiner.getText('40 new messages')).toBeVisible();

  await joiner.openChat('Kite');
  await expect(joiner.getBubble('Message 1.')).toBeInViewport();
  await expect(joiner.getBubble('Message 1.').getByTestId('countdown')).toBeVisible();
  await joiner.waitPastReadDelay();
  await joiner.tap('Back');

  // Between 6 and 15 bubbles fit on the screen.
  await expect(joiner.getText(/^(2[5-9]|3[0-4]) new messages$/)).toBeVisible();
});

test('a message that expires on the relay leaves a notice without its content', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await joiner.kill();
  await initiator.setTimer('5 minutes');
  await initiator.send('Too late');
  await expect(initiator.getStatusIcon('Too late', 'Sent')).toBeVisible();

  await advanceClock(5 * MINUTE_MS);

  await expect(initiator.getText('Expired · delivery not confirmed')).toBeVisible();
  await expect(initiator.getBubble('Too late')).toBeHidden();
});
