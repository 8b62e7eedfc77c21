import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineMessage } from '../../../components/feedback/InlineMessage';
import { countCodePoints } from '../../../model/text';
import { spacing } from '../../../theme';

export function countExcessCharacters(text: string, maxLength: number): number {
  return Math.max(0, countCodePoints(text.trim()) - maxLength);
}

export function LengthLimitMessage(props: { text: string; maxLength: number }): ReactNode {
  const excessCount = countExcessCharacters(props.text, props.maxLength);
  if (excessCount === 0) return null;
  const [limit, excess] = [props.maxLength, excessCount].map((count) => count.toLocaleString('en'));
  return (
    <View style={styles.limitMessage}>
      <InlineMessage message={`The limit is ${limit} characters. Remove ${excess} to send.`} />
    </View>
  );
}

const styles = StyleSheet.create({
  limitMessage: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
