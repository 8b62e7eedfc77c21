import { useEffect, useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useRunAction } from '../../../components/feedback/useRunAction';
import type { Message } from '../../../model/message';
import { isRevealable } from '../../../model/reading';
import { useConversationActions } from '../../../store/conversation/context';
import { createThemedStyles, durationsMs } from '../../../theme';
import { useChat } from '../chatContext';
import { REVEAL_FAILURE } from '../failureMessages';
import { getAuthorName } from '../messageLabels';
import { BUBBLE_PADDING } from './bubbleColors';
import { MaskedText } from './MaskedText';
import type { MessageAccessibilityProps } from './useMessageCommands';
import { useTapHandlers } from './useTapHandlers';

interface RevealableContentProps {
  message: Message;
  accessibilityProps: MessageAccessibilityProps;
  children: ReactNode;
}

/** Squares that a tap cross-fades into `children`. Key it by message: the list recycles rows. */
export function RevealableContent(props: RevealableContentProps): ReactNode {
  const { message, accessibilityProps, children } = props;
  const styles = useStyles();
  const { contactName } = useChat();
  const { reveal } = useConversationActions();
  const runAction = useRunAction();

  const isMasked = isRevealable(message);
  const [wasMasked] = useState(isMasked);
  const progress = useSharedValue(isMasked ? 0 : 1);
  useEffect(() => {
    if (!isMasked) progress.set(withTiming(1, { duration: durationsMs.fade }));
  }, [isMasked, progress]);
  const contentStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const squaresStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));

  const tapHandlers = useTapHandlers(() => runAction(reveal(message.id), REVEAL_FAILURE));

  const squares = <MaskedText byteCount={message.bodyByteCount} />;
  if (!wasMasked) return children;
  if (!isMasked) {
    return (
      <>
        <Animated.View style={contentStyle}>{children}</Animated.View>
        <Animated.View style={[styles.squares, styles.overlay, squaresStyle]}>
          {squares}
        </Animated.View>
      </>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`Unread message from ${getAuthorName('in', contactName)}`}
      accessibilityHint="Shows it for 30 seconds"
      style={({ pressed }) => [styles.squares, pressed && styles.pressed]}
      {...tapHandlers}
      {...accessibilityProps}
    >
      {squares}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // One row of squares is a 45-point touch target.
  squares: { paddingHorizontal: BUBBLE_PADDING, paddingVertical: 19 },
  overlay: { position: 'absolute', pointerEvents: 'none' },
  pressed: { backgroundColor: colors.surfacePressed },
}));
