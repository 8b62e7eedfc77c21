import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DirectionView } from '../../../components/layout/DirectionView';
import { Text } from '../../../components/text/Text';
import { getLocale } from '../../../i18n/locale';
import type { Message } from '../../../model/message';
import { selectScript, spacing } from '../../../theme';
import { useChat } from '../chatContext';
import { getKindLabel } from '../messageLabels';
import { BUBBLE_COLORS, BUBBLE_PADDING } from './bubbleColors';
import { BubbleFooter, FooterSpacer } from './BubbleFooter';
import { isUnfinished } from './Countdown';
import { LinkedText } from './LinkedText';
import { endsInDirection, getTextDirection } from './textLayout';
import { useBubbleAccessibility } from './useBubbleAccessibility';

/** With larger text, a footer alone can be wider than a line. */
const MAX_INLINE_FONT_SCALE = 1.3;

interface BubbleTextProps {
  message: Message;
  text: string;
}

/** A text or a caption, in its own direction, and the footer. */
export function BubbleText({ message, text }: BubbleTextProps): ReactNode {
  const { openSheet } = useChat();
  const { fontScale } = useWindowDimensions();
  const { id, direction, kind, media } = message;
  const accessibilityProps = useBubbleAccessibility(
    media ? t`Caption` : getKindLabel('text'),
    text,
  );
  const locale = getLocale();
  const bubbleColors = BUBBLE_COLORS[direction];
  // A line that runs against the layout would end, with its spacer, opposite the footer.
  const isInline =
    fontScale <= MAX_INLINE_FONT_SCALE &&
    !isUnfinished(message) &&
    endsInDirection(text, locale.direction);
  return (
    <View>
      <View accessible role="group" {...accessibilityProps}>
        <DirectionView
          direction={getTextDirection(text)}
          style={[styles.text, isInline && styles.textWithFooter]}
        >
          <Text script={selectScript(locale.language, text)}>
            <LinkedText
              text={text}
              color={kind === 'unsupported' ? bubbleColors.secondary : bubbleColors.text}
              linkColor={bubbleColors.accent}
              onLinkPress={(url) => openSheet({ type: 'link', messageId: id, url })}
            />
            {isInline && <FooterSpacer message={message} />}
          </Text>
        </DirectionView>
      </View>
      <BubbleFooter message={message} placement={isInline ? 'inline' : 'below'} />
    </View>
  );
}

/** Large emoji, and the footer. */
export function EmojiText({ message, text }: BubbleTextProps): ReactNode {
  const accessibilityProps = useBubbleAccessibility(getKindLabel('text'), text);
  return (
    <View style={styles.emoji}>
      <View accessible role="group" {...accessibilityProps}>
        <Text variant="emoji">{text}</Text>
      </View>
      <BubbleFooter message={message} placement="besideEmoji" />
    </View>
  );
}

const styles = StyleSheet.create({
  // Clipping keeps stacked combining marks off the quote or picture above.
  text: { paddingHorizontal: BUBBLE_PADDING, paddingTop: spacing.sm, overflow: 'hidden' },
  textWithFooter: { paddingBottom: spacing.sm },
  emoji: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
});
