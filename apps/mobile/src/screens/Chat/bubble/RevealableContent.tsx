import { t } from '@lingui/core/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useRunAction } from '../../../components/feedback/useRunAction';
import type { Message } from '../../../model/message';
import { isRevealable } from '../../../model/reading';
import { useRevealStore } from '../../../store/conversation/context';
import { createThemedStyles, durationsMs } from '../../../theme';
import { getRevealFailure } from '../failureMessages';
import { BUBBLE_PADDING } from './bubbleColors';
import { MaskedText } from './MaskedText';
import { useBubbleAccessibility } from './useBubbleAccessibility';
import { useTapHandlers } from './useTapHandlers';

interface RevealableContentProps {
  message: Message;
  children: ReactNode;
}

/** Squares that a tap cross-fades into `children`. Key it by message: the list recycles rows. */
export function RevealableContent({ message, children }: RevealableContentProps): ReactNode {
  const styles = useStyles();

  const isMasked = isRevealable(message);
  const [wasMasked] = useState(isMasked);
  const progress = useSharedValue(isMasked ? 0 : 1);
  useEffect(() => {
    if (!isMasked) progress.set(withTiming(1, { duration: durationsMs.fade }));
  }, [isMasked, progress]);
  const contentStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const squaresStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));

  if (!wasMasked) return children;
  if (isMasked) return <RevealButton message={message} />;
  return (
    <>
      <Animated.View style={contentStyle}>{children}</Animated.View>
      <Animated.View style={[styles.squares, styles.overlay, squaresStyle]}>
        <MaskedText byteCount={message.bodyByteCount} />
      </Animated.View>
    </>
  );
}

function RevealButton({ message }: { message: Message }): ReactNode {
  const styles = useStyles();
  const revealMessage = useRevealStore((state) => state.revealMessage);
  const runAction = useRunAction();
  const tapHandlers = useTapHandlers(() =>
    runAction(revealMessage(message.id), getRevealFailure()),
  );
  const accessibilityProps = useBubbleAccessibility(t`Hidden message`);
  return (
    <Pressable
      role="button"
      accessibilityHint={t`Shows it for 30 seconds`}
      style={({ pressed }) => [styles.squares, pressed && styles.pressed]}
      {...tapHandlers}
      {...accessibilityProps}
    >
      <MaskedText byteCount={message.bodyByteCount} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // One row of squares is a 45-point touch target.
  squares: { paddingHorizontal: BUBBLE_PADDING, paddingVertical: 19 },
  overlay: { position: 'absolute', pointerEvents: 'none' },
  pressed: { backgroundColor: colors.surfacePressed },
}));
