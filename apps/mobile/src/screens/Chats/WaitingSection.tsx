import { t } from '@lingui/core/macro';
import Link from 'lucide-react-native/icons/link';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SectionLabel } from '../../components/controls/ListRow';
import { Icon } from '../../components/graphics/Icon';
import { Text } from '../../components/text/Text';
import { formatInvitationTimeLeft } from '../../features/pairing/pairingMessages';
import type { TimedInvitation } from '../../store/useOpenInvitations';
import { createThemedStyles, sizes, spacing } from '../../theme';

interface WaitingSectionProps {
  invitations: TimedInvitation[];
  onPress: (lookupId: string) => void;
}

export function WaitingSection({ invitations, onPress }: WaitingSectionProps): ReactNode {
  const styles = useStyles();
  if (invitations.length === 0) return null;
  return (
    <View>
      <SectionLabel>
        {t({ message: 'Waiting', context: 'The heading of the open invitations' })}
      </SectionLabel>
      {invitations.map(({ lookupId, link, nickname, note, remainingMs }) => (
        <Pressable
          key={lookupId}
          role="button"
          onPress={() => onPress(lookupId)}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <View style={styles.iconFrame}>
            <Icon icon={link === null ? Link2Off : Link} size={18} color="textSecondary" />
          </View>
          <View style={styles.lines}>
            <Text variant="bodyMedium" numberOfLines={1}>
              {note ?? (nickname === null ? t`Without name` : t`With nickname`)}
            </Text>
            <Text variant="caption" color={link === null ? 'textError' : 'textSecondary'}>
              {t`Invitation`} ·{' '}
              {link === null ? t`No longer works` : formatInvitationTimeLeft(remainingMs)}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
  pressed: { backgroundColor: colors.surface },
  iconFrame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  lines: { flex: 1, gap: 2 },
}));
