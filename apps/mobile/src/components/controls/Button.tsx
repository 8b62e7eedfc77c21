import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing, useTheme, type ColorName } from '../../theme';
import { Spinner } from '../feedback/Spinner';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Text } from '../text/Text';

type ButtonVariant = 'filled' | 'outlined' | 'text' | 'destructive';

interface VariantColors {
  content: ColorName;
  fill?: ColorName;
  pressedFill: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  filled: { content: 'onAccent', fill: 'accent', pressedFill: 'accentPressed' },
  outlined: { content: 'textPrimary', pressedFill: 'surfacePressed', border: 'textSecondary' },
  text: { content: 'textAccent', pressedFill: 'surface' },
  destructive: { content: 'background', fill: 'textError', pressedFill: 'textPrimary' },
};

const DISABLED_COLORS: VariantColors = {
  content: 'textSecondary',
  fill: 'surface',
  pressedFill: 'surface',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** Replaces the label with a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  busy = false,
  disabled = false,
  compact = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isFilled = VARIANT_COLORS[variant].fill !== undefined;
  const { content, fill, pressedFill, border } =
    disabled && isFilled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: sizes.hairline, borderColor: colors[border] },
        pressed && { backgroundColor: colors[pressedFill] },
        disabled && !isFilled && styles.dimmed,
        style,
      ]}
    >
      {/* The label keeps its space while busy, so that the button does not resize. */}
      <View style={[styles.content, busy && styles.invisible]}>
        {icon && <Icon icon={icon} size={20} color={content} />}
        <Text variant="button" color={content} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {busy && (
        <View aria-hidden style={styles.spinner}>
          <Spinner color={content} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    justifyContent: 'center',
  },
  compact: { minHeight: sizes.touchTarget },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  dimmed: { opacity: 0.4 },
  invisible: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
