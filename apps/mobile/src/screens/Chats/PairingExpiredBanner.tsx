import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useAnnouncement } from '../../components/accessibility/useAnnouncement';
import { IconButton } from '../../components/controls/IconButton';
import { Banner } from '../../components/feedback/Banner';
import { useContact } from '../../store/hooks';
import type { ScreenProps } from '../routes';

/** Says why the user's chat closed, until they dismiss it or leave Chats. */
export function PairingExpiredBanner({ contactId }: { contactId: string }): ReactNode {
  const navigation = useNavigation<ScreenProps<'Chats'>['navigation']>();
  // A contact that a wrong clock has hidden returns when the relay corrects the time.
  const isExpired = useContact(contactId) === undefined;
  const message = t`That connection’s time ran out`;
  useAnnouncement(isExpired ? message : null);

  const dismiss = useCallback(
    () => navigation.setParams({ expiredContactId: undefined }),
    [navigation],
  );
  useEffect(() => navigation.addListener('blur', dismiss), [navigation, dismiss]);

  return (
    isExpired && (
      <Banner
        icon={Hourglass}
        message={message}
        description={t`The chat and any draft are gone.`}
        trailing={<IconButton icon={X} label={t`Dismiss`} size={20} onPress={dismiss} />}
      />
    )
  );
}
