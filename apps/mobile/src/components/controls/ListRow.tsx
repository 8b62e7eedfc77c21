import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Spinner } from '../feedback/Spinner';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

interface ListRowProps {
  title: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  busy?: boolean;
  /** A control at the end of a row that has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  value,
  isDestructive = false,
  busy = false,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const texts = (
    <View accessible={!onPress} style={styles.texts}>
      <View style={styles.titleLine}>
        <Text
          variant="bodyMedium"
          color={isDestructive ? 'textError' : 'textPrimary'}
          style={styles.title}
        >
          {title}
        </Text>
        {value !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {description !== undefined && (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  );
  if (!onPress) {
    return (
      <View style={styles.row}>
        {texts}
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {texts}
      {busy ? <Spinner /> : <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Pressable>
  );
}

export function SectionLabel({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.sectionLabel}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
  pressed: { backgroundColor: colors.surface },
  texts: { flex: 1 },
  // A value that does not fit beside the title wraps below it.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  title: { flexShrink: 1 },
  value: { flexShrink: 1 },
  sectionLabel: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xs,
  },
}));
