import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AVATAR_COLORS } from '../../theme';
import { AVATAR_GRID_SIZE, createAvatarPattern } from './avatarPattern';

const WEAK_OPACITY = 0.45;

export function Avatar({ deviceId, size = 44 }: { deviceId: string; size?: number }): ReactNode {
  const { hue, strongPath, weakPath } = createAvatarPattern(deviceId);
  // Whole-point cells and margins keep the edges sharp.
  const patternSize = Math.round(size / 8) * AVATAR_GRID_SIZE;
  const padding = Math.floor((size - patternSize) / 2);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, padding }]}>
      <Svg
        width={patternSize}
        height={patternSize}
        viewBox={`0 0 ${AVATAR_GRID_SIZE} ${AVATAR_GRID_SIZE}`}
      >
        <Path d={strongPath} fill={hue} />
        <Path d={weakPath} fill={hue} fillOpacity={WEAK_OPACITY} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: AVATAR_COLORS.background } });
