import { type ReactElement, type RefObject, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraOutput, type CameraRef } from 'react-native-vision-camera';
import { appState } from './appState';

interface BackCameraProps {
  ref?: RefObject<CameraRef | null>;
  outputs?: CameraOutput[];
  onError: () => void;
}

/** A preview that fills its parent and runs only while the app is active. */
export function BackCamera({ ref, outputs, onError }: BackCameraProps): ReactElement {
  const isActive = useSyncExternalStore(appState.onChange, appState.getState) === 'active';
  return (
    <Camera
      ref={ref}
      device="back"
      outputs={outputs}
      isActive={isActive}
      style={StyleSheet.absoluteFill}
      // Selects a TextureView on Android, whose snapshots do not wait for a surface copy.
      implementationMode="compatible"
      // The default reads the accelerometer.
      orientationSource="interface"
      onError={() => onError()}
    />
  );
}
