import { MINUTE_MS } from '../src/model/timer';
import { expect, test, type Device } from './harness/fixtures';

const LOCK_HEADING = /^Mayfly is locked/;

/** From Chats to Settings, where it turns the lock on. Later prompts are rejected. */
async function enableLock(device: Device, delayLabel: string): Promise<void> {
  await device.tap('Settings', 'App lock', delayLabel);
  await expect(device.getControl('App lock')).toContainText(delayLabel);
  await device.configure({ authenticationResult: 'rejected' });
}

test('the lock holds across an offline restart until the phone confirms the user', async ({
  createDevice,
}) => {
  const device = await createDevice('Kite');
  await enableLock(device, 'After 1 hour');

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
  await enableLock(device, 'After 5 minutes');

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
  await enableLock(joiner, 'Immediately');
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
