import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getContactName, type Contact } from '../model/contact';
import { isolateBidi } from '../model/text';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Timer } from '../model/timer';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MAX_SHOWN_UNREAD_COUNT = 99;

export const TIMER_LABELS: Record<Timer, string> = {
  afterRead: 'After read',
  '5m': '5 minutes',
  '1h': '1 hour',
  '1d': '1 day',
  '7d': '7 days',
};

/** The contact's name, isolated so that right-to-left text cannot reorder a sentence. */
export function formatNameInSentence(contact: Contact): string {
  return isolateBidi(getContactName(contact));
}

/** "1 contact", "5 contacts". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "7", "99+". */
export function formatUnreadCount(count: number): string {
  return count > MAX_SHOWN_UNREAD_COUNT ? `${MAX_SHOWN_UNREAD_COUNT}+` : String(count);
}

/** "3fa9 07c2 e81b 5d64 a0f7". */
export function formatFingerprint(fingerprint: string): string {
  return fingerprint.replace(/(.{4})(?=.)/g, '$1 ');
}

/** "14:02". */
export function formatClockTime(time: number): string {
  return format(time, 'HH:mm');
}

/** "3 Jan 2027". */
export function formatDate(time: number): string {
  return format(time, 'd MMM yyyy');
}

/** "now", "12m", "1h", "Tue", "3 Jan". */
export function formatRelativeTime(time: number, now: number): string {
  const elapsedMs = now - time;
  if (elapsedMs < MINUTE_MS) return 'now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)}m`;
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)}h`;
  return format(time, differenceInCalendarDays(now, time) < 7 ? 'EEE' : 'd MMM');
}

/** "0:42", "12:05". Rounds down, as a playback position does. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The length of a recording or a video. One under a second is "0:01". */
export function formatMediaDuration(durationMs: number): string {
  return formatDuration(Math.max(durationMs, SECOND_MS));
}

/** "0:08", "4:59". Rounds up, so that it reads "0:00" only at the deadline. */
export function formatCountdown(remainingMs: number): string {
  return formatDuration(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
}

/** Days start at two, because whole days would misstate 36 hours by a third. */
function roundToUnit(
  durationMs: number,
  round: (count: number) => number,
): { count: number; unit: string } {
  const minutes = round(durationMs / MINUTE_MS);
  if (minutes < 60) return { count: minutes, unit: 'minute' };
  const hours = round(durationMs / HOUR_MS);
  if (hours < 48) return { count: hours, unit: 'hour' };
  return { count: round(durationMs / DAY_MS), unit: 'day' };
}

/** "21s", and from one minute "42m", "36h" or "6d", rounded down. */
export function formatTimeLeft(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  if (seconds < 60) return `${seconds}s`;
  const { count, unit } = roundToUnit(seconds * SECOND_MS, Math.floor);
  return `${count}${unit.charAt(0)}`;
}

/** "less than a minute", "42 minutes", "1 hour", "6 days". Rounds down. */
export function formatTimeLeftInWords(remainingMs: number): string {
  if (remainingMs < MINUTE_MS) return 'less than a minute';
  const { count, unit } = roundToUnit(remainingMs, Math.floor);
  return formatCount(count, unit);
}

/** "1 minute", "35 hours", "7 days". Rounds up, for a promise such as "at the latest". */
export function formatUpperBound(durationMs: number): string {
  const { count, unit } = roundToUnit(Math.max(1, durationMs), Math.ceil);
  return formatCount(count, unit);
}

/** "1 byte", "12 KB", "8.4 MB", "100 MB". Units are binary, like the file size limit. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < KILOBYTE) return formatCount(sizeBytes, 'byte');
  const kilobytes = Math.round(sizeBytes / KILOBYTE);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}
