import { useCallback, useSyncExternalStore } from 'react';
import { usePlatform } from './hooks';

export function useHasNetwork(): boolean {
  const { network } = usePlatform();
  const subscribe = useCallback((listener: () => void) => network.onChange(listener), [network]);
  return useSyncExternalStore(subscribe, () => network.isConnected());
}
