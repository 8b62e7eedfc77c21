import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QrCode } from '../../components/graphics/QrCode';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { Text } from '../../components/text/Text';
import { ShareButtons } from '../../features/pairing/ShareButtons';
import { createShareSentence, formatCode } from '../../model/pairingCode';
import { SECOND_MS } from '../../model/timer';
import { useIsOffline } from '../../store/hooks';
import type { OpenCode } from '../../store/pairingCodeStore';
import { useCurrentTime } from '../../store/useCurrentTime';
import { spacing } from '../../theme';
import { CodeCountdown } from './CodeCountdown';

export function OpenCodeView({
  openCode,
  onNewCode,
}: {
  openCode: OpenCode;
  onNewCode: () => void;
}): ReactNode {
  const { code, expiresAt, qrPayload } = openCode;
  const isOffline = useIsOffline();
  const remainingMs = expiresAt - useCurrentTime(SECOND_MS);

  if (remainingMs <= 0) {
    return (
      <EmptyState
        icon={TimerOff}
        title="Code expired"
        description={
          isOffline
            ? 'If they joined in time, you’ll be paired as soon as you’re back online.'
            : 'A code lasts 10 minutes. Make a new one when they’re ready.'
        }
        action={{ label: 'New code', onPress: onNewCode }}
      />
    );
  }

  const footer = (
    <ShareButtons
      kind="code"
      copiedText={formatCode(code)}
      sharedText={createShareSentence(code)}
    />
  );

  return (
    <ScreenBody footer={footer} contentStyle={styles.content}>
      <View style={styles.code}>
        <Text role="heading" variant="label" color="textSecondary" align="center">
          Your pairing code
        </Text>
        {/* The label makes a screen reader spell the code. */}
        <Text testID="pairing-code" variant="code" accessibilityLabel={[...code].join(' ')}>
          {formatCode(code).replace('-', ' ')}
        </Text>
        <QrCode payload={qrPayload} label="Pairing QR code" />
      </View>
      <CodeCountdown remainingMs={remainingMs} />
      <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
        Works once. Show it in person or send it through another app. Going back cancels it.
      </Text>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  code: { alignItems: 'center', gap: spacing.md },
  hint: { maxWidth: 290 },
});
