import { useState, type ReactNode } from 'react';
import { DELIVERY_OPTIONS, DeliverySheet } from '../../components/DeliverySheet';
import { DeliveryWarnings } from '../../components/DeliveryWarnings';
import { ListRow } from '../../components/ListRow';
import { useDeliveryStore } from '../../store/hooks';

export function DeliveryRow(): ReactNode {
  const mode = useDeliveryStore((state) => state.mode);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="New messages"
        value={DELIVERY_OPTIONS[mode].title}
        onPress={() => setIsOpen(true)}
      />
      <DeliveryWarnings mode={mode} />
      {isOpen && <DeliverySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
