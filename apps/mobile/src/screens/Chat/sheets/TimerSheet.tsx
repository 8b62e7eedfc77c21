import type { ReactNode } from 'react';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { formatNameInSentence } from '../../../i18n/format';
import { formatTimer } from '../../../i18n/formatTime';
import type { Contact } from '../../../model/contact';
import { TIMERS, type Timer } from '../../../model/timer';
import { useContactsStore } from '../../../store/hooks';
import { usePeerTimer } from '../../../store/usePeerTimer';
import { describeDeadline } from '../messageLabels';

const listOptions = () =>
  TIMERS.map((timer) => ({
    value: timer,
    title: formatTimer(timer),
    description: timer === 'afterRead' ? '30 seconds after they see it' : undefined,
  }));

function describeScope(contact: Contact, peerTimer: Timer | null): string {
  const scope = 'Applies to what you send from now on.';
  if (peerTimer === null || peerTimer === contact.defaultTimer) return scope;
  const name = formatNameInSentence(contact);
  return `${scope} The latest message here from ${name} goes ${describeDeadline(peerTimer)}.`;
}

export function TimerSheet(props: { contact: Contact; onClose: () => void }): ReactNode {
  const { contact, onClose } = props;
  const setTimer = useContactsStore((state) => state.setTimer);
  const runAction = useRunAction();
  const peerTimer = usePeerTimer(contact);
  return (
    <OptionSheet
      title="Messages disappear"
      description={describeScope(contact, peerTimer)}
      footnote="Fixed timers start when you send."
      options={listOptions()}
      selectedValue={contact.defaultTimer}
      onSelect={(timer) =>
        runAction(setTimer(contact.id, timer), 'Couldn’t change the timer. Try again.')
      }
      onClose={onClose}
    />
  );
}
