import { useEffect, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../model/image';
import { durationsMs } from '../../theme';
import { constrainZoom, getInitialZoom, NO_ZOOM, zoomAround, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const TAP_MAX_DISTANCE = 12;
const DRAG_START_DISTANCE = 10;

/** A released drag goes on as far as its velocity would take it in this time. */
const FLING_SECONDS = 0.25;
const FLING = { duration: 750, easing: Easing.out(Easing.cubic) };

interface ZoomOptions {
  frame: Size;
  fittedSize: Size;
  isActive: boolean;
  onZoomChange?: (isZoomed: boolean) => void;
}

interface ZoomControls {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  zoomStyle: ReturnType<typeof useAnimatedStyle>;
}

export function useZoom({ frame, fittedSize, isActive, onZoomChange }: ZoomOptions): ZoomControls {
  const zoom = useSharedValue(NO_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);
  if (isZoomed && !isActive) setIsZoomed(false);

  const fittedHeight = fittedSize.height;
  useEffect(
    () => zoom.set(getInitialZoom(frame.height, fittedHeight)),
    [zoom, frame.height, fittedHeight, isActive],
  );

  function reportScale(scale: number): void {
    setIsZoomed(scale > 1);
    onZoomChange?.(scale > 1);
  }

  function constrainToFrame(nextZoom: Zoom): Zoom {
    'worklet';
    return constrainZoom(nextZoom, frame, fittedSize);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      zoom.set(
        constrainToFrame(zoomAround(zoom.get(), frame, { x: focalX, y: focalY }, scaleChange)),
      ),
    onDeactivate: () => scheduleOnRN(reportScale, zoom.get().scale),
  });

  // Without zoom, a horizontal drag belongs to the pager.
  const startOffsets: [number, number] = [-DRAG_START_DISTANCE, DRAG_START_DISTANCE];
  const drag = usePanGesture({
    averageTouches: true,
    activeOffsetY: startOffsets,
    activeOffsetX: isZoomed ? startOffsets : [-frame.width, frame.width],
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(constrainToFrame({ scale, x: x + changeX, y: y + changeY }));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const { scale, x, y } = zoom.get();
      const target = { scale, x: x + velocityX * FLING_SECONDS, y: y + velocityY * FLING_SECONDS };
      zoom.set(withTiming(constrainToFrame(target), FLING));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      const factor = zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      const target = constrainToFrame(zoomAround(zoom.get(), frame, { x, y }, factor));
      zoom.set(withTiming(target, { duration: durationsMs.entrance }));
      scheduleOnRN(reportScale, target.scale);
    },
  });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: useSimultaneousGestures(pinch, drag, doubleTap), zoomStyle };
}
