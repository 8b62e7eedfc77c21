import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BillingFailure } from '../src/model/subscription';
import type { AppState, AuthenticationResult, PermissionName } from '../src/platform';

/** The conditions that the stand-ins simulate. The dashboard and the tests change them. */
export interface DeviceSettings {
  isOnline: boolean;
  appState: AppState;
  /** iOS has no foreground service. Read when the app starts. */
  operatingSystem: 'android' | 'ios';
  /** A publisher has connected a push service. Read when the app starts. */
  hasPushService: boolean;
  /** A publisher has connected `Billing`. Read when the app starts. */
  hasStore: boolean;
  arePeriodicWakesAllowed: boolean;
  isBatteryOptimized: boolean;
  /** `slow` blocks each request until this setting changes. */
  billingResult: 'success' | 'slow' | BillingFailure;
  /** The store account owns a subscription that this phone has not restored yet. */
  hasEarlierPurchase: boolean;
  authenticationResult: AuthenticationResult;
  /** A fingerprint or face has been added since the app lock enrolled. */
  hasEnrolmentChanged: boolean;
  deniedPermissions: (PermissionName | 'library')[];
  /** `simulated` sees only `cameraImageUrl`. `crashing` throws when the scanner renders. */
  camera: 'simulated' | 'webcam' | 'broken' | 'crashing';
  /** The image that the simulated camera captures. */
  cameraImageUrl: string | null;
  /** A link that another app opens. Each new object counts as one opening. */
  openedLink: { url: string } | null;
  isKeyStoreFailing: boolean;
  /** Blocks each keystore call until this setting changes. */
  isKeyStoreSlow: boolean;
  /** Every SQL statement that contains this text fails. */
  failingSql: string | null;
  /** Blocks every SQL statement that contains this text until this setting changes. */
  slowSql: string | null;
  /** Fails the writes of the database, the preferences and the files. */
  isDiskFull: boolean;
  isScreenReaderEnabled: boolean;
  /** A BCP 47 tag with a region. */
  phoneLanguageTag: string;
  uses24HourClock: boolean;
}

export interface DeviceState extends DeviceSettings {
  subscription: { productId: string; expiresAt: number } | null;
  /** The text of the notification that is showing. */
  notification: string | null;
  /** The foreground service's notification, or null while the service is stopped. */
  ongoingNotification: string | null;
  diskReserve: 'none' | 'allocated' | 'released';
  /** The last request that the app made to the operating system. */
  systemEvent: {
    kind: 'copy' | 'share' | 'openFile' | 'openUrl' | 'settings';
    text: string;
  } | null;
}

export type DeviceStore = StoreApi<DeviceState>;

/** Each phone exposes this as `window.deviceControls`. */
export interface DeviceControls {
  store: DeviceStore;
  /** Adopts the relay's clock offset and fires the timers that became due. */
  setClockOffset(offsetMs: number): void;
  /** Resolves when the app has handled the wake. */
  fireWake(): Promise<void>;
}

declare global {
  interface Window {
    deviceControls?: DeviceControls;
  }
}

/** These reset at each start of the app. */
const TRANSIENT_STATE = {
  appState: 'active',
  cameraImageUrl: null,
  openedLink: null,
  ongoingNotification: null,
  systemEvent: null,
} as const;

const INITIAL_STATE: DeviceState = {
  ...TRANSIENT_STATE,
  isOnline: true,
  operatingSystem: 'android',
  hasPushService: false,
  hasStore: true,
  arePeriodicWakesAllowed: true,
  isBatteryOptimized: true,
  billingResult: 'success',
  hasEarlierPurchase: false,
  authenticationResult: 'authenticated',
  hasEnrolmentChanged: false,
  deniedPermissions: [],
  camera: 'simulated',
  isKeyStoreFailing: false,
  isKeyStoreSlow: false,
  failingSql: null,
  slowSql: null,
  isDiskFull: false,
  isScreenReaderEnabled: false,
  phoneLanguageTag: 'en-GB',
  uses24HourClock: true,
  subscription: null,
  notification: null,
  diskReserve: 'none',
};

export function createDeviceStore(deviceName: string): DeviceStore {
  return createStore<DeviceState>()(
    persist(() => INITIAL_STATE, {
      name: `mayfly-${deviceName}-state`,
      partialize: (state) => ({ ...state, ...TRANSIENT_STATE }),
    }),
  );
}

/** Calls `listener` when the value of `key` changes, and returns a function that unsubscribes. */
export function subscribeToKey<Key extends keyof DeviceState>(
  store: DeviceStore,
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): () => void {
  return store.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}

export function waitForChange(store: DeviceStore, key: keyof DeviceState): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToKey(store, key, () => {
      unsubscribe();
      resolve();
    });
  });
}
