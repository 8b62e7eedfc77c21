import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { usePlatform } from '../../store/hooks';
import { createThemedStyles, sizes, spacing, type ColorName } from '../../theme';
import { Icon, type IconComponent } from '../graphics/Icon';
import { useCloseSheet } from '../sheets/Sheet';
import { Text } from '../text/Text';

interface CardContent {
  title: string;
  description?: string;
  icon?: IconComponent;
  onPress: () => void;
}

interface CardProps extends CardContent, Pick<PressableProps, 'role' | 'aria-checked'> {
  iconColor?: ColorName;
  trailing?: ReactNode;
}

function Card({
  title,
  description,
  icon,
  iconColor = 'textAccent',
  trailing,
  ...props
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [
        styles.card,
        props['aria-checked'] && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant="bodyMedium">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}

export function ButtonCard(
  content: CardContent & Pick<PressableProps, 'accessibilityHint'>,
): ReactNode {
  return <Card {...content} role="button" />;
}

/** An action in a `Sheet`. A press closes the sheet, and then `onPress` runs. */
export function ActionCard({
  isDestructive = false,
  onPress,
  ...content
}: CardContent & { isDestructive?: boolean }): ReactNode {
  const closeSheet = useCloseSheet();
  return (
    <Card
      {...content}
      role="button"
      iconColor={isDestructive ? 'textError' : 'textAccent'}
      onPress={() => closeSheet(onPress)}
    />
  );
}

/** One choice of an `OptionGroup`. */
export function OptionCard({
  isSelected,
  onPress,
  ...content
}: CardContent & { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const handlePress = (): void => {
    haptics.play('selection');
    onPress();
  };
  const radioMark = (
    <View style={[styles.radio, isSelected && styles.selected]}>
      {isSelected && <View style={styles.radioDot} />}
    </View>
  );
  return (
    <Card
      {...content}
      role="radio"
      aria-checked={isSelected}
      trailing={radioMark}
      onPress={handlePress}
    />
  );
}

export function OptionGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: sizes.hairline,
    borderColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  texts: { flex: 1 },
  radio: {
    width: 20,
    height: 20,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.hairline,
    borderColor: colors.textSecondary,
  },
  selected: { borderColor: colors.textAccent },
  radioDot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.textAccent },
  group: { gap: spacing.sm },
}));
