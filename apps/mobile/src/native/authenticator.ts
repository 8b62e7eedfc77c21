import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { describeAuthenticationPrompt } from '../i18n/systemText';
import type { AuthenticationPurpose } from '../model/appLock';
import type { AuthenticationResult, DeviceAuthenticator } from '../platform';

const service = 'app.mayfly.appLock';

async function selectAccessControl(): Promise<ACCESS_CONTROL | null> {
  if (await isPasscodeAuthAvailable()) return ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
  // Before Android 11, the keychain cannot prompt for the passcode.
  if (await getSupportedBiometryType()) return ACCESS_CONTROL.BIOMETRY_ANY;
  return null;
}

/**
 * Reads a protected entry, which makes the system prompt. The entry holds no secret and is created
 * again each time: the system invalidates it when the passcode is removed, and a stale entry would
 * lock the user out permanently.
 */
async function authenticate(purpose: AuthenticationPurpose): Promise<AuthenticationResult> {
  try {
    const accessControl = await selectAccessControl();
    if (accessControl === null) return 'unavailable';

    const options = {
      service,
      accessControl,
      authenticationPrompt: describeAuthenticationPrompt(purpose),
    };
    await resetGenericPassword({ service });
    // Android prompts for this write and accepts the result for the read; iOS prompts for the read.
    await setGenericPassword('appLock', 'enabled', {
      ...options,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
    return (await getGenericPassword(options)) ? 'authenticated' : 'rejected';
  } catch {
    // A cancelled prompt, a lockout and a keystore failure all keep the app locked.
    return 'rejected';
  }
}

export const authenticator: DeviceAuthenticator = {
  enroll: authenticate,
  authenticate,
  async unenroll() {
    await resetGenericPassword({ service });
  },
};
