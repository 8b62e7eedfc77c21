import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer } from '../platform';

const PROGRESS_INTERVAL_SECONDS = 0.1;

export function createAudioPlayer(): AudioPlayer {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  let isPlaying = false;
  let rate = 1;

  return {
    async start(path, listener) {
      sound.addPlayBackListener(({ currentPosition }) => listener.onProgress(currentPosition));
      sound.addPlaybackEndListener(() => {
        isPlaying = false;
        listener.onEnd();
      });
      await sound.startPlayer(path);
      isPlaying = true;
      // iOS would keep the previous file's rate.
      rate = 1;
      await sound.setPlaybackSpeed(rate);
    },

    async pause() {
      isPlaying = false;
      await sound.pausePlayer();
    },

    async resume() {
      await sound.resumePlayer();
      isPlaying = true;
      await sound.setPlaybackSpeed(rate);
    },

    async seek(positionMs) {
      await sound.seekToPlayer(positionMs);
    },

    async setRate(newRate) {
      rate = newRate;
      // On Android, setting the speed starts a paused player.
      if (isPlaying) await sound.setPlaybackSpeed(rate);
    },

    async stop() {
      isPlaying = false;
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    },
  };
}
