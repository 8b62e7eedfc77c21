import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../store/context';
import { createThemedStyles, sizes, spacing } from '../theme';
import { FadeIn } from './FadeIn';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTransientMessage } from './useTransientMessage';

type ShowToast = (message: string) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message, showToast] = useTransientMessage();
  useAnnouncement(message);

  return (
    <ShowToastContext value={showToast}>
      {children}
      {message !== null && (
        // Over the app bar's title, where it hides no content and the keyboard cannot cover it.
        <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
          <FadeIn style={styles.toast}>
            <Text role="status" variant="captionMedium" color="background">
              {message}
            </Text>
          </FadeIn>
        </View>
      )}
    </ShowToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: sizes.touchTarget + spacing.sm,
    right: spacing.sm,
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.textPrimary,
  },
}));
