import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { LayoutDirection } from '../../model/language';
import { useAppStore, usePlatform } from '../../store/hooks';

interface DirectionViewProps extends ViewProps {
  /** The language's by default. Codes, fingerprints, the keypad and playback controls use `ltr`. */
  direction?: LayoutDirection;
}

/** Sets the layout direction of its content. The root and the content of each modal have one. */
export function DirectionView({ direction, ...props }: DirectionViewProps): ReactNode {
  const { views } = usePlatform();
  const languageDirection = useAppStore((state) => state.locale.direction);
  return <views.DirectionView direction={direction ?? languageDirection} {...props} />;
}
