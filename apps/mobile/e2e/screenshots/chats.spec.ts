import { MINUTE_MS } from '../../src/model/timer';
import { expect, test } from '../harness/fixtures';
import { ARABIC_NAME, captureVariants, EMOJI_NAME, LONG_NAME } from './variants';

test('no chats', async ({ createDevice }) => {
  const device = await createDevice();
  await device.captureScreenshot('chats-empty');
});

test('chats', async ({ createDevice, advanceClock }) => {
  test.slow();
  const device = await createDevice('Wren');
  for (const nickname of [LONG_NAME, EMOJI_NAME, ARABIC_NAME, '']) {
    const peer = await createDevice(nickname);
    await device.pairWith(peer);
    if (nickname === LONG_NAME || nickname === ARABIC_NAME) {
      await device.setTimer('1 day');
      if (nickname === ARABIC_NAME) await peer.tap('Back');
      await device.send('See you there.');
      const status = nickname === LONG_NAME ? 'Read' : 'Delivered';
      await expect(device.getStatusIcon('See you there.', status)).toBeVisible();
    }
    await device.tap('Back');
    await peer.kill();
    await advanceClock(25 * MINUTE_MS);
  }

  const sender = await createDevice('Kite');
  await sender.enterCode(await device.createCode());
  await device.tap('Verify now', 'Mark as verified', 'Back');
  await Promise.all([device.openPairedChat(), sender.openPairedChat()]);
  await device.tap('Back');
  await sender.send('Are you still at the station?');
  await sender.send('I can wait.');
  await expect(device.getText('2 new messages')).toBeVisible();

  await device.openChat('Harbour desk');
  await device.getField('Message').fill('Is the ferry');
  await device.tap('Back');
  await expect(device.getText('Draft')).toBeVisible();
  await captureVariants(device, 'chats');

  await device.configure({ isOnline: false });
  await device.openChat('Anonymous');
  await device.send('On my way.');
  await device.tap('Back');
  await expect(device.getText('Waiting to send')).toBeVisible();
  await device.captureScreenshot('chats-offline');
});
