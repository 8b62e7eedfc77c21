import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { Text } from '../../components/text/Text';
import { formatNumber } from '../../i18n/format';
import { formatCountdown } from '../../i18n/formatTime';
import { CODE_LIFETIME_MS } from '../../model/pairingCode';
import { SECOND_MS } from '../../model/timer';
import { useIsOffline } from '../../store/hooks';
import { spacing, useTheme } from '../../theme';

export function CodeCountdown({ remainingMs }: { remainingMs: number }): ReactNode {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const shownMs = Math.min(remainingMs, CODE_LIFETIME_MS);
  const shownSeconds = Math.ceil(shownMs / SECOND_MS);
  return (
    <View accessible role="timer" style={styles.countdown}>
      {/* The ring's own timer ignores clock corrections, so the key redraws it from the app's clock. */}
      <CountdownCircleTimer
        key={shownSeconds}
        duration={CODE_LIFETIME_MS / SECOND_MS}
        initialRemainingTime={shownSeconds}
        size={40}
        strokeWidth={4}
        strokeLinecap="butt"
        rotation="counterclockwise"
        colors={colors.accent as ColorFormat}
        trailColor={colors.border as ColorFormat}
      />
      <View style={styles.texts}>
        <Text variant="monoLarge">{formatCountdown(shownMs).padStart(5, formatNumber(0))}</Text>
        <Text variant="caption" color={isOffline ? 'textAccent' : 'textSecondary'}>
          {isOffline ? t`Offline — they can still join` : t`Waiting for them to join`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flexShrink: 1 },
});
