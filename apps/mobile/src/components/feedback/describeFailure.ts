import { t } from '@lingui/core/macro';
import { DiskFullError } from '../../platform/errors';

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
