import { MINUTE_MS } from '../src/model/timer';
import { expect, test, type Device } from './harness/fixtures';

const getReaction = (device: Device) => device.page.getByRole('img', { name: 'reacted with 👍' });

test.beforeEach(async ({ pair: { initiator, joiner } }) => {
  await initiator.setTimer('5 minutes');
  await initiator.sendUntilRead('See you at noon', joiner);
});

test('a reaction made offline reaches the peer after a restart', async ({
  pair: { initiator, joiner },
}) => {
  await joiner.configure({ isOnline: false });
  await joiner.longPress('See you at noon');
  await joiner.tap('React with 👍');
  await expect(getReaction(joiner)).toBeVisible();

  await joiner.relaunchIntoChat('Kite', { isOnline: true });

  await expect(getReaction(joiner)).toBeVisible();
  await expect(getReaction(initiator)).toBeVisible();
});

test('a reaction is deleted with its message', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await joiner.longPress('See you at noon');
  await joiner.tap('React with 👍');
  await expect(getReaction(initiator)).toBeVisible();

  await advanceClock(5 * MINUTE_MS);

  await expect(getReaction(initiator)).toBeHidden();
  await expect(getReaction(joiner)).toBeHidden();
});
