import type { ReactNode } from 'react';
import { useRunAction } from '../../../components/feedback/useRunAction';
import type { Media } from '../../../model/media';
import type { Message } from '../../../model/message';
import { useConversationActions, useVoicePlayerStore } from '../../../store/conversation/context';
import { useReportFailure } from '../useReportFailure';
import { MediaCard } from './MediaCard';
import { Thumbnail } from './Thumbnail';
import { getThumbnailSize, isThumbnailShown } from './thumbnailSize';
import { getTransferStatus } from './transferStatus';
import { useOpenViewer } from './useOpenViewer';
import { VoicePlayer } from './VoicePlayer';

/** The media part of a bubble. */
export function MediaContent({ message, media }: { message: Message; media: Media }): ReactNode {
  const { id } = message;
  const openViewer = useOpenViewer();
  const { cancelTransfer, retryDownload } = useConversationActions();
  const playVoice = useVoicePlayerStore((state) => state.play);
  const runAction = useRunAction();
  const reportFailure = useReportFailure();
  const transfer = getTransferStatus(media, message.status);
  const thumbnailSize = getThumbnailSize(message);

  const isVoice = message.kind === 'voice';
  if (isVoice && transfer.type === 'available' && !message.hasOpenFailed) {
    return <VoicePlayer message={message} media={media} />;
  }

  function getPressHandler(): (() => void) | null {
    if (transfer.type === 'available') {
      return isVoice ? () => void playVoice(id).catch(reportFailure) : () => openViewer(message);
    }
    if (transfer.type === 'stopped' && transfer.canRetry) return () => runAction(retryDownload(id));
    return null;
  }

  const props = {
    message,
    media,
    transfer,
    onPress: getPressHandler(),
    onCancel: () => runAction(cancelTransfer(id)),
  };
  return thumbnailSize && isThumbnailShown(message) ? (
    <Thumbnail {...props} aspectRatio={thumbnailSize.aspectRatio} />
  ) : (
    <MediaCard {...props} />
  );
}
