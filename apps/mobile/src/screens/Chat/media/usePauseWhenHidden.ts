import { useEffect, useEffectEvent } from 'react';
import { useVoicePlayerStore, useVoiceRecorderStore } from '../../../store/conversation/context';
import { useIsScreenVisible } from '../../useIsScreenVisible';

/** Suspends voice playback and stops a recording when the chat leaves the screen. */
export function usePauseWhenHidden(): void {
  const isVisible = useIsScreenVisible();
  const suspendPlayback = useVoicePlayerStore((state) => state.suspend);
  const interruptRecording = useVoiceRecorderStore((state) => state.interrupt);
  const isRecording = useVoiceRecorderStore((state) => state.phase === 'recording');

  const handleHidden = useEffectEvent(() => {
    void suspendPlayback();
    // The permission prompt also hides the chat, but before the recording has started.
    if (isRecording) interruptRecording();
  });

  useEffect(() => {
    if (!isVisible) handleHidden();
  }, [isVisible]);
}
