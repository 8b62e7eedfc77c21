import { t } from '@lingui/core/macro';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import { formatShortTimer, formatTimer } from '../../../i18n/formatTime';
import type { Timer } from '../../../model/timer';
import { createThemedStyles, sizes, spacing } from '../../../theme';

/** With larger text, the label would leave no space for the input. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface TimerButtonProps {
  timer: Timer;
  disabled: boolean;
  onPress: () => void;
}

export function TimerButton({ timer, disabled, onPress }: TimerButtonProps): ReactNode {
  const styles = useStyles();
  const shortName = formatShortTimer(timer);
  // Voice control finds a button by its visible text, so the name contains it.
  const name = timer === 'afterRead' ? formatTimer(timer) : `${formatTimer(timer)} (${shortName})`;
  return (
    <Pressable
      role="button"
      aria-label={t`Disappearing timer: ${name}`}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon icon={TimerIcon} size={16} color="textAccent" />
      <Text variant="captionMedium" color="textAccent" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {shortName}
      </Text>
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
    paddingHorizontal: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}));
