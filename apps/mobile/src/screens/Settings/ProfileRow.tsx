import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../components/graphics/Avatar';
import { Icon } from '../../components/graphics/Icon';
import { DirectionView } from '../../components/layout/DirectionView';
import { Text } from '../../components/text/Text';
import { NicknameSheet } from '../../features/names/NicknameSheet';
import { formatFingerprint } from '../../i18n/format';
import { spellCharacters } from '../../i18n/spellCharacters';
import { getDeviceFingerprint } from '../../model/contact';
import { useProfileStore } from '../../store/hooks';
import { createThemedStyles, sizes, spacing } from '../../theme';

/** Shows the identity, and opens the nickname for editing. */
export function ProfileRow(): ReactNode {
  const styles = useStyles();
  const deviceId = useProfileStore((state) => state.deviceId);
  const nickname = useProfileStore((state) => state.nickname);
  const [isOpen, setIsOpen] = useState(false);
  const fingerprint = getDeviceFingerprint(deviceId);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t`Your nickname and device fingerprint. Edits the nickname.`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Avatar deviceId={deviceId} size={52} />
        <View style={styles.texts}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {nickname ?? t`Add a nickname`}
          </Text>
          <DirectionView direction="ltr">
            <Text
              variant="mono"
              color="textSecondary"
              aria-label={spellCharacters(fingerprint)}
              testID="device-fingerprint"
              style={styles.fingerprint}
            >
              {formatFingerprint(fingerprint)}
            </Text>
          </DirectionView>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Pressable>
      {isOpen && <NicknameSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
  pressed: { backgroundColor: colors.surface },
  texts: { flex: 1, alignItems: 'flex-start' },
  fingerprint: { fontSize: 13, letterSpacing: 0 },
}));
