import { useFlashListContext } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { REMOVAL_ANIMATION_MS } from '../../../store/conversation/messageListStore';

const REMOVED_SCALE = 0.92;
const TIMING = { duration: REMOVAL_ANIMATION_MS, easing: Easing.out(Easing.cubic) };

interface RemovableRowProps {
  index: number;
  isRemoved: boolean;
  children: ReactNode;
}

/** Fades, shrinks and collapses once `isRemoved`. Under reduced motion it does so at once. */
export function RemovableRow(props: RemovableRowProps): ReactNode {
  const { index, isRemoved, children } = props;
  const list = useFlashListContext();
  const height = useSharedValue(0);
  const progress = useSharedValue(0);

  // A row that collapses above the screen would shift the visible ones in every frame.
  const isAboveScreen = useEffectEvent(() => index < (list?.getRef()?.getFirstVisibleIndex() ?? 0));
  // The list recycles rows, so the progress also returns to 0.
  useLayoutEffect(() => {
    progress.set(isRemoved && !isAboveScreen() ? withTiming(1, TIMING) : 0);
  }, [isRemoved, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 0, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1, REMOVED_SCALE]) }],
    marginBottom: interpolate(progress.get(), [0, 0.5, 1], [0, 0, -height.get()]),
  }));

  return (
    <Animated.View
      aria-hidden={isRemoved}
      style={[isRemoved && styles.inert, animatedStyle]}
      onLayout={(event) => height.set(event.nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
