import { t } from '@lingui/core/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../../components/feedback/ProgressRing';
import { Text } from '../../../components/text/Text';
import { formatTimeLeft, formatTimeLeftInWords } from '../../../i18n/formatTime';
import type { Message } from '../../../model/message';
import { MINUTE_MS, SECOND_MS, TIMER_DURATIONS_MS } from '../../../model/timer';
import { useCurrentTime } from '../../../store/useCurrentTime';
import type { ColorName, TextVariant } from '../../../theme';

const RING_STEP_COUNT = 60;

interface CountdownProps {
  message: Message;
  variant: TextVariant;
  color: ColorName;
  ringColor: ColorName;
  ringSize: number;
  /** Replaces the label that says what will start an "After read" countdown. */
  notStartedLabel?: string;
  /** Precedes the time or the label. */
  prefix?: string;
}

export function isCountdownRunning({ timer, readAt }: Message): boolean {
  return timer !== 'afterRead' || readAt !== null;
}

/** Opened, but not yet read or played to the end. */
export function isUnfinished(message: Message): boolean {
  return !isCountdownRunning(message) && message.status === 'read';
}

export function getNotStartedLabel({ kind }: Message): string {
  switch (kind) {
    case 'voice':
      return t`After played`;
    case 'image':
    case 'video':
      return t`After viewed`;
    case 'document':
      return t`After opened`;
    default:
      return t`After read`;
  }
}

export function describeTimeLeft(remainingMs: number): string {
  const timeLeft = formatTimeLeftInWords(remainingMs);
  return t`Disappears in ${timeLeft}`;
}

/** The time that a message has left, or what will start its countdown. */
export function Countdown(props: CountdownProps): ReactNode {
  const { message, variant, color, notStartedLabel, prefix } = props;
  if (isCountdownRunning(message)) return <RunningCountdown {...props} />;
  const defaultLabel = isUnfinished(message) ? (
    <UnfinishedLabel message={message} />
  ) : (
    getNotStartedLabel(message)
  );
  return (
    <Text variant={variant} color={color} align="right" style={styles.label}>
      {prefix}
      {notStartedLabel ?? defaultLabel}
    </Text>
  );
}

function UnfinishedLabel({ message }: { message: Message }): ReactNode {
  const timeLeft = formatTimeLeftInWords(message.expiresAt - useCurrentTime(MINUTE_MS));
  return message.direction === 'in'
    ? t`Unfinished · goes in ${timeLeft}`
    : t`Opened · goes in ${timeLeft}`;
}

const MemoizedRing = memo(ProgressRing);

/** The only part of a bubble that re-renders every second. */
function RunningCountdown({
  message,
  variant,
  color,
  ringColor,
  ringSize,
  prefix,
}: CountdownProps): ReactNode {
  const durationMs = TIMER_DURATIONS_MS[message.timer];
  const remainingMs = Math.min(message.expiresAt - useCurrentTime(SECOND_MS), durationMs);
  const fraction = Math.ceil((remainingMs / durationMs) * RING_STEP_COUNT) / RING_STEP_COUNT;
  return (
    <View
      accessible
      role="timer"
      testID="countdown"
      aria-label={describeTimeLeft(remainingMs)}
      style={[styles.countdown, { gap: ringSize / 3 }]}
    >
      <MemoizedRing fraction={fraction} size={ringSize} color={ringColor} />
      <Text variant={variant} color={color} style={[styles.label, styles.digits]}>
        {prefix}
        {formatTimeLeft(remainingMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
