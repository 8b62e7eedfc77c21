import '../../test/native/mocks/nativeModules';
import * as keychain from 'react-native-keychain';
import { biometrics } from './biometrics';

describe('biometrics', () => {
  it('binds its entry to the current enrolment, without the device passcode', async () => {
    keychain.getSupportedBiometryType.mockResolvedValueOnce('FaceID');

    await biometrics.enroll('unlock');

    expect(keychain.setGenericPassword.mock.lastCall[2].accessControl).toBe('BiometryCurrentSet');
  });

  it('authenticates without replacing the entry', async () => {
    keychain.setGenericPassword.mockClear();
    keychain.getGenericPassword.mockResolvedValueOnce({ password: 'enabled' });

    expect(await biometrics.authenticate('unlock')).toBe('authenticated');
    expect(keychain.setGenericPassword).not.toHaveBeenCalled();
  });

  it('is unavailable if the entry is missing', async () => {
    expect(await biometrics.authenticate('unlock')).toBe('unavailable');
  });

  it.each([
    ['E_AUTH_INVALIDATED', 'unavailable'],
    ['E_AUTH_CANCELED', 'rejected'],
  ])('reports %s as %s', async (code, expectedResult) => {
    keychain.getGenericPassword.mockRejectedValueOnce({ code });

    expect(await biometrics.authenticate('unlock')).toBe(expectedResult);
  });
});
