import { t } from '@lingui/core/macro';
import { DiskFullError } from '../../platform/errors';

/** TEMPORARY: use `getDiskFullFailure`. */
export const DISK_FULL_FAILURE = {
  title: 'Out of space',
  description: 'Free some on this phone and try again.',
};

/** TEMPORARY: use `getDiskFullMessage`. */
export const DISK_FULL_MESSAGE = `${DISK_FULL_FAILURE.title}. ${DISK_FULL_FAILURE.description}`;

export function getDiskFullFailure(): { title: string; description: string } {
  return { title: t`Out of space`, description: t`Free some on this phone and try again.` };
}

export function getDiskFullMessage(): string {
  return t`Out of space. Free some on this phone and try again.`;
}

/** Returns `defaultMessage` unless a full disk caused `error`. */
export function describeFailure(error: unknown, defaultMessage: string): string {
  return error instanceof DiskFullError ? getDiskFullMessage() : defaultMessage;
}
