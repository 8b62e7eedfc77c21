import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatClockTime } from '../../../components/format';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Message, MessageStatus } from '../../../model/message';
import { createThemedStyles, spacing } from '../../../theme';
import { BUBBLE_COLORS } from './bubbleColors';
import { Countdown } from './Countdown';

const ICON_SIZE = 14;

export function BubbleFooter({ message }: { message: Message }): ReactNode {
  const styles = useStyles();
  const color = BUBBLE_COLORS[message.direction].secondary;
  return (
    <View style={styles.footer}>
      <Countdown
        message={message}
        variant="footnote"
        color={color}
        ringColor={color}
        ringSize={12}
      />
      <Text variant="footnote" color={color}>
        {`· ${formatClockTime(message.sentAt)}`}
      </Text>
      {message.direction === 'out' && <StatusIcon status={message.status} />}
    </View>
  );
}

function StatusIcon({ status }: { status: MessageStatus }): ReactNode {
  const styles = useStyles();
  const iconProps = { size: ICON_SIZE, color: 'onAccent', strokeWidth: 2 } as const;
  switch (status) {
    case 'pending':
      return (
        <View style={styles.status}>
          <Icon {...iconProps} icon={Clock} size={12} label="Pending" />
        </View>
      );
    case 'sent':
      return (
        <View style={styles.status}>
          <Icon {...iconProps} icon={Check} label="Sent" />
        </View>
      );
    case 'delivered':
      return (
        <View style={styles.status}>
          <Icon {...iconProps} icon={CheckCheck} label="Delivered" />
        </View>
      );
    case 'read':
      return (
        <View style={[styles.status, styles.inverted]}>
          <Icon {...iconProps} icon={CheckCheck} color="accent" label="Read" />
        </View>
      );
    case 'failed':
      return null;
  }
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  // One size for every status, so that a receipt does not resize the bubble.
  status: { width: 18, height: ICON_SIZE, alignItems: 'center', justifyContent: 'center' },
  inverted: { backgroundColor: colors.onAccent },
}));
