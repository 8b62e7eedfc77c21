import type { Clock } from '../../src/platform';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface Timer {
  dueAt: number;
  callback: () => void;
  timeoutId?: number;
}

/** Real time plus an offset. Raising the offset acts as if that much time had passed. */
export class AdjustableClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private offsetMs: number) {}

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  getMonotonicTime(): number {
    return Math.floor(performance.now()) + this.offsetMs;
  }

  schedule(delayMs: number, callback: () => void): () => void {
    const timer: Timer = { dueAt: this.getMonotonicTime() + delayMs, callback };
    this.timers.add(timer);
    this.startTimeout(timer);
    return () => this.cancelTimer(timer);
  }

  setOffset(offsetMs: number): void {
    this.offsetMs = Math.max(this.offsetMs, offsetMs);
    const timers = [...this.timers].sort((first, second) => first.dueAt - second.dueAt);
    timers.forEach((timer) => this.startTimeout(timer));
  }

  private startTimeout(timer: Timer): void {
    window.clearTimeout(timer.timeoutId);
    const delayMs = Math.min(Math.max(timer.dueAt - this.getMonotonicTime(), 0), MAX_TIMEOUT_MS);
    timer.timeoutId = window.setTimeout(() => {
      if (this.getMonotonicTime() < timer.dueAt) {
        this.startTimeout(timer);
      } else {
        this.cancelTimer(timer);
        timer.callback();
      }
    }, delayMs);
  }

  private cancelTimer(timer: Timer): void {
    window.clearTimeout(timer.timeoutId);
    this.timers.delete(timer);
  }
}
