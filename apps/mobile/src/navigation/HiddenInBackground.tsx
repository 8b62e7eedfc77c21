import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '../store/useAppState';

/**
 * The system draws the first frames of a return before JavaScript runs. They would show messages
 * that have expired while the app was suspended.
 */
export function HiddenInBackground({ children }: { children: ReactNode }): ReactNode {
  const isInBackground = useAppState() === 'background';
  return (
    <View collapsable={false} style={[styles.content, isInBackground && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0 } });
