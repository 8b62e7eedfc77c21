import '../../test/native/mocks/nativeModules';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { permissions } from './permissions';

describe('permissions', () => {
  it('does not request a permission that is already granted', async () => {
    VisionCamera.microphonePermissionStatus = 'authorized';

    expect(await permissions.request('microphone')).toBe(true);
    expect(VisionCamera.requestMicrophonePermission).not.toHaveBeenCalled();
  });

  it.each([
    ['AUTHORIZED', true],
    ['DENIED', false],
  ])('maps the notification answer %s to %s', async (answer, expectedResult) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.NOT_DETERMINED,
    });
    notifee.requestPermission.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[answer],
    });

    expect(await permissions.request('notifications')).toBe(expectedResult);
  });
});
