import { MINUTE_MS } from '../src/model/timer';
import { expect, test, type Device } from './harness/fixtures';

const getReaction = (device: Device) => device.page.getByRole('img', { name: 'reacted with 👍' });

test.beforeEach(async ({ pair: { kite, wren } }) => {
  await kite.setTimer('5 minutes');
  await kite.sendUntilRead('See you at noon', wren);
});

test('a reaction made offline reaches the peer after a restart', async ({
  pair: { kite, wren },
}) => {
  await wren.configure({ isOnline: false });
  await wren.longPress('See you at noon');
  await wren.tap('React with 👍');
  await expect(getReaction(wren)).toBeVisible();

  await wren.relaunchIntoChat('Kite', { isOnline: true });

  await expect(getReaction(wren)).toBeVisible();
  await expect(getReaction(kite)).toBeVisible();
});

test('a reaction goes with its message', async ({ pair: { kite, wren }, advanceClock }) => {
  await wren.longPress('See you at noon');
  await wren.tap('React with 👍');
  await expect(getReaction(kite)).toBeVisible();

  await advanceClock(5 * MINUTE_MS);

  await expect(getReaction(kite)).toBeHidden();
  await expect(getReaction(wren)).toBeHidden();
});
