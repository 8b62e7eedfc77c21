import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The container of each row. FlashList throws if a layout event names an index past the end of its
 * data, and the last event of a collapsing row can arrive after the row has been dropped.
 */
export function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
