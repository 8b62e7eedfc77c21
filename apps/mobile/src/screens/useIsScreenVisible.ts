import { useIsFocused } from '@react-navigation/native';
import { useIsLocked } from '../store/hooks';
import { useAppState } from '../store/useAppState';

/** True while this screen is in front, with the app active and unlocked. */
export function useIsScreenVisible(): boolean {
  const isActive = useAppState() === 'active';
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  return isActive && isFocused && !isLocked;
}
