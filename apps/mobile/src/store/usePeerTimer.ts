import { useEffect, useState } from 'react';
import type { Contact } from '../model/contact';
import type { Timer } from '../model/timer';
import { useServices } from './context';

/** The timer of the contact's latest remaining message. Null while it is unknown. */
export function usePeerTimer(contact: Contact): Timer | null {
  const { messages } = useServices();
  const [timer, setTimer] = useState<Timer | null>(null);
  // `contact` is replaced whenever one of its messages changes.
  useEffect(() => {
    messages.getPeerTimer(contact.id).then(setTimer, () => setTimer(null));
  }, [messages, contact]);
  return timer;
}
