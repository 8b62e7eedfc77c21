import { useState, type ReactNode } from 'react';
import type { Contact } from '../model/contact';
import {
  CONNECTION_LIFETIMES,
  SECOND_MS,
  TIMER_DURATIONS_MS,
  type ConnectionLifetime,
} from '../model/timer';
import { useContactsStore } from '../store/hooks';
import { useCurrentTime } from '../store/useCurrentTime';
import { BulletList } from './BulletList';
import { OptionCard, OptionGroup } from './Card';
import { ConfirmationButtons } from './ConfirmationSheet';
import { formatTimeLeftInWords, TIMER_LABELS } from './format';
import { Sheet } from './Sheet';
import { useRunAction } from './useRunAction';

const TITLE = 'End this connection';

const CONSEQUENCES = [
  { title: 'Gone from both phones', description: 'The contact, its keys and every message.' },
  { title: 'They see the countdown', description: 'It reaches their phone like a message.' },
  { title: 'No way back', description: 'Either of you can end it sooner, but not later.' },
];

/** Two steps: choose when the connection ends, then confirm. */
export function ConnectionExpirySheet({
  contact,
  onClose,
}: {
  contact: Contact;
  onClose: () => void;
}): ReactNode {
  const setConnectionLifetime = useContactsStore((state) => state.setConnectionLifetime);
  const runAction = useRunAction();
  const now = useCurrentTime(SECOND_MS);
  const [lifetime, setLifetime] = useState<ConnectionLifetime | null>(null);

  if (lifetime !== null) {
    return (
      <Sheet title={`End in ${TIMER_LABELS[lifetime]}?`} onClose={onClose}>
        <BulletList items={CONSEQUENCES} />
        <ConfirmationButtons
          confirmLabel="Start countdown"
          isDestructive
          onConfirm={() => runAction(setConnectionLifetime(contact.deviceId, lifetime))}
        />
      </Sheet>
    );
  }

  const remainingMs = (contact.connectionExpiresAt ?? Infinity) - now;
  const shorterLifetimes = CONNECTION_LIFETIMES.filter(
    (option) => TIMER_DURATIONS_MS[option] < remainingMs,
  );
  const description =
    contact.connectionExpiresAt === null
      ? 'Choose when this contact and everything in the chat leave both phones.'
      : `It ends in ${formatTimeLeftInWords(remainingMs)}. The earliest deadline wins, so it can’t be extended.`;
  return (
    <Sheet title={TITLE} description={description} onClose={onClose}>
      {shorterLifetimes.length > 0 && (
        <OptionGroup label={TITLE}>
          {shorterLifetimes.map((option) => (
            <OptionCard
              key={option}
              title={`In ${TIMER_LABELS[option]}`}
              isSelected={false}
              onPress={() => setLifetime(option)}
            />
          ))}
        </OptionGroup>
      )}
    </Sheet>
  );
}
