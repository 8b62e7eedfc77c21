import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useRunAction } from '../../components/feedback/useRunAction';
import { isMasked } from '../../model/reading';
import type { AlbumPage, AlbumViewerState } from '../../store/media/albumViewerStore';
import { useAppState } from '../../store/useAppState';
import { getAttachmentFailure } from '../Chat/failureMessages';
import { getTransferStatus, type TransferStatus } from '../Chat/media/transferStatus';
import { MediaPage } from './MediaPage';
import { ProgressState } from './MediaStates';

interface ViewerPageProps {
  page: AlbumPage;
  viewer: AlbumViewerState;
  onZoomChange: (isZoomed: boolean) => void;
  onClose: () => void;
}

/** The current page, or a neighbour. Of the neighbours, only photos are decrypted in advance. */
export function ViewerPage({ page, viewer, onZoomChange, onClose }: ViewerPageProps): ReactNode {
  const { id, message } = page;
  const isCurrent = id === viewer.currentId;
  const isInBackground = useAppState() === 'background';

  if (!message?.media) {
    return isCurrent && <EmptyState icon={CircleAlert} {...getAttachmentFailure('unavailable')} />;
  }
  if (message.media.state === 'downloading') {
    const transfer = getTransferStatus(message.media, message.status);
    return (
      isCurrent && <DownloadState transfer={transfer} onRetry={() => viewer.retryDownload(id)} />
    );
  }
  if (!isCurrent && (message.kind !== 'image' || isInBackground)) return null;

  // Half a swipe must not show an "After read" photo, since that would not count as reading it.
  const isConcealed = !isCurrent && isMasked(message) && message.status !== 'read';
  return (
    <View style={[styles.page, isConcealed && styles.concealed]}>
      <MediaPage
        message={message}
        media={message.media}
        isCurrent={isCurrent}
        recorder={viewer.getRecorder(id)}
        onZoomChange={onZoomChange}
        onClose={onClose}
      />
    </View>
  );
}

function DownloadState(props: {
  transfer: TransferStatus;
  onRetry: () => Promise<void>;
}): ReactNode {
  const { transfer, onRetry } = props;
  const runAction = useRunAction();
  if (transfer.type === 'available') return null;
  if (transfer.type === 'active') {
    return <ProgressState title={transfer.label} fraction={transfer.fraction} />;
  }
  return (
    <EmptyState
      icon={transfer.isError ? CircleAlert : Download}
      title={transfer.isError ? transfer.label : t`Not downloaded`}
      description={t`The rest of the album isn’t affected.`}
      action={
        transfer.canRetry
          ? {
              label: transfer.isError ? t`Try again` : t`Download`,
              onPress: () => runAction(onRetry()),
            }
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, concealed: { opacity: 0 } });
