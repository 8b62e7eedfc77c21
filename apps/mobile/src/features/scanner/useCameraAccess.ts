import { useEffect, useState } from 'react';
import { useRunAction } from '../../components/feedback/useRunAction';
import { useAppLockStore, usePlatform } from '../../store/hooks';

export type CameraStatus = 'requesting' | 'granted' | 'denied' | 'failed';

interface CameraAccess {
  status: CameraStatus;
  reportFailure: () => void;
  /** Opens the system settings after a denial, and starts the camera again after a failure. */
  restoreAccess: () => void;
}

/** Requests the camera permission when the caller mounts. */
export function useCameraAccess(): CameraAccess {
  const { permissions, appState } = usePlatform();
  const runSystemPrompt = useAppLockStore((state) => state.runSystemPrompt);
  const runAction = useRunAction();
  const [status, setStatus] = useState<CameraStatus>('requesting');
  const [isInSystemSettings, setIsInSystemSettings] = useState(false);

  useEffect(() => {
    if (status !== 'requesting') return;
    runSystemPrompt(() => permissions.request('camera')).then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('failed'),
    );
  }, [permissions, runSystemPrompt, status]);

  // Only a return from the settings repeats the request: Android's own prompt also changes the app state.
  useEffect(() => {
    if (!isInSystemSettings) return;
    return appState.onChange((state) => {
      if (state !== 'active') return;
      setIsInSystemSettings(false);
      setStatus('requesting');
    });
  }, [appState, isInSystemSettings]);

  const restoreAccess = (): void => {
    if (status === 'failed') return setStatus('requesting');
    setIsInSystemSettings(true);
    runAction(permissions.openSystemSettings());
  };
  return { status, reportFailure: () => setStatus('failed'), restoreAccess };
}
