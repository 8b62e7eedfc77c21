import { DAY_MS } from '../src/model/timer';
import { expect, test, type Device } from './harness/fixtures';

const TRIAL_MS = 7 * DAY_MS;
const PAYWALL_HEADING = /^Your free week is over/;

async function sendIntoPaywall(device: Device, text: string): Promise<void> {
  await device.getField('Message').fill(text);
  await device.tap('Send');
  await expect(device.getText(PAYWALL_HEADING)).toBeVisible();
}

test('acceptance 11: after the trial, sending opens the Paywall and messages still arrive', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await advanceClock(TRIAL_MS);
  await sendIntoPaywall(initiator, 'Without a subscription');

  await sendIntoPaywall(joiner, 'From a subscriber');
  await joiner.tap('Subscribe', 'Send');
  await expect(joiner.getStatusIcon('From a subscriber', 'Delivered')).toBeVisible();
  await initiator.tap('Close', 'Show next');

  await expect(initiator.getBubble('From a subscriber')).toBeVisible();
  await expect(initiator.getBubble('Without a subscription')).toBeHidden();
});

test('restoring a purchase on the Paywall lets the kept draft be sent', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await advanceClock(TRIAL_MS);
  await initiator.configure({ hasEarlierPurchase: true });
  await sendIntoPaywall(initiator, 'Kept as a draft');

  await initiator.tap('Restore purchases', 'Send');

  await joiner.tap('Show next');
  await expect(joiner.getBubble('Kept as a draft')).toBeVisible();
});

test('a refused purchase leaves the trial unchanged', async ({ createDevice }) => {
  const device = await createDevice('Kite', { settings: { billingResult: 'refused' } });

  await device.tap('Settings', 'Subscribe');

  await expect(device.getText(/^The store refused/)).toBeVisible();
  await expect(device.getText('Free trial')).toBeVisible();
});

test('a subscription survives a restart while the store is unreachable', async ({
  createDevice,
}) => {
  const device = await createDevice('Kite');
  await device.tap('Settings', 'Subscribe');
  await expect(device.getText('Subscribed')).toBeVisible();

  await device.launch({ billingResult: 'unavailable' });
  await device.tap('Settings');

  await expect(device.getText('Subscribed')).toBeVisible();
});

test('a build without a store has no trial, Paywall or Subscription section', async ({
  launchDevice,
  createDevice,
  advanceClock,
}) => {
  const [device, peer] = await Promise.all([
    launchDevice({ settings: { hasStore: false } }),
    createDevice('Wren'),
  ]);
  await expect(device.getControl('Get started')).toBeVisible();
  await expect(device.getText('Free for 7 days')).toBeHidden();
  await device.onboard('Kite');
  await device.pairWith(peer);
  await advanceClock(TRIAL_MS + DAY_MS);

  await device.send('On day 8');

  await expect(device.getStatusIcon('On day 8', 'Delivered')).toBeVisible();
  await device.tap('Back', 'Settings');
  await expect(device.getControl('Wipe identity')).toBeVisible();
  await expect(device.getText('Subscription')).toBeHidden();
});

test('First launch mentions the trial', async ({ launchDevice }) => {
  const device = await launchDevice();

  await expect(device.getText('Free for 7 days')).toBeVisible();
});

test("Chats warns in the trial's last day and leads to the price", async ({
  pair: { initiator },
  advanceClock,
}) => {
  await initiator.tap('Back');
  await advanceClock(5 * DAY_MS);
  await expect(initiator.getText(/^Your free trial ends/)).toBeHidden();

  await advanceClock(1.5 * DAY_MS);
  await expect(initiator.getText('Your free trial ends in 11 hours.')).toBeVisible();
  await initiator.tap('Subscribe');

  await expect(initiator.getText('$2.99 a month')).toBeVisible();
});

test('a lapsed subscriber is told that the subscription has ended', async ({
  pair: { initiator },
  advanceClock,
}) => {
  await initiator.tap('Back', 'Settings', 'Subscribe');
  await expect(initiator.getText('Subscribed')).toBeVisible();
  await advanceClock(31 * DAY_MS);
  await initiator.relaunchIntoChat('Wren');

  await initiator.getField('Message').fill('Hello again');
  await initiator.tap('Send');

  await expect(initiator.getText(/^Your subscription has ended/)).toBeVisible();
});
