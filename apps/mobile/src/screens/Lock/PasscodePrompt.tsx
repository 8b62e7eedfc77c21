import { useState, type ReactNode } from 'react';
import { formatCount } from '../../i18n/format';
import { formatCountdown } from '../../i18n/formatTime';
import {
  MAX_PASSCODE_FAILURES,
  type PasscodeResult,
  type PasscodeStatus,
} from '../../model/appLock';
import { SECOND_MS } from '../../model/timer';
import { useAppLockStore, usePlatform } from '../../store/hooks';
import { useCurrentTime } from '../../store/useCurrentTime';
import { PasscodeEntry, type PasscodeEntryProps } from './PasscodeEntry';

const WARNING_ATTEMPT_COUNT = 5;

interface PasscodePromptProps extends Pick<
  PasscodeEntryProps,
  'description' | 'extraKey' | 'footer' | 'onBack'
> {
  onSubmit: (passcode: string) => Promise<PasscodeResult>;
}

function describeErasure(status: PasscodeStatus | null): string | null {
  if (!status?.erasesAfterFailures) return null;
  const attemptCount = Math.max(1, MAX_PASSCODE_FAILURES - status.failureCount);
  if (attemptCount > WARNING_ATTEMPT_COUNT) return null;
  return `Mayfly erases everything after ${formatCount(attemptCount, 'more wrong passcode')}.`;
}

/** Asks for the current passcode, and shows the delay that follows failures. */
export function PasscodePrompt({ onSubmit, ...entryProps }: PasscodePromptProps): ReactNode {
  const status = useAppLockStore((state) => state.passcodeStatus);
  const getDelayMs = useAppLockStore((state) => state.getPasscodeDelayMs);
  const { haptics } = usePlatform();
  const [attempt, setAttempt] = useState<'none' | 'submitted' | 'wrong'>('none');
  // Only for its ticks: the delay follows the monotonic clock.
  useCurrentTime(SECOND_MS);
  // An attempt counts as a failure until it has been checked.
  const delayMs = attempt === 'submitted' ? 0 : getDelayMs();

  async function submitPasscode(passcode: string): Promise<boolean> {
    setAttempt('submitted');
    const result = await onSubmit(passcode).catch((error) => {
      setAttempt('none');
      throw error;
    });
    if (result === 'accepted') return true;
    haptics.play('warning');
    setAttempt('wrong');
    return false;
  }

  const isWrong = attempt === 'wrong' && delayMs === 0;
  const error = [isWrong && 'Wrong passcode.', describeErasure(status)].filter(Boolean).join(' ');
  return (
    <PasscodeEntry
      {...entryProps}
      description={delayMs > 0 ? undefined : entryProps.description}
      title="Enter your passcode"
      error={error || null}
      countdown={
        delayMs > 0 ? `Too many tries. Try again in ${formatCountdown(delayMs)}.` : undefined
      }
      disabled={delayMs > 0}
      onSubmit={submitPasscode}
    />
  );
}
