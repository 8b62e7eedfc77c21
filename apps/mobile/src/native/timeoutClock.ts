import type { Clock } from '../platform';

/** React Native installs this global, but its types omit it. */
declare const performance: { now(): number };

/** A clock on `setTimeout`. It imports no native module, so Node can use it too. */
export const timeoutClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  schedule(delayMs, callback) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
