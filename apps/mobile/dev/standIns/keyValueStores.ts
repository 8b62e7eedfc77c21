import { createStore, del, get, set } from 'idb-keyval';
import { decodeUtf8, encodeUtf8 } from '../../src/model/encoding';
import type { KeyStore, PreferenceStore } from '../../src/platform';
import { waitForChange, type DeviceStore } from '../deviceState';
import { assertFreeSpace } from './disk';

const PRIVATE_KEY_ENTRY = 'privateKey';
const PURGES_ENTRY = 'requests';
const SUCCESSOR_ENTRY = 'settings';

/** As on a phone, an entry is encrypted with a key that cannot be exported. */
interface EncryptedEntry {
  key: CryptoKey;
  algorithm: AesGcmParams;
  ciphertext: ArrayBuffer;
}

async function encryptText(text: string): Promise<EncryptedEntry> {
  const algorithm = {
    name: 'AES-GCM',
    length: 256,
    iv: crypto.getRandomValues(new Uint8Array(12)),
  };
  const key = await crypto.subtle.generateKey(algorithm, false, ['encrypt', 'decrypt']);
  const plaintext = Uint8Array.from(encodeUtf8(text));
  return { key, algorithm, ciphertext: await crypto.subtle.encrypt(algorithm, key, plaintext) };
}

async function decryptText({ key, algorithm, ciphertext }: EncryptedEntry): Promise<string> {
  return decodeUtf8(new Uint8Array(await crypto.subtle.decrypt(algorithm, key, ciphertext)));
}

export function createKeyStore(deviceName: string, store: DeviceStore): KeyStore {
  const entries = createStore(`mayfly-${deviceName}-keystore`, 'entries');

  async function accessEntries<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (store.getState().isKeyStoreSlow) await waitForChange(store, 'isKeyStoreSlow');
    if (store.getState().isKeyStoreFailing) {
      throw new Error('Keystore access failed: isKeyStoreFailing=true');
    }
    return operation();
  }

  const readText = (name: string) =>
    accessEntries(async () => {
      const entry = await get<EncryptedEntry>(name, entries);
      return entry ? decryptText(entry) : null;
    });
  const writeText = (name: string, text: string) =>
    accessEntries(async () => set(name, await encryptText(text), entries));
  const deleteEntry = (name: string) => accessEntries(() => del(name, entries));

  return {
    readPrivateKey: () =>
      accessEntries(async () => (await get<Uint8Array>(PRIVATE_KEY_ENTRY, entries)) ?? null),
    writePrivateKey: (privateKey) =>
      accessEntries(() => set(PRIVATE_KEY_ENTRY, privateKey, entries)),
    deletePrivateKey: () => deleteEntry(PRIVATE_KEY_ENTRY),

    readPendingPurges: () => readText(PURGES_ENTRY),
    writePendingPurges: (json) => writeText(PURGES_ENTRY, json),
    deletePendingPurges: () => deleteEntry(PURGES_ENTRY),

    readSuccessor: () => readText(SUCCESSOR_ENTRY),
    writeSuccessor: (json) => writeText(SUCCESSOR_ENTRY, json),
    deleteSuccessor: () => deleteEntry(SUCCESSOR_ENTRY),
  };
}

export function createPreferenceStore(deviceName: string, store: DeviceStore): PreferenceStore {
  const entries = createStore(`mayfly-${deviceName}-preferences`, 'entries');
  return {
    getItem: async (key) => (await get<string>(key, entries)) ?? null,
    async setItem(key, value) {
      assertFreeSpace(store);
      await set(key, value, entries);
    },
    async removeItem(key) {
      assertFreeSpace(store);
      await del(key, entries);
    },
  };
}
