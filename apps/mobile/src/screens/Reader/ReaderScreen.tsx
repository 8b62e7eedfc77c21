import { t } from '@lingui/core/macro';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/feedback/EmptyState';
import { Icon } from '../../components/graphics/Icon';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { getContactNameParts } from '../../i18n/contactName';
import type { Message } from '../../model/message';
import { MINUTE_MS } from '../../model/timer';
import { useContact, useLocaleKey } from '../../store/hooks';
import { useReader } from '../../store/media/hooks';
import { useCurrentTime } from '../../store/useCurrentTime';
import { spacing } from '../../theme';
import { Countdown } from '../Chat/bubble/Countdown';
import { formatViewerSubtitle } from '../MediaViewer/formatViewerSubtitle';
import { FailureState } from '../MediaViewer/MediaStates';
import { useCloseWhenRevoked } from '../MediaViewer/useCloseWhenRevoked';
import type { ScreenProps } from '../routes';
import { ReaderText } from './ReaderText';

/** Shows an "After read" text that is too long for one countdown. */
export function ReaderScreen({ route, navigation }: ScreenProps<'Reader'>): ReactNode {
  useLocaleKey();
  const contact = useContact(route.params.contactId);
  const { reading, recordProgress, recordFinish } = useReader(route.params);
  // After a return from the background, the deadline is known before the sweep has run.
  const now = useCurrentTime(MINUTE_MS);
  const isExpired = reading.phase === 'open' && reading.message.expiresAt <= now;
  const isRevoked = reading.phase === 'revoked' || isExpired;
  useCloseWhenRevoked(isRevoked && contact !== undefined);

  if (!contact || isRevoked) return <Screen />;
  const message = reading.phase === 'open' ? reading.message : null;
  const closeScreen = (): void => navigation.goBack();
  return (
    <Screen>
      <AppBar
        title={getContactNameParts(contact)}
        subtitle={message ? formatViewerSubtitle(message) : undefined}
        onClose={closeScreen}
      />
      {reading.phase === 'opening' && <LoadingState label={t`Loading message`} />}
      {reading.phase === 'failed' && <FailureState error={reading.error} onClose={closeScreen} />}
      {message && (
        <>
          <ReaderText
            text={message.body ?? ''}
            initialFraction={message.resumeFraction}
            onProgress={recordProgress}
            onFinish={recordFinish}
          />
          <ReaderFooter message={message} />
        </>
      )}
    </Screen>
  );
}

function ReaderFooter({ message }: { message: Message }): ReactNode {
  return (
    <View accessible style={styles.footer}>
      {message.readAt === null ? (
        <>
          <Icon icon={Timer} size={16} color="textSecondary" />
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
            style={styles.footerText}
          >
            {t`Goes 30 seconds after you finish and close it`}
          </Text>
        </>
      ) : (
        <Countdown
          message={message}
          variant="caption"
          color="textSecondary"
          ringColor="textAccent"
          ringSize={16}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  footerText: { flexShrink: 1 },
});
