import { MINUTE_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';
import { createDocument, pickFile } from './harness/media';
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
