import { useRef } from 'react';
import type { PressableProps } from 'react-native';
import { LONG_PRESS_MS, SWIPE_START_DISTANCE } from './MessageGestures';

/** For a Pressable in a bubble. A swipe to reply and a long press also end with a release on it. */
export function useTapHandlers(onTap: () => void): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  const pressStartRef = useRef<{ x: number; time: number } | null>(null);
  return {
    onPressIn({ nativeEvent, timeStamp }) {
      pressStartRef.current = { x: nativeEvent.pageX, time: timeStamp };
    },
    onPress({ nativeEvent, timeStamp }) {
      const start = pressStartRef.current;
      pressStartRef.current = null;
      const isGesture =
        start &&
        (Math.abs(nativeEvent.pageX - start.x) > SWIPE_START_DISTANCE ||
          timeStamp - start.time >= LONG_PRESS_MS);
      if (!isGesture) onTap();
    },
  };
}
