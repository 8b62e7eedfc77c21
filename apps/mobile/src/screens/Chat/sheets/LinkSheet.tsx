import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InlineMessage } from '../../../components/feedback/InlineMessage';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { DirectionView } from '../../../components/layout/DirectionView';
import { ConfirmationSheet } from '../../../components/sheets/ConfirmationSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { parseLinkDestination, type LinkWarning } from '../../../model/linkDestination';
import { usePlatform } from '../../../store/hooks';
import { createThemedStyles, spacing } from '../../../theme';

function describeWarning(warning: LinkWarning): string {
  return {
    lookalikeHost: t`This name has letters that can imitate another site. Its real spelling is above.`,
    userInfo: t`The link had text before an @, which can pose as another site. Mayfly leaves it out.`,
  }[warning];
}

export function LinkSheet({ url, onClose }: { url: string; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { sharing } = usePlatform();
  const runAction = useRunAction();
  const destination = parseLinkDestination(url);
  if (!destination) {
    return (
      <Sheet
        title={t`This link can’t be opened`}
        description={t`It doesn’t name a valid site. Ask them to send it again.`}
        onClose={onClose}
      >
        {null}
      </Sheet>
    );
  }

  const { displayHost, warnings } = destination;
  return (
    <ConfirmationSheet
      title={t`Open this link?`}
      confirmLabel={warnings.length > 0 ? t`Open anyway` : t`Open link`}
      isDestructive={warnings.length > 0}
      onConfirm={() => runAction(sharing.openUrl(destination.url), t`No app could open this link.`)}
      onClose={onClose}
    >
      <View style={styles.content}>
        <DirectionView direction="ltr" style={styles.destination}>
          <Text variant="monoLarge" maxFontSizeMultiplier={1.4}>
            {displayHost}
          </Text>
          <Text variant="monoSmall" color="textSecondary">
            {destination.url}
          </Text>
        </DirectionView>
        {warnings.map((warning) => (
          <InlineMessage key={warning} message={describeWarning(warning)} />
        ))}
        <Text variant="caption" color="textSecondary">
          {t`It opens outside Mayfly. The site sees your IP address, and your browser may remember the visit.`}
        </Text>
      </View>
    </ConfirmationSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.md },
  destination: { gap: spacing.sm, padding: spacing.lg, backgroundColor: colors.surface },
}));
