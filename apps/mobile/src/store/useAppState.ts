import { useCallback, useSyncExternalStore } from 'react';
import type { AppState } from '../platform';
import { usePlatform } from './hooks';

export function useAppState(): AppState {
  const { appState } = usePlatform();
  const subscribe = useCallback((listener: () => void) => appState.onChange(listener), [appState]);
  return useSyncExternalStore(subscribe, () => appState.getState());
}
