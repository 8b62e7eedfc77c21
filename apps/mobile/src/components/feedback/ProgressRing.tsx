import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';

interface ProgressRingProps {
  /** The filled part, from 0 to 1, clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth?: number;
  color?: ColorName;
}

/** Decorative: the caller states the value in text. */
export function ProgressRing({
  fraction,
  size,
  strokeWidth = 2,
  color = 'textAccent',
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: colors[color],
    strokeWidth,
  };
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Circle {...circle} strokeOpacity={0.25} />
        <Circle
          {...circle}
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - Math.min(Math.max(fraction, 0), 1))}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
    </View>
  );
}
