import '../../test/native/mocks/nativeModules';
import { viewDocument } from '@react-native-documents/viewer';
import { AppState, Platform } from 'react-native';
import Share from 'react-native-share';
import { waitForNextTask } from '../../test/waitUntil';
import { sharing } from './sharing';

const FILE = { path: '/cache/id/Tax #2.pdf', mime: 'application/pdf' };
const FILE_URI = 'file:///cache/id/Tax%20%232.pdf';

const createViewerError = (code) => Object.assign(new Error('The viewer did not start'), { code });

describe('openFile on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    AppState.currentState = 'background';
  });

  it('offers the file, read-only, to every viewer of its type', async () => {
    await sharing.openFile(FILE);

    expect(viewDocument).toHaveBeenCalledWith({
      uri: FILE_URI,
      mimeType: FILE.mime,
      grantPermissions: 'read',
    });
    expect(Share.open).not.toHaveBeenCalled();
  });

  it('opens the share sheet for a type that has no viewer', async () => {
    viewDocument.mockRejectedValueOnce(createViewerError('UNABLE_TO_OPEN_FILE_TYPE'));

    await sharing.openFile(FILE);

    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url: FILE_URI }));
  });

  it('rejects after any other failure', async () => {
    viewDocument.mockRejectedValueOnce(createViewerError('NULL_PRESENTER'));

    await expect(sharing.openFile(FILE)).rejects.toMatchObject({ code: 'NULL_PRESENTER' });
  });

  it('stays pending until the viewer covers the app', async () => {
    AppState.currentState = 'active';
    const onResolved = jest.fn();
    void sharing.openFile(FILE).then(onResolved);
    await waitForNextTask();
    expect(onResolved).not.toHaveBeenCalled();

    AppState.addEventListener.mock.lastCall[1]('background');
    await waitForNextTask();

    expect(onResolved).toHaveBeenCalled();
  });
});

it('opens the share sheet on iOS, and no preview that could outlast the message', async () => {
  Platform.OS = 'ios';

  await sharing.openFile(FILE);

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url: FILE_URI }));
  expect(viewDocument).not.toHaveBeenCalled();
});
