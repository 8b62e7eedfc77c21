import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { MAX_TEXT_LENGTH } from '../../../model/message';
import { isBlankText } from '../../../model/text';
import type { Timer } from '../../../model/timer';
import { useComposerStore, useVoiceRecorderStore } from '../../../store/conversation/context';
import { usePlatform } from '../../../store/hooks';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { useChat } from '../chatContext';
import { RecordingStopMessage } from '../media/RecordingBar';
import { VoiceRecorder } from '../media/VoiceRecorder';
import { useReportFailure } from '../useReportFailure';
import { CameraButton } from './CameraButton';
import { FailedMessagesBar } from './FailedMessagesBar';
import { countExcessCharacters, LengthLimitMessage } from './LengthLimitMessage';
import { MessageInput } from './MessageInput';
import { ReplyBar } from './ReplyBar';
import { SendButton } from './SendButton';
import { TimerButton } from './TimerButton';

export function Composer({ timer }: { timer: Timer }): ReactNode {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const { openSheet, jumpToLatest } = useChat();
  const reportFailure = useReportFailure();
  const { draft, reply, setDraft, cancelReply, sendDraft } = useComposerStore((state) => state);
  const isRecorderOpen = useVoiceRecorderStore((state) => state.phase !== 'idle');
  const discardRecording = useVoiceRecorderStore((state) => state.discard);
  const inputRef = useRef<TextInput>(null);

  const replyToId = reply?.id ?? null;
  useEffect(() => {
    if (replyToId !== null) inputRef.current?.focus();
  }, [replyToId]);

  // The composer unmounts when the pairing ends, and the microphone must not stay on without it.
  useEffect(() => () => void discardRecording(), [discardRecording]);

  const hasText = !isBlankText(draft);
  const isTooLong = countExcessCharacters(draft, MAX_TEXT_LENGTH) > 0;

  function handleSent(): void {
    haptics.play('selection');
    jumpToLatest();
  }

  async function sendText(): Promise<void> {
    if (await sendDraft()) handleSent();
  }

  return (
    <View style={styles.composer}>
      <FailedMessagesBar />
      {reply && <ReplyBar quote={reply.quote} onCancel={cancelReply} />}
      <LengthLimitMessage text={draft} maxLength={MAX_TEXT_LENGTH} />
      <RecordingStopMessage />
      <View style={styles.row}>
        {/* Stays mounted under the recorder: closing the keyboard would move the held microphone. */}
        <View aria-hidden={isRecorderOpen} style={styles.fields}>
          <IconButton
            icon={Plus}
            label={t`Attach`}
            size={24}
            disabled={isRecorderOpen}
            onPress={() => openSheet({ type: 'attach' })}
          />
          <MessageInput ref={inputRef} label={t`Message`} value={draft} onChangeText={setDraft} />
          <TimerButton
            timer={timer}
            disabled={isRecorderOpen}
            onPress={() => openSheet({ type: 'timer' })}
          />
          {!hasText && <CameraButton disabled={isRecorderOpen} />}
        </View>
        {hasText && !isRecorderOpen ? (
          <SendButton disabled={isTooLong} onPress={() => void sendText().catch(reportFailure)} />
        ) : (
          <VoiceRecorder replyToId={replyToId} onSent={handleSent} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { borderTopWidth: sizes.hairline, borderTopColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'flex-end', margin: spacing.sm },
  fields: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
}));
