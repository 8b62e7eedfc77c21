import { t } from '@lingui/core/macro';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { usePickAttachments } from '../media/usePickAttachments';

/** Below this width at normal text size, a long placeholder would wrap. Attach has a camera too. */
const MIN_WINDOW_WIDTH = 330;

export function CameraButton({ disabled }: { disabled: boolean }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const pickAttachments = usePickAttachments();
  if (width / fontScale < MIN_WINDOW_WIDTH) return null;
  return (
    <IconButton
      icon={Camera}
      label={t`Camera`}
      disabled={disabled}
      onPress={() => void pickAttachments('photoCamera')}
    />
  );
}
