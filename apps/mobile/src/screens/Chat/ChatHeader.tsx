import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import type { Contact } from '../../model/contact';
import type { Navigation } from '../routes';
import { useChat } from './chatContext';
import { useTimerSummary } from './useTimerSummary';

export function ChatHeader({ contact }: { contact: Contact }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { contactId, contactName, hasEnded, openSheet } = useChat();
  const timerSummary = useTimerSummary(contact.defaultTimer);
  return (
    <AppBar
      title={contactName}
      subtitle={hasEnded ? 'Not connected' : timerSummary}
      leading={<Avatar deviceId={contact.deviceId} size={36} />}
      trailing={
        <IconButton
          icon={EllipsisVertical}
          label="Chat menu"
          onPress={() => openSheet({ type: 'menu' })}
        />
      }
      onBack={() => navigation.goBack()}
      onTitlePress={() => navigation.navigate('ContactDetails', { contactId })}
    />
  );
}
