import './mocks/nativeModules';
import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { getLocales } from 'react-native-localize';
import Share from 'react-native-share';
import { createNativePlatform } from '../../src/native';
import { createAppStore } from '../../src/store/appStore';
import { createTestEnvironment } from '../createTestEnvironment';

jest.mock('../../src/native/relayUrl');

/** An Android phone whose notifications, prompts and locale go through the native adapters. */
async function createPhone() {
  Platform.OS = 'android';
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  const { authenticator, background, biometrics, localization, notifier, sharing } =
    createNativePlatform();
  const environment = createTestEnvironment();
  const phone = await environment.createDevice();
  Object.assign(phone.platform, {
    authenticator,
    background,
    biometrics,
    localization,
    notifier,
    sharing,
  });
  await phone.restart();
  createAppStore(phone.runtime, phone.platform);

  async function chooseSpanish() {
    await phone.runtime.setLanguageChoice('es');
    await environment.waitUntilIdle();
  }
  return { environment, phone, chooseSpanish };
}

const getNotificationTitle = () => notifee.displayNotification.mock.lastCall[0].title;

describe('a change of language', () => {
  it('updates the ongoing notification', async () => {
    const { phone, chooseSpanish } = await createPhone();
    await phone.services.delivery.chooseMode('instant');

    await chooseSpanish();

    expect(getNotificationTitle()).toBe('En espera de mensajes');
  });

  it('renames a channel that exists, and creates no other', async () => {
    const { chooseSpanish } = await createPhone();
    notifee.getChannel.mockImplementation(async (id) => (id === 'messages' ? { id } : null));

    await chooseSpanish();

    expect(notifee.createChannel.mock.calls).toEqual([
      [expect.objectContaining({ id: 'messages', name: 'Mensajes' })],
    ]);
  });

  it('on the phone applies at the next wake, without the app being opened', async () => {
    const { environment, phone } = await createPhone();
    await phone.services.delivery.chooseMode('instant');
    phone.platform.appState.setState('background');
    getLocales.mockReturnValue([{ languageCode: 'es' }]);

    await phone.platform.push.fireWake();
    await environment.waitUntilIdle();

    expect(getNotificationTitle()).toBe('En espera de mensajes');
  });

  it.each(['authenticator', 'biometrics'])('applies to the prompt of the %s', async (name) => {
    const { phone, chooseSpanish } = await createPhone();
    await chooseSpanish();

    await phone.platform[name].authenticate('unlock');

    expect(getGenericPassword.mock.lastCall[0].authenticationPrompt).toEqual({
      title: 'Desbloquear Mayfly',
      cancel: 'Cancelar',
    });
  });

  it("applies to the share sheet's title, and adds nothing to the shared text", async () => {
    const { phone, chooseSpanish } = await createPhone();
    await chooseSpanish();

    await phone.platform.sharing.shareText('code');

    expect(Share.open).toHaveBeenCalledWith({
      title: 'Compartir',
      message: 'code',
      failOnCancel: false,
    });
  });
});
