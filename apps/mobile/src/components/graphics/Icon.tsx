import type CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconComponent = typeof CheckIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  /** The accessible name. An icon without one is hidden from screen readers. */
  label?: string;
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'textPrimary',
  strokeWidth = 1.6,
  label,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const glyph = (
    <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} strokeLinecap="square" />
  );
  return label === undefined ? (
    <View aria-hidden>{glyph}</View>
  ) : (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}
