import { useState, type ReactNode } from 'react';
import { OptionCard, OptionGroup } from '../../components/controls/Card';
import { useRunAction } from '../../components/feedback/useRunAction';
import { ConfirmationButtons } from '../../components/sheets/ConfirmationSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { BulletList } from '../../components/text/BulletList';
import { formatTimeLeftInWords, formatTimer } from '../../i18n/formatTime';
import type { Contact } from '../../model/contact';
import {
  PAIRING_LIFETIMES,
  SECOND_MS,
  TIMER_DURATIONS_MS,
  type PairingLifetime,
} from '../../model/timer';
import { useContactsStore } from '../../store/hooks';
import { useCurrentTime } from '../../store/useCurrentTime';

const TITLE = 'End this connection';

const CONSEQUENCES = [
  { title: 'Gone from both phones', description: 'The contact, its keys and every message.' },
  { title: 'They see the countdown', description: 'It reaches their phone like a message.' },
  { title: 'No way back', description: 'Either of you can end it sooner, but not later.' },
];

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
    return (
      <Sheet title={`End in ${formatTimer(lifetime)}?`} onClose={onClose}>
        <BulletList items={CONSEQUENCES} />
        <ConfirmationButtons
          confirmLabel="Start countdown"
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
  const description =
    contact.pairingExpiresAt === null
      ? 'Choose when this contact and everything in the chat leave both phones.'
      : `It ends in ${formatTimeLeftInWords(remainingMs)}. The earliest deadline wins, so it can’t be extended.`;
  return (
    <Sheet title={TITLE} description={description} onClose={onClose}>
      {shorterLifetimes.length > 0 && (
        <OptionGroup label={TITLE}>
          {shorterLifetimes.map((option) => (
            <OptionCard
              key={option}
              title={`In ${formatTimer(option)}`}
              isSelected={false}
              onPress={() => setLifetime(option)}
            />
          ))}
        </OptionGroup>
      )}
    </Sheet>
  );
}
