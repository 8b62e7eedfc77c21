import { t } from '@lingui/core/macro';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, SectionLabel } from '../../components/controls/ListRow';
import { useRunAction } from '../../components/feedback/useRunAction';
import { Avatar } from '../../components/graphics/Avatar';
import { Icon } from '../../components/graphics/Icon';
import { ListScreen } from '../../components/layout/ListScreen';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { PairingExpirySheet } from '../../features/contact/PairingExpirySheet';
import { RemoveContactSheet } from '../../features/contact/RemoveContactSheet';
import { NameSheet } from '../../features/names/NameSheet';
import { FingerprintCard } from '../../features/verification/FingerprintCard';
import { formatDate } from '../../i18n/formatTime';
import { getContactName } from '../../i18n/contactName';
import { isolateBidi } from '../../model/text';
import { useContact, useContactsStore, useLocaleKey } from '../../store/hooks';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { IdentityHeader } from './IdentityHeader';
import { PairingExpiryRow } from './PairingExpiryRow';

export function ContactDetailsScreen({
  navigation,
  route,
}: ScreenProps<'ContactDetails'>): ReactNode {
  useLocaleKey();
  const { contactId } = route.params;
  const contact = useContact(contactId);
  const setLocalName = useContactsStore((state) => state.setLocalName);
  const setVerified = useContactsStore((state) => state.setVerified);
  const runAction = useRunAction();
  const [openSheet, setOpenSheet] = useState<'name' | 'expiry' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!contact) return <Screen />;

  const date = formatDate(contact.pairedAt);
  return (
    <ListScreen title={t`Contact details`} onBack={navigation.goBack}>
      <IdentityHeader deviceId={contact.deviceId} name={getContactName(contact)}>
        {contact.localName !== null && contact.nickname !== null && (
          <Text variant="caption" color="textSecondary" align="center">
            {t`They go by “${{ name: isolateBidi(contact.nickname) }}”`}
          </Text>
        )}
        <View style={styles.status}>
          {contact.isVerified && <Icon icon={BadgeCheck} size={15} color="textAccent" />}
          <Text variant="caption" color="textSecondary" align="center" style={styles.statusText}>
            {contact.isVerified ? t`Verified · Paired ${date}` : t`Not verified · Paired ${date}`}
          </Text>
        </View>
      </IdentityHeader>

      <View style={styles.fingerprints}>
        <FingerprintCard contact={contact} />
      </View>
      <ListRow
        title={t`Verify`}
        description={t`Check that no one is in between`}
        onPress={() => navigation.navigate('Verify', { contactId })}
      />
      {contact.isVerified && (
        <ListRow
          title={t`Clear verification`}
          onPress={() => runAction(setVerified(contactId, false))}
        />
      )}

      <SectionLabel>{t`How they see you`}</SectionLabel>
      <ListRow
        title={contact.isAlias ? t`Under an alias` : t`As your device`}
        description={
          contact.isAlias
            ? t`It shares no name or key with your other chats, and goes when you remove this contact.`
            : t`The same key as in Settings, and in every chat that you start with your nickname.`
        }
        trailing={<Avatar deviceId={contact.identityId} size={36} />}
      />

      <SectionLabel>{t({ message: 'Connection', context: 'With a contact' })}</SectionLabel>
      <ListRow
        title={t`Private name`}
        value={contact.localName ?? t({ message: 'None', context: 'No private name' })}
        onPress={() => setOpenSheet('name')}
      />
      {contact.hasEnded ? (
        <ListRow title={t`This connection has ended`} description={t`To talk again, pair again.`} />
      ) : (
        <PairingExpiryRow
          expiresAt={contact.pairingExpiresAt}
          onPress={() => setOpenSheet('expiry')}
        />
      )}
      <ListRow title={t`Remove contact`} isDestructive onPress={() => setOpenSheet('remove')} />

      {openSheet === 'name' && (
        <NameSheet
          title={t`Name this contact`}
          description={t`Only you see this name. It never leaves your phone.`}
          fieldLabel={t`Private name`}
          name={contact.localName}
          onSave={(input) => setLocalName(contactId, input)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'expiry' && <PairingExpirySheet contact={contact} onClose={closeSheet} />}
      {openSheet === 'remove' && <RemoveContactSheet contact={contact} onClose={closeSheet} />}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flexShrink: 1 },
  fingerprints: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
});
