import { DAY_MS, MINUTE_MS, TIMER_DURATIONS_MS, type Timer } from './timer';

/** Equals the relay's retention, so that a deletion request outlives its target. */
export const MAX_LIFETIME_MS = 7 * DAY_MS;

/** How long an "After read" message that was opened but not finished stays. */
export const UNFINISHED_LIFETIME_MS = DAY_MS;

/** An incoming `sentAt` further ahead than this is replaced by the receive time. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** The deadline of a message that has not been read. */
export function computeExpiresAt(timer: Timer, sentAt: number): number {
  return sentAt + (timer === 'afterRead' ? MAX_LIFETIME_MS : TIMER_DURATIONS_MS[timer]);
}

export function clampSentAt(sentAt: number, receivedAt: number): number {
  return sentAt > receivedAt + MAX_CLOCK_SKEW_MS ? receivedAt : sentAt;
}
