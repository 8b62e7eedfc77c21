import '../../test/native/mocks/nativeModules';
import { fileURLToPath } from 'node:url';
import { viewDocument } from '@react-native-documents/viewer';
import { AppState, Platform } from 'react-native';
import Share from 'react-native-share';
import { waitForNextTask } from '../../test/waitUntil';
import { sharing } from './sharing';

const FILE = { path: '/cache/id/Tax #2.pdf', mime: 'application/pdf' };
const FILE_URI = 'file:///cache/id/Tax%20%232.pdf';

const createViewerError = (code) => Object.assign(new Error('The viewer did not start'), { code });

afterEach(() => jest.useRealTimers());

describe('openFile on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    AppState.currentState = 'background';
  });

  it.each(['Tax #2?.pdf', '100% done.pdf', 'عقد إيجار.pdf'])(
    'gives the viewer a URI that resolves to %s',
    async (name) => {
      const path = `/cache/id/${name}`;

      await sharing.openFile({ ...FILE, path });

      expect(fileURLToPath(viewDocument.mock.lastCall[0].uri)).toBe(path);
    },
  );

  it('opens the share sheet for a type that has no viewer', async () => {
    viewDocument.mockRejectedValueOnce(createViewerError('UNABLE_TO_OPEN_FILE_TYPE'));

    await sharing.openFile(FILE);

    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url: FILE_URI }));
  });

  it('reports a viewer that fails to start, without a share sheet in its place', async () => {
    viewDocument.mockRejectedValueOnce(createViewerError('NULL_PRESENTER'));

    await expect(sharing.openFile(FILE)).rejects.toThrow('did not start');
    expect(Share.open).not.toHaveBeenCalled();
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

  it('resolves in split screen, where the viewer never covers the app', async () => {
    jest.useFakeTimers();
    AppState.currentState = 'active';
    const onResolved = jest.fn();
    void sharing.openFile(FILE).then(onResolved);

    await jest.runAllTimersAsync();

    expect(onResolved).toHaveBeenCalled();
  });
});

it('opens the share sheet on iOS, and no preview that could outlast the message', async () => {
  Platform.OS = 'ios';

  await sharing.openFile(FILE);

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url: FILE_URI }));
  expect(viewDocument).not.toHaveBeenCalled();
});
