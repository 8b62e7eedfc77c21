import { t } from '@lingui/core/macro';
import { useShowToast } from '../../../components/feedback/Toast';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { isPermissionDenied } from '../../../model/attachment';
import { useVoicePlayerStore, useVoiceRecorderStore } from '../../../store/conversation/context';
import { usePlatform } from '../../../store/hooks';
import { useChat } from '../chatContext';
import { useReportFailure } from '../useReportFailure';

interface RecorderControls {
  startRecording: (options: { isLocked: boolean }) => void;
  discardRecording: () => void;
  showHoldHint: () => void;
}

/** The recorder's commands with their feedback: haptics, hints and the permission sheet. */
export function useRecorderControls(): RecorderControls {
  const { haptics } = usePlatform();
  const { openSheet } = useChat();
  const showToast = useShowToast();
  const runAction = useRunAction();
  const reportFailure = useReportFailure();
  const pausePlayback = useVoicePlayerStore((state) => state.pause);
  const startRecording = useVoiceRecorderStore((state) => state.startRecording);
  const discard = useVoiceRecorderStore((state) => state.discard);

  function handleStartFailure(error: unknown): void {
    if (isPermissionDenied(error)) openSheet({ type: 'permission', access: 'microphone' });
    else reportFailure(error);
  }

  return {
    startRecording(options) {
      haptics.play('impact');
      void pausePlayback();
      startRecording(options).catch(handleStartFailure);
    },
    discardRecording() {
      haptics.play('warning');
      runAction(discard());
    },
    showHoldHint: () => showToast(t`Hold to record, release to send`),
  };
}
