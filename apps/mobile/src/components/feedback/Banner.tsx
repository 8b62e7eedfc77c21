import { t } from '@lingui/core/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useContactsStore, useIsOffline } from '../../store/hooks';
import { useHasNetwork } from '../../store/useHasNetwork';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Text } from '../text/Text';

/** A banner does not scroll, and it must leave space for the content. */
const MAX_DESCRIPTION_FONT_SCALE = 1.4;

interface BannerProps {
  icon: IconComponent;
  message: string;
  description?: string;
  isError?: boolean;
  trailing?: ReactNode;
}

export function Banner(props: BannerProps): ReactNode {
  const { icon, message, description, isError = false, trailing } = props;
  const styles = useStyles();
  return (
    <View style={[styles.banner, isError && styles.errorEdge]}>
      <Icon icon={icon} size={16} color={isError ? 'textError' : 'textAccent'} />
      <View style={styles.content}>
        <View style={styles.message}>
          <Text variant="caption">{message}</Text>
          {description !== undefined && (
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_DESCRIPTION_FONT_SCALE}
            >
              {description}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </View>
  );
}

/** The exception to the offline message. Only time without a network uses no retries. */
function useOfflineException(): string | undefined {
  const hasNetwork = useHasNetwork();
  const hasFailedMessages = useContactsStore(({ contactsById }) =>
    [...contactsById.values()].some(({ failedCount, hasEnded }) => failedCount > 0 && !hasEnded),
  );
  if (hasFailedMessages) return t`Those marked “Not sent” wait for you to resend.`;
  return hasNetwork ? t`If that takes over a minute, you’ll need to resend.` : undefined;
}

/** Renders nothing while the relay is connected. */
export function OfflineBanner(): ReactNode {
  const isOffline = useIsOffline();
  const exception = useOfflineException();
  const message = t`Offline — messages will send when connected`;
  useAnnouncement(isOffline ? message : null);
  return isOffline && <Banner icon={WifiOff} message={message} description={exception} />;
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderStartWidth: 3,
    borderStartColor: colors.accent,
  },
  errorEdge: { borderStartColor: colors.textError },
  // With large text, a button that would squeeze the message wraps below it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: spacing.md },
}));
