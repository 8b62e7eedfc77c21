import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/graphics/Icon';
import { isRightToLeft } from '../../../i18n/locale';
import { usePlatform } from '../../../store/hooks';
import { durationsMs } from '../../../theme';

export const LONG_PRESS_MS = 400;
export const SWIPE_START_DISTANCE = 16;
const SWIPE_TRIGGER_DISTANCE = 48;
const SWIPE_MAX_DISTANCE = 72;
const SCROLL_DISTANCE = 12;

interface MessageGesturesProps {
  onLongPress: () => void;
  /** Null disables the swipe. */
  onSwipe: (() => void) | null;
  children: ReactNode;
}

/** Long-press, and a swipe in the reading direction that reveals a reply arrow. */
export function MessageGestures({
  onLongPress,
  onSwipe,
  children,
}: MessageGesturesProps): ReactNode {
  const { haptics } = usePlatform();
  const directionSign = isRightToLeft() ? -1 : 1;
  const offset = useSharedValue(0);
  const playTriggerHaptic = (): void => haptics.play('selection');

  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_MS,
    onActivate: () => scheduleOnRN(onLongPress),
  });
  const swipe = usePanGesture({
    testID: 'swipe-to-reply',
    enabled: onSwipe !== null,
    activeOffsetX: directionSign * SWIPE_START_DISTANCE,
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onUpdate: ({ translationX }) => {
      const distance = directionSign * translationX;
      if (offset.get() < SWIPE_TRIGGER_DISTANCE && distance >= SWIPE_TRIGGER_DISTANCE) {
        scheduleOnRN(playTriggerHaptic);
      }
      offset.set(clamp(distance, 0, SWIPE_MAX_DISTANCE));
    },
    onDeactivate: ({ canceled }) => {
      if (onSwipe && !canceled && offset.get() >= SWIPE_TRIGGER_DISTANCE) scheduleOnRN(onSwipe);
      offset.set(withTiming(0, { duration: durationsMs.fade }));
    },
  });
  const gesture = useCompetingGestures(swipe, longPress);

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: directionSign * offset.get() }],
  }));
  const arrowStyle = useAnimatedStyle(() => ({
    opacity: Math.min(offset.get() / SWIPE_TRIGGER_DISTANCE, 1),
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.arrow, arrowStyle]}>
          <Icon icon={Reply} color="textAccent" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: 0, bottom: 0, start: 0, justifyContent: 'center' },
});
