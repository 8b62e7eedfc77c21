import { t } from '@lingui/core/macro';
import { formatTimeLeftInWords } from '../../i18n/formatTime';
import type { LockMethod } from '../../model/appLock';

export function formatLockMethod(method: LockMethod): string {
  return { off: t`Off`, device: t`Phone’s lock`, passcode: t`Passcode` }[method];
}

export function formatLockDelay(delayMs: number): string {
  if (delayMs === 0) return t`Immediately`;
  const duration = formatTimeLeftInWords(delayMs);
  return t({ message: `After ${duration}`, context: 'When the app locks' });
}

export function describeRejectedChange(): string {
  return t`Your phone didn’t confirm that it’s you, so nothing changed.`;
}
