import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../../../theme';

const HEIGHT = 26;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH = 3;
const BAR_PITCH = 5;

interface WaveformProps {
  /** From 0 to 100. */
  levels: number[];
  /** `all` stretches the levels to the width; `latest` shows the newest that fit. */
  fit: 'all' | 'latest';
  playedFraction?: number;
  color: ColorName;
}

function selectLevels(levels: number[], fit: WaveformProps['fit'], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const index =
      fit === 'all'
        ? Math.floor((barIndex * levels.length) / barCount)
        : levels.length - barCount + barIndex;
    return levels[index] ?? 0;
  });
}

function createBarPath(level: number, barIndex: number): string {
  const height = MIN_BAR_HEIGHT + (level / 100) * (HEIGHT - MIN_BAR_HEIGHT);
  // eslint-disable-next-line lingui/no-unlocalized-strings -- SVG path data
  return `M${barIndex * BAR_PITCH} ${(HEIGHT - height) / 2}h${BAR_WIDTH}v${height}h-${BAR_WIDTH}z`;
}

export function Waveform({ levels, fit, playedFraction = 1, color }: WaveformProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const bars = selectLevels(levels, fit, Math.floor(width / BAR_PITCH)).map(createBarPath);
  const playedCount = Math.round(playedFraction * bars.length);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT} style={styles.bars}>
        <Path d={bars.slice(0, playedCount).join('')} fill={colors[color]} />
        <Path d={bars.slice(playedCount).join('')} fill={colors[color]} fillOpacity={0.4} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT }, bars: { position: 'absolute' } });
