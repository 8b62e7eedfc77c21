import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { ConfirmationSheet } from '../../../components/sheets/ConfirmationSheet';
import { usePlatform } from '../../../store/hooks';
import type { DeniedAccess } from '../chatContext';

function describeDeniedAccess(access: DeniedAccess): { title: string; description: string } {
  return {
    microphone: {
      title: t`Microphone is off`,
      description: t`To record a voice message, allow the microphone for Mayfly in your phone’s settings.`,
    },
    camera: {
      title: t`Camera is off`,
      description: t`To take a photo or a video, allow the camera for Mayfly in your phone’s settings.`,
    },
    library: {
      title: t`Photo access is off`,
      description: t`To choose a photo or a video, allow photos for Mayfly in your phone’s settings.`,
    },
  }[access];
}

export function PermissionSheet(props: { access: DeniedAccess; onClose: () => void }): ReactNode {
  const { permissions } = usePlatform();
  const runAction = useRunAction();
  return (
    <ConfirmationSheet
      {...describeDeniedAccess(props.access)}
      cancelLabel={t`Not now`}
      confirmLabel={t`Open settings`}
      onConfirm={() => runAction(permissions.openSystemSettings())}
      onClose={props.onClose}
    />
  );
}
