import type { PersistentClock } from '../../src/db/database';
import type { Clock } from '../../src/platform';

const START_TIME = Date.UTC(2026, 5, 1, 12);

interface FakeTimer {
  dueAt: number;
  callback: () => void;
}

export class FakeClock implements Clock {
  private monotonicTime = 0;
  private readonly timers = new Set<FakeTimer>();

  constructor(private time = START_TIME) {}

  getTime(): number {
    return this.time;
  }

  getMonotonicTime(): number {
    return this.monotonicTime;
  }

  schedule(delayMs: number, callback: () => void): () => void {
    const timer = { dueAt: this.monotonicTime + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Moves time in one step, and then fires the timers that are due, in order. */
  advance(durationMs: number): void {
    this.time += durationMs;
    this.monotonicTime += durationMs;
    const dueTimers = [...this.timers]
      .filter((timer) => timer.dueAt <= this.monotonicTime)
      .sort((first, second) => first.dueAt - second.dueAt);
    for (const timer of dueTimers) {
      if (this.timers.delete(timer)) timer.callback();
    }
  }

  /** Moves only the wall clock, as the user or a sleeping phone does. */
  shiftWallClock(deltaMs: number): void {
    this.time += deltaMs;
  }
}

/** For a Database that a test opens without the services. */
export const FIXED_CLOCK: PersistentClock = {
  getTime: () => 0,
  getState: () => ({ time: 0, offsetMs: 0 }),
  restoreState: () => undefined,
};
