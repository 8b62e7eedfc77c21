import { t } from '@lingui/core/macro';
import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { OfflineBanner } from '../../components/feedback/Banner';
import { DiskFullBanner } from '../../components/feedback/DiskFullBanner';
import { EmptyState, LoadingState } from '../../components/feedback/EmptyState';
import { BottomBar } from '../../components/feedback/Toast';
import { Logo } from '../../components/graphics/Logo';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { AppName } from '../../components/text/AppName';
import { sortContacts } from '../../model/contact';
import { useContactsStore, useLocaleKey } from '../../store/hooks';
import { useOpenInvitations } from '../../store/useOpenInvitations';
import { sizes, spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { ArrivalAnnouncer } from './ArrivalAnnouncer';
import { ContactRow } from './ContactRow';
import { DeliveryBanner } from './DeliveryBanner';
import { PairingExpiredBanner } from './PairingExpiredBanner';
import { TrialBanner } from './TrialBanner';
import { WaitingSection } from './WaitingSection';

type ChatsProps = Pick<ScreenProps<'Chats'>, 'navigation'>;

export function ChatsScreen({ navigation, route }: ScreenProps<'Chats'>): ReactNode {
  useLocaleKey();
  const expiredContactId = route.params?.expiredContactId;
  return (
    <Screen hasBottomInset={false}>
      <AppBar
        leading={
          <View style={styles.brand}>
            <Logo size={30} />
            <AppName variant="title" />
          </View>
        }
        trailing={
          <IconButton
            icon={Settings2}
            label={t`Settings`}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <DiskFullBanner />
      <OfflineBanner />
      <TrialBanner onSubscribe={() => navigation.navigate('Paywall')} />
      {expiredContactId && <PairingExpiredBanner contactId={expiredContactId} />}
      <DeliveryBanner />
      <ContactList navigation={navigation} />
    </Screen>
  );
}

function ContactList({ navigation }: ChatsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const status = useContactsStore((state) => state.status);
  const contactsById = useContactsStore((state) => state.contactsById);
  const loadContacts = useContactsStore((state) => state.loadContacts);
  const contacts = useMemo(() => sortContacts(contactsById.values()), [contactsById]);
  const invitations = useOpenInvitations();
  const openChat = useCallback(
    (contactId: string) => navigation.navigate('Chat', { contactId }),
    [navigation],
  );
  const openPairing = (): void => navigation.navigate('Pair');

  if (status === 'loading') return <LoadingState label={t`Loading chats`} />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t`Your chats didn’t load`}
        description={t`Mayfly couldn’t read this phone’s storage. Nothing was deleted.`}
        action={{ label: t`Try again`, onPress: () => void loadContacts() }}
      />
    );
  }
  if (contacts.length === 0 && invitations.length === 0) {
    return (
      <EmptyState
        title={t`No connections yet`}
        description={t`Swap a one-time code with someone to start a private chat.`}
        action={{ label: t`Pair`, onPress: openPairing }}
      />
    );
  }

  const buttonOffset = insets.bottom + spacing.lg;
  return (
    <>
      <ArrivalAnnouncer contacts={contacts} />
      <FlashList
        data={contacts}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item }) => <ContactRow contact={item} onPress={openChat} />}
        ListFooterComponent={
          <WaitingSection
            invitations={invitations}
            onPress={(lookupId) => navigation.navigate('Invitation', { lookupId })}
          />
        }
        // A chat that moves to the top must come into view instead of hiding above the first row.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: buttonOffset + sizes.button + spacing.xxl }}
      />
      <BottomBar style={[styles.pairButton, { bottom: insets.bottom }]}>
        <Button icon={Plus} label={t`Pair`} compact onPress={openPairing} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingStart: spacing.xs },
  pairButton: { position: 'absolute', end: spacing.lg, paddingBottom: spacing.lg },
});
