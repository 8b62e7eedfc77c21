import type { ReactNode } from 'react';
import { TIMER_LABELS } from '../../../components/format';
import { OptionSheet } from '../../../components/OptionSheet';
import { useRunAction } from '../../../components/useRunAction';
import type { Contact } from '../../../model/contact';
import { TIMERS } from '../../../model/timer';
import { useContactsStore } from '../../../store/hooks';

const OPTIONS = TIMERS.map((timer) => ({
  value: timer,
  title: TIMER_LABELS[timer],
  description: timer === 'afterRead' ? '30 seconds after they see it' : undefined,
}));

export function TimerSheet(props: { contact: Contact; onClose: () => void }): ReactNode {
  const { contact, onClose } = props;
  const setTimer = useContactsStore((state) => state.setTimer);
  const runAction = useRunAction();
  return (
    <OptionSheet
      title="Messages disappear"
      description="Applies to what you send from now on."
      footnote="Fixed timers start when you send."
      options={OPTIONS}
      selectedValue={contact.defaultTimer}
      onSelect={(timer) =>
        runAction(setTimer(contact.id, timer), 'Couldn’t change the timer. Try again.')
      }
      onClose={onClose}
    />
  );
}
