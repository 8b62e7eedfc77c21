import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMessageStatus } from '../../i18n/format';
import type { MessageStatus } from '../../model/message';
import { createThemedStyles, type ColorName } from '../../theme';
import { Icon } from './Icon';

/** One size for every status, so that a receipt does not resize its bubble. */
export const STATUS_MARK_SIZE = 14;

/** A failure is stated in words instead. */
export type MarkedStatus = Exclude<MessageStatus, 'failed'>;

const MARKS = {
  pending: { icon: Clock, size: 12 },
  sent: { icon: Check, size: 14 },
  delivered: { icon: CheckCheck, size: 14 },
  read: { icon: Check, size: 9, color: 'background', strokeWidth: 4 },
} as const;

/** Each status has its own shape, so that colour is never the only difference. */
export function StatusMark(props: { status: MarkedStatus; color: ColorName }): ReactNode {
  const { status, color } = props;
  const styles = useStyles();
  return (
    <View style={[styles.mark, status === 'read' && styles.circle]}>
      <Icon color={color} strokeWidth={2} label={formatMessageStatus(status)} {...MARKS[status]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: STATUS_MARK_SIZE,
    height: STATUS_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: STATUS_MARK_SIZE / 2, backgroundColor: colors.textAccent },
}));
