import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/text/Text';
import type { Direction, Message, Reaction } from '../../../model/message';
import { isolateBidi } from '../../../model/text';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { useChat } from '../chatContext';

export function ReactionBadges({ message }: { message: Message }): ReactNode {
  const styles = useStyles();
  const { peerReaction, ownReaction } = message;
  if (peerReaction === null && ownReaction === null) return null;
  return (
    <View style={styles.badges}>
      {peerReaction && <ReactionBadge reaction={peerReaction} direction="in" />}
      {ownReaction && <ReactionBadge reaction={ownReaction} direction="out" />}
    </View>
  );
}

function ReactionBadge(props: { reaction: Reaction; direction: Direction }): ReactNode {
  const { reaction, direction } = props;
  const styles = useStyles();
  const name = isolateBidi(useChat().contactName);
  return (
    <View
      accessible
      role="img"
      aria-label={
        direction === 'out' ? t`You reacted with ${reaction}` : t`${name} reacted with ${reaction}`
      }
      style={[styles.badge, direction === 'out' && styles.ownBadge]}
    >
      <Text variant="caption">{reaction}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badges: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: 2,
    marginHorizontal: spacing.sm,
  },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: colors.background,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
  ownBadge: { borderColor: colors.textAccent },
}));
