import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { ScreenWakeLock } from '../platform';

type Holder = 'audioPlayer' | 'recorder' | symbol;

/** The library has one flag for the whole app, and a pause can finish after a recording starts. */
const holders = new Set<Holder>();

/** A screen timeout puts the app in the background, which stops playback and recording. */
export function setScreenWakeLock(holder: Holder, isHeld: boolean): void {
  if (isHeld) holders.add(holder);
  else holders.delete(holder);

  if (holders.size > 0) activateKeepAwake();
  else deactivateKeepAwake();
}

export const screenWakeLock: ScreenWakeLock = {
  async holdDuring(work) {
    const holder = Symbol();
    setScreenWakeLock(holder, true);
    try {
      return await work();
    } finally {
      setScreenWakeLock(holder, false);
    }
  },
};
