import { t } from '@lingui/core/macro';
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

function describePairingExpiry(expiresAt: number | null, now: number): string {
  if (expiresAt === null) return t({ message: 'Off', context: 'Connection expiry' });
  const timeLeft = formatTimeLeftInWords(expiresAt - now);
  return t`Ends in ${timeLeft}`;
}

export function ChatMenuSheet(props: { contact: Contact; onClose: () => void }): ReactNode {
  const { defaultTimer, isVerified, pairingExpiresAt } = props.contact;
  const navigation = useNavigation<Navigation>();
  const { contactId, hasEnded, openSheet } = useChat();
  const now = useCurrentTime(MINUTE_MS);
  return (
    <Sheet label={t`Chat options`} onClose={props.onClose}>
      {!hasEnded && (
        <ActionCard
          icon={TimerIcon}
          title={t`Disappearing timer`}
          description={formatTimer(defaultTimer)}
          onPress={() => openSheet({ type: 'timer' })}
        />
      )}
      <ActionCard
        icon={ShieldCheck}
        title={t`Safety fingerprint`}
        description={isVerified ? t`Verified` : t`Not verified yet`}
        onPress={() => navigation.navigate('ContactDetails', { contactId })}
      />
      {!hasEnded && (
        <ActionCard
          icon={Hourglass}
          title={t`Connection expiry`}
          description={describePairingExpiry(pairingExpiresAt, now)}
          onPress={() => openSheet({ type: 'connectionExpiry' })}
        />
      )}
      <ActionCard
        icon={Eraser}
        title={t`Clear chat`}
        isDestructive
        onPress={() => openSheet({ type: 'clearChat', scope: hasEnded ? 'me' : undefined })}
      />
      <ActionCard
        icon={UserX}
        title={t`Remove contact`}
        isDestructive
        onPress={() => openSheet({ type: 'removeContact' })}
      />
    </Sheet>
  );
}
