import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Icon } from '../graphics/Icon';
import { getTextStyle, Text } from '../text/Text';

export interface InlineMessageProps {
  message: string;
  tone?: 'error' | 'hint';
}

/** An error or a hint beside the control that it concerns. */
export function InlineMessage({ message, tone = 'error' }: InlineMessageProps): ReactNode {
  useAnnouncement(message);
  const color = tone === 'error' ? 'textError' : 'textAccent';
  return (
    <View role="alert" style={styles.row}>
      <View style={[styles.iconLine, { height: getTextStyle('caption').lineHeight }]}>
        <Icon icon={tone === 'error' ? CircleAlert : Info} size={16} color={color} />
      </View>
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  iconLine: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});
