import '../../test/native/mocks/nativeModules';
import * as keychain from 'react-native-keychain';
import { authenticator } from './authenticator';
import { keyStore } from './keyStore';

const ENTRY = { username: 'appLock', password: 'enabled' };

describe('authenticator', () => {
  it('authenticates by reading an entry protected by biometrics or the passcode', async () => {
    keychain.getGenericPassword.mockResolvedValueOnce(ENTRY);

    expect(await authenticator.authenticate('unlock')).toBe('authenticated');
    expect(keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
      accessControl: 'BiometryAnyOrDevicePasscode',
      storage: 'KeystoreAESGCM',
    });
  });

  it('uses biometrics alone where the passcode cannot be requested', async () => {
    keychain.isPasscodeAuthAvailable.mockResolvedValueOnce(false);
    keychain.getSupportedBiometryType.mockResolvedValueOnce('Fingerprint');

    await authenticator.authenticate('unlock');

    expect(keychain.setGenericPassword.mock.lastCall[2].accessControl).toBe('BiometryAny');
  });

  it('is unavailable without biometrics or a passcode', async () => {
    keychain.isPasscodeAuthAvailable.mockResolvedValueOnce(false);

    expect(await authenticator.enroll('unlock')).toBe('unavailable');
  });

  it.each(['setGenericPassword', 'getGenericPassword'])(
    'rejects the user if the prompt of %s is cancelled',
    async (method) => {
      keychain[method].mockRejectedValueOnce({ code: 'E_AUTH_CANCELED' });

      expect(await authenticator.authenticate('unlock')).toBe('rejected');
    },
  );

  it('rejects the user if the entry is missing', async () => {
    expect(await authenticator.authenticate('unlock')).toBe('rejected');
  });

  it("never deletes the identity key's entry", async () => {
    await keyStore.readPrivateKey();
    const [identityEntry] = keychain.getGenericPassword.mock.lastCall;

    await authenticator.enroll('unlock');
    await authenticator.unenroll();

    expect(keychain.resetGenericPassword).toHaveBeenCalled();
    expect(keychain.resetGenericPassword).not.toHaveBeenCalledWith(identityEntry);
  });
});
