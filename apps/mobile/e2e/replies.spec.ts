import { MINUTE_MS } from '../src/model/timer';
import { PAGE_SIZE } from '../src/services/messages/history';
import { expect, test } from './harness/fixtures';
import { createDocument, pickFile } from './harness/media';
import { getMaskedBubbles, scrollView } from './harness/reading';
import { isTextStored } from './harness/storage';

test('a reply written offline quotes its original after a restart', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.setTimer('1 hour');
  await initiator.sendUntilRead('Where do we meet?', joiner);
  await joiner.configure({ isOnline: false });
  await joiner.longPress('Where do we meet?');
  await joiner.tap('Reply');
  await expect(joiner.getControl('Cancel reply')).toBeVisible();
  await joiner.send('At the bridge');

  await joiner.relaunchIntoChat('Kite', { isOnline: true });

  await expect(joiner.getBubble('At the bridge')).toContainText('Where do we meet?');
  await expect(initiator.getBubble('At the bridge')).toContainText('Where do we meet?');
});

test('the quote of an expired original reads "Message gone" and is stored nowhere', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await Promise.all([initiator.setTimer('5 minutes'), joiner.setTimer('1 hour')]);
  await initiator.sendUntilRead('Where do we meet?', joiner);
  await joiner.longPress('Where do we meet?');
  await joiner.tap('Reply');
  await expect(joiner.getControl('Cancel reply')).toBeVisible();
  await joiner.sendUntilRead('At the bridge', initiator);

  await advanceClock(5 * MINUTE_MS);

  for (const device of [initiator, joiner]) {
    await expect(device.getBubble('At the bridge')).toContainText('Message gone');
    await expect.poll(() => isTextStored(device, 'Where do we meet?')).toBe(false);
  }
});

test('a swipe starts a reply', async ({ pair: { initiator, joiner } }) => {
  await initiator.sendUntilRead('Where do we meet?', joiner);
  const { x, y } = (await joiner.getBubble('Where do we meet?').boundingBox())!;

  await joiner.page.mouse.move(x + 10, y + 10);
  await joiner.page.mouse.down();
  await joiner.page.mouse.move(x + 130, y + 10, { steps: 4 });
  await joiner.page.mouse.up();

  await expect(joiner.getControl('Cancel reply')).toBeVisible();
});

test('closing an attachment preview keeps the reply', async ({ pair: { initiator, joiner } }) => {
  await initiator.sendUntilRead('Where do we meet?', joiner);
  await joiner.longPress('Where do we meet?');
  await joiner.tap('Reply');
  await pickFile(joiner, 'Document', createDocument('map.pdf', 'map'));

  await joiner.tap('Close');

  await expect(joiner.getControl('Cancel reply')).toBeVisible();
});

test('a tap on a quote scrolls to an original outside the loaded window', async ({
  pair: { initiator, joiner },
}) => {
  test.slow();
  await joiner.kill();
  await initiator.send('Where do we meet?');
  await initiator.sendNumberedTexts(PAGE_SIZE + 10);
  await scrollView(initiator, 'message-list', -10_000);
  await initiator.longPress('Where do we meet?');
  await initiator.tap('Reply');
  await expect(initiator.getControl('Cancel reply')).toBeVisible();
  await initiator.send('Never mind');
  await initiator.tap('Back');
  await initiator.openChat('Wren');

  await initiator.getBubble('Never mind').getByRole('button').click();

  await expect(initiator.getTestId('message-highlight')).toBeInViewport();
  await expect(initiator.getBubble('Message 1.')).toBeInViewport();
});

test('a tap on a quote does not reveal its original', async ({ pair: { initiator, joiner } }) => {
  await joiner.configure({ isScreenReaderEnabled: true });
  await initiator.send('The address');
  await initiator.setTimer('1 hour');
  await initiator.longPress('The address');
  await initiator.tap('Reply');
  await expect(initiator.getControl('Cancel reply')).toBeVisible();
  await initiator.send('Did you get it?');

  await joiner.getBubble('Did you get it?').getByRole('button').click();

  await expect(joiner.getTestId('message-highlight')).toBeVisible();
  await joiner.waitPastReadDelay();
  await expect(getMaskedBubbles(joiner)).toHaveCount(1);
});
