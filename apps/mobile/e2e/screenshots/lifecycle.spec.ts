import { expect, test } from '../harness/fixtures';
import { captureVariants } from './variants';

test('start-up', async ({ launchDevice }) => {
  const device = await launchDevice({ settings: { isKeyStoreSlow: true } });
  await expect(device.page.getByRole('progressbar', { name: 'Opening Mayfly' })).toBeVisible();
  await device.captureScreenshot('startup');
});

test('keystore failure at start-up', async ({ launchDevice }) => {
  const device = await launchDevice({ settings: { isKeyStoreFailing: true } });
  await expect(device.getText(/^Your keys are out of reach/)).toBeVisible();
  await device.captureScreenshot('startup-failure');
});

test('storage failure at start-up', async ({ createDevice }) => {
  const device = await createDevice();
  await device.launch({ failingSql: 'PRAGMA' });
  await expect(device.getText(/^Your chats didn’t open/)).toBeVisible();
  await device.captureScreenshot('startup-storage-failure');
});

test('wiping', async ({ createDevice }) => {
  const device = await createDevice();
  await device.configure({ isKeyStoreSlow: true });
  await device.tap('Settings', 'Wipe identity');
  await device.confirm('Wipe this identity?', 'Wipe identity');
  await expect(device.getText('Wiping this identity…')).toBeVisible();
  await device.captureScreenshot('wiping');
});

test('rendering error', async ({ createDevice }) => {
  const device = await createDevice();
  await device.configure({ camera: 'crashing' });
  await device.tap('Pair', 'Enter code');
  await expect(device.getText(/^Something went wrong/)).toBeVisible();
  await captureVariants(device, 'crash');
});

test('Chats load failure', async ({ createDevice }) => {
  const device = await createDevice();
  await device.launch({ failingSql: 'AS unreadCount' });
  await expect(device.getText('Your chats didn’t load')).toBeVisible();
  await device.captureScreenshot('chats-load-failure');
});

test('chat load failure', async ({ pair: { initiator } }) => {
  await initiator.relaunchIntoChat('Wren', { failingSql: 'AS quote_body' });
  await expect(initiator.getText('Couldn’t load this chat')).toBeVisible();
  await initiator.captureScreenshot('chat-load-failure');
});
