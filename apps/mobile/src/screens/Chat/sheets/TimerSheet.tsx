import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { formatNameInSentence } from '../../../i18n/format';
import { formatTimer, formatTimerInSentence } from '../../../i18n/formatTime';
import type { Contact } from '../../../model/contact';
import { TIMERS, type Timer } from '../../../model/timer';
import { useContactsStore } from '../../../store/hooks';
import { usePeerTimer } from '../../../store/usePeerTimer';

const listOptions = () =>
  TIMERS.map((timer) => ({
    value: timer,
    title: formatTimer(timer),
    description: timer === 'afterRead' ? t`30 seconds after they see it` : undefined,
  }));

function describePeerTimer(name: string, timer: Timer): string {
  if (timer === 'afterRead') return t`The latest message here from ${name} goes after read.`;
  const duration = formatTimerInSentence(timer);
  return t`The latest message here from ${name} goes after ${duration}.`;
}

function describeScope(contact: Contact, peerTimer: Timer | null): string {
  const scope = t`Applies to what you send from now on.`;
  if (peerTimer === null || peerTimer === contact.defaultTimer) return scope;
  return `${scope} ${describePeerTimer(formatNameInSentence(contact), peerTimer)}`;
}

export function TimerSheet(props: { contact: Contact; onClose: () => void }): ReactNode {
  const { contact, onClose } = props;
  const setTimer = useContactsStore((state) => state.setTimer);
  const runAction = useRunAction();
  const peerTimer = usePeerTimer(contact);
  return (
    <OptionSheet
      title={t`Messages disappear`}
      description={describeScope(contact, peerTimer)}
      footnote={t`Fixed timers start when you send.`}
      options={listOptions()}
      selectedValue={contact.defaultTimer}
      onSelect={(timer) =>
        runAction(setTimer(contact.id, timer), t`Couldn’t change the timer. Try again.`)
      }
      onClose={onClose}
    />
  );
}
