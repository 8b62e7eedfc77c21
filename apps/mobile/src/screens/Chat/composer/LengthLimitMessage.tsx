import { plural } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineMessage } from '../../../components/feedback/InlineMessage';
import { formatNumber } from '../../../i18n/format';
import { countCodePoints } from '../../../model/text';
import { spacing } from '../../../theme';

export function countExcessCharacters(text: string, maxLength: number): number {
  return Math.max(0, countCodePoints(text.trim()) - maxLength);
}

export function LengthLimitMessage({
  text,
  maxLength,
}: {
  text: string;
  maxLength: number;
}): ReactNode {
  const excessCount = countExcessCharacters(text, maxLength);
  if (excessCount === 0) return null;
  const excess = formatNumber(excessCount);
  const message = plural(maxLength, {
    one: `The limit is # character. Remove ${excess} to send.`,
    other: `The limit is # characters. Remove ${excess} to send.`,
  });
  return (
    <View style={styles.limitMessage}>
      <InlineMessage message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  limitMessage: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
