import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TimerIcon from 'lucide-react-native/icons/timer';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { ActionCard } from '../../../components/controls/Card';
import { Sheet } from '../../../components/sheets/Sheet';
import { formatTimeLeftInWords, formatTimer } from '../../../i18n/formatTime';
import type { Contact } from '../../../model/contact';
import { MINUTE_MS } from '../../../model/timer';
import { useCurrentTime } from '../../../store/useCurrentTime';
import type { Navigation } from '../../routes';
import { useChat } from '../chatContext';

export function ChatMenuSheet(props: { contact: Contact; onClose: () => void }): ReactNode {
  const { defaultTimer, isVerified, pairingExpiresAt } = props.contact;
  const navigation = useNavigation<Navigation>();
  const { contactId, hasEnded, openSheet } = useChat();
  const now = useCurrentTime(MINUTE_MS);
  return (
    <Sheet label="Chat options" onClose={props.onClose}>
      {!hasEnded && (
        <ActionCard
          icon={TimerIcon}
          title="Disappearing timer"
          description={formatTimer(defaultTimer)}
          onPress={() => openSheet({ type: 'timer' })}
        />
      )}
      <ActionCard
        icon={ShieldCheck}
        title="Safety fingerprint"
        description={isVerified ? 'Verified' : 'Not verified yet'}
        onPress={() => navigation.navigate('ContactDetails', { contactId })}
      />
      {!hasEnded && (
        <ActionCard
          icon={Hourglass}
          title="Connection expiry"
          description={
            pairingExpiresAt === null
              ? 'Off'
              : `Ends in ${formatTimeLeftInWords(pairingExpiresAt - now)}`
          }
          onPress={() => openSheet({ type: 'connectionExpiry' })}
        />
      )}
      <ActionCard
        icon={Eraser}
        title="Clear chat"
        isDestructive
        onPress={() => openSheet({ type: 'clearChat', scope: hasEnded ? 'me' : undefined })}
      />
      <ActionCard
        icon={UserX}
        title="Remove contact"
        isDestructive
        onPress={() => openSheet({ type: 'removeContact' })}
      />
    </Sheet>
  );
}
