import { expect, test } from './harness/fixtures';
import { fetchEnvelopes } from './harness/relay';
import { isTextStored } from './harness/storage';

const FINGERPRINT_PATTERN = /^([0-9a-f]{4} ){4}[0-9a-f]{4}$/;

test('acceptance 1: a fresh offline install needs no sign-up and has a device fingerprint', async ({
  launchDevice,
}) => {
  const device = await launchDevice({ settings: { isOnline: false } });
  await expect(device.getText('Nothing is registered')).toBeVisible();

  await device.tap('Get started');
  await expect(device.getText('No connections yet')).toBeVisible();

  await device.tap('Settings');
  await expect(device.getTestId('device-fingerprint')).toHaveText(FINGERPRINT_PATTERN);
});

test('acceptance 12: a wipe returns to First launch and the relay drops messages to the old ID', async ({
  pair: { initiator, joiner },
  relayUrl,
}) => {
  const wipedId = initiator.deviceId;
  const purgeResponse = initiator.page.waitForResponse(
    (response) => response.request().method() === 'DELETE' && response.url().endsWith('/device'),
  );

  await joiner.configure({ isOnline: false });
  await initiator.tap('Back', 'Settings', 'Wipe identity');
  await initiator.confirm('Wipe this identity?', 'Wipe identity');
  await expect(initiator.getControl('Get started')).toBeVisible();
  await purgeResponse;

  await joiner.send('Are you there?');
  await joiner.configure({ isOnline: true });
  await expect(joiner.getText('This connection has ended')).toBeVisible();
  expect(await fetchEnvelopes(relayUrl, wipedId)).toEqual([]);
});

test('an offline wipe erases the phone at once and purges the relay after a restart', async ({
  pair: { initiator, joiner },
  relayUrl,
}) => {
  const wipedId = initiator.deviceId;
  await initiator.configure({ isOnline: false });
  await joiner.send('Waiting on the relay');
  await expect(joiner.getStatusIcon('Waiting on the relay', 'Sent')).toBeVisible();

  await initiator.tap('Back', 'Settings', 'Wipe identity');
  await initiator.confirm('Wipe this identity?', 'Wipe identity');
  await expect(initiator.getControl('Get started')).toBeVisible();
  await expect(initiator.getText(/The relay still holds your old data/)).toBeVisible();
  expect(await isTextStored(initiator, joiner.deviceId)).toBe(false);
  expect(await isTextStored(initiator, wipedId)).toBe(false);

  await initiator.launch({ isOnline: true });
  await expect.poll(() => fetchEnvelopes(relayUrl, wipedId)).toEqual([]);
  await expect(initiator.getText(/The relay still holds/)).toBeHidden();
});

test('a keystore failure at start-up keeps the identity', async ({ createDevice }) => {
  const device = await createDevice('Kite');
  await device.tap('Settings');
  const expectedFingerprint = await device.getTestId('device-fingerprint').innerText();

  await device.launch({ isKeyStoreFailing: true });
  await expect(device.getControl('Try again')).toBeVisible();
  await device.configure({ isKeyStoreFailing: false });
  await device.tap('Try again', 'Settings');

  await expect(device.getTestId('device-fingerprint')).toHaveText(expectedFingerprint);
});

test('a wipe with a failing keystore says what remains, and can be finished', async ({
  createDevice,
}) => {
  const device = await createDevice('Kite');
  await device.configure({ isKeyStoreFailing: true });

  await device.tap('Settings', 'Wipe identity');
  await device.confirm('Wipe this identity?', 'Wipe identity');
  await expect(device.getText('Your identity key')).toBeVisible();
  expect(await isTextStored(device, 'Kite')).toBe(false);

  await device.configure({ isKeyStoreFailing: false });
  await device.tap('Try again');
  await expect(device.getControl('Get started')).toBeVisible();
});

test('an unreadable database can be erased after a confirmation', async ({ createDevice }) => {
  const device = await createDevice('Kite');
  await device.launch({ failingSql: 'PRAGMA' });

  await device.tap('Erase and start over', 'Erase everything');

  await expect(device.getControl('Get started')).toBeVisible();
});

test('About names the version, the relay and the licences', async ({ createDevice, relayUrl }) => {
  const device = await createDevice();

  await device.tap('Settings', 'About');
  await expect(device.getRow('Version')).toContainText(/\d+\.\d+\.\d+/);
  await expect(device.getRow('Relay')).toContainText(new URL(relayUrl).host);

  await device.tap('JetBrains Mono');
  await expect(device.getText(/The JetBrains Mono Project Authors/)).toBeVisible();
});
