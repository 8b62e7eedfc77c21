import { createSound } from 'react-native-nitro-sound';
import type { AudioRecorder } from '../platform';
import { setScreenWakeLock } from './screenWakeLock';

/** Both platforms default to AAC in an MP4 container, but in stereo at 192 kbit/s. */
const AUDIO_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000,
};
const LEVEL_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -60;

/** Maps SILENCE_DECIBELS..0 dBFS to 0..1. */
function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export function createRecorder(): AudioRecorder {
  const sound = createSound();
  sound.setSubscriptionDuration(LEVEL_INTERVAL_SECONDS);
  let durationMs = 0;

  return {
    async start(path, onLevel) {
      durationMs = 0;
      sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DECIBELS }) => {
        durationMs = Math.max(durationMs, Math.round(currentPosition));
        onLevel(convertDecibelsToLevel(currentMetering));
      });
      const isMeteringEnabled = true;
      await sound.startRecorder(path, AUDIO_SETTINGS, isMeteringEnabled);
      setScreenWakeLock('recorder', true);
    },

    async stop() {
      setScreenWakeLock('recorder', false);
      sound.removeRecordBackListener();
      await sound.stopRecorder();
      return { durationMs };
    },
  };
}
