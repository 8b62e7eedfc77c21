import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, sizes, useTheme } from '../theme';
import { AVATAR_GRID_SIZE, createAvatarPattern } from './avatarPattern';

export function Avatar({ deviceId, size = 44 }: { deviceId: string; size?: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { primaryPath, accentPath } = createAvatarPattern(deviceId);
  // Whole-point cells and margins keep the edges sharp.
  const patternSize = Math.round(size / 8) * AVATAR_GRID_SIZE;
  const padding = Math.floor((size - patternSize) / 2) - sizes.hairline;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, padding }]}>
      <Svg
        width={patternSize}
        height={patternSize}
        viewBox={`0 0 ${AVATAR_GRID_SIZE} ${AVATAR_GRID_SIZE}`}
      >
        <Path d={primaryPath} fill={colors.textPrimary} />
        <Path d={accentPath} fill={colors.textAccent} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    backgroundColor: colors.surface,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
  },
}));
