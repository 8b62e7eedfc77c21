import { SECOND_MS } from '../src/model/timer';
import { DURESS_PASSCODE, PASSCODE, WRONG_PASSCODE } from '../test/passcodes';
import { expect, test } from './harness/fixtures';
import {
  choosePasscode,
  enablePasscode,
  suspendAndResumeApp,
  PASSCODE_HEADING,
  typeDigits,
} from './harness/lock';
import { isTextStored } from './harness/storage';

test('five wrong passcodes start a delay that a restart keeps', async ({
  createDevice,
  advanceClock,
}) => {
  const device = await createDevice('Kite');
  await enablePasscode(device);
  await device.launch();

  for (let count = 0; count < 5; count++) await typeDigits(device, WRONG_PASSCODE);
  await expect(device.getText(/Try again in 0:\d\d/)).toBeVisible();
  await device.launch();
  await expect(device.getControl('1')).toBeDisabled();

  await advanceClock(30 * SECOND_MS);
  await typeDigits(device, PASSCODE);
  await expect(device.getText('No connections yet')).toBeVisible();
});

test('a new fingerprint turns biometrics off and leaves the passcode', async ({ createDevice }) => {
  const device = await createDevice('Kite');
  await enablePasscode(device);
  await device.tap('Biometrics');
  await expect(device.getControl('Biometrics')).toBeChecked();
  await device.launch();
  await expect(device.getText('No connections yet')).toBeVisible();

  await device.launch({ hasEnrolmentChanged: true });

  await expect(device.getText(/biometrics are now off/)).toBeVisible();
  await expect(device.getControl('Use biometrics')).toBeHidden();
});

test('the lock’s settings ask for the passcode', async ({ createDevice }) => {
  const device = await createDevice('Kite');
  await enablePasscode(device);

  await device.tap('Back', 'App lock');
  await expect(device.getText(PASSCODE_HEADING)).toBeVisible();
  await typeDigits(device, PASSCODE);

  await device.tap('Off', 'Back');
  await expect(device.getControl('App lock')).toContainText('Off');
});

test('Forgot passcode leads only to a wipe', async ({ createDevice }) => {
  const device = await createDevice('Kite');
  await enablePasscode(device);
  await suspendAndResumeApp(device);

  await device.tap('Forgot passcode', 'Erase everything');

  await expect(device.getControl('Get started')).toBeVisible();
});

test('offline, the duress passcode opens an empty app and leaves nothing in storage', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.setTimer('7 days');
  await initiator.send('Meet at the harbour');
  await initiator.tap('Back');
  await enablePasscode(initiator);
  await initiator.tap('Duress passcode', 'Choose one');
  await choosePasscode(initiator, DURESS_PASSCODE);
  const secrets = ['Kite', 'Wren', 'harbour', initiator.deviceId, joiner.deviceId];
  expect(await isTextStored(initiator, 'harbour')).toBe(true);
  await initiator.configure({ isOnline: false });
  await suspendAndResumeApp(initiator);

  await typeDigits(initiator, DURESS_PASSCODE);

  await expect(initiator.getText('No connections yet')).toBeVisible();
  for (const secret of secrets) expect(await isTextStored(initiator, secret), secret).toBe(false);
});
