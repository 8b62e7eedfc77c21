import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './context';

export function useIsDiskFull(): boolean {
  const { diskSpace, events } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      events.on('diskFullChanged', listener);
      return () => events.off('diskFullChanged', listener);
    },
    [events],
  );
  return useSyncExternalStore(subscribe, diskSpace.isFull);
}
