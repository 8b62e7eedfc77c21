import { MAX_THUMBNAIL_ASPECT_RATIO, MIN_THUMBNAIL_ASPECT_RATIO } from '../../../model/image';
import type { Message } from '../../../model/message';
import { getTransferStatus } from './transferStatus';

const WIDTH = 240;

/** Null if the message shows no thumbnail. A very tall or wide picture is cropped. */
export function getThumbnailSize({
  kind,
  timer,
  media,
}: Message): { width: number; aspectRatio: number } | null {
  if ((kind !== 'image' && kind !== 'video') || timer === 'afterRead' || !media) return null;
  const aspectRatio = media.width && media.height ? media.width / media.height : 1;
  return {
    width: WIDTH,
    aspectRatio: Math.min(
      Math.max(aspectRatio, MIN_THUMBNAIL_ASPECT_RATIO),
      MAX_THUMBNAIL_ASPECT_RATIO,
    ),
  };
}

/** A card replaces the thumbnail after a stopped transfer or a failure to open. */
export function isThumbnailShown(message: Message): boolean {
  const { media, status, hasOpenFailed } = message;
  if (media === null || hasOpenFailed || getThumbnailSize(message) === null) return false;
  return getTransferStatus(media, status).type !== 'stopped';
}
