import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/text/Text';
import type { Message } from '../../../model/message';
import { spacing } from '../../../theme';
import { useChat } from '../chatContext';
import { getAuthorName } from '../messageLabels';
import { BUBBLE_COLORS, BUBBLE_PADDING } from './bubbleColors';
import { BubbleFooter, FooterSpacer } from './BubbleFooter';
import { isUnfinished } from './Countdown';
import { LinkedText } from './LinkedText';
import { hasRightToLeftText } from './textLayout';
import type { MessageAccessibilityProps } from './useMessageCommands';

/** With larger text, a footer alone can be wider than a line. */
const MAX_INLINE_FONT_SCALE = 1.3;

interface BubbleTextProps {
  message: Message;
  text: string;
  accessibilityProps: MessageAccessibilityProps;
}

/** A text or a caption, and the footer. */
export function BubbleText({ message, text, accessibilityProps }: BubbleTextProps): ReactNode {
  const { contactName, openSheet } = useChat();
  const { fontScale } = useWindowDimensions();
  const { id, direction, kind } = message;
  const bubbleColors = BUBBLE_COLORS[direction];
  // A right-to-left line ends on the left, so its spacer would not be under the footer.
  const isInline =
    fontScale <= MAX_INLINE_FONT_SCALE && !isUnfinished(message) && !hasRightToLeftText(text);
  return (
    <View>
      <View
        accessible
        role="group"
        aria-label={`${getAuthorName(direction, contactName)}: ${text}`}
        style={[styles.text, isInline && styles.textWithFooter]}
        {...accessibilityProps}
      >
        <Text>
          <LinkedText
            text={text}
            color={kind === 'unsupported' ? bubbleColors.secondary : bubbleColors.text}
            linkColor={bubbleColors.accent}
            onLinkPress={(url) => openSheet({ type: 'link', messageId: id, url })}
          />
          {isInline && <FooterSpacer message={message} />}
        </Text>
      </View>
      <BubbleFooter
        message={message}
        placement={isInline ? 'inline' : 'below'}
        accessibilityProps={accessibilityProps}
      />
    </View>
  );
}

/** Large emoji, and the footer. */
export function EmojiText({ message, text, accessibilityProps }: BubbleTextProps): ReactNode {
  const { contactName } = useChat();
  return (
    <View style={styles.emoji}>
      <View
        accessible
        role="group"
        aria-label={`${getAuthorName(message.direction, contactName)}: ${text}`}
        {...accessibilityProps}
      >
        <Text variant="emoji">{text}</Text>
      </View>
      <BubbleFooter
        message={message}
        placement="besideEmoji"
        accessibilityProps={accessibilityProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Clipping keeps stacked combining marks off the quote or picture above.
  text: { paddingHorizontal: BUBBLE_PADDING, paddingTop: spacing.sm, overflow: 'hidden' },
  textWithFooter: { paddingBottom: spacing.sm },
  emoji: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
});
