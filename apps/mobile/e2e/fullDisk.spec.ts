import { MINUTE_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';

const BANNER = 'This phone is out of space';
const OUT_OF_SPACE = /^Out of space/;

test('a message for a full disk is announced and waits', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await initiator.setTimer('1 day');
  await joiner.configure({ isDiskFull: true });

  await initiator.send('Waiting for space');
  await expect(joiner.getText(BANNER)).toBeVisible();

  await joiner.configure({ isDiskFull: false });
  await advanceClock(MINUTE_MS);
  await expect(joiner.getBubble('Waiting for space')).toBeVisible();
  await expect(joiner.getText(BANNER)).toBeHidden();
});

test('a full disk refuses to send, and keeps the draft across a restart', async ({
  pair: { initiator },
}) => {
  await initiator.configure({ isDiskFull: true });
  await initiator.getField('Message').fill('Half a thought');

  await initiator.tap('Send');
  await expect(initiator.getText(OUT_OF_SPACE)).toBeVisible();
  await initiator.tap('Back');
  await expect(initiator.getText(/Draft/)).toBeVisible();

  await initiator.relaunchIntoChat('Wren');
  await expect(initiator.getField('Message')).toHaveValue('Half a thought');
});

test('a full disk still deletes a message and wipes', async ({ pair: { initiator, joiner } }) => {
  await initiator.setTimer('1 day');
  await initiator.sendUntilRead('Regret', joiner);
  await initiator.configure({ isDiskFull: true });

  await initiator.longPress('Regret');
  await initiator.tap('Delete for me');
  await expect(initiator.getBubble('Regret')).toBeHidden();

  await initiator.tap('Back', 'Settings', 'Wipe identity');
  await initiator.confirm('Wipe this identity?', 'Wipe identity');
  await expect(initiator.getControl('Get started')).toBeVisible();
});
