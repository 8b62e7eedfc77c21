import { plural, t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { useAnnouncement } from '../../components/accessibility/useAnnouncement';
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
  return plural(attemptCount, {
    one: 'Mayfly erases everything after # more wrong passcode.',
    other: 'Mayfly erases everything after # more wrong passcodes.',
  });
}

function describeDelay(delayMs: number): string {
  const countdown = formatCountdown(delayMs);
  return t`Too many tries. Try again in ${countdown}.`;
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
  // A delay is announced once, with its length when it began or when the prompt opened.
  const [initialDelayMs, setInitialDelayMs] = useState(delayMs);
  useAnnouncement(delayMs > 0 ? describeDelay(initialDelayMs) : null);

  async function submitPasscode(passcode: string): Promise<boolean> {
    setAttempt('submitted');
    const result = await onSubmit(passcode).catch((error) => {
      setInitialDelayMs(getDelayMs());
      setAttempt('none');
      throw error;
    });
    if (result === 'accepted') return true;
    haptics.play('warning');
    setInitialDelayMs(getDelayMs());
    setAttempt('wrong');
    return false;
  }

  const isWrong = attempt === 'wrong' && delayMs === 0;
  const error = [isWrong && t`Wrong passcode.`, describeErasure(status)].filter(Boolean).join(' ');
  return (
    <PasscodeEntry
      {...entryProps}
      description={delayMs > 0 ? undefined : entryProps.description}
      title={t`Enter your passcode.`}
      error={error || null}
      countdown={delayMs > 0 ? describeDelay(delayMs) : undefined}
      disabled={delayMs > 0}
      onSubmit={submitPasscode}
    />
  );
}
