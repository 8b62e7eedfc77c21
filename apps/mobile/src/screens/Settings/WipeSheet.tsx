import type { ReactNode } from 'react';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import type { Bullet } from '../../components/text/BulletList';
import { formatCount } from '../../i18n/format';
import type { DeletionRequestCounts } from '../../model/wipe';
import { useAppStore, useContactsStore, useIsOffline } from '../../store/hooks';
import { useDeletionRequestCounts } from '../../store/useDeletionRequestCounts';

function describeDeletionRequests({ keptCount, lostCount }: DeletionRequestCounts): Bullet[] {
  const bullets: Bullet[] = [];
  if (keptCount > 0) {
    bullets.push({
      title: `The relay keeps ${formatCount(keptCount, 'deletion request')}`,
      description: 'With your old ID, until their phone connects, for up to 7 days.',
    });
  }
  if (lostCount > 0) {
    bullets.push({
      title: `${formatCount(lostCount, 'deletion request')} can’t be sent`,
      description: 'What you asked to delete stays on their phone until it expires.',
    });
  }
  return bullets;
}

export function WipeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const wipeIdentity = useAppStore((state) => state.wipeIdentity);
  const contactCount = useContactsStore((state) => state.contactsById.size);
  const isOffline = useIsOffline();
  const requestCounts = useDeletionRequestCounts();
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
    ...(requestCounts ? describeDeletionRequests(requestCounts) : []),
    { title: 'No way back', description: 'To talk again, you pair again.' },
  ];
  return (
    <ConfirmationSheet
      title="Wipe this identity?"
      consequences={consequences}
      cancelLabel="Keep it"
      confirmLabel="Wipe identity"
      isDestructive
      onConfirm={() => void wipeIdentity()}
      onClose={onClose}
    />
  );
}
