import { HOUR_MS, MINUTE_MS } from './timer';

/** How long the app can stay in the background before it locks. */
export const LOCK_DELAYS_MS = [0, MINUTE_MS, 5 * MINUTE_MS, HOUR_MS] as const;
