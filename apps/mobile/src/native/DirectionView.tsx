import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DirectionViewProps } from '../platform';

/** Unlike `I18nManager.forceRTL`, this applies without a restart. */
export function DirectionView({ direction, style, ...props }: DirectionViewProps): ReactNode {
  return <View {...props} style={[style, { direction }]} />;
}
