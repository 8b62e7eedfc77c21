import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { FadeIn } from '../../../components/layout/FadeIn';
import { useMessageListStore } from '../../../store/conversation/context';
import { createThemedStyles, sizes, spacing } from '../../../theme';

export function JumpToLatestButton(): ReactNode {
  const styles = useStyles();
  const position = useMessageListStore((state) => state.position);
  const scrollToLatest = useMessageListStore((state) => state.scrollToLatest);
  if (position !== 'beforeEnd') return null;
  return (
    <FadeIn style={styles.frame}>
      <IconButton
        icon={ChevronDown}
        label={t`Jump to latest`}
        color="textAccent"
        onPress={() => void scrollToLatest()}
      />
    </FadeIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: sizes.hairline,
    borderColor: colors.textSecondary,
  },
}));
