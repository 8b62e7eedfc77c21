import { t } from '@lingui/core/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode, Ref } from 'react';
import { Pressable, type View } from 'react-native';
import { Spinner } from '../../../components/feedback/Spinner';
import { Icon, type IconComponent } from '../../../components/graphics/Icon';
import { createThemedStyles, sizes } from '../../../theme';

interface SendButtonProps {
  ref?: Ref<View>;
  icon?: IconComponent;
  label?: string;
  onPress: () => void;
  disabled?: boolean;
  busy?: boolean;
}

export function SendButton({
  ref,
  icon = ArrowUp,
  label = t`Send`,
  onPress,
  disabled = false,
  busy = false,
}: SendButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <Spinner color="onAccent" />
      ) : (
        <Icon icon={icon} color={disabled ? 'textSecondary' : 'onAccent'} strokeWidth={2} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  pressed: { backgroundColor: colors.accentPressed },
  disabled: { backgroundColor: colors.surface },
}));
