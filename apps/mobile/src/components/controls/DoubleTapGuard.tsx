import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/** For buttons that appear where the user has just tapped: a second tap does not reach them. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <View pointerEvents={isGuarding ? 'none' : 'auto'} style={styles.buttons}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
