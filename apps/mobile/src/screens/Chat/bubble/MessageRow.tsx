import { plural, t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import type { Album } from '../../../model/album';
import type { Message } from '../../../model/message';
import { useConversationActions } from '../../../store/conversation/context';
import { sizes, spacing } from '../../../theme';
import { useChat } from '../chatContext';
import { useReportFailure } from '../useReportFailure';
import { Bubble } from './Bubble';
import { UnconfirmedEditLine } from './EditStatus';
import { MessageGestures } from './MessageGestures';
import { ReactionBadges } from './ReactionBadges';
import { RowHighlight } from './RowHighlight';
import { BubbleAccessibilityProvider } from './useBubbleAccessibility';
import { useMessageCommands } from './useMessageCommands';

interface MessageRowProps {
  message: Message;
  album: Album | null;
  isRunEnd: boolean;
}

export const MessageRow = memo(function MessageRow({
  message,
  album,
  isRunEnd,
}: MessageRowProps): ReactNode {
  const commands = useMessageCommands(message);
  const rowMessages: Album = album ?? [message];
  const alignment = message.direction === 'out' ? styles.outgoing : styles.incoming;
  return (
    <View style={[styles.row, isRunEnd && styles.runEnd]}>
      <MessageGestures onLongPress={commands.openActions} onSwipe={commands.reply}>
        <RowHighlight messages={rowMessages} />
        <View style={alignment}>
          <BubbleAccessibilityProvider
            message={message}
            rowMessages={rowMessages}
            actionProps={commands.actionProps}
          >
            <Bubble message={message} album={album} isRunEnd={isRunEnd} />
          </BubbleAccessibilityProvider>
          <ReactionBadges message={message} />
          <UnconfirmedEditLine message={message} />
        </View>
      </MessageGestures>
      {message.status === 'failed' && <FailureLine messages={rowMessages} />}
    </View>
  );
});

function FailureLine({ messages }: { messages: Album }): ReactNode {
  const { hasEnded } = useChat();
  const { resend } = useConversationActions();
  const reportFailure = useReportFailure();
  const failedIds = messages.filter(({ status }) => status === 'failed').map(({ id }) => id);
  const failedCount = failedIds.length;
  const label =
    messages.length > 1
      ? plural(failedCount, { one: '# not sent', other: '# not sent' })
      : t`Not sent`;
  return (
    <Pressable
      role="button"
      disabled={hasEnded}
      hitSlop={FAILURE_HIT_SLOP}
      style={({ pressed }) => [styles.failure, pressed && styles.pressed]}
      onPress={() => void Promise.all(failedIds.map(resend)).catch(reportFailure)}
    >
      <Icon icon={CircleAlert} size={14} color="textError" />
      <Text variant="captionMedium" color="textError" style={styles.failureText}>
        {hasEnded ? label : [label, t`Tap to resend`].join(' · ')}
      </Text>
    </Pressable>
  );
}

/** Above each bubble, so that a row at the top of the list shows its whole bubble. */
const RUN_GAP = 2;
const FAILURE_HEIGHT = 28;
const FAILURE_HIT_SLOP = (sizes.touchTarget - FAILURE_HEIGHT) / 2;

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: RUN_GAP },
  runEnd: { paddingBottom: spacing.md - RUN_GAP },
  incoming: { alignItems: 'flex-start' },
  outgoing: { alignItems: 'flex-end' },
  failure: {
    minHeight: FAILURE_HEIGHT,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  failureText: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
