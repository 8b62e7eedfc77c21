import { CODE_LIFETIME_MS } from '../../src/model/pairingCode';
import { expect, test } from '../harness/fixtures';
import { ARABIC_NAME, captureVariants, LONG_NAME } from './variants';

test('pair chooser', async ({ createDevice }) => {
  const device = await createDevice();
  await device.tap('Pair');
  await device.captureScreenshot('pair-no-nickname');

  await device.tap('With nickname');
  await device.getField('Nickname').fill('Kite');
  await device.captureScreenshot('pair-nickname-sheet');
  await device.tap('Save');
  await expect(device.getField('Nickname')).toBeHidden();
  await captureVariants(device, 'pair');

  await device.configure({ isOnline: false });
  await expect(device.getText(/pairing needs a connection/)).toBeVisible();
  await device.captureScreenshot('pair-offline');

  await device.tap('Create code');
  await expect(device.getText('Offline')).toBeVisible();
  await device.captureScreenshot('show-code-offline');
});

test('show code', async ({ createDevice, advanceClock }) => {
  const device = await createDevice('Kite');
  await device.createCode();
  await advanceClock(CODE_LIFETIME_MS / 6);
  await captureVariants(device, 'show-code');

  await advanceClock(CODE_LIFETIME_MS);
  await expect(device.getText('Code expired')).toBeVisible();

  await device.captureScreenshot('show-code-expired');
});

test('join', async ({ createDevice }) => {
  const device = await createDevice();
  await device.tap('Pair', 'Enter code');
  await device.captureScreenshot('join');

  await device.getField('Pairing code').fill('k7q0');
  await device.captureScreenshot('join-hint');

  await device.getField('Pairing code').fill('not K7QM-4XWD but HAVR-CZX2');
  await device.captureScreenshot('join-several-codes');

  await device.getField('Pairing code').fill('k7qm-4xwd');
  await device.tap('Join');
  await expect(device.getText('Code not found or expired')).toBeVisible();
  await captureVariants(device, 'join-error');
});

test('join without the camera', async ({ createDevice }) => {
  const device = await createDevice('', { settings: { deniedPermissions: ['camera'] } });
  await device.tap('Pair', 'Enter code');
  await expect(device.getText('Camera off — type the code')).toBeVisible();
  await device.captureScreenshot('join-camera-off');
});

test('paired', async ({ createDevice }) => {
  const [initiator, joiner] = await Promise.all([createDevice('Kite'), createDevice()]);
  await joiner.enterCode(await initiator.createCode());
  await expect(joiner.getControl('Open chat')).toBeVisible();
  await captureVariants(joiner, 'paired');

  await initiator.tap('Verify now', 'Mark as verified', 'Back');
  await expect(initiator.getText('Verified')).toBeVisible();
  await initiator.captureScreenshot('paired-anonymous-verified');
});

test('paired with long and right-to-left names', async ({ createDevice }) => {
  const [initiator, joiner] = await Promise.all([
    createDevice(LONG_NAME),
    createDevice(ARABIC_NAME),
  ]);
  await joiner.enterCode(await initiator.createCode());
  await expect(initiator.getControl('Open chat')).toBeVisible();
  await initiator.captureScreenshot('paired-right-to-left');
  await joiner.captureScreenshot('paired-long-name');
});
