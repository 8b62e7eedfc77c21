import { plural, t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import type { Bullet } from '../../components/text/BulletList';
import type { DeletionRequestCounts } from '../../model/wipe';
import { useAppStore, useContactsStore, useIsOffline } from '../../store/hooks';
import { useDeletionRequestCounts } from '../../store/useDeletionRequestCounts';

function describeDeletionRequests({ keptCount, lostCount }: DeletionRequestCounts): Bullet[] {
  const bullets: Bullet[] = [];
  if (keptCount > 0) {
    bullets.push({
      title: plural(keptCount, {
        one: 'The relay keeps # deletion request',
        other: 'The relay keeps # deletion requests',
      }),
      description: t`With your old ID, until their phone connects, for up to 7 days.`,
    });
  }
  if (lostCount > 0) {
    bullets.push({
      title: plural(lostCount, {
        one: '# deletion request can’t be sent',
        other: '# deletion requests can’t be sent',
      }),
      description: t`What you asked to delete stays on their phone until it expires.`,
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
      title: t`Gone from this phone`,
      description:
        contactCount === 0
          ? t`Your keys, nickname and settings.`
          : plural(contactCount, {
              one: 'Your keys, # contact and every message.',
              other: 'Your keys, # contacts and every message.',
            }),
    },
    {
      title: t`Gone from the relay`,
      description: isOffline
        ? t`Anything still waiting to be delivered, once this phone is back online.`
        : t`Anything still waiting to be delivered.`,
    },
    ...(requestCounts ? describeDeletionRequests(requestCounts) : []),
    { title: t`No way back`, description: t`To talk again, you pair again.` },
  ];
  return (
    <ConfirmationSheet
      title={t`Wipe this identity?`}
      consequences={consequences}
      cancelLabel={t({ message: 'Keep it', context: 'The identity' })}
      confirmLabel={t`Wipe identity`}
      isDestructive
      onConfirm={() => void wipeIdentity()}
      onClose={onClose}
    />
  );
}
