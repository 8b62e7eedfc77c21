import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../../model/message';
import { isLongMessage, isMasked, isUnread } from '../../../model/reading';
import { sizes, spacing, useTheme } from '../../../theme';
import { useChat } from '../chatContext';
import { MediaContent } from '../media/MediaContent';
import { getThumbnailSize } from '../media/thumbnailSize';
import { getAuthorName, KIND_LABELS } from '../messageLabels';
import { BUBBLE_COLORS, BUBBLE_PADDING } from './bubbleColors';
import { BubbleFooter } from './BubbleFooter';
import { LinkedText } from './LinkedText';
import { LongMessageCard } from './LongMessageCard';
import { MaskedText } from './MaskedText';
import { QuoteBlock } from './QuoteBlock';
import { RevealableContent } from './RevealableContent';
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

export function Bubble(props: BubbleProps): ReactNode {
  const { message } = props;
  const { direction, timer } = message;
  const { colors } = useTheme();
  const content = <BubbleContent {...props} />;
  return (
    <View
      testID="message-bubble"
      style={[
        styles.bubble,
        direction === 'out' ? styles.outgoing : styles.incoming,
        { backgroundColor: colors[BUBBLE_COLORS[direction].fill], width: getFixedWidth(message) },
      ]}
    >
      {direction === 'in' && timer === 'afterRead' ? (
        <RevealableContent key={message.id} {...props}>
          {content}
        </RevealableContent>
      ) : (
        content
      )}
    </View>
  );
}

function BubbleContent(props: BubbleProps): ReactNode {
  const { message, accessibilityProps } = props;
  const { direction, media, replyToId } = message;
  const bubbleColors = BUBBLE_COLORS[direction];
  const isCard = isLongMessage(message);
  return (
    <>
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
      {isCard ? <LongMessageCard {...props} /> : <Body {...props} />}
      {isCard && isUnread(message) ? (
        <View style={styles.footer} />
      ) : (
        <View accessible style={styles.footer} {...accessibilityProps}>
          <BubbleFooter message={message} />
        </View>
      )}
    </>
  );
}

/** The text or the caption. */
function Body({ message, accessibilityProps }: BubbleProps): ReactNode {
  const { contactName, openSheet } = useChat();
  const { id, direction, kind, media, replyToId, bodyByteCount } = message;
  const bubbleColors = BUBBLE_COLORS[direction];
  const text = kind === 'unsupported' ? KIND_LABELS.unsupported : message.body;

  if (isMasked(message) && bodyByteCount > 0) {
    return (
      <View style={styles.maskedCaption}>
        <MaskedText byteCount={bodyByteCount} />
      </View>
    );
  }
  if (text === null) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={`${getAuthorName(direction, contactName)}: ${text}`}
      style={[styles.section, replyToId !== null && !media && styles.textBelowQuote]}
      {...accessibilityProps}
    >
      <LinkedText
        text={text}
        color={kind === 'unsupported' ? bubbleColors.secondary : bubbleColors.text}
        linkColor={bubbleColors.accent}
        onLinkPress={(url) => openSheet({ type: 'link', messageId: id, url })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '78%', borderRadius: sizes.bubbleRadius, overflow: 'hidden' },
  incoming: { borderBottomLeftRadius: 0 },
  outgoing: { borderBottomRightRadius: 0 },
  section: { paddingHorizontal: BUBBLE_PADDING, paddingTop: 10 },
  maskedCaption: {
    paddingHorizontal: BUBBLE_PADDING,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  quoteAboveMedia: { paddingBottom: spacing.sm },
  textBelowQuote: { paddingTop: 6 },
  footer: { paddingHorizontal: BUBBLE_PADDING, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
