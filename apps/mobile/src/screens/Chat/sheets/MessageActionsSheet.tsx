import { t } from '@lingui/core/macro';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { ActionCard } from '../../../components/controls/Card';
import { useShowToast } from '../../../components/feedback/Toast';
import { useCopyText } from '../../../components/feedback/useCopyText';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { Sheet, useCloseSheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { getAlbumKey } from '../../../model/album';
import { REACTIONS, type Message, type Reaction } from '../../../model/message';
import { MINUTE_MS } from '../../../model/timer';
import { useConversationActions, useMessageListStore } from '../../../store/conversation/context';
import { usePlatform } from '../../../store/hooks';
import { useCurrentTime } from '../../../store/useCurrentTime';
import { createThemedStyles, sizes, spacing, useTheme } from '../../../theme';
import { BUBBLE_COLORS, BUBBLE_PADDING } from '../bubble/bubbleColors';
import { useChat } from '../chatContext';
import { getAlbumTitle } from '../media/albumLabels';
import { formatDayAndTime, getKindLabel } from '../messageLabels';
import { ComposeActions } from './ComposeActions';

/** The messages in the bubble of `message`. */
function useAlbumItems(message: Message): Message[] {
  return useMessageListStore(
    useShallow(({ messages, removedIds }) =>
      messages.filter(
        (item) => getAlbumKey(item) === getAlbumKey(message) && !removedIds.has(item.id),
      ),
    ),
  );
}

export function MessageActionsSheet(props: { message: Message; onClose: () => void }): ReactNode {
  const { message, onClose } = props;
  const { id, direction, body } = message;
  const items = useAlbumItems(message);
  const { hasEnded } = useChat();
  const { deleteForMe, deleteForBoth } = useConversationActions();
  const copyText = useCopyText();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const deletionFailure = t`Couldn’t delete the message. Try again.`;
  // A pending message may have reached the relay without an acknowledgment.
  const pendingDeletionNote = t`Stops sending it, unless it has already left your phone`;

  async function deleteOwnCopy(): Promise<void> {
    const { wasPending } = await deleteForMe(id);
    if (wasPending) showToast(t`Deleted. Mayfly stopped sending it.`);
  }

  return (
    <Sheet label={t`Message actions`} onClose={onClose}>
      <MessageExcerpt message={message} title={items.length > 1 ? getAlbumTitle(items) : null} />
      {!hasEnded && <ReactionPicker message={message} />}
      {!hasEnded && <ComposeActions message={message} />}
      {body !== null && <ActionCard icon={Copy} title={t`Copy`} onPress={() => copyText(body)} />}
      <ActionCard
        icon={Trash}
        title={t`Delete for me`}
        description={
          items.some(({ status }) => status === 'pending') ? pendingDeletionNote : undefined
        }
        isDestructive
        onPress={() => runAction(deleteOwnCopy(), deletionFailure)}
      />
      {direction === 'out' && !hasEnded && (
        <ActionCard
          icon={Trash}
          title={t`Delete for both`}
          description={t`Their phone performs the deletion`}
          isDestructive
          onPress={() => runAction(deleteForBoth(id), deletionFailure)}
        />
      )}
    </Sheet>
  );
}

function MessageExcerpt({ message, title }: { message: Message; title: string | null }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, text } = BUBBLE_COLORS[message.direction];
  const now = useCurrentTime(MINUTE_MS);
  return (
    <View style={styles.header}>
      <Text variant="label" color="textSecondary">
        {formatDayAndTime(message.sentAt, now)}
      </Text>
      <View style={[styles.excerpt, { backgroundColor: colors[fill] }]}>
        <Text color={text} numberOfLines={2}>
          {title ?? message.body ?? message.media?.fileName ?? getKindLabel(message.kind)}
        </Text>
      </View>
    </View>
  );
}

function ReactionPicker({ message }: { message: Message }): ReactNode {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const { setReaction } = useConversationActions();
  const closeSheet = useCloseSheet();
  const runAction = useRunAction();

  function toggleReaction(reaction: Reaction): void {
    haptics.play('selection');
    runAction(setReaction(message.id, reaction === message.ownReaction ? null : reaction));
    closeSheet();
  }

  return (
    <View style={styles.reactions}>
      {REACTIONS.map((reaction) => {
        const isSelected = reaction === message.ownReaction;
        return (
          <Pressable
            key={reaction}
            role="button"
            aria-label={isSelected ? t`Remove reaction ${reaction}` : t`React with ${reaction}`}
            style={({ pressed }) => [
              styles.reaction,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
            onPress={() => toggleReaction(reaction)}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {reaction}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: 'flex-start', gap: spacing.sm, marginBottom: spacing.sm },
  excerpt: {
    maxWidth: '100%',
    paddingHorizontal: BUBBLE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: sizes.bubbleRadius,
    overflow: 'hidden',
  },
  reactions: { flexDirection: 'row', backgroundColor: colors.surface },
  reaction: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.hairline,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.textAccent, backgroundColor: colors.surfacePressed },
  pressed: { backgroundColor: colors.surfacePressed },
}));
