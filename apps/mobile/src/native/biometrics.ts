import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { describeAuthenticationPrompt } from '../i18n/systemText';
import type { AuthenticationPurpose } from '../model/appLock';
import type { AuthenticationResult, BiometricAuthenticator } from '../platform';

/** On Android, the keychain's patch makes the key of a service with this suffix biometric-only. */
const service = 'app.mayfly.appLock.currentBiometrics';

/** Before Android 11, the device passcode also opens the keychain's keys. */
const MIN_ANDROID_API_LEVEL = 30;

function createOptions(purpose: AuthenticationPurpose) {
  const accessControl = ACCESS_CONTROL.BIOMETRY_CURRENT_SET;
  return { service, accessControl, authenticationPrompt: describeAuthenticationPrompt(purpose) };
}

async function isAvailable(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return false;
  return (await getSupportedBiometryType()) !== null;
}

/** A change of enrolment invalidates the entry: iOS no longer finds it, and Android rejects. */
async function authenticate(purpose: AuthenticationPurpose): Promise<AuthenticationResult> {
  try {
    return (await getGenericPassword(createOptions(purpose))) ? 'authenticated' : 'unavailable';
  } catch (error) {
    const { code } = error as { code?: ERROR_CODE };
    return code === ERROR_CODE.AUTH_INVALIDATED ? 'unavailable' : 'rejected';
  }
}

async function unenroll(): Promise<void> {
  await resetGenericPassword({ service });
}

async function enroll(purpose: AuthenticationPurpose): Promise<AuthenticationResult> {
  if (!(await isAvailable())) return 'unavailable';
  try {
    await unenroll();
    await setGenericPassword('appLock', 'enabled', {
      ...createOptions(purpose),
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
  } catch {
    // Android prompts for this write, and the user can cancel.
    return 'rejected';
  }
  return authenticate(purpose);
}

export const biometrics: BiometricAuthenticator = { isAvailable, enroll, authenticate, unenroll };
