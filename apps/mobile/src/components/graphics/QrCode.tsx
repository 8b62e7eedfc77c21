import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { PALETTES } from '../../theme';

const MAX_SIZE = 248;
const MAX_WINDOW_HEIGHT_FRACTION = 0.32;
/** Scanners need a margin of four modules, and a payload takes about 41. */
const MARGIN_FRACTION = 0.08;

/** Dark on light in every theme, since many scanners cannot read an inverted code. */
export const QrCode = memo(function QrCode({
  payload,
  label,
}: {
  payload: string;
  label: string;
}): ReactNode {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, Math.round(height * MAX_WINDOW_HEIGHT_FRACTION));
  const padding = Math.round(size * MARGIN_FRACTION);
  const { background: dark, textPrimary: light } = PALETTES.brand;
  return (
    <View accessible role="img" aria-label={label} style={{ padding, backgroundColor: light }}>
      <QrCodeSvg value={payload} size={size - 2 * padding} color={dark} backgroundColor={light} />
    </View>
  );
});
