import { formatFileSize } from '../../../i18n/format';
import { formatClockTime } from '../../../i18n/formatTime';
import {
  FRAGMENT_BYTES,
  type Media,
  type TransferError,
  type TransferPause,
} from '../../../model/media';
import type { MessageStatus } from '../../../model/message';
import { ATTACHMENT_FAILURES } from '../failureMessages';

export type TransferStatus =
  /** The file is on this phone and can be opened. */
  | { type: 'available'; label: string | null }
  | { type: 'active'; label: string; fraction: number }
  | { type: 'stopped'; label: string; isError: boolean; canRetry: boolean };

const DOWNLOAD_FAILURES: Record<TransferError, string> = {
  cancelled: 'Tap to download',
  network: 'Download failed',
  quota: 'Download failed',
  diskFull: 'Your phone is out of space',
  missing: 'No longer available — ask to resend',
  damaged: ATTACHMENT_FAILURES.damaged.title,
};

const PAUSE_REASONS: Record<TransferPause['reason'], string> = {
  rateLimited: 'Relay limit reached',
  unavailable: 'Relay unavailable',
};

function createActiveStatus(verb: string, media: Media): TransferStatus {
  const transferredBytes = Math.min(media.nextFragmentIndex * FRAGMENT_BYTES, media.sizeBytes);
  const totalSize = formatFileSize(media.sizeBytes);
  // A fragment is 1 MB, so its index counts the megabytes transferred.
  const isPartial = transferredBytes > 0 && transferredBytes < media.sizeBytes;
  const amount = isPartial ? `${media.nextFragmentIndex} of ${totalSize}` : totalSize;
  return {
    type: 'active',
    label: media.pause
      ? `${PAUSE_REASONS[media.pause.reason]} · resumes at ${formatClockTime(media.pause.endsAt)}`
      : `${verb} · ${amount}`,
    fraction: transferredBytes / media.sizeBytes,
  };
}

export function getTransferStatus(media: Media, messageStatus: MessageStatus): TransferStatus {
  const { state, transferError } = media;
  if (state === 'uploading') {
    if (messageStatus !== 'failed') return createActiveStatus('Sending', media);
    const label = transferError === 'quota' ? 'Too much is waiting on the relay. Try later.' : null;
    return { type: 'available', label };
  }
  if (state !== 'downloading') return { type: 'available', label: null };
  if (transferError === null) return createActiveStatus('Receiving', media);
  return {
    type: 'stopped',
    label: DOWNLOAD_FAILURES[transferError],
    isError: transferError !== 'cancelled',
    canRetry: transferError !== 'missing',
  };
}
