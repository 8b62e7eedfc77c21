import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/accessibility/useAnnouncement';
import { Logo } from '../../components/graphics/Logo';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { spacing } from '../../theme';

/** Continues the native splash screen, which centres the logo in the whole window. */
export function StartupScreen({ message }: { message?: string }): ReactNode {
  useAnnouncement(message ?? null);
  return (
    <Screen>
      <View
        accessible
        role="progressbar"
        aria-label={message ?? t`Opening Mayfly`}
        style={styles.content}
      >
        <Logo size={96} />
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
