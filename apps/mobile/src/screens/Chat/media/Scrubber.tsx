import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { formatDuration, formatMediaDuration } from '../../../i18n/formatTime';
import { sizes } from '../../../theme';

/** Below the distance that starts swipe to reply, so that scrubbing activates first. */
const DRAG_START_DISTANCE = 6;
const ACCESSIBILITY_STEP_FRACTION = 0.1;

interface ScrubberProps {
  positionMs: number;
  durationMs: number;
  /** Called on a tap and at the end of a drag. */
  onSeek: (positionMs: number) => void;
  /** Draws the track. During a drag, `fraction` follows the finger. */
  renderTrack: (fraction: number) => ReactNode;
}

/** Runs left to right in every language, so its parent must set that layout direction. */
export function Scrubber({
  positionMs,
  durationMs,
  onSeek,
  renderTrack,
}: ScrubberProps): ReactNode {
  const [width, setWidth] = useState(1);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const fraction = durationMs > 0 ? clamp(positionMs / durationMs, 0, 1) : 0;
  const elapsed = formatDuration(positionMs);
  const duration = formatMediaDuration(durationMs);
  const seekTo = (target: number): void => onSeek(Math.round(clamp(target, 0, 1) * durationMs));

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_START_DISTANCE, DRAG_START_DISTANCE],
    onUpdate: ({ x }) => setDragFraction(clamp(x / width, 0, 1)),
    onDeactivate: ({ x, canceled }) => {
      if (!canceled) seekTo(x / width);
      setDragFraction(null);
    },
  });
  const tap = useTapGesture({ runOnJS: true, onActivate: ({ x }) => seekTo(x / width) });
  const gesture = useCompetingGestures(drag, tap);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    seekTo(
      fraction + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_FRACTION,
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS gives `role="slider"` no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t`Playback position`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={t`${elapsed} of ${duration}`}
        accessibilityActions={[
          { name: 'increment', label: t`Skip forward` },
          { name: 'decrement', label: t`Skip back` },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.scrubber}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {renderTrack(dragFraction ?? fraction)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
});
