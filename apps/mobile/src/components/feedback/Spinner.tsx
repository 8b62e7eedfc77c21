import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

export function Spinner({
  label = t`Loading`,
  color = 'textAccent',
}: {
  label?: string;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
