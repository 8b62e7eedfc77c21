import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { createThemedStyles, sizes, type ColorName } from '../../theme';
import { Icon, type IconComponent } from '../graphics/Icon';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color} size={size} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.surfacePressed },
  disabled: { opacity: 0.4 },
}));
