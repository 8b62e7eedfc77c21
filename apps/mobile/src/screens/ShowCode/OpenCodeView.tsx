import { t } from '@lingui/core/macro';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QrCode } from '../../components/graphics/QrCode';
import { DirectionView } from '../../components/layout/DirectionView';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { Text } from '../../components/text/Text';
import { ShareButtons } from '../../features/pairing/ShareButtons';
import { getSharedCodeText } from '../../features/pairing/sharedText';
import { spellCharacters } from '../../i18n/spellCharacters';
import { formatCode } from '../../model/pairingCode';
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
  const { code, expiresAt, nickname, qrPayload } = openCode;
  const isOffline = useIsOffline();
  const remainingMs = expiresAt - useCurrentTime(SECOND_MS);

  if (remainingMs <= 0) {
    return (
      <EmptyState
        icon={TimerOff}
        title={t`Code expired`}
        description={
          isOffline
            ? t`If they joined in time, you’ll be paired as soon as you’re back online.`
            : t`A code lasts 10 minutes. Make a new one when they’re ready.`
        }
        action={{ label: t`New code`, onPress: onNewCode }}
      />
    );
  }

  const footer = (
    <ShareButtons
      kind="code"
      copiedText={formatCode(code)}
      sharedText={getSharedCodeText(code, nickname)}
    />
  );

  return (
    <ScreenBody footer={footer} contentStyle={styles.content}>
      <View style={styles.code}>
        <Text role="heading" variant="label" color="textSecondary" align="center">
          {t`Your pairing code`}
        </Text>
        <DirectionView direction="ltr">
          <Text testID="pairing-code" variant="code" aria-label={spellCharacters(code)}>
            {formatCode(code).replace('-', ' ')}
          </Text>
        </DirectionView>
        <QrCode payload={qrPayload} label={t`Pairing QR code`} />
      </View>
      <CodeCountdown remainingMs={remainingMs} />
      <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
        {t`Works once. Show it in person or send it through another app. Going back cancels it.`}
      </Text>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  code: { alignItems: 'center', gap: spacing.md },
  hint: { maxWidth: 290 },
});
