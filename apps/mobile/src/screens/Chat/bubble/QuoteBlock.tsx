import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Quote } from '../../../model/message';
import { spacing, useTheme, type ColorName } from '../../../theme';
import { useChat } from '../chatContext';
import { getAuthorName, getQuoteText } from '../messageLabels';

interface QuoteBlockProps {
  /** Null when the original is gone. */
  quote: Quote | null;
  lineColor: ColorName;
  textColor: ColorName;
}

export function QuoteBlock({ quote, lineColor, textColor }: QuoteBlockProps): ReactNode {
  const { colors } = useTheme();
  const { contactName } = useChat();
  return (
    <View
      accessible
      accessibilityHint="Quoted message"
      style={[styles.quote, { borderLeftColor: colors[quote ? lineColor : textColor] }]}
    >
      {quote && (
        <Text variant="captionMedium" color={lineColor} align="left" numberOfLines={1}>
          {getAuthorName(quote.direction, contactName)}
        </Text>
      )}
      <Text variant="caption" color={textColor} align="left" numberOfLines={2}>
        {getQuoteText(quote)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 2, paddingLeft: spacing.sm, overflow: 'hidden' },
});
