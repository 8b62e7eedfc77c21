import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useAccessibilityFocus } from '../../../components/accessibility/useAccessibilityFocus';
import { useVoiceRecorderStore } from '../../../store/conversation/context';
import { usePlatform } from '../../../store/hooks';
import { SendButton } from '../composer/SendButton';
import { LeaveGuard } from '../LeaveGuard';
import { useReportFailure } from '../useReportFailure';
import { MicrophoneButton } from './MicrophoneButton';
import { RecordingBar } from './RecordingBar';
import { useRecorderControls } from './useRecorderControls';

interface VoiceRecorderProps {
  replyToId: string | null;
  onSent: () => void;
}

/** The microphone button. While there is a recording, it also covers the composer's row. */
export function VoiceRecorder({ replyToId, onSent }: VoiceRecorderProps): ReactNode {
  const { haptics } = usePlatform();
  const reportFailure = useReportFailure();
  const { startRecording, discardRecording, showHoldHint } = useRecorderControls();
  const phase = useVoiceRecorderStore((state) => state.phase);
  const isLocked = useVoiceRecorderStore((state) => state.isLocked);
  const lock = useVoiceRecorderStore((state) => state.lock);
  const interrupt = useVoiceRecorderStore((state) => state.interrupt);
  const send = useVoiceRecorderStore((state) => state.send);

  const isHeld = (phase === 'starting' || phase === 'recording') && !isLocked;
  const isHandsFree = phase !== 'idle' && !isHeld;
  // Send replaces the microphone button, which had the screen reader's focus.
  const sendButtonRef = useAccessibilityFocus(isHandsFree);

  function sendRecording(): void {
    send(replyToId).then((outcome) => {
      if (outcome === 'sent') onSent();
      if (outcome === 'tooShort') showHoldHint();
    }, reportFailure);
  }

  function lockRecording(): void {
    haptics.play('selection');
    lock();
  }

  return (
    <>
      {phase !== 'idle' && <RecordingBar isHeld={isHeld} onDiscard={discardRecording} />}
      {isHandsFree ? (
        <SendButton ref={sendButtonRef} busy={phase === 'sending'} onPress={sendRecording} />
      ) : (
        <MicrophoneButton
          isHeld={isHeld}
          onTap={showHoldHint}
          onHold={() => startRecording({ isLocked: false })}
          onAccessibilityTap={() => startRecording({ isLocked: true })}
          onRelease={sendRecording}
          onSlideToCancel={discardRecording}
          onSlideToLock={lockRecording}
          onInterrupt={interrupt}
        />
      )}
      <LeaveGuard
        hasUnsentWork={phase === 'recording' || phase === 'stopped'}
        title={t`Discard this recording?`}
        description={t`It hasn’t been sent, and it isn’t kept when you leave the chat.`}
      />
    </>
  );
}
