import { MINUTE_MS } from './timer';

/** How messages arrive while the app is not in the foreground. */
export type DeliveryMode = 'instant' | 'periodic' | 'whenOpen';

export const DEFAULT_DELIVERY_MODE: DeliveryMode = 'periodic';

/** The shortest interval that either platform allows. */
export const WAKE_INTERVAL_MS = 15 * MINUTE_MS;

/** A system setting that delays or hides new messages. */
export type DeliveryRestriction = 'notificationsDenied' | 'wakesDenied' | 'batteryOptimized';

const RESTRICTIONS_BY_MODE: Record<DeliveryMode, DeliveryRestriction[]> = {
  instant: ['notificationsDenied', 'wakesDenied', 'batteryOptimized'],
  periodic: ['notificationsDenied', 'wakesDenied'],
  whenOpen: [],
};

/** The `restrictions` that affect `mode`. */
export function filterRestrictions(
  mode: DeliveryMode,
  restrictions: readonly DeliveryRestriction[],
): DeliveryRestriction[] {
  return RESTRICTIONS_BY_MODE[mode].filter((restriction) => restrictions.includes(restriction));
}
