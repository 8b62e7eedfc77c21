import { createStore, type StoreApi } from 'zustand';
import type { AuthenticationResult } from '../platform';
import type { Services } from '../services';

export interface AppLockState {
  isLocked: boolean;
  /** Null when the app lock is off. */
  delayMs: number | null;
  setDelayMs: (delayMs: number | null) => Promise<AuthenticationResult>;
  unlock: () => Promise<AuthenticationResult>;
}

export function createAppLockStore({ appLock, events }: Services): StoreApi<AppLockState> {
  const readLock = () => ({ isLocked: appLock.isLocked(), delayMs: appLock.getDelayMs() });
  const store = createStore<AppLockState>(() => ({
    ...readLock(),
    setDelayMs: (delayMs) => appLock.setDelayMs(delayMs),
    unlock: () => appLock.unlock(),
  }));
  events.on('lockChanged', () => store.setState(readLock()));
  return store;
}
