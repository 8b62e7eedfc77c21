import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DirectionViewProps } from '../../src/platform';

/** react-native-web takes the direction from the `dir` prop, which React Native's types lack. */
export function DirectionView({ direction, ...props }: DirectionViewProps): ReactNode {
  return <View {...props} {...{ dir: direction }} />;
}
