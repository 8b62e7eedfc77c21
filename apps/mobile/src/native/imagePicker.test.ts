import '../../test/native/mocks/nativeModules';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import {
  createFile,
  listAllFiles,
  TemporaryDirectoryPath,
} from '../../test/native/mocks/reactNativeFs';
import { pickImageOrVideo } from './imagePicker';

describe('pickImageOrVideo', () => {
  it("leaves only the returned file of Android's copies", async () => {
    const copyPath = createFile(`${TemporaryDirectoryPath}rn_image_picker_lib_temp_1.mp4`);
    createFile(`${TemporaryDirectoryPath}rn_image_picker_lib_temp_2.mp4`);
    launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri: `file://${copyPath}` }] });

    const { file } = await pickImageOrVideo('video', 'library');

    expect(listAllFiles()).toEqual([file.path]);
  });

  it('replaces the file name and keeps its extension', async () => {
    createFile(`${TemporaryDirectoryPath}Our trip.MOV`);
    const uri = `file://${TemporaryDirectoryPath}Our%20trip.MOV`;
    launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri, fileName: 'Our trip.MOV' }] });

    const { file } = await pickImageOrVideo('video', 'library');

    expect(file).toMatchObject({
      path: expect.stringMatching(/\/[0-9a-f-]{36}\.MOV$/),
      fileName: null,
    });
  });

  it('does not open the camera without permission', async () => {
    VisionCamera.requestCameraPermission.mockResolvedValueOnce(false);

    expect(await pickImageOrVideo('photo', 'camera')).toEqual({ outcome: 'permissionDenied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
    [{ errorCode: 'permission' }, 'permissionDenied'],
    [{ errorCode: 'others' }, 'unreadable'],
    [{ assets: [] }, 'unreadable'],
  ])('maps the response %j to %s', async (response, outcome) => {
    launchCamera.mockResolvedValueOnce(response);

    expect(await pickImageOrVideo('photo', 'camera')).toEqual({ outcome });
  });
});
