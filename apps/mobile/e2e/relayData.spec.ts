import { expect, test } from './harness/fixtures';

test('the relay report lists the connection, a waiting message and the push token', async ({
  pair: { kite, wren },
}) => {
  await wren.kill();
  await kite.send('Waiting');
  await expect(kite.getStatusIcon('Waiting', 'Sent')).toBeVisible();

  await kite.tap('Back', 'Settings', 'What the relay holds');

  await expect(kite.getRow('Connections')).toContainText('1');
  await expect(kite.getRow('Messages waiting for others')).toContainText('Gone in 7 days');
  await expect(kite.getRow('Push token')).toContainText('Kept until you wipe your identity');
});

test('the relay report loads when an offline phone reconnects', async ({ createDevice }) => {
  const device = await createDevice('Kite');
  await device.launch({ isOnline: false });
  await device.tap('Settings', 'What the relay holds');
  await expect(device.getText('The report loads when you’re connected.')).toBeVisible();

  await device.configure({ isOnline: true });

  await expect(device.getRow('Connections')).toContainText('None');
});
