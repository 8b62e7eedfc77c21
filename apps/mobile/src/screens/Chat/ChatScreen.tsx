import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { OfflineBanner } from '../../components/feedback/Banner';
import { DiskFullBanner } from '../../components/feedback/DiskFullBanner';
import { BottomBar } from '../../components/feedback/Toast';
import { Screen } from '../../components/layout/Screen';
import { getContactName, getContactNameParts } from '../../i18n/contactName';
import type { Contact } from '../../model/contact';
import { ConversationProvider, useMessageListStore } from '../../store/conversation/context';
import { useContact, useLocaleKey } from '../../store/hooks';
import type { ScreenProps } from '../routes';
import { useArrivalAnnouncement } from '../useArrivalAnnouncement';
import { ChatContext, type Chat, type ChatSheet } from './chatContext';
import { ChatHeader } from './ChatHeader';
import { Composer } from './composer/Composer';
import { EditComposer } from './composer/EditComposer';
import { MessageHistory } from './list/MessageHistory';
import { usePauseWhenHidden } from './media/usePauseWhenHidden';
import { PairingEndedFooter } from './PairingEndedFooter';
import { PairingExpiryBanner } from './PairingExpiryBanner';
import { ActiveSheet } from './sheets/ActiveSheet';
import { InteractionArea } from './unread/InteractionArea';
import { UnreadBar } from './unread/UnreadBar';
import { useDelayedUnreadCount } from './unread/useDelayedUnreadCount';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactNode {
  useLocaleKey();
  const contact = useContact(route.params.contactId);

  // iOS 26 goes back on a swipe from anywhere, which would take over swipe to reply.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <Screen>
      {contact && (
        <ConversationProvider contactId={contact.id}>
          <ChatLayout contact={contact} />
        </ConversationProvider>
      )}
    </Screen>
  );
}

function ChatLayout({ contact }: { contact: Contact }): ReactNode {
  const scrollToLatest = useMessageListStore((state) => state.scrollToLatest);
  const unreadCount = useDelayedUnreadCount(contact.unreadCount);
  const [sheet, setSheet] = useState<ChatSheet | null>(null);
  const { id: contactId, hasEnded, pairingExpiresAt } = contact;
  const contactName = getContactName(contact);
  const { name, suffix } = getContactNameParts(contact);
  usePauseWhenHidden();
  useArrivalAnnouncement(contact.unreadCount);

  // Every bubble reads this context, so it leaves out the contact's counts, which change often.
  const chat = useMemo<Chat>(
    () => ({
      contactId,
      contactName,
      contactNameParts: { name, suffix },
      hasEnded,
      openSheet(nextSheet) {
        Keyboard.dismiss();
        setSheet(nextSheet);
      },
      closeSheet: () => setSheet(null),
      jumpToLatest: () => void scrollToLatest(),
    }),
    [contactId, contactName, name, suffix, hasEnded, scrollToLatest],
  );

  return (
    <ChatContext value={chat}>
      <InteractionArea isCovered={sheet !== null}>
        <ChatHeader contact={contact} />
        <DiskFullBanner />
        <OfflineBanner />
        {pairingExpiresAt !== null && <PairingExpiryBanner expiresAt={pairingExpiresAt} />}
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <MessageHistory contact={contact} unreadCount={unreadCount} />
          <BottomBar>
            <UnreadBar unreadCount={unreadCount} />
            {hasEnded ? (
              <PairingEndedFooter />
            ) : (
              <EditComposer>
                <Composer timer={contact.defaultTimer} />
              </EditComposer>
            )}
          </BottomBar>
        </KeyboardAvoidingView>
        {sheet && <ActiveSheet sheet={sheet} contact={contact} onClose={chat.closeSheet} />}
      </InteractionArea>
    </ChatContext>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
