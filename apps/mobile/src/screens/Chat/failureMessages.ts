import { DISK_FULL_FAILURE } from '../../components/feedback/describeFailure';
import { formatFileSize } from '../../i18n/format';
import { AttachmentError, MAX_PICKED_COUNT, type AttachmentFailure } from '../../model/attachment';
import { MAX_FILE_BYTES } from '../../model/media';
import { SendError, type SendFailure } from '../../model/sendError';
import { DiskFullError } from '../../platform/errors';

export interface FailureMessage {
  title: string;
  description: string;
}

export const ATTACHMENT_FAILURES: Record<AttachmentFailure, FailureMessage> = {
  cancelled: { title: 'Cancelled', description: 'Nothing was sent.' },
  permissionDenied: { title: 'Access is off', description: 'Allow it in your phone’s settings.' },
  cameraUnavailable: {
    title: 'The camera isn’t available',
    description: 'Choose from your library instead.',
  },
  microphoneUnavailable: {
    title: 'The microphone isn’t available',
    description: 'Another app may be using it.',
  },
  empty: { title: 'This file is empty', description: 'There is nothing in it to send.' },
  tooLarge: {
    title: 'This file is too large',
    description: `You can send files of up to ${formatFileSize(MAX_FILE_BYTES)}.`,
  },
  tooMany: {
    title: 'That’s too many at once',
    description: `Choose up to ${MAX_PICKED_COUNT}.`,
  },
  unreadable: {
    title: 'This file can’t be read',
    description: 'It may be damaged, or in a format that this phone doesn’t support.',
  },
  cannotClean: {
    title: 'This file can’t be cleaned',
    description: 'Mayfly couldn’t remove its location and device details, so it won’t send it.',
  },
  diskFull: DISK_FULL_FAILURE,
  damaged: {
    title: 'Media damaged — ask to resend',
    description: 'It doesn’t match what was sent, so Mayfly won’t open it.',
  },
  unavailable: { title: 'This message is gone', description: 'It expired or was deleted.' },
  unplayable: {
    title: 'This can’t be played',
    description: 'It arrived intact, but this phone doesn’t support its format.',
  },
};

const SEND_FAILURES: Record<SendFailure, FailureMessage> = {
  subscriptionRequired: { title: 'Not sent', description: 'Subscribe to keep sending.' },
  pairingEnded: { title: 'Not sent', description: 'They can no longer be reached.' },
  tooLong: { title: 'This message is too long', description: 'Shorten it and try again.' },
  empty: { title: 'Nothing to send', description: 'Write a message first.' },
  notEditable: { title: 'Not edited', description: 'It has been read, or it’s gone.' },
};

export const REVEAL_FAILURE = 'Couldn’t show it, so it stays unread. Try again.';

const UNKNOWN_FAILURE = { title: 'That didn’t work', description: 'Try again.' };

export function getFailureMessage(error: unknown): FailureMessage {
  if (error instanceof AttachmentError) return ATTACHMENT_FAILURES[error.reason];
  if (error instanceof SendError) return SEND_FAILURES[error.reason];
  if (error instanceof DiskFullError) return DISK_FULL_FAILURE;
  return UNKNOWN_FAILURE;
}
