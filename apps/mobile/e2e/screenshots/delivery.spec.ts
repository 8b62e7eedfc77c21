import { expect, test } from '../harness/fixtures';
import { captureVariants } from './variants';

test('the question about new messages', async ({ createDevice }) => {
  const [device, peer] = await Promise.all([
    createDevice('Kite'),
    createDevice('Wren', { settings: { operatingSystem: 'ios' } }),
  ]);
  await peer.enterCode(await device.createCode());
  await device.tap('Open chat');
  await device.captureScreenshot('delivery-question');
  await device.tap('Instantly');
  await captureVariants(device, 'delivery-instant');

  await peer.launch();
  await expect(peer.getControl('Set up')).toBeVisible();
  await peer.captureScreenshot('delivery-banner');
  await peer.tap('Set up');
  await peer.captureScreenshot('delivery-question-ios');
});

test('restricted delivery in settings', async ({ createDevice }) => {
  const device = await createDevice('', {
    settings: {
      deniedPermissions: ['notifications'],
      arePeriodicWakesAllowed: false,
      hasStore: false,
    },
  });
  await device.tap('Settings', 'New messages', 'Instantly');
  await device.confirm('New messages', 'Done');
  await expect(device.getControl('Turn on')).toBeVisible();
  await captureVariants(device, 'delivery-restricted');
});
