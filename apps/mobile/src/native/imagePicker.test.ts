import '../../test/native/mocks/nativeModules';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import {
  createFile,
  listAllFiles,
  TemporaryDirectoryPath,
} from '../../test/native/mocks/reactNativeFs';
import { pickPhotosAndVideos } from './imagePicker';

describe('pickPhotosAndVideos', () => {
  it("leaves only the returned file of Android's copies", async () => {
    const copyPath = createFile(`${TemporaryDirectoryPath}rn_image_picker_lib_temp_1.mp4`);
    createFile(`${TemporaryDirectoryPath}rn_image_picker_lib_temp_2.mp4`);
    launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri: `file://${copyPath}` }] });

    const [file] = (await pickPhotosAndVideos('library')).items;

    expect(listAllFiles()).toEqual([file.path]);
  });

  it('replaces the file name and keeps its extension', async () => {
    createFile(`${TemporaryDirectoryPath}Our trip.MOV`);
    const uri = `file://${TemporaryDirectoryPath}Our%20trip.MOV`;
    launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri, fileName: 'Our trip.MOV' }] });

    const [file] = (await pickPhotosAndVideos('library')).items;

    expect(file).toMatchObject({
      path: expect.stringMatching(/\/[0-9a-f-]{36}\.MOV$/),
      fileName: null,
    });
  });

  it('returns each item with its kind, and a failure only for the one that is missing', async () => {
    const createUri = (name) => `file://${createFile(`${TemporaryDirectoryPath}${name}`)}`;
    launchImageLibrary.mockResolvedValueOnce({
      assets: [{ uri: createUri('a.jpg') }, {}, { uri: createUri('b.mov'), duration: 0 }],
    });

    expect((await pickPhotosAndVideos('library')).items).toMatchObject([
      { kind: 'image', path: expect.any(String) },
      { failure: 'unreadable' },
      { kind: 'video', path: expect.any(String) },
    ]);
  });

  it('deletes the copies of a selection that failed', async () => {
    createFile(`${TemporaryDirectoryPath}0B7F.jpg`);
    launchImageLibrary.mockResolvedValueOnce({ errorCode: 'others' });

    await pickPhotosAndVideos('library');

    expect(listAllFiles()).toEqual([]);
  });

  it('does not open the camera without permission', async () => {
    VisionCamera.requestCameraPermission.mockResolvedValueOnce(false);

    expect(await pickPhotosAndVideos('photoCamera')).toEqual({ outcome: 'permissionDenied' });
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

    expect(await pickPhotosAndVideos('photoCamera')).toEqual({ outcome });
  });
});
