import { t } from '@lingui/core/macro';
import { formatFileSize, formatNumber } from '../../../i18n/format';
import { formatClockTime } from '../../../i18n/formatTime';
import {
  FRAGMENT_BYTES,
  type Media,
  type TransferError,
  type TransferPause,
} from '../../../model/media';
import type { Direction, MessageStatus } from '../../../model/message';
import { getAttachmentFailure } from '../failureMessages';

export type TransferStatus =
  /** The file is on this phone and can be opened. */
  | { type: 'available'; label: string | null }
  | { type: 'active'; label: string; fraction: number }
  | { type: 'stopped'; label: string; isError: boolean; canRetry: boolean };

function describeDownloadFailure(error: TransferError): string {
  return {
    cancelled: t`Tap to download`,
    network: t`Download failed`,
    quota: t`Download failed`,
    diskFull: t`Your phone is out of space`,
    missing: t`No longer available — ask to resend`,
    damaged: getAttachmentFailure('damaged').title,
  }[error];
}

function describePause({ reason, endsAt }: TransferPause): string {
  const time = formatClockTime(endsAt);
  return {
    rateLimited: t`Relay limit reached · resumes at ${time}`,
    unavailable: t`Relay unavailable · resumes at ${time}`,
  }[reason];
}

/** `amount` is a size or a progress, such as "8 MB" or "2 of 5". */
export function describeActiveTransfer(direction: Direction, amount: string): string {
  return direction === 'out' ? t`Sending · ${amount}` : t`Receiving · ${amount}`;
}

function createActiveStatus(direction: Direction, media: Media): TransferStatus {
  const transferredBytes = Math.min(media.nextFragmentIndex * FRAGMENT_BYTES, media.sizeBytes);
  const total = formatFileSize(media.sizeBytes);
  // A fragment is 1 MB, so its index counts the megabytes transferred.
  const completed = formatNumber(media.nextFragmentIndex);
  const isPartial = transferredBytes > 0 && transferredBytes < media.sizeBytes;
  const amount = isPartial ? t`${completed} of ${total}` : total;
  return {
    type: 'active',
    label: media.pause ? describePause(media.pause) : describeActiveTransfer(direction, amount),
    fraction: transferredBytes / media.sizeBytes,
  };
}

export function getTransferStatus(media: Media, messageStatus: MessageStatus): TransferStatus {
  const { state, transferError } = media;
  if (state === 'uploading') {
    if (messageStatus !== 'failed') return createActiveStatus('out', media);
    const label =
      transferError === 'quota' ? t`Too much is waiting on the relay. Try later.` : null;
    return { type: 'available', label };
  }
  if (state !== 'downloading') return { type: 'available', label: null };
  if (transferError === null) return createActiveStatus('in', media);
  return {
    type: 'stopped',
    label: describeDownloadFailure(transferError),
    isError: transferError !== 'cancelled',
    canRetry: transferError !== 'missing',
  };
}
