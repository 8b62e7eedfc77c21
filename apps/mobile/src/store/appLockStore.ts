import { createStore, type StoreApi } from 'zustand';
import type { AuthenticationResult } from '../platform';
import type { Services } from '../services';

export interface AppLockState {
  isLocked: boolean;
  /** Null when the app lock is off. */
  delayMs: number | null;
  setDelayMs: (delayMs: number | null) => Promise<AuthenticationResult>;
  unlock: () => Promise<AuthenticationResult>;
  /** Keeps a permission dialog or share sheet from counting as leaving the app. */
  runSystemPrompt: <Result>(prompt: () => Promise<Result>) => Promise<Result>;
}

export function createAppLockStore({ appLock, events }: Services): StoreApi<AppLockState> {
  const readLock = () => ({ isLocked: appLock.isLocked(), delayMs: appLock.getDelayMs() });
  const store = createStore<AppLockState>(() => ({
    ...readLock(),
    setDelayMs: (delayMs) => appLock.setDelayMs(delayMs),
    unlock: () => appLock.unlock(),
    runSystemPrompt: (prompt) => appLock.runSystemPrompt(prompt),
  }));
  events.on('lockChanged', () => store.setState(readLock()));
  return store;
}
