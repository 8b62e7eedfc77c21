import { createStore, type StoreApi } from 'zustand';
import type { LockMethod, PasscodeStatus } from '../model/appLock';
import type { Services } from '../services';

type AppLockActions = Omit<
  Services['appLock'],
  'isLocked' | 'getMethod' | 'getDelayMs' | 'getPasscodeStatus'
>;

export interface AppLockState extends AppLockActions {
  isLocked: boolean;
  method: LockMethod;
  /** Null when the app lock is off. */
  delayMs: number | null;
  /** Null unless `method` is `passcode`. */
  passcodeStatus: PasscodeStatus | null;
}

export function createAppLockStore({ appLock, events }: Services): StoreApi<AppLockState> {
  const { isLocked, getMethod, getDelayMs, getPasscodeStatus, ...actions } = appLock;
  const readLock = () => ({
    isLocked: isLocked(),
    method: getMethod(),
    delayMs: getDelayMs(),
    passcodeStatus: getPasscodeStatus(),
  });
  const store = createStore<AppLockState>(() => ({ ...actions, ...readLock() }));
  events.on('lockChanged', () => store.setState(readLock()));
  return store;
}
