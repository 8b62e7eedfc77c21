import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { getContactName } from './contactName';
import type { Contact } from '../model/contact';
import type { MessageStatus } from '../model/message';
import { isolateBidi } from '../model/text';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MAX_SHOWN_UNREAD_COUNT = 99;

/** The contact's name, isolated so that right-to-left text cannot reorder a sentence. */
export function formatNameInSentence(contact: Contact): string {
  return isolateBidi(getContactName(contact));
}

/** In the digits and separators of the locale. `plural` does the same for `#`. */
export function formatNumber(value: number): string {
  return i18n.number(value, { maximumFractionDigits: 1 });
}

/** "42%" for 0.42. */
export function formatPercent(fraction: number): string {
  return i18n.number(fraction, { style: 'percent' });
}

/** "7", "99+". */
export function formatUnreadCount(count: number): string {
  const shownCount = formatNumber(Math.min(count, MAX_SHOWN_UNREAD_COUNT));
  return count > MAX_SHOWN_UNREAD_COUNT ? `${shownCount}+` : shownCount;
}

/** "3fa9 07c2 e81b 5d64 a0f7". */
export function formatFingerprint(fingerprint: string): string {
  return fingerprint.replace(/(.{4})(?=.)/g, '$1 ');
}

/** "1 byte", "12 KB", "8.4 MB", "100 MB". Units are binary, like the file size limit. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < KILOBYTE) return plural(sizeBytes, { one: '# byte', other: '# bytes' });
  const kilobytes = Math.round(sizeBytes / KILOBYTE);
  return kilobytes < 1000
    ? t`${{ size: formatNumber(kilobytes) }} KB`
    : t`${{ size: formatNumber(sizeBytes / MEGABYTE) }} MB`;
}

export function formatMessageStatus(status: MessageStatus): string {
  return {
    pending: t`Pending`,
    sent: t`Sent`,
    delivered: t`Delivered`,
    read: t({ message: 'Read', context: 'The status of a sent message' }),
    failed: t`Not sent`,
  }[status];
}

/** Joins the parts of an accessibility label with the language's comma, and omits empty ones. */
export function joinPhrases(phrases: (string | false | null | undefined)[]): string {
  return phrases
    .filter(Boolean)
    .join(t({ message: ', ', comment: 'Separates the items of a list' }));
}
