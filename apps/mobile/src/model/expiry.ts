import type { Direction } from './message';
import { DAY_MS, MINUTE_MS, TIMER_DURATIONS_MS, type Timer } from './timer';

/** The `expiresAt` of an unread incoming `afterRead` message: the latest time a Date can hold. */
export const NO_DEADLINE = 8_640_000_000_000_000;

export const MAX_OUTGOING_LIFETIME_MS = 7 * DAY_MS;

/** An incoming `sentAt` further ahead than this is replaced by the receive time. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** The deadline of a message that has not been read. */
export function computeExpiresAt(direction: Direction, timer: Timer, sentAt: number): number {
  if (timer !== 'afterRead') return sentAt + TIMER_DURATIONS_MS[timer];
  return direction === 'out' ? sentAt + MAX_OUTGOING_LIFETIME_MS : NO_DEADLINE;
}

export function clampSentAt(sentAt: number, receivedAt: number): number {
  return sentAt > receivedAt + MAX_CLOCK_SKEW_MS ? receivedAt : sentAt;
}
