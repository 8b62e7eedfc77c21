import { t } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { DeliverySheet } from '../../features/delivery/DeliverySheet';
import { useContactsStore, useDeliveryStore } from '../../store/hooks';

/** Offers the one-time question to a user who has a contact but was not asked when pairing. */
export function DeliveryBanner(): ReactNode {
  const hasChosenMode = useDeliveryStore((state) => state.hasChosenMode);
  const hasContacts = useContactsStore((state) => state.contactsById.size > 0);
  const [isOpen, setIsOpen] = useState(false);
  if (hasChosenMode || !hasContacts) return null;
  return (
    <>
      <Banner
        icon={Bell}
        message={t`Get messages while Mayfly is closed.`}
        trailing={
          <Button compact variant="text" label={t`Set up`} onPress={() => setIsOpen(true)} />
        }
      />
      {isOpen && <DeliverySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
