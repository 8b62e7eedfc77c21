import type { PersistentClock } from '../../db/database';
import type { ClockState } from '../../db/settingsRepository';
import { DAY_MS, SECOND_MS } from '../../model/timer';
import type { Clock } from '../../platform';

/** A smaller difference between two clocks is latency or drift, not a change of time. */
const TOLERANCE_MS = 2 * SECOND_MS;

/** setTimeout overflows at about 24 days. */
const MAX_TIMER_DELAY_MS = DAY_MS;

/**
 * The relay's time, continued on this device. Only `correct` can move it backwards.
 *
 * In the foreground it follows the monotonic clock. That clock can pause while the phone sleeps,
 * so outside the foreground the wall clock also counts, but only when it is ahead.
 */
export class CorrectedClock implements PersistentClock {
  /** Corrected time minus wall-clock time. */
  private wallOffsetMs = 0;
  /** Corrected time minus monotonic time. */
  private monotonicOffsetMs: number;
  private isForeground = false;
  private verifiedUntil?: number;

  constructor(private readonly clock: Clock) {
    this.monotonicOffsetMs = clock.getTime() - clock.getMonotonicTime();
  }

  readonly getTime = (): number => {
    if (!this.isForeground) this.reconcileWallClock();
    return Math.floor(this.clock.getMonotonicTime() + this.monotonicOffsetMs);
  };

  /** Accepts any delay. */
  readonly schedule = (delayMs: number, callback: () => void): (() => void) => {
    if (delayMs <= MAX_TIMER_DELAY_MS) return this.clock.schedule(delayMs, callback);
    const dueAt = this.getTime() + delayMs;
    let cancelTimer = this.clock.schedule(MAX_TIMER_DELAY_MS, () => {
      cancelTimer = this.schedule(Math.max(0, dueAt - this.getTime()), callback);
    });
    return () => cancelTimer();
  };

  setForeground(isForeground: boolean): void {
    this.reconcileWallClock();
    this.isForeground = isForeground;
  }

  /** False if the wall clock may have been changed since the last `correct`. */
  isVerified(): boolean {
    return (
      Math.abs(this.measureWallClockLead()) <= TOLERANCE_MS && this.verifiedUntil === undefined
    );
  }

  /** The earliest time that this clock can have shown while it was `leadMs` fast. */
  getEarliestFastTime(leadMs: number): number {
    return (this.verifiedUntil ?? Infinity) + leadMs - TOLERANCE_MS;
  }

  /** The change that `correct` would make, in milliseconds. It is negative if the clock is fast. */
  measureCorrection(serverTime: number): number {
    const errorMs = serverTime - this.getTime();
    return errorMs < 0 && errorMs >= -TOLERANCE_MS ? 0 : errorMs;
  }

  /** Returns the change in milliseconds. */
  correct(serverTime: number): number {
    const deltaMs = this.measureCorrection(serverTime);
    this.monotonicOffsetMs += deltaMs;
    this.wallOffsetMs -= this.measureWallClockLead();
    this.verifiedUntil = undefined;
    return deltaMs;
  }

  getState(): ClockState {
    const time = this.getTime();
    // Without `lagMs`, a wall clock that was set back would stop the time after a restart.
    const lagMs = Math.max(0, -this.measureWallClockLead());
    const offsetMs = Math.floor(this.wallOffsetMs + lagMs);
    return { time, offsetMs, verifiedUntil: this.verifiedUntil };
  }

  restoreState({ time, offsetMs, verifiedUntil }: ClockState): void {
    this.verifiedUntil = verifiedUntil;
    this.wallOffsetMs = offsetMs;
    this.monotonicOffsetMs = time - this.clock.getMonotonicTime();
    this.reconcileWallClock();
  }

  private measureWallClockLead(): number {
    const wallTime = this.clock.getTime() + this.wallOffsetMs;
    return wallTime - (this.clock.getMonotonicTime() + this.monotonicOffsetMs);
  }

  private reconcileWallClock(): void {
    const leadMs = this.measureWallClockLead();
    if (Math.abs(leadMs) > TOLERANCE_MS) {
      this.verifiedUntil ??= Math.floor(this.clock.getMonotonicTime() + this.monotonicOffsetMs);
    }
    if (leadMs > 0) this.monotonicOffsetMs += leadMs;
    if (leadMs < -TOLERANCE_MS) this.wallOffsetMs -= leadMs;
  }
}
