import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { decodeBase64, encodeBase64 } from '../model/encoding';
import type { KeyStore } from '../platform';

const IDENTITY_SERVICE = 'app.mayfly.identity';
/** Entries can be listed without being decrypted, so these names do not mention a wipe. */
const PURGES_SERVICE = 'app.mayfly.requests';
const SUCCESSOR_SERVICE = 'app.mayfly.settings';

async function readEntry(service: string): Promise<string | null> {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
}

async function writeEntry(service: string, username: string, value: string): Promise<void> {
  const result = await setGenericPassword(username, value, {
    service,
    // A wake reads the entry while the phone is locked, so it requires no authentication.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) throw new Error(`Keychain write failed: service=${service}`);
}

async function deleteEntry(service: string): Promise<void> {
  await resetGenericPassword({ service });
}

export const keyStore: KeyStore = {
  async readPrivateKey() {
    const value = await readEntry(IDENTITY_SERVICE);
    return value === null ? null : decodeBase64(value);
  },
  writePrivateKey: (privateKey) =>
    writeEntry(IDENTITY_SERVICE, 'privateKey', encodeBase64(privateKey)),
  deletePrivateKey: () => deleteEntry(IDENTITY_SERVICE),

  readPendingPurges: () => readEntry(PURGES_SERVICE),
  writePendingPurges: (json) => writeEntry(PURGES_SERVICE, 'requests', json),
  deletePendingPurges: () => deleteEntry(PURGES_SERVICE),

  readSuccessor: () => readEntry(SUCCESSOR_SERVICE),
  writeSuccessor: (json) => writeEntry(SUCCESSOR_SERVICE, 'settings', json),
  deleteSuccessor: () => deleteEntry(SUCCESSOR_SERVICE),
};
