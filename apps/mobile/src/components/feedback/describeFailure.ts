import { DiskFullError } from '../../platform/errors';

export const DISK_FULL_FAILURE = {
  title: 'Out of space',
  description: 'Free some on this phone and try again.',
};

export const DISK_FULL_MESSAGE = `${DISK_FULL_FAILURE.title}. ${DISK_FULL_FAILURE.description}`;

/** Returns `defaultMessage` unless a full disk caused `error`. */
export function describeFailure(error: unknown, defaultMessage: string): string {
  return error instanceof DiskFullError ? DISK_FULL_MESSAGE : defaultMessage;
}
