import { useEffect, useState } from 'react';
import { useServices } from './context';
import { usePlatform } from './hooks';

/** The relay-corrected time. Re-renders the caller every `intervalMs` and on app state changes. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const { appState } = usePlatform();
  const [, setTickCount] = useState(0);

  useEffect(() => {
    let cancelTimer: () => void;
    const rerender = (): void => setTickCount((count) => count + 1);
    const scheduleTick = (): void => {
      // Ticks align to multiples of the interval, so that all countdowns change in one frame.
      cancelTimer = clock.schedule(intervalMs - (clock.getTime() % intervalMs), () => {
        rerender();
        scheduleTick();
      });
    };
    scheduleTick();
    const unsubscribe = appState.onChange(rerender);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appState, clock, intervalMs]);

  // Read at each render, so that a deadline set since the last tick is not compared with a stale time.
  return clock.getTime();
}
