import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { name, colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G fill={name === 'light' ? colors.accentPressed : colors.accent}>
          <Path d="M4 14 44 34v22L16 46ZM52 34l16-8v24.3L52 56ZM46.5 28h3v62h-3z" />
          <Path d="M44 60v12l-20 4 6-20ZM52 60v12l14 2.8V56Z" opacity={0.6} />
          <Path d="M72 24h8v8h-8zM72 38h8v8h-8z" opacity={0.8} />
          <Path d="M84 16h6v6h-6zM84 30h5v5h-5z" opacity={0.55} />
          <Path d="M92 7h4v4h-4z" opacity={0.3} />
        </G>
      </Svg>
    </View>
  );
}
