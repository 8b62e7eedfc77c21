import { useWindowDimensions } from 'react-native';

const MAX_SHORT_SCREEN_HEIGHT = 640;

/** True where a decoration would push the main content out of view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT;
}
