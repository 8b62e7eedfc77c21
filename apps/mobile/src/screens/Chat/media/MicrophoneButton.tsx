import { t } from '@lingui/core/macro';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/graphics/Icon';
import { FadeIn } from '../../../components/layout/FadeIn';
import { isRightToLeft } from '../../../i18n/locale';
import { createThemedStyles, sizes, spacing } from '../../../theme';

const HOLD_DELAY_MS = 150;
const CANCEL_DISTANCE = 100;
const LOCK_DISTANCE = 72;

/** A hold ends in exactly one of `onRelease`, `onSlideToCancel`, `onSlideToLock`, `onInterrupt`. */
interface MicrophoneButtonProps {
  isHeld: boolean;
  onTap: () => void;
  onHold: () => void;
  /** A screen reader's activation, which cannot hold. */
  onAccessibilityTap: () => void;
  onRelease: () => void;
  onSlideToCancel: () => void;
  onSlideToLock: () => void;
  /** The system cancelled the touch. */
  onInterrupt: () => void;
}

export function MicrophoneButton(props: MicrophoneButtonProps): ReactNode {
  const {
    isHeld,
    onTap,
    onHold,
    onAccessibilityTap,
    onRelease,
    onSlideToCancel,
    onSlideToLock,
    onInterrupt,
  } = props;
  const styles = useStyles();
  const directionSign = isRightToLeft() ? -1 : 1;
  /** Null unless a hold is in progress. `x` is negative towards the start of the row. */
  const slide = useSharedValue<{ x: number; y: number } | null>(null);

  function endHold(onEnd: () => void): void {
    'worklet';
    if (slide.get() === null) return;
    slide.set(null);
    scheduleOnRN(onEnd);
  }

  const hold = usePanGesture({
    testID: 'microphone-hold',
    activateAfterLongPress: HOLD_DELAY_MS,
    onActivate: () => {
      slide.set({ x: 0, y: 0 });
      scheduleOnRN(onHold);
    },
    onUpdate: ({ translationX, translationY }) => {
      const x = translationX * directionSign;
      if (x <= -CANCEL_DISTANCE) endHold(onSlideToCancel);
      else if (translationY <= -LOCK_DISTANCE) endHold(onSlideToLock);
      else if (slide.get() !== null) slide.set({ x, y: translationY });
    },
    onDeactivate: ({ canceled }) => endHold(canceled ? onInterrupt : onRelease),
  });
  const tap = useTapGesture({ onActivate: () => scheduleOnRN(onTap) });
  const gesture = useCompetingGestures(hold, tap);

  // The button follows the finger along whichever axis it has moved further.
  const slideStyle = useAnimatedStyle(() => {
    const { x, y } = slide.get() ?? { x: 0, y: 0 };
    return {
      transform: [
        { translateX: x < y ? clamp(x, -CANCEL_DISTANCE, 0) * directionSign : 0 },
        { translateY: x < y ? 0 : clamp(y, -LOCK_DISTANCE, 0) },
      ],
    };
  });

  return (
    <View>
      {isHeld && (
        <FadeIn style={styles.lockHint}>
          <Icon icon={LockKeyhole} size={18} color="textAccent" label={t`Slide up to lock`} />
          <Icon icon={ChevronUp} size={18} color="textSecondary" />
        </FadeIn>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={t`Record voice message`}
          accessibilityActions={[{ name: 'activate', label: t`Start recording` }]}
          onAccessibilityAction={onAccessibilityTap}
          onAccessibilityTap={onAccessibilityTap}
        >
          <Animated.View style={[styles.button, isHeld && styles.held, slideStyle]}>
            <Icon icon={Mic} size={24} color={isHeld ? 'onAccent' : 'textPrimary'} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  held: { backgroundColor: colors.accent },
  lockHint: {
    position: 'absolute',
    bottom: sizes.touchTarget + spacing.lg,
    width: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
}));
