import { DAY_MS } from '../../src/model/timer';
import { SMALL_VIEWPORT } from '../harness/display';
import { expect, test } from '../harness/fixtures';
import { captureVariants, EMOJI_NAME } from './variants';

test('settings', async ({ createDevice }) => {
  const device = await createDevice('Kite');
  await device.tap('Settings');
  await captureVariants(device, 'settings');

  await device.tap('Appearance');
  await device.captureScreenshot('settings-appearance-sheet');
  await device.tap('System', 'Kite');
  await device.getField('Nickname').fill(EMOJI_NAME);
  await device.captureScreenshot('settings-nickname-sheet');
  await device.tap('Save', 'Wipe identity');
  await device.captureScreenshot('settings-wipe-sheet');
});

test('a sheet on a small phone', async ({ createDevice }) => {
  const device = await createDevice('Kite', { viewport: SMALL_VIEWPORT });
  await device.tap('Settings', 'App lock', 'Phone’s lock', 'Lock');
  await device.captureScreenshot('settings-app-lock-sheet-small');
  await device.tap('After 1 hour');
  await expect(device.getControl('Lock After 1 hour')).toBeVisible();
});

test('subscription in settings', async ({ createDevice }) => {
  const device = await createDevice(EMOJI_NAME, { settings: { billingResult: 'unavailable' } });
  await device.tap('Settings', 'Subscribe');
  await expect(device.getText(/Couldn’t reach the store/)).toBeVisible();
  await device.captureScreenshot('settings-store-unreachable');

  await device.configure({ billingResult: 'success' });
  await device.tap('Subscribe');
  await expect(device.getText('Subscribed')).toBeVisible();
  await device.captureScreenshot('settings-subscribed');
});

test('what the relay holds', async ({ pair: { initiator, joiner } }) => {
  await joiner.kill();
  await initiator.send('Call me when you land.');
  await expect(initiator.getStatusIcon('Call me', 'Sent')).toBeVisible();
  await initiator.tap('Back', 'Settings', 'What the relay holds');
  await expect(initiator.getText('Connections')).toBeVisible();
  await captureVariants(initiator, 'relay-data');
  await initiator.getRow('Push tokens').scrollIntoViewIfNeeded();
  await initiator.captureScreenshot('relay-data-push-token');

  await initiator.configure({ isOnline: false });
  await expect(initiator.getControl('Try again')).toBeVisible();
  await initiator.captureScreenshot('relay-data-offline');
});

test('paywall', async ({ pair: { initiator }, advanceClock }) => {
  await advanceClock(8 * DAY_MS);
  await initiator.getField('Message').fill('Still there?');
  await initiator.tap('Send');
  await expect(initiator.getControl('Subscribe')).toBeVisible();
  await captureVariants(initiator, 'paywall');

  await initiator.configure({ billingResult: 'slow' });
  await initiator.tap('Subscribe');
  await initiator.captureScreenshot('paywall-busy');

  for (const [billingResult, message] of [
    ['cancelled', /^Cancelled/],
    ['refused', /^The store refused/],
    ['unavailable', /^Couldn’t reach the store/],
  ] as const) {
    await initiator.configure({ billingResult });
    await initiator.tap('Subscribe');
    await expect(initiator.getText(message)).toBeVisible();
    await initiator.captureScreenshot(`paywall-${billingResult}`);
  }
});

test("the trial's last day", async ({ pair: { initiator }, advanceClock }) => {
  await initiator.tap('Back');
  await advanceClock(6.75 * DAY_MS);
  await expect(initiator.getControl('Subscribe')).toBeVisible();
  await captureVariants(initiator, 'trial-banner');

  await initiator.configure({ billingResult: 'slow' });
  await initiator.tap('Subscribe');
  await initiator.captureScreenshot('paywall-price-loading');
  await initiator.configure({ billingResult: 'unavailable' });
  await expect(initiator.getControl('Try again')).toBeVisible();
  await initiator.captureScreenshot('paywall-price-unavailable');
});
