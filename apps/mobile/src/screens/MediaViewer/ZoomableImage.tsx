import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { MediaDescription } from '../../model/media';
import { durationsMs } from '../../theme';
import { constrainZoom, NO_ZOOM, zoomAround, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const TAP_MAX_DISTANCE = 12;

interface ZoomableImageProps {
  uri: string;
  size: Pick<MediaDescription, 'width' | 'height'>;
  onLoad?: () => void;
  onError: () => void;
}

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({ uri, size, onLoad, onError }: ZoomableImageProps): ReactNode {
  const aspectRatio = size.width && size.height ? size.width / size.height : 1;
  const frame = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(NO_ZOOM);

  function constrainToFrame(nextZoom: Zoom): Zoom {
    'worklet';
    return constrainZoom(nextZoom, frame.get(), aspectRatio);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      zoom.set(
        constrainToFrame(
          zoomAround(zoom.get(), frame.get(), { x: focalX, y: focalY }, scaleChange),
        ),
      ),
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(constrainToFrame({ scale, x: x + changeX, y: y + changeY }));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      const zoomedIn = constrainToFrame(
        zoomAround(NO_ZOOM, frame.get(), { x, y }, DOUBLE_TAP_SCALE),
      );
      zoom.set(
        withTiming(zoom.get().scale > 1 ? NO_ZOOM : zoomedIn, { duration: durationsMs.entrance }),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, drag, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.image, zoomStyle]}>
          {/* Android would otherwise decode a local file at the view's size, which blurs the zoom. */}
          <Image
            accessible
            aria-label="Photo"
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={styles.image}
            onLoad={onLoad}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, image: { flex: 1 } });
