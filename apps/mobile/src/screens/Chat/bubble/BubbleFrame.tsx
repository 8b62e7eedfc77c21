import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Direction } from '../../../model/message';
import { sizes, useTheme } from '../../../theme';
import { BUBBLE_COLORS } from './bubbleColors';

interface BubbleFrameProps {
  direction: Direction;
  /** The last bubble of a run has one square corner. */
  isRunEnd: boolean;
  /** Without it, the bubble fits its content. */
  width?: number;
  hasFill?: boolean;
  children: ReactNode;
}

export function BubbleFrame(props: BubbleFrameProps): ReactNode {
  const { direction, isRunEnd, width, hasFill = true, children } = props;
  const { colors } = useTheme();
  return (
    <View
      testID="message-bubble"
      style={[
        styles.frame,
        { width },
        isRunEnd && (direction === 'out' ? styles.outgoingEnd : styles.incomingEnd),
        hasFill && { backgroundColor: colors[BUBBLE_COLORS[direction].fill] },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '80%', borderRadius: sizes.bubbleRadius, overflow: 'hidden' },
  incomingEnd: { borderBottomStartRadius: 0 },
  outgoingEnd: { borderBottomEndRadius: 0 },
});
