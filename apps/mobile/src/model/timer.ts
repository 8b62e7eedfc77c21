export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TIMERS = ['afterRead', '5m', '1h', '1d', '7d'] as const;
export type Timer = (typeof TIMERS)[number];

/** `afterRead` counts from `readAt`; the other timers count from `sentAt`. */
export const TIMER_DURATIONS_MS: Record<Timer, number> = {
  afterRead: 30 * SECOND_MS,
  '5m': 5 * MINUTE_MS,
  '1h': HOUR_MS,
  '1d': DAY_MS,
  '7d': 7 * DAY_MS,
};

export const PAIRING_LIFETIMES = ['1h', '1d', '7d'] as const satisfies readonly Timer[];
export type PairingLifetime = (typeof PAIRING_LIFETIMES)[number];
