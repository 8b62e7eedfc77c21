import { useEffect, useState } from 'react';
import { useServices } from './context';
import { useAppState } from './useAppState';

/**
 * The relay-corrected time. Re-renders the caller on app state changes, and every `intervalMs`
 * outside the background, where a foreground service can keep the process running for days.
 * Ticks are a whole number of intervals before or after `originTime`.
 */
export function useCurrentTime(intervalMs: number, originTime = 0): number {
  const { clock } = useServices();
  const isInBackground = useAppState() === 'background';
  const [, setTickCount] = useState(0);

  useEffect(() => {
    if (isInBackground) return;
    let cancelTimer: () => void;
    const scheduleTick = (): void => {
      // With a common origin, all countdowns change in one frame.
      const now = clock.getTime();
      const nextTickIndex = Math.floor((now - originTime) / intervalMs) + 1;
      cancelTimer = clock.schedule(originTime + nextTickIndex * intervalMs - now, () => {
        setTickCount((count) => count + 1);
        scheduleTick();
      });
    };
    scheduleTick();
    return () => cancelTimer();
  }, [clock, intervalMs, originTime, isInBackground]);

  // Read at each render, so that a deadline set since the last tick is not compared with a stale time.
  return clock.getTime();
}
