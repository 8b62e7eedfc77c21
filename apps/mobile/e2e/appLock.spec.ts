import { MINUTE_MS, SECOND_MS } from '../src/model/timer';
import { PASSCODE } from '../test/passcodes';
import { expect, test } from './harness/fixtures';
import { choosePasscode, enableDeviceLock, PASSCODE_HEADING } from './harness/lock';
import { createDocument } from './harness/media';

const LOCK_HEADING = /^Mayfly is locked/;

test('the lock persists across an offline restart until the phone confirms the user', async ({
  createDevice,
}) => {
  const device = await createDevice('Kite');
  await enableDeviceLock(device, 'After 1 hour');

  await device.launch({ isOnline: false });
  await expect(device.getText(LOCK_HEADING)).toBeVisible();
  await expect(device.getText('No connections yet')).toBeHidden();

  await device.configure({ authenticationResult: 'authenticated' });
  await device.tap('Unlock');
  await expect(device.getText('No connections yet')).toBeVisible();
});

test('the app locks only after the chosen delay in the background', async ({
  createDevice,
  advanceClock,
}) => {
  const device = await createDevice('Kite');
  await enableDeviceLock(device, 'After 5 minutes');

  await device.configure({ appState: 'background' });
  await advanceClock(MINUTE_MS);
  await device.configure({ appState: 'active' });
  await device.tap('Back');

  await device.configure({ appState: 'background' });
  await advanceClock(5 * MINUTE_MS);
  await device.configure({ appState: 'active' });
  await expect(device.getText(LOCK_HEADING)).toBeVisible();
});

test('a message is neither shown nor read while the app is locked', async ({
  pair: { initiator, joiner },
}) => {
  const messageOnScreen = joiner.page.getByRole('group', { name: 'Behind the lock' });
  await joiner.tap('Back');
  await enableDeviceLock(joiner, 'Immediately');
  await joiner.tap('Back', 'Kite');
  await joiner.configure({ appState: 'background' });
  await joiner.configure({ appState: 'active' });
  await expect(joiner.getText(LOCK_HEADING)).toBeVisible();

  await initiator.send('Behind the lock');
  await expect(initiator.getStatusIcon('Behind the lock', 'Delivered')).toBeVisible();
  await joiner.waitPastReadDelay();
  await expect(messageOnScreen).toBeHidden();
  await expect(initiator.getStatusIcon('Behind the lock', 'Read')).toBeHidden();

  await joiner.configure({ authenticationResult: 'authenticated' });
  await joiner.tap('Unlock', 'Show next');
  await expect(messageOnScreen).toBeVisible();
  await expect(initiator.getStatusIcon('Behind the lock', 'Read')).toBeVisible();
});

test('100 seconds in a picker lock the app and keep the picked file', async ({
  pair: { initiator },
  advanceClock,
}) => {
  await initiator.tap('Back');
  await enableDeviceLock(initiator, 'Immediately');
  await initiator.tap('Back', 'Wren');
  const fileChooser = initiator.page.waitForEvent('filechooser');
  await initiator.tap('Attach', 'Document');
  await fileChooser;

  await initiator.configure({ appState: 'background' });
  await advanceClock(100 * SECOND_MS);
  await initiator.configure({ appState: 'active' });
  await (await fileChooser).setFiles(createDocument('floor-plan.pdf', '%PDF'));
  await expect(initiator.getText(LOCK_HEADING)).toBeVisible();

  await initiator.configure({ authenticationResult: 'authenticated' });
  await initiator.tap('Unlock', 'Send');
  await expect(initiator.getBubble('floor-plan.pdf')).toBeVisible();
});

test('removing the phone’s lock is reported, with the offer of a passcode', async ({
  createDevice,
}) => {
  const device = await createDevice('Kite');
  await enableDeviceLock(device, 'Immediately');

  await device.launch({ authenticationResult: 'unavailable' });
  await expect(device.getText(/^Your phone’s lock was removed/)).toBeVisible();
  await device.tap('Set a passcode');
  await choosePasscode(device, PASSCODE);
  await expect(device.getText('No connections yet')).toBeVisible();

  await device.launch();
  await expect(device.getText(PASSCODE_HEADING)).toBeVisible();
});
