import type { Clock } from '../platform';
import androidTimer, { type Spec as NativeTimer } from './specs/NativeTimerAndroid';
import { timeoutClock } from './timeoutClock';

function createNativeTimerClock(nativeTimer: NativeTimer): Clock {
  let nextTimerId = 0;
  return {
    ...timeoutClock,
    schedule(delayMs, callback) {
      const timerId = nextTimerId++;
      let isCancelled = false;
      // `cancel` is asynchronous, so the callback can still arrive after it.
      nativeTimer.schedule(timerId, delayMs, () => {
        if (!isCancelled) callback();
      });
      return () => {
        isCancelled = true;
        nativeTimer.cancel(timerId);
      };
    },
  };
}

/** On Android, React Native pauses `setTimeout` while no activity is in the foreground. */
export const clock = androidTimer ? createNativeTimerClock(androidTimer) : timeoutClock;
