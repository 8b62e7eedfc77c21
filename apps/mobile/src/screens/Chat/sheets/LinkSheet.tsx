import type { ReactNode } from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Text } from '../../../components/Text';
import { useRunAction } from '../../../components/useRunAction';
import { usePlatform } from '../../../store/hooks';
import { createThemedStyles, spacing } from '../../../theme';

export function LinkSheet({ url, onClose }: { url: string; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { sharing } = usePlatform();
  const runAction = useRunAction();
  return (
    <ConfirmationSheet
      title="Open this link?"
      description="It opens outside Mayfly. The site sees your IP address, and your browser may remember the visit."
      confirmLabel="Open link"
      onConfirm={() => runAction(sharing.openUrl(url), 'No app could open this link.')}
      onClose={onClose}
    >
      <Text variant="monoSmall" align="left" style={styles.address}>
        {url}
      </Text>
    </ConfirmationSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  address: { padding: spacing.lg, backgroundColor: colors.surface },
}));
