import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import { TIMER_LABELS } from '../../../components/format';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Timer } from '../../../model/timer';
import { createThemedStyles, sizes, spacing } from '../../../theme';

/** With larger text, the label would leave no space for the input. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface TimerButtonProps {
  timer: Timer;
  /** Shows the icon alone, which leaves the width to the text being typed. */
  isCompact: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function TimerButton({ timer, isCompact, disabled, onPress }: TimerButtonProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const hasLabel = !isCompact && fontScale <= MAX_LABEL_FONT_SCALE;
  return (
    <Pressable
      role="button"
      aria-label={`Disappearing timer: ${TIMER_LABELS[timer]}`}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon icon={TimerIcon} size={hasLabel ? 16 : 20} color="textAccent" />
      {hasLabel && (
        <Text variant="captionMedium" color="textAccent">
          {TIMER_LABELS[timer]}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}));
