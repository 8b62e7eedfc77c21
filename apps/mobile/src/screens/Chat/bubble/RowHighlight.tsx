import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../../model/message';
import { useMessageListStore } from '../../../store/conversation/context';
import { createThemedStyles, spacing } from '../../../theme';

/** Tints the row of `messages` after a tap on a quote of one of them. */
export function RowHighlight({ messages }: { messages: readonly Message[] }): ReactNode {
  const styles = useStyles();
  const isHighlighted = useMessageListStore(({ highlightedId }) =>
    messages.some(({ id }) => id === highlightedId),
  );
  return isHighlighted && <View testID="message-highlight" style={styles.tint} />;
}

const useStyles = createThemedStyles((colors) => ({
  tint: {
    ...StyleSheet.absoluteFill,
    marginHorizontal: -spacing.lg,
    backgroundColor: colors.accent,
    opacity: 0.2,
  },
}));
