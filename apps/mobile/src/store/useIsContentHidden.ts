import { useAppLockStore, useIsLocked } from './hooks';
import { useAppState } from './useAppState';

/**
 * True while the app is locked, or may be locked when it returns. Timers stop in the background,
 * so a delayed lock is decided only after the system has drawn the first frames of the return.
 */
export function useIsContentHidden(): boolean {
  const isLocked = useIsLocked();
  const isLockEnabled = useAppLockStore((state) => state.delayMs !== null);
  const isInBackground = useAppState() === 'background';
  return isLocked || (isLockEnabled && isInBackground);
}
