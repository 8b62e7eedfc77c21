import { WAKE_INTERVAL_MS } from '../src/model/delivery';
import { expect, test, type Device } from './harness/fixtures';

const SHEET = 'New messages';

/** Restarts the app without a push service, and chooses `mode` in Settings. */
async function chooseMode(device: Device, mode: string): Promise<void> {
  await device.launch({ hasPushService: false });
  await device.tap('Settings', 'New messages', mode);
  await device.confirm(SHEET, 'Done');
  await expect(device.getControl(`New messages ${mode}`)).toBeVisible();
}

async function expectNotification(device: Device): Promise<void> {
  await expect.poll(async () => (await device.getState()).notification).toBe('New message');
}

test('the app asks about new messages after the first pairing only', async ({ createDevice }) => {
  const [device, peer] = await Promise.all([createDevice('Kite'), createDevice('Wren')]);
  await peer.enterCode(await device.createCode());
  await device.tap('Open chat', 'Only when open');
  await device.confirm(SHEET, 'Done');

  await device.launch();
  await (await createDevice('Lark')).enterCode(await device.createCode());
  await device.tap('Open chat');

  await expect(device.getField('Message')).toBeVisible();
  await expect(device.getSheet(SHEET)).toBeHidden();
});

test('Chats offers the delivery sheet if the app was killed before showing it', async ({
  createDevice,
}) => {
  const [device, peer] = await Promise.all([createDevice('Kite'), createDevice('Wren')]);
  await peer.enterCode(await device.createCode());
  await expect(device.getControl('Open chat')).toBeVisible();
  await device.launch();

  await device.tap('Set up');
  await device.confirm(SHEET, 'Done');

  await expect(device.getControl('Set up')).toBeHidden();
});

test('Periodically: the next wake delivers the message and shows only "New message"', async ({
  pair: { initiator, joiner },
  advanceClock,
}) => {
  await joiner.launch({ appState: 'background', hasPushService: false });
  await initiator.send('Private words');
  await expect(initiator.getStatusIcon('Private words', 'Sent')).toBeVisible();

  await advanceClock(WAKE_INTERVAL_MS);

  await expectNotification(joiner);
  await expect(initiator.getStatusIcon('Private words', 'Delivered')).toBeVisible();
});

test('Instantly: a message arrives without a wake', async ({ pair: { initiator, joiner } }) => {
  await chooseMode(joiner, 'Instantly');
  await joiner.configure({ appState: 'background' });

  await initiator.send('Private words');

  await expectNotification(joiner);
  expect((await joiner.getState()).ongoingNotification).toBe('Ready for messages');
});

test('Only when open: a wake fetches nothing', async ({ pair: { initiator, joiner } }) => {
  await chooseMode(joiner, 'Only when open');
  await joiner.launch({ appState: 'background' });
  await initiator.send('Private words');
  await expect(initiator.getStatusIcon('Private words', 'Sent')).toBeVisible();

  await joiner.page.evaluate(() => window.deviceControls!.fireWake());

  expect((await joiner.getState()).notification).toBeNull();
  await expect(initiator.getStatusIcon('Private words', 'Sent')).toBeVisible();
});

test("a publisher's push service wakes the phone at once", async ({
  pair: { initiator, joiner },
}) => {
  await joiner.configure({ appState: 'background' });

  await initiator.send('Private words');

  await expectNotification(joiner);
});

test('Settings shows denied notifications until they are allowed', async ({ pair: { joiner } }) => {
  await joiner.configure({ deniedPermissions: ['notifications'] });
  await joiner.tap('Back', 'Settings', 'Turn on');
  await expect.poll(async () => (await joiner.getState()).systemEvent?.kind).toBe('settings');

  await joiner.configure({ appState: 'background', deniedPermissions: [] });
  await joiner.configure({ appState: 'active' });

  await expect(joiner.getText(/^Notifications are off/)).toBeHidden();
});

test('Instantly leads to the battery exemption', async ({ createDevice }) => {
  const device = await createDevice('Kite');

  await device.tap('Settings', 'New messages', 'Instantly', 'Open list');

  await expect
    .poll(async () => (await device.getState()).systemEvent?.text)
    .toBe('Battery optimization');
});

test('iOS offers no Instantly, and says who chooses the time', async ({ createDevice }) => {
  const device = await createDevice('Kite', { settings: { operatingSystem: 'ios' } });

  await device.tap('Settings', 'New messages');

  await expect(device.getText(/^iOS chooses when/)).toBeVisible();
  await expect(device.getControl('Instantly')).toBeHidden();
});
