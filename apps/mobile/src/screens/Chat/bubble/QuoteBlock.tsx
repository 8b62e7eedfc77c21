import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/text/Text';
import type { Quote } from '../../../model/message';
import { useMessageListStore } from '../../../store/conversation/context';
import { spacing, useTheme, type ColorName } from '../../../theme';
import { useChat } from '../chatContext';
import { getAuthorName, getQuoteText } from '../messageLabels';
import { useTapHandlers } from './useTapHandlers';

interface QuoteColors {
  lineColor: ColorName;
  textColor: ColorName;
}

interface QuoteBlockProps extends QuoteColors {
  /** Null when the original is gone. */
  quote: Quote | null;
}

/** A bubble's quote. A tap scrolls to its original, while that exists. */
export function QuoteButton(props: QuoteBlockProps & { originalId: string }): ReactNode {
  const { originalId, ...blockProps } = props;
  const scrollToOriginal = useMessageListStore((state) => state.scrollToOriginal);
  const tapHandlers = useTapHandlers(() => void scrollToOriginal(originalId));
  if (!props.quote) return <QuoteBlock {...blockProps} />;
  return (
    <Pressable
      role="button"
      accessibilityHint={t`Goes to the quoted message`}
      hitSlop={spacing.xs}
      style={({ pressed }) => pressed && styles.pressed}
      {...tapHandlers}
    >
      <QuoteBlock {...blockProps} />
    </Pressable>
  );
}

export function QuoteBlock({ quote, lineColor, textColor }: QuoteBlockProps): ReactNode {
  const { contactName } = useChat();
  return (
    <QuoteLines
      title={quote && getAuthorName(quote.direction, contactName)}
      text={getQuoteText(quote)}
      lineColor={quote ? lineColor : textColor}
      textColor={textColor}
    />
  );
}

export function QuoteLines(props: QuoteColors & { title: string | null; text: string }): ReactNode {
  const { title, text, lineColor, textColor } = props;
  const { colors } = useTheme();
  return (
    <View style={[styles.quote, { borderStartColor: colors[lineColor] }]}>
      {title !== null && (
        <Text variant="captionMedium" color={lineColor} align="left" numberOfLines={1}>
          {title}
        </Text>
      )}
      <Text variant="caption" color={textColor} align="left" numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderStartWidth: 2, paddingStart: spacing.sm, overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
