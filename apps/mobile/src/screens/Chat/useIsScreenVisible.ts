import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useIsLocked, usePlatform } from '../../store/hooks';

/** True while this screen is in front, with the app active and unlocked. */
export function useIsScreenVisible(): boolean {
  const { appState } = usePlatform();
  const isActive = useSyncExternalStore(
    (onChange) => appState.onChange(onChange),
    () => appState.getState() === 'active',
  );
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  return isActive && isFocused && !isLocked;
}
