import { expect, test } from '../harness/fixtures';
import { enableDeviceLock } from '../harness/lock';
import { captureVariants, LONG_NAME } from './variants';

test('first launch', async ({ launchDevice }) => {
  const device = await launchDevice();
  await expect(device.getText('Nothing is registered')).toBeVisible();
  await captureVariants(device, 'first-launch');

  await device.getField(/nickname/i).fill(`${LONG_NAME}rff`);
  await expect(device.getText('Use 32 characters or fewer.')).toBeVisible();
  await device.captureScreenshot('first-launch-name-too-long');
});

test('lock screen', async ({ createDevice }) => {
  const device = await createDevice();
  await enableDeviceLock(device, 'Immediately');

  await device.configure({ appState: 'background', authenticationResult: 'rejected' });
  await expect(device.getControl('Unlock')).toBeVisible();
  await device.captureScreenshot('lock');

  await device.configure({ appState: 'active' });
  await expect(device.getText(/didn’t confirm/)).toBeVisible();
  await device.captureScreenshot('lock-rejected');
});
