import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/text/Text';
import { createThemedStyles, spacing } from '../../../theme';

/** The bar does not scroll, and it must leave space for the messages. */
const MAX_BAR_FONT_SCALE = 1.4;

interface ComposerBarProps {
  title: string;
  description?: string;
  isError?: boolean;
  actionLabel: string;
  onAction: () => void;
}

/** A count and its one action, above the composer. */
export function ComposerBar(props: ComposerBarProps): ReactNode {
  const { title, description, isError = false, actionLabel, onAction } = props;
  const styles = useStyles();
  return (
    <View style={[styles.bar, isError && styles.errorEdge]}>
      <View style={styles.lines}>
        <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {description}
          </Text>
        )}
      </View>
      <Button compact label={actionLabel} style={styles.action} onPress={onAction} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderStartWidth: 3,
    borderStartColor: colors.accent,
  },
  errorEdge: { borderStartColor: colors.textError },
  lines: { flex: 1 },
  action: { maxWidth: '50%' },
}));
