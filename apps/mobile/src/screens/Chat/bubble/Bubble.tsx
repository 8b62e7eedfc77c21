import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Album } from '../../../model/album';
import type { Message } from '../../../model/message';
import { isLongMessage, isMasked, isUnread } from '../../../model/reading';
import { spacing } from '../../../theme';
import { AlbumContent } from '../media/AlbumContent';
import { MediaContent } from '../media/MediaContent';
import { getThumbnailSize, isThumbnailShown } from '../media/thumbnailSize';
import { getKindLabel } from '../messageLabels';
import { BUBBLE_COLORS, BUBBLE_PADDING, CARD_PADDING } from './bubbleColors';
import { BubbleFooter } from './BubbleFooter';
import { BubbleFrame } from './BubbleFrame';
import { BubbleText, EmojiText } from './BubbleText';
import { LongMessageCard } from './LongMessageCard';
import { MaskedText } from './MaskedText';
import { QuoteButton } from './QuoteBlock';
import { RevealableContent } from './RevealableContent';
import { isLargeEmoji } from './textLayout';

const VOICE_BUBBLE_WIDTH = 260;

interface ContentProps {
  message: Message;
  album: Album | null;
}

function getFixedWidth(message: Message): number | undefined {
  return message.kind === 'voice' ? VOICE_BUBBLE_WIDTH : getThumbnailSize(message)?.width;
}

export function Bubble({ isRunEnd, ...props }: ContentProps & { isRunEnd: boolean }): ReactNode {
  const { message } = props;
  const { direction, timer, kind, body, replyToId } = message;
  const isEmoji = kind === 'text' && replyToId === null && body !== null && isLargeEmoji(body);
  const content = isEmoji ? (
    <EmojiText message={message} text={body} />
  ) : (
    <BubbleContent {...props} />
  );
  return (
    <BubbleFrame
      direction={direction}
      isRunEnd={isRunEnd}
      width={getFixedWidth(message)}
      hasFill={!isEmoji}
    >
      {direction === 'in' && timer === 'afterRead' ? (
        <RevealableContent key={message.id} message={message}>
          {content}
        </RevealableContent>
      ) : (
        content
      )}
    </BubbleFrame>
  );
}

function BubbleContent(props: ContentProps): ReactNode {
  const { message, album } = props;
  const { direction, media, replyToId } = message;
  const bubbleColors = BUBBLE_COLORS[direction];
  return (
    <>
      {replyToId !== null && (
        <View style={[styles.quote, media && styles.quoteAboveMedia]}>
          <QuoteButton
            originalId={replyToId}
            quote={message.quote}
            lineColor={bubbleColors.accent}
            textColor={bubbleColors.secondary}
          />
        </View>
      )}
      {album ? (
        <AlbumContent album={album} />
      ) : (
        media && <MediaContent message={message} media={media} />
      )}
      <BubbleBody {...props} />
    </>
  );
}

/** The text or the caption, or its placeholder, and the footer. */
function BubbleBody({ message, album }: ContentProps): ReactNode {
  const { kind, body, bodyByteCount } = message;

  if (isLongMessage(message)) {
    return (
      <>
        <LongMessageCard message={message} />
        {isUnread(message) ? (
          <View style={styles.cardEnd} />
        ) : (
          <BubbleFooter message={message} placement="below" />
        )}
      </>
    );
  }
  if (isMasked(message) && bodyByteCount > 0) {
    return (
      <>
        <View style={styles.maskedCaption}>
          <MaskedText byteCount={bodyByteCount} />
        </View>
        <BubbleFooter message={message} placement="below" />
      </>
    );
  }
  const text = kind === 'unsupported' ? getKindLabel(kind) : body;
  if (text !== null) return <BubbleText message={message} text={text} />;
  if (album?.every(isUnread) && isMasked(message)) return <View style={styles.cardEnd} />;
  const hasThumbnail = album ? message.timer !== 'afterRead' : isThumbnailShown(message);
  return <BubbleFooter message={message} placement={hasThumbnail ? 'overlay' : 'below'} />;
}

const styles = StyleSheet.create({
  quote: { paddingHorizontal: BUBBLE_PADDING, paddingTop: 10, marginBottom: -2 },
  quoteAboveMedia: { marginBottom: spacing.sm },
  maskedCaption: {
    paddingHorizontal: BUBBLE_PADDING,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  cardEnd: { height: CARD_PADDING },
});
