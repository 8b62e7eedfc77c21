import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { formatNameInSentence } from '../../components/format';
import { Screen } from '../../components/Screen';
import type { PickableKind } from '../../model/attachment';
import { useContact, usePlatform } from '../../store/hooks';
import { useAttachmentPreview } from '../../store/media/hooks';
import { spacing } from '../../theme';
import { LeaveGuard } from '../Chat/LeaveGuard';
import { useReportFailure } from '../Chat/useReportFailure';
import { useTimerSummary } from '../Chat/useTimerSummary';
import { FailureState, ProgressState } from '../MediaViewer/MediaStates';
import type { ScreenProps } from '../routes';
import { AttachmentContent } from './AttachmentContent';
import { CaptionBar } from './CaptionBar';

const CLEANING_NOTE = 'Removing its location and device details too.';

const PREPARATION_LABELS: Record<PickableKind, { title: string; description?: string }> = {
  image: { title: 'Compressing photo', description: CLEANING_NOTE },
  video: { title: 'Compressing video', description: CLEANING_NOTE },
  document: { title: 'Reading document' },
};

export function AttachmentPreviewScreen({
  route,
  navigation,
}: ScreenProps<'AttachmentPreview'>): ReactNode {
  const contact = useContact(route.params.contactId);
  const { haptics } = usePlatform();
  const { preview, progress, send } = useAttachmentPreview(route.params);
  const reportFailure = useReportFailure();
  const timerSummary = useTimerSummary(contact?.defaultTimer ?? 'afterRead');
  const [caption, setCaption] = useState('');

  const isSent = preview.phase === 'sent';
  useEffect(() => {
    if (!isSent || !navigation.isFocused()) return;
    haptics.play('selection');
    navigation.goBack();
  }, [isSent, haptics, navigation]);

  if (!contact) return <Screen />;
  const closeScreen = (): void => navigation.goBack();
  return (
    <Screen>
      <AppBar
        title={`To ${formatNameInSentence(contact)}`}
        subtitle={timerSummary}
        onClose={closeScreen}
      />
      {preview.phase === 'preparing' && (
        <>
          <ProgressState {...PREPARATION_LABELS[route.params.kind]} fraction={progress} />
          <View style={styles.footer}>
            <Button variant="outlined" label="Cancel" onPress={closeScreen} />
          </View>
        </>
      )}
      {preview.phase === 'failed' && <FailureState error={preview.error} onClose={closeScreen} />}
      {'attachment' in preview && (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          {preview.phase === 'ready' ? (
            <AttachmentContent attachment={preview.attachment} />
          ) : (
            <ProgressState title="Encrypting" fraction={progress} />
          )}
          <CaptionBar
            attachment={preview.attachment}
            caption={caption}
            isSending={preview.phase !== 'ready'}
            onChangeCaption={setCaption}
            onSend={() => void send(caption).catch(reportFailure)}
          />
        </KeyboardAvoidingView>
      )}
      <LeaveGuard
        hasUnsentWork={preview.phase === 'ready' && caption.trim() !== ''}
        title="Discard this attachment?"
        description="It hasn’t been sent, and your caption goes with it."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
});
