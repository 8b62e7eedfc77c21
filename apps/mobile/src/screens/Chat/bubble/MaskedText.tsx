import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isRightToLeft } from '../../../i18n/locale';
import { useTheme } from '../../../theme';

const SQUARE_SIZE = 7;
const COLUMN_WIDTH = 10;
const ROW_HEIGHT = 16;
/** One row fits a bubble on a 320-point screen. */
const COLUMN_COUNT = 19;
const MIN_SQUARE_COUNT = 4;
const MAX_SQUARE_COUNT = 6 * COLUMN_COUNT;
const SQUARES_PER_BYTE = 0.6;

/** Rows of squares that suggest the length of a text. */
export function MaskedText({ byteCount }: { byteCount: number }): ReactNode {
  const { colors } = useTheme();
  const count = Math.min(
    Math.max(Math.ceil(byteCount * SQUARES_PER_BYTE), MIN_SQUARE_COUNT),
    MAX_SQUARE_COUNT,
  );
  const squares = Array.from({ length: count }, (_, index) => {
    const x = (index % COLUMN_COUNT) * COLUMN_WIDTH;
    const y = Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT;
    // eslint-disable-next-line lingui/no-unlocalized-strings -- SVG path data.
    return `M${x} ${y}h${SQUARE_SIZE}v${SQUARE_SIZE}h-${SQUARE_SIZE}z`;
  });
  return (
    <View aria-hidden style={[styles.squares, isRightToLeft() && styles.mirrored]}>
      <Svg
        width={(Math.min(count, COLUMN_COUNT) - 1) * COLUMN_WIDTH + SQUARE_SIZE}
        height={(Math.ceil(count / COLUMN_COUNT) - 1) * ROW_HEIGHT + SQUARE_SIZE}
      >
        <Path d={squares.join('')} fill={colors.textSecondary} fillOpacity={0.4} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  squares: { alignSelf: 'flex-start' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
