import { expectAccessible } from './harness/accessibility';
import { Device } from './harness/device';
import { enlargeText, SMALL_VIEWPORT } from './harness/display';
import { expect, test } from './harness/fixtures';
import { captureStableFrame } from './harness/screenshot';

/** The buttons that open each screen from Chats, and a text that it shows once it has loaded. */
const SCREENS = [
  { name: 'Chats', buttons: [], text: 'Read' },
  { name: 'Pair', buttons: ['Pair'], text: 'With nickname' },
  { name: 'Enter code', buttons: ['Pair', 'Enter code'], text: 'Or type the code' },
  { name: 'Chat', buttons: ['Anonymous'], text: 'Incoming' },
  { name: 'The chat menu', buttons: ['Anonymous', 'Chat menu'], text: 'Disappearing timer' },
  {
    name: 'Contact details',
    buttons: ['Anonymous', 'Chat menu', 'Safety fingerprint'],
    text: 'Contact details',
  },
  { name: 'Settings', buttons: ['Settings'], text: 'Wipe identity' },
  { name: 'The relay report', buttons: ['Settings', 'What the relay holds'], text: 'Push tokens' },
];

/** Checks the current screen once it shows `expectedText` and its entrance animation has ended. */
async function checkScreen(device: Device, expectedText: string): Promise<void> {
  await device.getText(expectedText).waitFor();
  await captureStableFrame(device.page);
  await expectAccessible(device.page, `the screen with "${expectedText}"`);
}

test('First launch has no serious violation', async ({ launchDevice }) => {
  await checkScreen(await launchDevice(), 'Nothing is registered');
});

test('Chats without a contact has no serious violation', async ({ createDevice }) => {
  await checkScreen(await createDevice(), 'No connections yet');
});

test('Show code has no serious violation', async ({ createDevice }) => {
  const device = await createDevice();
  await device.createCode();

  await checkScreen(device, 'Your pairing code');
});

test('Paired has no serious violation', async ({ createDevice }) => {
  const [initiator, joiner] = await Promise.all([createDevice('Kite'), createDevice('Wren')]);
  await joiner.enterCode(await initiator.createCode());

  await checkScreen(joiner, 'Open chat');
});

test.describe('with an anonymous contact', () => {
  // Pairing is slow and no test changes stored data, so they share one device in one worker.
  test.describe.configure({ mode: 'default' });
  let device: Device;

  test.beforeAll(async ({ browser, relayUrl }) => {
    device = new Device(await browser.newPage(), relayUrl);
    const peer = new Device(await browser.newPage(), relayUrl);
    await Promise.all([device.launch(), peer.launch()]);
    await Promise.all([device.onboard('Kite'), peer.onboard()]);
    await device.pairWith(peer);
    await Promise.all([device.setTimer('1 hour'), peer.setTimer('1 hour')]);
    await peer.sendUntilRead('Incoming', device);
    await device.sendUntilRead('Outgoing', peer);
    await peer.page.close();
  });
  test.beforeEach(() => device.launch({ isScreenReaderEnabled: true }));
  test.afterAll(() => device.page.close());

  for (const { name, buttons, text } of SCREENS) {
    test(`${name} has no serious violation`, async () => {
      await device.tap(...buttons);

      await checkScreen(device, text);
    });
  }

  test('a sheet moves the focus to its title', async () => {
    await device.tap('Settings', 'Language');

    await expect(device.getSheet('Language').getByRole('heading')).toBeFocused();
  });

  test('a sheet without a title moves the focus to its label', async () => {
    await device.openChat('Anonymous');
    await device.longPress('Outgoing');

    await expect(device.page.getByRole('heading', { name: 'Message actions' })).toBeFocused();
  });

  test.describe('at 200% text on a small phone', () => {
    const SUFFIX_PATTERN = /^[0-9a-f]{4}$/;

    test.beforeEach(() => device.page.setViewportSize(SMALL_VIEWPORT));

    test('the Chats row shows the whole suffix of the name', async () => {
      await device.getText(SUFFIX_PATTERN).waitFor();
      await enlargeText(device);

      await expect(device.getText(SUFFIX_PATTERN)).toBeInViewport({ ratio: 1 });
    });

    test('the app bar shows the whole suffix of the name', async () => {
      await device.openChat('Anonymous');
      await enlargeText(device);

      await expect(device.getText(SUFFIX_PATTERN)).toBeInViewport({ ratio: 1 });
    });
  });
});
