import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FadeIn } from '../../../components/FadeIn';
import { formatUnreadCount } from '../../../components/format';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { createThemedStyles, sizes, spacing } from '../../../theme';

export function JumpToLatestButton(props: { unreadCount: number; onPress: () => void }): ReactNode {
  const { unreadCount, onPress } = props;
  const styles = useStyles();
  return (
    <FadeIn style={styles.frame}>
      <IconButton icon={ChevronDown} label="Jump to latest" color="textAccent" onPress={onPress} />
      {unreadCount > 0 && (
        <View accessible role="img" aria-label={`${unreadCount} unread`} style={styles.badge}>
          <Text variant="footnote" color="onAccent" numberOfLines={1}>
            {formatUnreadCount(unreadCount)}
          </Text>
        </View>
      )}
    </FadeIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: sizes.hairline,
    borderColor: colors.textSecondary,
  },
  badge: {
    position: 'absolute',
    top: -spacing.md,
    alignSelf: 'center',
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
