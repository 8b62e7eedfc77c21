import { t } from '@lingui/core/macro';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAnnouncement } from '../../components/accessibility/useAnnouncement';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/graphics/Icon';
import { Text } from '../../components/text/Text';
import { useIsLocked, usePlatform } from '../../store/hooks';
import { useAppState } from '../../store/useAppState';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { useCameraAccess } from './useCameraAccess';

const VIEWFINDER_PATH = 'M1 17V1h16M83 1h16v16M99 83v16H83M17 99H1V83';

interface ScannerProps {
  /** Replaces the instruction, for example after an unrelated QR code. */
  error: string | null;
  /** Names the alternative to scanning. */
  cameraOffMessage: string;
  /** Hides the scanner and stops the camera, without requesting the permission again later. */
  isHidden?: boolean;
  onScan: (payload: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function Scanner({
  error,
  cameraOffMessage,
  isHidden = false,
  onScan,
  style,
}: ScannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { QrScanner } = usePlatform().views;
  const camera = useCameraAccess();
  const isLocked = useIsLocked();
  const isInBackground = useAppState() === 'background';
  useAnnouncement(error);

  if (isHidden) return null;
  if (camera.status === 'denied' || camera.status === 'failed') {
    return (
      <View style={[styles.frame, style]}>
        <Icon icon={CameraOff} size={28} color="textSecondary" />
        <Text variant="bodyMedium" align="center">
          {cameraOffMessage}
        </Text>
        <Button
          compact
          variant="text"
          label={camera.status === 'denied' ? t`Open settings` : t`Try the camera again`}
          onPress={camera.restoreAccess}
        />
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      {camera.status === 'granted' && !isLocked && !isInBackground && (
        <View style={StyleSheet.absoluteFill}>
          <QrScanner onScan={onScan} onError={camera.reportFailure} />
        </View>
      )}
      <View aria-hidden style={styles.viewfinder}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={VIEWFINDER_PATH}
            fill="none"
            stroke={error ? colors.textError : colors.accent}
            strokeWidth={1.6}
          />
        </Svg>
      </View>
      <Text
        variant="caption"
        color={error ? 'textError' : 'textSecondary'}
        align="center"
        style={styles.instruction}
      >
        {error ?? t`Point at their QR code`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: 176,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  viewfinder: { flexGrow: 1, maxHeight: 184, alignSelf: 'stretch', marginVertical: spacing.sm },
  // The background keeps the text legible over the camera image.
  instruction: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    backgroundColor: colors.surface,
  },
}));
