import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { BottomBar } from '../feedback/Toast';

interface ScreenBodyProps {
  children: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolling content with gutters. Must be a direct child of `Screen` to avoid the keyboard. */
export function ScreenBody({ children, footer, contentStyle }: ScreenBodyProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.body}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
      {footer && <BottomBar style={styles.footer}>{footer}</BottomBar>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
  footer: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.md, gap: spacing.sm },
});
