import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../../store/context';
import { createThemedStyles, spacing } from '../../theme';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { FadeIn } from '../layout/FadeIn';
import { Text } from '../text/Text';
import { useTransientMessage } from './useTransientMessage';

/** A larger toast would reach the app bar of a small phone with the keyboard open. */
const MAX_TOAST_FONT_SCALE = 1.4;

type ShowToast = (message: string) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const ToastMessageContext = createContext<string | null>(null);
const SetBarHeightContext = createContext<((height: number) => void) | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

/** Holds the message, so that it outlasts the screen that showed it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, showToast] = useTransientMessage();
  useAnnouncement(message);
  return (
    <ShowToastContext value={showToast}>
      <ToastMessageContext value={message}>{children}</ToastMessageContext>
    </ShowToastContext>
  );
}

/** Draws the toast over one screen: above its `BottomBar`, or above its bottom edge. */
export function ToastArea({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useContext(ToastMessageContext);
  const [barHeight, setBarHeight] = useState(0);
  return (
    <SetBarHeightContext value={setBarHeight}>
      {children}
      {message !== null && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.overlay, { bottom: insets.bottom + barHeight + spacing.sm }]}
        >
          <FadeIn style={styles.toast}>
            <Text
              role="status"
              variant="captionMedium"
              color="background"
              maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
            >
              {message}
            </Text>
          </FadeIn>
        </KeyboardStickyView>
      )}
    </SetBarHeightContext>
  );
}

/** The controls at the bottom of a `Screen`, which the toast must not cover. */
export function BottomBar(props: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const setBarHeight = useRequiredContext(SetBarHeightContext, 'SetBarHeightContext');
  useEffect(() => () => setBarHeight(0), [setBarHeight]);
  return <View {...props} onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)} />;
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.textPrimary,
  },
}));
