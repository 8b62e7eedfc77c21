import type { Clock } from '../platform';
import androidTimer from './specs/NativeTimerAndroid';

/** React Native installs this global, but its types omit it. */
declare const performance: { now(): number };

let nextTimerId = 0;

/** On Android, React Native pauses `setTimeout` while no activity is in the foreground. */
function schedule(delayMs: number, callback: () => void): () => void {
  if (androidTimer === null) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  }
  const timerId = nextTimerId++;
  let isCancelled = false;
  // `cancel` is asynchronous, so a callback can already be on its way.
  androidTimer.schedule(timerId, delayMs, () => {
    if (!isCancelled) callback();
  });
  return () => {
    isCancelled = true;
    androidTimer?.cancel(timerId);
  };
}

export const clock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  schedule,
};
