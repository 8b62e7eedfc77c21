import '../../test/native/mocks/nativeModules';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createSound } from 'react-native-nitro-sound';
import { createAudioPlayer } from './audioPlayer';
import { createRecorder } from './recorder';
import { screenWakeLock } from './screenWakeLock';

const player = createAudioPlayer();
const recorder = createRecorder();
const startPlayer = () => player.start('/voice.m4a', { onProgress: jest.fn(), onEnd: jest.fn() });
const startRecorder = () => recorder.start('/voice.m4a', jest.fn());

let isScreenKeptOn = false;
activateKeepAwake.mockImplementation(() => (isScreenKeptOn = true));
deactivateKeepAwake.mockImplementation(() => (isScreenKeptOn = false));

afterEach(() => Promise.all([player.stop(), recorder.stop()]));

describe('screen wake lock', () => {
  it.each([
    ['playback', startPlayer],
    ['a recording', startRecorder],
  ])('is held during %s', async (_activity, start) => {
    await start();

    expect(isScreenKeptOn).toBe(true);
  });

  it('is released when playback pauses', async () => {
    await startPlayer();

    await player.pause();

    expect(isScreenKeptOn).toBe(false);
  });

  it('is released when the recorder fails to stop', async () => {
    await startRecorder();
    createSound().stopRecorder.mockRejectedValueOnce(new Error('No audio was captured'));

    await expect(recorder.stop()).rejects.toThrow();

    expect(isScreenKeptOn).toBe(false);
  });

  it('is held until the last of two tasks settles', async () => {
    await screenWakeLock.holdDuring(async () => {
      await screenWakeLock.holdDuring(async () => undefined);
      expect(isScreenKeptOn).toBe(true);
    });

    expect(isScreenKeptOn).toBe(false);
  });

  it('is released when a task fails', async () => {
    const task = screenWakeLock.holdDuring(() => Promise.reject(new Error('Failure')));

    await expect(task).rejects.toThrow('Failure');
    expect(isScreenKeptOn).toBe(false);
  });

  it('stays held when playback pauses during a recording', async () => {
    await startPlayer();
    await startRecorder();

    await player.pause();

    expect(isScreenKeptOn).toBe(true);
  });
});
