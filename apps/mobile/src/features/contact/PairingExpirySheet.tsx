import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { OptionCard, OptionGroup } from '../../components/controls/Card';
import { useRunAction } from '../../components/feedback/useRunAction';
import { ConfirmationButtons } from '../../components/sheets/ConfirmationSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { BulletList } from '../../components/text/BulletList';
import { formatTimeLeftInWords, formatTimerInSentence } from '../../i18n/formatTime';
import type { Contact } from '../../model/contact';
import {
  PAIRING_LIFETIMES,
  SECOND_MS,
  TIMER_DURATIONS_MS,
  type PairingLifetime,
} from '../../model/timer';
import { useContactsStore } from '../../store/hooks';
import { useCurrentTime } from '../../store/useCurrentTime';

function describeDeadline(remainingMs: number): string {
  const duration = formatTimeLeftInWords(remainingMs);
  return t`It ends in ${duration}. The earliest deadline wins, so it can’t be extended.`;
}

function describeLifetime(lifetime: PairingLifetime): string {
  const duration = formatTimerInSentence(lifetime);
  return t({ message: `In ${duration}`, comment: 'When a connection ends' });
}

/** Two steps: choose when the pairing ends, then confirm. */
export function PairingExpirySheet({
  contact,
  onClose,
}: {
  contact: Contact;
  onClose: () => void;
}): ReactNode {
  const setPairingLifetime = useContactsStore((state) => state.setPairingLifetime);
  const runAction = useRunAction();
  const now = useCurrentTime(SECOND_MS);
  const [lifetime, setLifetime] = useState<PairingLifetime | null>(null);

  if (lifetime !== null) {
    const duration = formatTimerInSentence(lifetime);
    const consequences = [
      { title: t`Gone from both phones`, description: t`The contact, its keys and every message.` },
      { title: t`They see the countdown`, description: t`It reaches their phone like a message.` },
      { title: t`No way back`, description: t`Either of you can end it sooner, but not later.` },
    ];
    return (
      <Sheet title={t`End in ${duration}?`} onClose={onClose}>
        <BulletList items={consequences} />
        <ConfirmationButtons
          confirmLabel={t`Start countdown`}
          isDestructive
          onConfirm={() => runAction(setPairingLifetime(contact.id, lifetime))}
        />
      </Sheet>
    );
  }

  const remainingMs = (contact.pairingExpiresAt ?? Infinity) - now;
  const shorterLifetimes = PAIRING_LIFETIMES.filter(
    (option) => TIMER_DURATIONS_MS[option] < remainingMs,
  );
  const title = t`End this connection`;
  const description =
    contact.pairingExpiresAt === null
      ? t`Choose when this contact and everything in the chat leave both phones.`
      : describeDeadline(remainingMs);
  return (
    <Sheet title={title} description={description} onClose={onClose}>
      {shorterLifetimes.length > 0 && (
        <OptionGroup label={title}>
          {shorterLifetimes.map((option) => (
            <OptionCard
              key={option}
              title={describeLifetime(option)}
              isSelected={false}
              onPress={() => setLifetime(option)}
            />
          ))}
        </OptionGroup>
      )}
    </Sheet>
  );
}
