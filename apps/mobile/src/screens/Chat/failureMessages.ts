import { t } from '@lingui/core/macro';
import { getDiskFullFailure } from '../../components/feedback/describeFailure';
import { formatFileSize, formatNumber } from '../../i18n/format';
import { AttachmentError, MAX_PICKED_COUNT, type AttachmentFailure } from '../../model/attachment';
import { MAX_FILE_BYTES } from '../../model/media';
import { SendError, type SendFailure } from '../../model/sendError';
import { DiskFullError } from '../../platform/errors';

export interface FailureMessage {
  title: string;
  description: string;
}

export function getAttachmentFailure(reason: AttachmentFailure): FailureMessage {
  const maxFileSize = formatFileSize(MAX_FILE_BYTES);
  const maxCount = formatNumber(MAX_PICKED_COUNT);
  return {
    cancelled: { title: t`Cancelled`, description: t`Nothing was sent.` },
    permissionDenied: {
      title: t`Access is off`,
      description: t`Allow it in your phone’s settings.`,
    },
    cameraUnavailable: {
      title: t`The camera isn’t available`,
      description: t`Choose from your library instead.`,
    },
    microphoneUnavailable: {
      title: t`The microphone isn’t available`,
      description: t`Another app may be using it.`,
    },
    empty: { title: t`This file is empty`, description: t`There is nothing in it to send.` },
    tooLarge: {
      title: t`This file is too large`,
      description: t`You can send files of up to ${maxFileSize}.`,
    },
    tooMany: {
      title: t`That’s too many at once`,
      description: t`Choose up to ${maxCount}.`,
    },
    unreadable: {
      title: t`This file can’t be read`,
      description: t`It may be damaged, or in a format that this phone doesn’t support.`,
    },
    cannotClean: {
      title: t`This file can’t be cleaned`,
      description: t`Mayfly couldn’t remove its location and device details, so it won’t send it.`,
    },
    diskFull: getDiskFullFailure(),
    damaged: {
      title: t`Media damaged — ask to resend`,
      description: t`It doesn’t match what was sent, so Mayfly won’t open it.`,
    },
    unavailable: { title: t`This message is gone`, description: t`It expired or was deleted.` },
    unplayable: {
      title: t`This can’t be played`,
      description: t`It arrived intact, but this phone doesn’t support its format.`,
    },
  }[reason];
}

function getSendFailure(reason: SendFailure): FailureMessage {
  return {
    subscriptionRequired: { title: t`Not sent`, description: t`Subscribe to keep sending.` },
    pairingEnded: { title: t`Not sent`, description: t`They can no longer be reached.` },
    tooLong: { title: t`This message is too long`, description: t`Shorten it and try again.` },
    empty: { title: t`Nothing to send`, description: t`Write a message first.` },
    notEditable: { title: t`Not edited`, description: t`It has been read, or it’s gone.` },
  }[reason];
}

export function getRevealFailure(): string {
  return t`Couldn’t show it, so it stays unread. Try again.`;
}

export function getFailureMessage(error: unknown): FailureMessage {
  if (error instanceof AttachmentError) return getAttachmentFailure(error.reason);
  if (error instanceof SendError) return getSendFailure(error.reason);
  if (error instanceof DiskFullError) return getDiskFullFailure();
  return { title: t`That didn’t work`, description: t`Try again.` };
}
