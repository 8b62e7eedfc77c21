import { DURESS_PASSCODE, PASSCODE, WRONG_PASSCODE } from '../../test/passcodes';
import { expect, test } from '../harness/fixtures';
import { choosePasscode, enableDeviceLock, typeDigits } from '../harness/lock';
import { captureVariants } from './variants';

test('passcode settings', async ({ createDevice }) => {
  const device = await createDevice('Kite');
  await device.tap('Settings', 'App lock');
  await device.captureScreenshot('app-lock-off');
  await device.tap('Passcode');
  await captureVariants(device, 'passcode-new');
  await choosePasscode(device, PASSCODE);
  await device.tap('Biometrics');
  await expect(device.getText('Passcode set')).toBeHidden();
  await captureVariants(device, 'app-lock-passcode');
  await device.tap('Duress passcode');
  await device.captureScreenshot('duress-sheet');
  await device.tap('Choose one');
  await choosePasscode(device, DURESS_PASSCODE);
  await device.captureScreenshot('app-lock-duress');
});

test('passcode lock', async ({ createDevice }) => {
  const device = await createDevice('Kite');
  await device.tap('Settings', 'App lock', 'Passcode');
  await choosePasscode(device, PASSCODE);
  await device.tap('Biometrics', 'Erase after 10 failures');
  await expect(device.getControl('Erase after 10 failures')).toBeChecked();
  await device.launch({ authenticationResult: 'rejected' });
  await typeDigits(device, '123');
  await device.captureScreenshot('passcode');
  await device.tap('Delete digit', 'Delete digit', 'Delete digit');
  for (let count = 0; count < 5; count++) await typeDigits(device, WRONG_PASSCODE);
  await expect(device.getText(/Try again in/)).toBeVisible();
  await captureVariants(device, 'passcode-delay');
  await device.tap('Forgot passcode');
  await device.captureScreenshot('erase');
});

test('the phone’s lock was removed', async ({ createDevice }) => {
  const device = await createDevice();
  await enableDeviceLock(device, 'Immediately');
  await device.launch({ authenticationResult: 'unavailable' });
  await expect(device.getControl('Set a passcode')).toBeVisible();
  await device.captureScreenshot('lock-removed');
});

test('Clear chat, a full disk and a failing wipe', async ({ pair: { initiator, joiner } }) => {
  await initiator.setTimer('1 day');
  await initiator.sendUntilRead('Meet at the harbour', joiner);
  await joiner.kill();
  await initiator.tap('Chat menu', 'Clear chat');
  await expect(initiator.getControl('For both')).toBeVisible();
  await initiator.captureScreenshot('clear-chat');
  await initiator.tap('For both');
  await expect(initiator.getControl('Clear for both')).toBeVisible();
  await initiator.captureScreenshot('clear-chat-both');
  await initiator.confirm('Clear this chat for both?', 'Clear for both');
  await expect(initiator.getText('Waiting for their phone')).toBeVisible();

  await initiator.configure({ isDiskFull: true });
  await initiator.getField('Message').fill('Half a thought');
  await expect(initiator.getText('This phone is out of space')).toBeVisible();
  await initiator.captureScreenshot('chat-disk-full');

  await initiator.configure({ isDiskFull: false, isKeyStoreFailing: true, isOnline: false });
  await initiator.tap('Back', 'Settings', 'Wipe identity');
  await expect(initiator.getText(/deletion request/)).toBeVisible();
  await initiator.captureScreenshot('wipe-deletion-requests');
  await initiator.confirm('Wipe this identity?', 'Wipe identity');
  await expect(initiator.getText('Your identity key')).toBeVisible();
  await initiator.captureScreenshot('wipe-incomplete');
  await initiator.configure({ isKeyStoreFailing: false });
  await initiator.tap('Try again');
  await expect(initiator.getText(/The relay still holds/)).toBeVisible();
  await initiator.captureScreenshot('first-launch-pending-purge');
});

test('About', async ({ createDevice }) => {
  const device = await createDevice();
  await device.tap('Settings', 'About');
  await device.captureScreenshot('about');
  await device.tap('Libraries');
  await device.captureScreenshot('about-libraries');
  await device.tap('@noble/curves');
  await device.captureScreenshot('about-license');
});
