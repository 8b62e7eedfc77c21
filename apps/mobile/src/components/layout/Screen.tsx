import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../../theme';
import { ToastArea } from '../feedback/Toast';

interface ScreenProps {
  children?: ReactNode;
  /** False when the content applies the bottom inset itself, as a list or a composer does. */
  hasBottomInset?: boolean;
}

/** The root of every screen: background, status bar style, safe-area insets and toast. */
export function Screen({ children, hasBottomInset = true }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { name } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <View style={[styles.screen, padding]}>
      <StatusBar barStyle={name === 'light' ? 'dark-content' : 'light-content'} />
      <ToastArea>{children}</ToastArea>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
