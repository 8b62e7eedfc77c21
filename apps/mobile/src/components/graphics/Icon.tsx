import type CheckIcon from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Reply from 'lucide-react-native/icons/reply';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';
import { useLayoutDirection } from '../layout/DirectionView';

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconComponent = typeof CheckIcon;

/** These point along the reading direction, unlike a tick, a clock or a play button. */
const DIRECTIONAL_ICONS = [ChevronLeft, ChevronRight, Reply, TextAlignStart];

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
  const isMirrored = useLayoutDirection() === 'rtl' && DIRECTIONAL_ICONS.includes(Glyph);
  const style = isMirrored && styles.mirrored;
  const glyph = (
    <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} strokeLinecap="square" />
  );
  return label === undefined ? (
    <View aria-hidden style={style}>
      {glyph}
    </View>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {glyph}
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
