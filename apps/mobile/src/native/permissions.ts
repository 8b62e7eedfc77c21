import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { PermissionName, Permissions } from '../platform';

// Each status is read first: on Android a request can pause the activity even when it shows no
// prompt, and React Native reports that as the app entering the background.
const REQUESTERS: Record<PermissionName, () => Promise<boolean>> = {
  camera: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission(),

  microphone: async () =>
    VisionCamera.microphonePermissionStatus === 'authorized' ||
    VisionCamera.requestMicrophonePermission(),

  notifications: async () =>
    (await hasNotificationPermission()) || isAuthorized(await notifee.requestPermission()),
};

export async function hasNotificationPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

function isAuthorized(settings: { authorizationStatus: AuthorizationStatus }): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export const permissions: Permissions = {
  request: (name) => REQUESTERS[name](),
  openSystemSettings: () => Linking.openSettings(),
};
