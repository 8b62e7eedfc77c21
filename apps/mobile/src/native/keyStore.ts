import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { decodeBase64, encodeBase64 } from '../model/encoding';
import type { KeyStore } from '../platform';

const service = 'app.mayfly.identity';

export const keyStore: KeyStore = {
  async readPrivateKey() {
    const entry = await getGenericPassword({ service });
    return entry ? decodeBase64(entry.password) : null;
  },

  async writePrivateKey(privateKey) {
    const result = await setGenericPassword('privateKey', encodeBase64(privateKey), {
      service,
      // A wake reads the key while the phone is locked, so it requires no authentication.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`Keychain write failed: service=${service}`);
  },

  async deletePrivateKey() {
    await resetGenericPassword({ service });
  },
};
