import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../theme';
import { FadeIn } from './FadeIn';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const MIN_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 50;

type ShowToast = (message: string) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts its timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return;
    const durationMs = MIN_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        // Below the app bar, where neither the keyboard nor a footer covers it.
        <View style={[styles.overlay, { top: insets.top + sizes.appBar + spacing.sm }]}>
          <FadeIn style={styles.toast}>
            <Text role="status" variant="captionMedium" color="background" align="center">
              {toast.message}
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
    left: spacing.xxl,
    right: spacing.xxl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.textPrimary,
  },
}));
