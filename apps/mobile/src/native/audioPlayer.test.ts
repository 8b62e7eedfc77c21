import '../../test/native/mocks/nativeModules';
import { createSound } from 'react-native-nitro-sound';
import { createAudioPlayer } from './audioPlayer';

const sound = createSound();
const listener = { onProgress: jest.fn(), onEnd: jest.fn() };

async function startPlayer() {
  const player = createAudioPlayer();
  await player.start('/voice.m4a', listener);
  return player;
}

describe('audio player', () => {
  it('changes the speed while playing', async () => {
    const player = await startPlayer();

    await player.setRate(2);

    expect(sound.setPlaybackSpeed).toHaveBeenLastCalledWith(2);
  });

  it('defers a speed change while paused', async () => {
    const player = await startPlayer();
    await player.pause();

    await player.setRate(2);
    expect(sound.setPlaybackSpeed).not.toHaveBeenCalledWith(2);

    await player.resume();
    expect(sound.setPlaybackSpeed).toHaveBeenLastCalledWith(2);
  });

  it('starts each file at normal speed', async () => {
    const player = await startPlayer();
    await player.setRate(2);

    await player.start('/next.m4a', listener);

    expect(sound.setPlaybackSpeed).toHaveBeenLastCalledWith(1);
  });
});
