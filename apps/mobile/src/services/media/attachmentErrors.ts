import { AttachmentError, type AttachmentFailure } from '../../model/attachment';
import { DiskFullError } from '../../platform/errors';

/** Returns `defaultReason` unless `error` names a more specific cause. */
export function toAttachmentError(
  error: unknown,
  defaultReason: AttachmentFailure,
): AttachmentError {
  if (error instanceof AttachmentError) {
    return error;
  }
  return new AttachmentError(error instanceof DiskFullError ? 'diskFull' : defaultReason);
}
