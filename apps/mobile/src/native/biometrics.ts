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
import type { AuthenticationResult, BiometricAuthenticator } from '../platform';

/** On Android, the keychain's patch makes the key of a service with this suffix biometric-only. */
const service = 'app.mayfly.appLock.currentBiometrics';

/** Before Android 11, the device passcode also opens the keychain's keys. */
const MIN_ANDROID_API_LEVEL = 30;

function createOptions(prompt: string) {
  const accessControl = ACCESS_CONTROL.BIOMETRY_CURRENT_SET;
  return { service, accessControl, authenticationPrompt: { title: prompt } };
}

async function isAvailable(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return false;
  return (await getSupportedBiometryType()) !== null;
}

/** A change of enrolment invalidates the entry: iOS no longer finds it, and Android rejects. */
async function authenticate(prompt: string): Promise<AuthenticationResult> {
  try {
    return (await getGenericPassword(createOptions(prompt))) ? 'authenticated' : 'unavailable';
  } catch (error) {
    const { code } = error as { code?: ERROR_CODE };
    return code === ERROR_CODE.AUTH_INVALIDATED ? 'unavailable' : 'rejected';
  }
}

async function unenroll(): Promise<void> {
  await resetGenericPassword({ service });
}

async function enroll(prompt: string): Promise<AuthenticationResult> {
  if (!(await isAvailable())) return 'unavailable';
  try {
    await unenroll();
    await setGenericPassword('appLock', 'enabled', {
      ...createOptions(prompt),
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
  } catch {
    // Android prompts for this write, and the user can cancel.
    return 'rejected';
  }
  return authenticate(prompt);
}

export const biometrics: BiometricAuthenticator = { isAvailable, enroll, authenticate, unenroll };
