import type { ReactNode } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { formatCount } from '../../components/format';
import { useRunAction } from '../../components/useRunAction';
import { useAppStore, useContactsStore, useIsOffline } from '../../store/hooks';

export function WipeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const wipeIdentity = useAppStore((state) => state.wipeIdentity);
  const contactCount = useContactsStore((state) => state.contactsById.size);
  const isOffline = useIsOffline();
  const runAction = useRunAction();
  const consequences = [
    {
      title: 'Gone from this phone',
      description:
        contactCount === 0
          ? 'Your keys, nickname and settings.'
          : `Your keys, ${formatCount(contactCount, 'contact')} and every message.`,
    },
    {
      title: 'Gone from the relay',
      description: `Anything still waiting to be delivered${isOffline ? ', once this phone is back online' : ''}.`,
    },
    { title: 'No way back', description: 'To talk again, you pair again.' },
  ];
  return (
    <ConfirmationSheet
      title="Wipe this identity?"
      consequences={consequences}
      cancelLabel="Keep it"
      confirmLabel="Wipe identity"
      isDestructive
      onConfirm={() => runAction(wipeIdentity(), 'Couldn’t wipe this identity. Try again.')}
      onClose={onClose}
    />
  );
}
