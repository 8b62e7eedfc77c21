import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { NameLine } from '../../../components/text/NameLine';
import { Text } from '../../../components/text/Text';
import type { ContactNameParts } from '../../../i18n/contactName';
import type { Quote } from '../../../model/message';
import { useMessageListStore } from '../../../store/conversation/context';
import { spacing, useTheme, type ColorName } from '../../../theme';
import { useChat } from '../chatContext';
import { getQuoteText } from '../messageLabels';
import { useTapHandlers } from './useTapHandlers';

interface QuoteColors {
  lineColor: ColorName;
  textColor: ColorName;
}

interface QuoteBlockProps extends QuoteColors {
  /** Null when the original is gone. */
  quote: Quote | null;
}

interface QuoteLinesProps extends QuoteColors {
  title: string | ContactNameParts | null;
  text: string;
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
  const { contactNameParts } = useChat();
  return (
    <QuoteLines
      title={quote && (quote.direction === 'out' ? t`You` : contactNameParts)}
      text={getQuoteText(quote)}
      lineColor={quote ? lineColor : textColor}
      textColor={textColor}
    />
  );
}

export function QuoteLines({ title, text, lineColor, textColor }: QuoteLinesProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.quote, { borderStartColor: colors[lineColor] }]}>
      {title !== null && (
        <NameLine
          {...(typeof title === 'string' ? { name: title, suffix: null } : title)}
          variant="captionMedium"
          color={lineColor}
        />
      )}
      <Text variant="caption" color={textColor} numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderStartWidth: 2, paddingStart: spacing.sm, overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
