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

  await initiator.tap('Back', 'Settings', 'Wipe identity');
  await initiator.confirm('Wipe this identity?', 'Wipe identity');
  await expect(initiator.getControl('Get started')).toBeVisible();
  await purgeResponse;

  await joiner.send('Are you there?');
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
  expect(await isTextStored(initiator, joiner.deviceId)).toBe(false);

  await initiator.launch({ isOnline: true });
  await expect.poll(() => fetchEnvelopes(relayUrl, wipedId)).toEqual([]);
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
