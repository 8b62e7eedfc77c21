import { HOUR_MS } from '../src/model/timer';
import { expect, test, type Device } from './harness/fixtures';
import { isTextStored } from './harness/storage';

async function setPairingLifetime(device: Device, label: string): Promise<void> {
  await device.tap('Chat menu', 'Connection expiry', `In ${label}`);
  await device.confirm(`End in ${label}?`, 'Start countdown');
  await expect(device.getText(/^This connection ends in/)).toBeVisible();
}

test('the earlier of two deadlines applies on both phones', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.configure({ isOnline: false });
  await Promise.all([setPairingLifetime(initiator, '7 days'), setPairingLifetime(joiner, '1 day')]);

  await initiator.configure({ isOnline: true });

  await expect(initiator.getText('This connection ends in 23 hours')).toBeVisible();
  await expect(joiner.getText('This connection ends in 23 hours')).toBeVisible();
});

test('an expired pairing is deleted from an offline phone and a killed app', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await initiator.setTimer('7 days');
  await initiator.sendUntilRead('Goes with the connection', joiner);
  await setPairingLifetime(initiator, '1 hour');
  await expect(joiner.getText(/^This connection ends in 5\d minutes$/)).toBeVisible();
  await Promise.all([initiator.configure({ isOnline: false }), joiner.kill()]);

  await advanceClock(HOUR_MS);
  await joiner.launch({ isOnline: false });

  for (const device of [initiator, joiner]) {
    await expect(device.getText('No connections yet')).toBeVisible();
    await expect.poll(() => isTextStored(device, 'Goes with the connection')).toBe(false);
  }
});

test('an expired pairing is deleted from the relay', async ({
  pair: { initiator },
  advanceClock,
}) => {
  await setPairingLifetime(initiator, '1 hour');

  await advanceClock(HOUR_MS);

  await initiator.tap('Settings', 'What the relay holds');
  await expect(async () => {
    await initiator.tap('Refresh');
    await expect(initiator.getRow('Connections')).toContainText('None', { timeout: 2000 });
  }).toPass({ timeout: 30_000 });
});
