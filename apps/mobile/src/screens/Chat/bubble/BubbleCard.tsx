import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import { joinPhrases } from '../../../i18n/format';
import type { Direction } from '../../../model/message';
import { sizes, spacing, useTheme } from '../../../theme';
import { BUBBLE_COLORS, CARD_PADDING } from './bubbleColors';
import { useBubbleAccessibility } from './useBubbleAccessibility';

interface BubbleCardProps {
  direction: Direction;
  icon: IconComponent;
  /** Replaces the icon. */
  leading?: ReactNode;
  title: string;
  /** One line each. */
  details: string[];
  /** Replaces `details` in the accessibility label, where a frequent change would be repeated. */
  stableDetails?: string[];
  isError?: boolean;
  onPress: (() => void) | null;
}

/** A placeholder for content that a bubble does not show itself. */
export function BubbleCard(props: BubbleCardProps): ReactNode {
  const { direction, icon, leading, title, details, isError, onPress } = props;
  const { stableDetails = details } = props;
  const { colors } = useTheme();
  const bubbleColors = BUBBLE_COLORS[direction];
  // Voice control finds a button by its visible text, so the sender does not interrupt that.
  const accessibilityProps = useBubbleAccessibility(joinPhrases([title, ...stableDetails]));
  // Without `onPress`, the label goes on the texts, so that a `leading` button stays focusable.
  const textGroupProps = { accessible: true, role: 'group', ...accessibilityProps } as const;

  const content = (
    <>
      {leading ?? (
        <View style={[styles.icon, { backgroundColor: colors.background }]}>
          <Icon icon={icon} color={isError ? bubbleColors.error : bubbleColors.accent} />
        </View>
      )}
      <View style={styles.texts} {...(onPress === null && textGroupProps)}>
        <Text
          variant="bodyMedium"
          color={bubbleColors.text}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {title}
        </Text>
        {details.map((detail) => (
          <Text
            key={detail}
            variant="caption"
            color={isError ? bubbleColors.error : bubbleColors.secondary}
          >
            {detail}
          </Text>
        ))}
      </View>
    </>
  );

  if (onPress === null) return <View style={styles.card}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: CARD_PADDING,
    paddingEnd: spacing.lg,
    paddingTop: CARD_PADDING,
  },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
