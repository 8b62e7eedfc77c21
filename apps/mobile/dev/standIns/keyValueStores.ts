import { createStore, del, get, set } from 'idb-keyval';
import type { KeyStore, PreferenceStore } from '../../src/platform';
import { waitForChange, type DeviceStore } from '../deviceState';

const PRIVATE_KEY_ENTRY = 'privateKey';

export function createKeyStore(deviceName: string, store: DeviceStore): KeyStore {
  const entries = createStore(`mayfly-${deviceName}-keystore`, 'entries');

  function assertAvailable(): void {
    if (store.getState().isKeyStoreFailing) {
      throw new Error('Keystore access failed: isKeyStoreFailing=true');
    }
  }

  return {
    async readPrivateKey() {
      if (store.getState().isKeyStoreSlow) {
        await waitForChange(store, 'isKeyStoreSlow');
      }
      assertAvailable();
      return (await get<Uint8Array>(PRIVATE_KEY_ENTRY, entries)) ?? null;
    },
    async writePrivateKey(privateKey) {
      assertAvailable();
      await set(PRIVATE_KEY_ENTRY, privateKey, entries);
    },
    async deletePrivateKey() {
      assertAvailable();
      await del(PRIVATE_KEY_ENTRY, entries);
    },
  };
}

export function createPreferenceStore(deviceName: string): PreferenceStore {
  const entries = createStore(`mayfly-${deviceName}-preferences`, 'entries');
  return {
    getItem: async (key) => (await get<string>(key, entries)) ?? null,
    setItem: (key, value) => set(key, value, entries),
    removeItem: (key) => del(key, entries),
  };
}
