import { useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { OfflineBanner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { getContactName, type Contact } from '../../model/contact';
import { ConversationProvider } from '../../store/conversation/context';
import { useContact } from '../../store/hooks';
import type { ScreenProps } from '../routes';
import { ChatContext, type Chat, type ChatSheet } from './chatContext';
import { ChatHeader } from './ChatHeader';
import { Composer } from './composer/Composer';
import { PairingEndedFooter } from './PairingEndedFooter';
import { PairingExpiryBanner } from './PairingExpiryBanner';
import { MessageHistory } from './list/MessageHistory';
import type { MessageListHandle } from './list/MessageList';
import { usePauseWhenHidden } from './media/usePauseWhenHidden';
import { ActiveSheet } from './sheets/ActiveSheet';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactNode {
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
  const listRef = useRef<MessageListHandle>(null);
  const [sheet, setSheet] = useState<ChatSheet | null>(null);
  const { id: contactId, hasEnded, pairingExpiresAt } = contact;
  const contactName = getContactName(contact);
  usePauseWhenHidden();

  // Every bubble reads this context, so it leaves out the contact's counts, which change often.
  const chat = useMemo<Chat>(
    () => ({
      contactId,
      contactName,
      hasEnded,
      openSheet(nextSheet) {
        Keyboard.dismiss();
        setSheet(nextSheet);
      },
      closeSheet: () => setSheet(null),
      jumpToLatest: () => listRef.current?.jumpToLatest(),
    }),
    [contactId, contactName, hasEnded],
  );

  return (
    <ChatContext value={chat}>
      <ChatHeader contact={contact} />
      <OfflineBanner />
      {pairingExpiresAt !== null && <PairingExpiryBanner expiresAt={pairingExpiresAt} />}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <MessageHistory listRef={listRef} contact={contact} isCovered={sheet !== null} />
        {hasEnded ? <PairingEndedFooter /> : <Composer timer={contact.defaultTimer} />}
      </KeyboardAvoidingView>
      {sheet && <ActiveSheet sheet={sheet} contact={contact} onClose={chat.closeSheet} />}
    </ChatContext>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
