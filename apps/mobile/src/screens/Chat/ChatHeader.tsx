import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Avatar } from '../../components/graphics/Avatar';
import { AppBar } from '../../components/layout/AppBar';
import { formatTimer, formatTimerInSentence } from '../../i18n/formatTime';
import type { Contact } from '../../model/contact';
import type { Timer } from '../../model/timer';
import type { Navigation } from '../routes';
import { useChat } from './chatContext';

/** The window width at which "Yours go after 5 minutes" fits the app bar. */
const MIN_FULL_SUMMARY_WIDTH = 375;

/** Describes only the user's own messages: the peer chooses the timer of theirs. */
function useOwnTimerSummary(timer: Timer): string {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_FULL_SUMMARY_WIDTH) {
    const timerLabel = formatTimer(timer);
    return t`Yours: ${timerLabel}`;
  }
  if (timer === 'afterRead') return t`Yours go after read`;
  const duration = formatTimerInSentence(timer);
  return t`Yours go after ${duration}`;
}

export function ChatHeader({ contact }: { contact: Contact }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { contactId, contactNameParts, hasEnded, openSheet } = useChat();
  const timerSummary = useOwnTimerSummary(contact.defaultTimer);
  return (
    <AppBar
      title={contactNameParts}
      subtitle={hasEnded ? t`Not connected` : timerSummary}
      leading={<Avatar deviceId={contact.deviceId} size={36} />}
      trailing={
        <IconButton
          icon={EllipsisVertical}
          label={t`Chat menu`}
          onPress={() => openSheet({ type: 'menu' })}
        />
      }
      onBack={() => navigation.goBack()}
      onTitlePress={() => navigation.navigate('ContactDetails', { contactId })}
    />
  );
}
