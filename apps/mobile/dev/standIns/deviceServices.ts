import { argon2idAsync } from '@noble/hashes/argon2.js';
import type { Platform } from '../../src/platform';
import { subscribeToKey, type DeviceStore } from '../deviceState';
import type { IndexedDbFileSystem } from './indexedDbFileSystem';
import { createLocalization } from './localization';

type DeviceServices = Pick<
  Platform,
  | 'network'
  | 'appState'
  | 'permissions'
  | 'authenticator'
  | 'biometrics'
  | 'passwordHasher'
  | 'screenWakeLock'
  | 'clipboard'
  | 'sharing'
  | 'links'
  | 'haptics'
  | 'screenReader'
  | 'localization'
>;

export function createDeviceServices(
  store: DeviceStore,
  files: IndexedDbFileSystem,
): DeviceServices {
  return {
    network: {
      isConnected: () => store.getState().isOnline,
      onChange: (listener) => subscribeToKey(store, 'isOnline', listener),
    },

    appState: {
      getState: () => store.getState().appState,
      onChange: (listener) => subscribeToKey(store, 'appState', listener),
    },

    permissions: {
      request: async (name) => !store.getState().deniedPermissions.includes(name),
      async openSystemSettings() {
        store.setState({ systemEvent: { kind: 'settings', text: 'Mayfly' } });
      },
    },

    authenticator: {
      enroll: async () => store.getState().authenticationResult,
      authenticate: async () => store.getState().authenticationResult,
      unenroll: async () => {},
    },

    biometrics: {
      isAvailable: async () => store.getState().authenticationResult !== 'unavailable',
      async enroll() {
        store.setState({ hasEnrolmentChanged: false });
        return store.getState().authenticationResult;
      },
      async authenticate() {
        const { authenticationResult, hasEnrolmentChanged } = store.getState();
        return hasEnrolmentChanged ? 'unavailable' : authenticationResult;
      },
      unenroll: async () => {},
    },

    passwordHasher: {
      computeArgon2id: ({ password, salt, memoryKib, passCount, hashBytes }) =>
        argon2idAsync(password, salt, { m: memoryKib, t: passCount, p: 1, dkLen: hashBytes }),
    },

    // The preview keeps running when the screen turns off.
    screenWakeLock: { holdDuring: (work) => work() },

    clipboard: {
      async writeText(text) {
        await navigator.clipboard.writeText(text);
        store.setState({ systemEvent: { kind: 'copy', text } });
      },
    },

    sharing: {
      async shareText(text) {
        store.setState({ systemEvent: { kind: 'share', text } });
      },
      async openFile({ path }) {
        const fileName = path.slice(path.lastIndexOf('/') + 1);
        const link = document.createElement('a');
        link.href = await files.getFileUri(path);
        link.download = fileName;
        link.click();
        store.setState({ systemEvent: { kind: 'openFile', text: fileName } });
      },
      async openUrl(url) {
        window.open(url, '_blank', 'noreferrer');
        store.setState({ systemEvent: { kind: 'openUrl', text: url } });
      },
    },

    links: {
      getLaunchUrl: async () => store.getState().openedLink?.url ?? null,
      onOpen: (listener) =>
        subscribeToKey(store, 'openedLink', (link) => link && listener(link.url)),
    },

    // A desktop has no haptic engine.
    haptics: { play: () => {} },

    screenReader: {
      isEnabled: async () => store.getState().isScreenReaderEnabled,
      moveFocus(view) {
        if (!store.getState().isScreenReaderEnabled) return;
        const element = view as unknown as HTMLElement;
        if (!element.hasAttribute('tabindex')) element.tabIndex = -1;
        element.focus({ preventScroll: true });
      },
    },

    localization: createLocalization(store),
  };
}
