import { expect, test, type Device } from '../harness/fixtures';

const PHONE_SETTINGS = {
  es: { phoneLanguageTag: 'es-MX', uses24HourClock: false },
  ru: { phoneLanguageTag: 'ru-RU', uses24HourClock: true },
  ar: { phoneLanguageTag: 'ar-EG', uses24HourClock: false },
};

/** Returns to English, which the selectors of `Device` need. */
async function captureTranslations(device: Device, name: string): Promise<void> {
  const { phoneLanguageTag, uses24HourClock } = await device.getState();
  for (const [language, settings] of Object.entries(PHONE_SETTINGS)) {
    await device.configure(settings);
    await device.captureScreenshot(`${language}-${name}`);
  }
  await device.configure({ phoneLanguageTag, uses24HourClock });
}

test('onboarding and pairing in each language', async ({ launchDevice }) => {
  const device = await launchDevice();
  await expect(device.getControl('Get started')).toBeVisible();
  await captureTranslations(device, 'first-launch');

  await device.onboard('Kite');
  await device.tap('Pair');
  await captureTranslations(device, 'pair');

  await device.tap('Create code');
  await expect(device.getTestId('pairing-code')).toBeVisible();
  await captureTranslations(device, 'show-code');
});

test('chatting and settings in each language', async ({ pair: { initiator, joiner } }) => {
  await Promise.all([initiator.setTimer('1 day'), joiner.setTimer('1 hour')]);
  await joiner.sendUntilRead('¿Sigues en la estación?', initiator);
  await initiator.sendUntilRead('Да, жду у третьей платформы.', joiner);
  await joiner.sendUntilRead('سأصل خلال عشر دقائق.', initiator);
  await initiator.sendUntilRead('See you there.', joiner);
  await captureTranslations(initiator, 'chat');

  await initiator.tap('Chat menu', 'Safety fingerprint');
  await expect(initiator.getText('Contact details')).toBeVisible();
  await captureTranslations(initiator, 'contact-details');

  await initiator.tap('Back', 'Back');
  await joiner.send('Hello?');
  await expect(initiator.getText('1 new message')).toBeVisible();
  await captureTranslations(initiator, 'chats');

  await initiator.tap('Settings');
  await captureTranslations(initiator, 'settings');
});
