import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Message } from '../../../model/message';
import { sizes, spacing, useTheme } from '../../../theme';
import { useChat } from '../chatContext';
import { MediaContent } from '../media/MediaContent';
import { getThumbnailSize } from '../media/thumbnailSize';
import { getAuthorName, getVisibleBody, KIND_LABELS } from '../messageLabels';
import { BUBBLE_COLORS, BUBBLE_PADDING } from './bubbleColors';
import { BubbleFooter } from './BubbleFooter';
import { splitLinks } from './links';
import { QuoteBlock } from './QuoteBlock';
import type { MessageAccessibilityProps } from './useMessageCommands';

const VOICE_BUBBLE_WIDTH = 260;

interface BubbleProps {
  message: Message;
  accessibilityProps: MessageAccessibilityProps;
}

/** A bubble without a fixed width fits its content. */
function getFixedWidth(message: Message): number | undefined {
  return message.kind === 'voice' ? VOICE_BUBBLE_WIDTH : getThumbnailSize(message)?.width;
}

export function Bubble({ message, accessibilityProps }: BubbleProps): ReactNode {
  const { colors } = useTheme();
  const { contactName } = useChat();
  const { direction, kind, media, replyToId } = message;
  const bubbleColors = BUBBLE_COLORS[direction];
  const text = kind === 'unsupported' ? KIND_LABELS.unsupported : getVisibleBody(message);

  return (
    <View
      testID="message-bubble"
      style={[
        styles.bubble,
        direction === 'out' ? styles.outgoing : styles.incoming,
        { backgroundColor: colors[bubbleColors.fill], width: getFixedWidth(message) },
      ]}
    >
      {replyToId !== null && (
        <View style={[styles.section, media && styles.quoteAboveMedia]}>
          <QuoteBlock
            quote={message.quote}
            lineColor={bubbleColors.accent}
            textColor={bubbleColors.secondary}
          />
        </View>
      )}
      {media && <MediaContent message={message} media={media} />}
      {text !== null && (
        <View
          accessible
          role="group"
          aria-label={`${getAuthorName(direction, contactName)}: ${text}`}
          style={[styles.section, replyToId !== null && !media && styles.textBelowQuote]}
          {...accessibilityProps}
        >
          <BodyText message={message} text={text} />
        </View>
      )}
      <View accessible style={styles.footer} {...accessibilityProps}>
        <BubbleFooter message={message} />
      </View>
    </View>
  );
}

function BodyText({ message, text }: { message: Message; text: string }): ReactNode {
  const { openSheet } = useChat();
  const segments = useMemo(() => splitLinks(text), [text]);
  const bubbleColors = BUBBLE_COLORS[message.direction];
  return (
    <Text color={message.kind === 'unsupported' ? bubbleColors.secondary : bubbleColors.text}>
      {segments.map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            color={bubbleColors.accent}
            style={styles.link}
            onPress={() => openSheet({ type: 'link', messageId: message.id, url })}
          >
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '78%', borderRadius: sizes.bubbleRadius, overflow: 'hidden' },
  incoming: { borderBottomLeftRadius: 0 },
  outgoing: { borderBottomRightRadius: 0 },
  section: { paddingHorizontal: BUBBLE_PADDING, paddingTop: 10 },
  quoteAboveMedia: { paddingBottom: spacing.sm },
  textBelowQuote: { paddingTop: 6 },
  footer: { paddingHorizontal: BUBBLE_PADDING, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  link: { textDecorationLine: 'underline' },
});
