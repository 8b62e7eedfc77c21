import { useEffect, useState } from 'react';
import type { DeletionRequestCounts } from '../model/wipe';
import { useServices } from './context';

/** Null until they have been counted, and if the database cannot be read. */
export function useDeletionRequestCounts(): DeletionRequestCounts | null {
  const { events, messages } = useServices();
  const [counts, setCounts] = useState<DeletionRequestCounts | null>(null);

  useEffect(() => {
    const updateCounts = (): void => {
      messages.countDeletionRequests().then(setCounts, () => setCounts(null));
    };
    updateCounts();
    events.on('contactsChanged', updateCounts);
    events.on('synchronized', updateCounts);
    return () => {
      events.off('contactsChanged', updateCounts);
      events.off('synchronized', updateCounts);
    };
  }, [events, messages]);
  return counts;
}
