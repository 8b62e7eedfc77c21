import { expectAccessible } from './harness/accessibility';
import { test, type Device } from './harness/fixtures';
import { captureStableFrame } from './harness/screenshot';

/** Checks the current screen once it shows `expectedText` and its entrance animation has ended. */
async function checkScreen(device: Device, expectedText: string | RegExp): Promise<void> {
  await device.getText(expectedText).waitFor();
  await captureStableFrame(device.page);
  await expectAccessible(device.page, `the screen with "${expectedText}"`);
}

test('onboarding and pairing have no serious accessibility violation', async ({
  launchDevice,
  createDevice,
}) => {
  const [initiator, joiner] = await Promise.all([launchDevice(), createDevice('Wren')]);
  await checkScreen(initiator, 'Nothing is registered');
  await initiator.onboard('Kite');
  await checkScreen(initiator, 'No connections yet');
  const code = await initiator.createCode();
  await checkScreen(initiator, 'Your pairing code');

  await joiner.tap('Pair');
  await checkScreen(joiner, 'With nickname');
  await joiner.tap('Enter code');
  await joiner.getField('Pairing code').fill(code);
  await checkScreen(joiner, 'Type the code');
  await joiner.tap('Join');
  await checkScreen(joiner, 'Open chat');
});

test('the chat, its sheets and Settings have no serious accessibility violation', async ({
  pair: { initiator, joiner },
}) => {
  await Promise.all([initiator.setTimer('1 hour'), joiner.setTimer('1 hour')]);
  await initiator.sendUntilRead('Outgoing', joiner);
  await joiner.sendUntilRead('Incoming', initiator);
  await checkScreen(initiator, 'Incoming');
  await initiator.tap('Chat menu');
  await checkScreen(initiator, 'Disappearing timer');
  await initiator.tap('Safety fingerprint');
  await checkScreen(initiator, 'Contact details');

  await joiner.tap('Back');
  await checkScreen(joiner, 'Read');
  await joiner.tap('Settings');
  await checkScreen(joiner, 'Wipe identity');
  await joiner.tap('What the relay holds');
  await checkScreen(joiner, 'Push tokens');
});
