import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, LoadingState } from '../../components/feedback/EmptyState';
import type { PickableKind } from '../../model/attachment';
import {
  canRetryItem,
  type AttachmentPreviewState,
  type PreviewItem,
} from '../../store/media/attachmentPreviewStore';
import { getFailureMessage } from '../Chat/failureMessages';
import { ThumbnailImage } from '../Chat/media/ThumbnailImage';
import { DocumentSummary, ProgressState } from '../MediaViewer/MediaStates';
import { VideoPlayback } from '../MediaViewer/VideoPlayback';
import { ZoomableImage } from '../MediaViewer/ZoomableImage';

export function describePreparation(kind: PickableKind): { title: string; description?: string } {
  const description = t`Removing its location and device details too.`;
  return {
    image: { title: t`Compressing photo`, description },
    video: { title: t`Compressing video`, description },
    document: { title: t`Encrypting` },
  }[kind];
}

interface AttachmentContentProps {
  item: PreviewItem;
  shown: AttachmentPreviewState['shown'];
  onRemove: () => void;
  onRetry: () => void;
}

export function AttachmentContent(props: AttachmentContentProps): ReactNode {
  const { item, shown, onRemove, onRetry } = props;
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = (): void => setHasFailed(true);

  if (item.phase === 'preparing') {
    return <ProgressState {...describePreparation(item.picked.kind)} fraction={item.progress} />;
  }
  if (item.phase === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        {...getFailureMessage(item.error)}
        action={
          canRetryItem(item)
            ? { label: t`Try again`, onPress: onRetry }
            : { label: t`Remove it`, variant: 'outlined', onPress: onRemove }
        }
      />
    );
  }

  const { kind, thumbnail } = item.staged;
  if (kind === 'document') return <DocumentSummary file={item.staged} />;
  // The file stays encrypted while another item is being prepared.
  if (shown?.id !== item.id) {
    if (thumbnail === null) return <LoadingState />;
    return (
      <View style={styles.thumbnail}>
        <ThumbnailImage thumbnail={thumbnail} resizeMode="contain" />
      </View>
    );
  }
  if (hasFailed || shown.uri === null) {
    return (
      <EmptyState
        icon={EyeOff}
        title={t`No preview`}
        description={t`This phone can’t show the file. You can still send it, but theirs may not either.`}
      />
    );
  }
  return kind === 'image' ? (
    <ZoomableImage uri={shown.uri} onError={handleError} />
  ) : (
    <VideoPlayback uri={shown.uri} onError={handleError} />
  );
}

const styles = StyleSheet.create({ thumbnail: { flex: 1 } });
