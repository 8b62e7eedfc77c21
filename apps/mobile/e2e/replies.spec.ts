import { MINUTE_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';
import { isTextStored } from './harness/storage';

test('a reply written offline quotes its original after a restart', async ({
  pair: { kite, wren },
}) => {
  await kite.setTimer('1 hour');
  await kite.sendUntilRead('Where do we meet?', wren);
  await wren.configure({ isOnline: false });
  await wren.longPress('Where do we meet?');
  await wren.tap('Reply');
  await expect(wren.getControl('Cancel reply')).toBeVisible();
  await wren.send('At the bridge');

  await wren.relaunchIntoChat('Kite', { isOnline: true });

  await expect(wren.getBubble('At the bridge')).toContainText('Where do we meet?');
  await expect(kite.getBubble('At the bridge')).toContainText('Where do we meet?');
});

test('the quote of an expired original reads "Message gone" and is stored nowhere', async ({
  pair: { kite, wren },
  advanceClock,
}) => {
  await Promise.all([kite.setTimer('5 minutes'), wren.setTimer('1 hour')]);
  await kite.sendUntilRead('Where do we meet?', wren);
  await wren.longPress('Where do we meet?');
  await wren.tap('Reply');
  await expect(wren.getControl('Cancel reply')).toBeVisible();
  await wren.sendUntilRead('At the bridge', kite);

  await advanceClock(5 * MINUTE_MS);

  for (const device of [kite, wren]) {
    await expect(device.getBubble('At the bridge')).toContainText('Message gone');
    await expect.poll(() => isTextStored(device, 'Where do we meet?')).toBe(false);
  }
});

test('a swipe starts a reply', async ({ pair: { kite, wren } }) => {
  await kite.sendUntilRead('Where do we meet?', wren);
  const { x, y } = (await wren.getBubble('Where do we meet?').boundingBox())!;

  await wren.page.mouse.move(x + 10, y + 10);
  await wren.page.mouse.down();
  await wren.page.mouse.move(x + 130, y + 10, { steps: 4 });
  await wren.page.mouse.up();

  await expect(wren.getControl('Cancel reply')).toBeVisible();
});
