import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../store/hooks';
import { createThemedStyles, sizes, spacing } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconComponent;
  message: string;
  isError?: boolean;
  trailing?: ReactNode;
}

export function Banner({ icon, message, isError = false, trailing }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.banner, isError && styles.errorEdge]}>
      <Icon icon={icon} size={16} color={isError ? 'textError' : 'textAccent'} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {trailing}
    </View>
  );
}

const OFFLINE_MESSAGE = 'Offline — messages will send when connected';

/** Renders nothing while the relay is connected. */
export function OfflineBanner(): ReactNode {
  const isOffline = useIsOffline();
  useAnnouncement(isOffline ? OFFLINE_MESSAGE : null);
  return isOffline ? <Banner icon={WifiOff} message={OFFLINE_MESSAGE} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
  errorEdge: { borderLeftColor: colors.textError },
  message: { flex: 1, paddingVertical: spacing.md },
}));
