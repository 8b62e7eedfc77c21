import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useAnnouncement } from '../../components/accessibility/useAnnouncement';
import { IconButton } from '../../components/controls/IconButton';
import { Banner } from '../../components/feedback/Banner';
import { useContact } from '../../store/hooks';
import type { ScreenProps } from '../routes';

const MESSAGE = 'That connection’s time ran out';

/** Says why the user's chat closed, until they dismiss it or leave Chats. */
export function PairingExpiredBanner({ contactId }: { contactId: string }): ReactNode {
  const navigation = useNavigation<ScreenProps<'Chats'>['navigation']>();
  // A contact that a wrong clock has hidden returns when the relay corrects the time.
  const isExpired = useContact(contactId) === undefined;
  useAnnouncement(isExpired ? MESSAGE : null);

  const dismiss = useCallback(
    () => navigation.setParams({ expiredContactId: undefined }),
    [navigation],
  );
  useEffect(() => navigation.addListener('blur', dismiss), [navigation, dismiss]);

  return (
    isExpired && (
      <Banner
        icon={Hourglass}
        message={MESSAGE}
        description="The chat and any draft are gone."
        trailing={<IconButton icon={X} label="Dismiss" size={20} onPress={dismiss} />}
      />
    )
  );
}
