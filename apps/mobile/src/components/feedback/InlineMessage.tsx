import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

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
      <View style={styles.icon}>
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
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
});
