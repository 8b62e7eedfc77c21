import { DAY_MS, HOUR_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';

test('the relay report lists the pairing, a waiting message and the push token', async ({
  pair: { initiator, joiner },
}) => {
  await joiner.kill();
  await initiator.send('Waiting');
  await expect(initiator.getStatusIcon('Waiting', 'Sent')).toBeVisible();

  await initiator.tap('Back', 'Settings', 'What the relay holds');

  await expect(initiator.getRow('Connections')).toContainText('1');
  await expect(initiator.getRow('Messages waiting for others')).toContainText('Gone in 7 days');
  await expect(initiator.getRow('Push tokens')).toContainText('Kept until a wipe');
});

test('the relay report loads when an offline phone reconnects', async ({ createDevice }) => {
  const device = await createDevice('Kite');
  await device.launch({ isOnline: false });
  await device.tap('Settings', 'What the relay holds');
  await expect(device.getText('The report loads when you’re connected.')).toBeVisible();

  await device.configure({ isOnline: true });

  await expect(device.getRow('Connections')).toContainText('None');
});

test('the relay report rounds a deadline up, and refreshes after the background', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await joiner.kill();
  await initiator.send('Waiting');
  await expect(initiator.getStatusIcon('Waiting', 'Sent')).toBeVisible();
  await initiator.tap('Back', 'Settings', 'What the relay holds');
  const row = initiator.getRow('Messages waiting for others');

  await advanceClock(7 * DAY_MS - 35 * HOUR_MS);
  await expect(row).toContainText('Gone in 35 hours at the latest');

  await initiator.configure({ appState: 'background' });
  await advanceClock(2 * DAY_MS);
  await initiator.configure({ appState: 'active' });
  await expect(row).toContainText('None');
});
