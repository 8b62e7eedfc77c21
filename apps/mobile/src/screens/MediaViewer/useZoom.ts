import { useEffect, useState } from 'react';
import type { AccessibilityActionEvent, ViewProps } from 'react-native';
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
import { listZoomActions } from './zoomActions';

const DOUBLE_TAP_SCALE = 2.5;
const TAP_MAX_DISTANCE = 12;
const DRAG_START_DISTANCE = 10;

/** A released drag continues for the distance that its velocity covers in this time. */
const FLING_SECONDS = 0.25;
const FLING_TIMING = { duration: 750, easing: Easing.out(Easing.cubic) };

interface ZoomOptions {
  frame: Size;
  fittedSize: Size;
  isActive: boolean;
  onZoomChange?: (isZoomed: boolean) => void;
}

interface ZoomControls {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  zoomStyle: ReturnType<typeof useAnimatedStyle>;
  /** A screen reader's equivalents of the gestures. */
  accessibilityProps: Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;
}

export function useZoom({ frame, fittedSize, isActive, onZoomChange }: ZoomOptions): ZoomControls {
  const zoom = useSharedValue(NO_ZOOM);
  const [restingScale, setRestingScale] = useState(1);
  const isZoomed = restingScale > 1;
  if (isZoomed && !isActive) setRestingScale(1);

  const fittedHeight = fittedSize.height;
  useEffect(
    () => zoom.set(getInitialZoom(frame.height, fittedHeight)),
    [zoom, frame.height, fittedHeight, isActive],
  );

  function reportScale(scale: number): void {
    setRestingScale(scale);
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
      zoom.set(withTiming(constrainToFrame(target), FLING_TIMING));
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

  const actions = listZoomActions(restingScale, frame, fittedSize);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    // Not animated, so that the next action never starts from an intermediate value.
    const target = constrainToFrame(action.getTarget(zoom.get()));
    zoom.set(target);
    reportScale(target.scale);
  }

  return {
    gesture: useSimultaneousGestures(pinch, drag, doubleTap),
    zoomStyle,
    accessibilityProps: {
      accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
      onAccessibilityAction: handleAccessibilityAction,
    },
  };
}
