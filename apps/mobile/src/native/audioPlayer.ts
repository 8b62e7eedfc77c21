import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer } from '../platform';
import { setScreenWakeLock } from './screenWakeLock';

const PROGRESS_INTERVAL_SECONDS = 0.1;

export function createAudioPlayer(): AudioPlayer {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  let isPlaying = false;
  let rate = 1;

  function setPlaying(value: boolean): void {
    isPlaying = value;
    setScreenWakeLock('audioPlayer', value);
  }

  return {
    async start(path, listener) {
      sound.addPlayBackListener(({ currentPosition }) => listener.onProgress(currentPosition));
      sound.addPlaybackEndListener(() => {
        setPlaying(false);
        listener.onEnd();
      });
      await sound.startPlayer(path);
      setPlaying(true);
      // iOS would keep the previous file's rate.
      rate = 1;
      await sound.setPlaybackSpeed(rate);
    },

    async pause() {
      setPlaying(false);
      await sound.pausePlayer();
    },

    async resume() {
      await sound.resumePlayer();
      setPlaying(true);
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
      setPlaying(false);
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    },
  };
}
