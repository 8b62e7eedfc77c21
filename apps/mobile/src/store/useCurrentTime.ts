import { useEffect, useState } from 'react';
import { useServices } from './context';
import { useAppState } from './useAppState';

/**
 * The relay-corrected time. Re-renders the caller on app state changes, and every `intervalMs`
 * outside the background, where a foreground service can keep the process running for days.
 */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const isInBackground = useAppState() === 'background';
  const [, setTickCount] = useState(0);

  useEffect(() => {
    if (isInBackground) return;
    let cancelTimer: () => void;
    const scheduleTick = (): void => {
      // Ticks align to multiples of the interval, so that all countdowns change in one frame.
      cancelTimer = clock.schedule(intervalMs - (clock.getTime() % intervalMs), () => {
        setTickCount((count) => count + 1);
        scheduleTick();
      });
    };
    scheduleTick();
    return () => cancelTimer();
  }, [clock, intervalMs, isInBackground]);

  // Read at each render, so that a deadline set since the last tick is not compared with a stale time.
  return clock.getTime();
}
