import { formatTimeLeftInWords } from '../../i18n/formatTime';
import type { LockMethod } from '../../model/appLock';

export const METHOD_LABELS: Record<LockMethod, string> = {
  off: 'Off',
  device: 'Phone’s lock',
  passcode: 'Passcode',
};

export const UNCONFIRMED_MESSAGE = 'Your phone didn’t confirm that it’s you, so nothing changed.';

export function formatLockDelay(delayMs: number): string {
  return delayMs === 0 ? 'Immediately' : `After ${formatTimeLeftInWords(delayMs)}`;
}
