import { createContext, useContext, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { LayoutDirection } from '../../model/language';
import { useAppStore, usePlatform } from '../../store/hooks';

const LayoutDirectionContext = createContext<LayoutDirection>('ltr');

/** The direction of the nearest `DirectionView`. */
export function useLayoutDirection(): LayoutDirection {
  return useContext(LayoutDirectionContext);
}

interface DirectionViewProps extends ViewProps {
  /** The language's by default. Codes, fingerprints, the keypad and playback controls use `ltr`. */
  direction?: LayoutDirection;
}

/** Sets the layout direction of its content. The root and the content of each modal have one. */
export function DirectionView({ direction, ...props }: DirectionViewProps): ReactNode {
  const { views } = usePlatform();
  const languageDirection = useAppStore((state) => state.locale.direction);
  const contentDirection = direction ?? languageDirection;
  return (
    <LayoutDirectionContext value={contentDirection}>
      <views.DirectionView direction={contentDirection} {...props} />
    </LayoutDirectionContext>
  );
}
