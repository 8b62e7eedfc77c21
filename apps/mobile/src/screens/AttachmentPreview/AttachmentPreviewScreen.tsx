import { t } from '@lingui/core/macro';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { useShowToast } from '../../components/feedback/Toast';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { formatFileSize, formatNameInSentence, formatNumber } from '../../i18n/format';
import { useContact, useLocaleKey, usePlatform } from '../../store/hooks';
import { canRetryItem, type PreviewItem } from '../../store/media/attachmentPreviewStore';
import { useAttachmentPreview } from '../../store/media/hooks';
import { spacing } from '../../theme';
import { LeaveGuard } from '../Chat/LeaveGuard';
import { formatItemPosition } from '../Chat/media/albumLabels';
import { getKindLabel } from '../Chat/messageLabels';
import { useReportFailure } from '../Chat/useReportFailure';
import { FailureState, ProgressState } from '../MediaViewer/MediaStates';
import type { ScreenProps } from '../routes';
import { AttachmentContent, describePreparation } from './AttachmentContent';
import { CaptionBar } from './CaptionBar';
import { ItemDetails } from './ItemDetails';
import { ItemStrip } from './ItemStrip';

function getSubtitle(item: PreviewItem, items: PreviewItem[]): string {
  const name =
    items.length > 1
      ? formatItemPosition(items.indexOf(item), items.length)
      : getKindLabel(item.picked.kind);
  return item.phase === 'ready' ? `${name} · ${formatFileSize(item.staged.sizeBytes)}` : name;
}

export function AttachmentPreviewScreen({
  route,
  navigation,
}: ScreenProps<'AttachmentPreview'>): ReactNode {
  useLocaleKey();
  const contact = useContact(route.params.contactId);
  const { haptics } = usePlatform();
  const preview = useAttachmentPreview(route.params);
  const { phase, items, selectedId } = preview;
  const reportFailure = useReportFailure();
  const showToast = useShowToast();
  const [caption, setCaption] = useState('');

  const itemCount = items.length;
  const failedCount = items.filter((item) => item.phase === 'failed').length;
  useEffect(() => {
    if (phase !== 'sent' || !navigation.isFocused()) return;
    haptics.play('selection');
    if (failedCount > 0) {
      const failed = formatNumber(failedCount);
      const total = formatNumber(itemCount);
      showToast(t`${failed} of ${total} couldn’t be sent.`);
    }
    navigation.goBack();
  }, [phase, failedCount, itemCount, haptics, navigation, showToast]);

  const item = items.find(({ id }) => id === selectedId);
  if (!contact || !item) return <Screen />;

  const name = formatNameInSentence(contact);
  const isEditing = phase === 'editing';
  const hasSeveralItems = itemCount > 1;
  const hasPhoto = items.some(({ picked }) => picked.kind === 'image');
  const closeScreen = (): void => navigation.goBack();
  const removeSelectedItem = (): void => preview.removeItem(selectedId);

  return (
    <Screen>
      <AppBar
        title={t`To ${name}`}
        subtitle={getSubtitle(item, items)}
        trailing={
          isEditing &&
          hasSeveralItems && (
            <IconButton icon={Trash} label={t`Remove this item`} onPress={removeSelectedItem} />
          )
        }
        onClose={closeScreen}
      />
      {!hasSeveralItems &&
      item.phase === 'failed' &&
      item.staged === null &&
      !canRetryItem(item) ? (
        <FailureState error={item.error} onClose={closeScreen} />
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          {isEditing ? (
            <>
              <AttachmentContent
                key={selectedId}
                item={item}
                shown={preview.shown}
                onRemove={hasSeveralItems ? removeSelectedItem : closeScreen}
                onRetry={preview.retryItems}
              />
              {hasSeveralItems && (
                <ItemStrip items={items} selectedId={selectedId} onSelect={preview.selectItem} />
              )}
              <ItemDetails
                item={item}
                quality={hasPhoto ? preview.quality : null}
                onChangeQuality={preview.setQuality}
              />
              <CaptionBar
                contact={contact}
                caption={caption}
                hasSendableItem={failedCount < itemCount}
                onChangeCaption={setCaption}
                onSend={() => void preview.send(caption).catch(reportFailure)}
              />
            </>
          ) : (
            <SendingProgress items={items} onCancel={closeScreen} />
          )}
        </KeyboardAvoidingView>
      )}
      <LeaveGuard
        hasUnsentWork={isEditing && (caption.trim() !== '' || itemCount - failedCount > 1)}
        title={hasSeveralItems ? t`Discard these attachments?` : t`Discard this attachment?`}
        description={
          caption.trim() === ''
            ? t`Nothing has been sent.`
            : t`Nothing has been sent, and your caption goes too.`
        }
      />
    </Screen>
  );
}

/** Send was pressed. Nothing is queued until every item is ready, so leaving cancels them all. */
function SendingProgress(props: { items: PreviewItem[]; onCancel: () => void }): ReactNode {
  const { items, onCancel } = props;
  const index = items.findIndex(({ phase }) => phase === 'preparing');
  const current = items[index];
  const progressSum = items.reduce(
    (sum, item) => sum + (item.phase === 'preparing' ? item.progress : 1),
    0,
  );
  return (
    <>
      <ProgressState
        title={describePreparation(current?.picked.kind ?? 'document').title}
        description={
          current && items.length > 1 ? formatItemPosition(index, items.length) : undefined
        }
        fraction={progressSum / items.length}
      />
      <View style={styles.footer}>
        <Button variant="outlined" label={t`Cancel`} disabled={!current} onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
});
