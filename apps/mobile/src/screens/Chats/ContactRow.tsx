import { t } from '@lingui/core/macro';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../components/graphics/Avatar';
import { Icon } from '../../components/graphics/Icon';
import { StatusMark } from '../../components/graphics/StatusMark';
import { NameLine } from '../../components/text/NameLine';
import { Text } from '../../components/text/Text';
import { formatUnreadCount } from '../../i18n/format';
import { formatRelativeTime } from '../../i18n/formatTime';
import { getContactNameParts } from '../../i18n/contactName';
import type { Contact } from '../../model/contact';
import { SECOND_MS } from '../../model/timer';
import { useLocaleKey } from '../../store/hooks';
import { useCurrentTime } from '../../store/useCurrentTime';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { getContactStatus } from './contactStatus';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

interface ContactRowProps {
  contact: Contact;
  onPress: (contactId: string) => void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  onPress,
}: ContactRowProps): ReactNode {
  useLocaleKey();
  const styles = useStyles();
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const status = getContactStatus(contact, now);
  const { unreadCount } = contact;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(contact.id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Avatar deviceId={contact.deviceId} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <NameLine {...getContactNameParts(contact)} variant="bodyMedium" />
          {contact.isVerified && (
            <Icon icon={BadgeCheck} size={15} color="textAccent" label={t`Verified`} />
          )}
          {contact.pairingExpiresAt !== null && (
            <Icon icon={Hourglass} size={14} color="textAccent" label={t`Expiring connection`} />
          )}
          <Text variant="footnote" color="textSecondary" style={styles.time}>
            {formatRelativeTime(contact.lastActivityAt, now)}
          </Text>
        </View>
        <View style={styles.line}>
          {status.mark && (
            <View aria-hidden>
              <StatusMark status={status.mark} color={status.color} />
            </View>
          )}
          <Text variant="caption" color={status.color} numberOfLines={2} style={styles.status}>
            {status.text}
          </Text>
          {unreadCount > 0 && (
            <View aria-hidden style={styles.badge}>
              <Text variant="badge" color="onAccent" align="center">
                {formatUnreadCount(unreadCount)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
  pressed: { backgroundColor: colors.surface },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { marginStart: 'auto', paddingStart: spacing.sm, flexShrink: 0 },
  status: { flex: 1 },
  badge: {
    minWidth: 22,
    minHeight: 22,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.accent,
  },
}));
