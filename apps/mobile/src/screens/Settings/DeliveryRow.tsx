import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { DeliverySheet, getDeliveryOption } from '../../features/delivery/DeliverySheet';
import { DeliveryWarnings } from '../../features/delivery/DeliveryWarnings';
import { useDeliveryStore } from '../../store/hooks';

export function DeliveryRow(): ReactNode {
  const mode = useDeliveryStore((state) => state.mode);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t`New messages`}
        value={getDeliveryOption(mode).title}
        onPress={() => setIsOpen(true)}
      />
      <DeliveryWarnings mode={mode} />
      {isOpen && <DeliverySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
