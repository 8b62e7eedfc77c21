import type { ReactNode } from 'react';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { ConfirmationSheet } from '../../../components/sheets/ConfirmationSheet';
import { usePlatform } from '../../../store/hooks';
import type { DeniedAccess } from '../chatContext';

const MESSAGES: Record<DeniedAccess, { title: string; description: string }> = {
  microphone: {
    title: 'Microphone is off',
    description:
      'To record a voice message, allow the microphone for Mayfly in your phone’s settings.',
  },
  camera: {
    title: 'Camera is off',
    description:
      'To take a photo or a video, allow the camera for Mayfly in your phone’s settings.',
  },
  library: {
    title: 'Photo access is off',
    description: 'To choose a photo or a video, allow photos for Mayfly in your phone’s settings.',
  },
};

export function PermissionSheet(props: { access: DeniedAccess; onClose: () => void }): ReactNode {
  const { permissions } = usePlatform();
  const runAction = useRunAction();
  return (
    <ConfirmationSheet
      {...MESSAGES[props.access]}
      cancelLabel="Not now"
      confirmLabel="Open settings"
      onConfirm={() => runAction(permissions.openSystemSettings())}
      onClose={props.onClose}
    />
  );
}
