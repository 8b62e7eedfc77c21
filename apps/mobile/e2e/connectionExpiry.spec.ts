import { HOUR_MS } from '../src/model/timer';
import { expect, test, type Device } from './harness/fixtures';
import { isTextStored } from './harness/storage';

async function setConnectionLifetime(device: Device, label: string): Promise<void> {
  await device.tap('Chat menu', 'Connection expiry', `In ${label}`);
  await device.confirm(`End in ${label}?`, 'Start countdown');
  await expect(device.getText(`This connection ends in ${label}`)).toBeVisible();
}

test('the earlier of two deadlines wins on both phones', async ({ pair: { kite, wren } }) => {
  await kite.configure({ isOnline: false });
  await Promise.all([setConnectionLifetime(kite, '7 days'), setConnectionLifetime(wren, '1 day')]);

  await kite.configure({ isOnline: true });

  await expect(kite.getText('This connection ends in 1 day')).toBeVisible();
  await expect(wren.getText('This connection ends in 1 day')).toBeVisible();
});

test('an expired connection leaves an offline phone and a closed app', async ({
  pair: { kite, wren },
  advanceClock,
}) => {
  await kite.setTimer('7 days');
  await kite.sendUntilRead('Goes with the connection', wren);
  await setConnectionLifetime(kite, '1 hour');
  await expect(wren.getText('This connection ends in 1 hour')).toBeVisible();
  await Promise.all([kite.configure({ isOnline: false }), wren.kill()]);

  await advanceClock(HOUR_MS);
  await wren.launch({ isOnline: false });

  for (const device of [kite, wren]) {
    await expect(device.getText('No connections yet')).toBeVisible();
    await expect.poll(() => isTextStored(device, 'Goes with the connection')).toBe(false);
  }
});

test('an expired connection leaves the relay', async ({ pair: { kite }, advanceClock }) => {
  await setConnectionLifetime(kite, '1 hour');

  await advanceClock(HOUR_MS);

  await kite.tap('Settings', 'What the relay holds');
  await expect(async () => {
    await kite.tap('Refresh');
    await expect(kite.getRow('Connections')).toContainText('None', { timeout: 2000 });
  }).toPass({ timeout: 30_000 });
});
