import { plural, t } from '@lingui/core/macro';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import { formatNumber } from '../../../i18n/format';
import { formatClockTime } from '../../../i18n/formatTime';
import type { NoticeKind } from '../../../model/message';
import { MINUTE_MS } from '../../../model/timer';
import { useCurrentTime } from '../../../store/useCurrentTime';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { formatDayAndTime } from '../messageLabels';

type IconNotice = Exclude<NoticeKind, 'expiredUnread'>;

const NOTICE_ICONS: Record<IconNotice, IconComponent> = {
  deliveryUnconfirmed: TimerOff,
  readUnconfirmed: TimerOff,
  deletionPending: Clock,
  deletionConfirmed: CheckCheck,
  deletionUnconfirmed: CircleAlert,
  updateRequired: CircleAlert,
  pairingExpirySet: Hourglass,
};

function describeNotice(notice: IconNotice): string {
  return {
    deliveryUnconfirmed: t`Expired · delivery not confirmed`,
    readUnconfirmed: t`Expired · no read receipt`,
    deletionPending: t`Waiting for their phone`,
    deletionConfirmed: t`Their phone confirmed the deletion`,
    deletionUnconfirmed: t`Connection ended · deletion not confirmed`,
    updateRequired: t`They use a newer Mayfly. Update yours, then ask them to resend`,
    pairingExpirySet: t`A countdown started for this connection`,
  }[notice];
}

export function EncryptionLabel(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.firstRow]}>
      <View style={styles.square} />
      <Text variant="label" color="textSecondary" style={styles.text}>
        {t`End-to-end encrypted`}
      </Text>
    </View>
  );
}

export function TimeLabel({ time, hasDay }: { time: number; hasDay: boolean }): ReactNode {
  const styles = useStyles();
  const now = useCurrentTime(MINUTE_MS);
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="textSecondary" align="center" style={styles.text}>
        {hasDay ? formatDayAndTime(time, now) : formatClockTime(time)}
      </Text>
    </View>
  );
}

export function DividerLabel({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.divider]}>
      <View style={styles.line} />
      <Text role="heading" variant="label" color="textAccent">
        {text}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

export function NoticeLabel({ notice, count }: { notice: NoticeKind; count: number }): ReactNode {
  const styles = useStyles();
  if (notice === 'expiredUnread') {
    return (
      <Text variant="label" color="textSecondary" align="center" style={styles.row}>
        {plural(count, { one: 'A message expired unread', other: '# messages expired unread' })}
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      <Icon icon={NOTICE_ICONS[notice]} size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {describeNotice(notice)}
        {count > 1 && ` (${formatNumber(count)})`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  firstRow: { paddingTop: spacing.xl },
  divider: { paddingTop: spacing.md },
  text: { flexShrink: 1 },
  square: { width: 6, height: 6, backgroundColor: colors.accent },
  line: { flex: 1, height: sizes.hairline, backgroundColor: colors.textAccent, opacity: 0.5 },
}));
