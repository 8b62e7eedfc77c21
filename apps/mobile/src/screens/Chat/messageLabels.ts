import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatClockTime, formatTimer } from '../../i18n/formatTime';
import type { Direction, MessageKind, NoticeKind, Quote } from '../../model/message';
import { isolateBidi } from '../../model/text';
import type { Timer } from '../../model/timer';

export const KIND_LABELS: Record<MessageKind, string> = {
  text: 'Message',
  voice: 'Voice message',
  image: 'Photo',
  video: 'Video',
  document: 'Document',
  unsupported: 'Update Mayfly to see this message',
  notice: 'Message gone',
};

export const NOTICE_LABELS: Record<NoticeKind, string> = {
  deliveryUnconfirmed: 'Expired · delivery not confirmed',
  readUnconfirmed: 'Expired · no read receipt',
  expiredUnread: 'A message expired unread',
  deletionPending: 'Waiting for their phone',
  deletionConfirmed: 'Their phone confirmed the deletion',
  deletionUnconfirmed: 'Connection ended · deletion not confirmed',
  updateRequired: 'They use a newer Mayfly. Update yours, then ask them to resend',
  pairingExpirySet: 'A countdown started for this connection',
};

export const RETRY_LABEL = 'Tap to retry';

export function getOpenFailureLabel(kind: MessageKind): string {
  return kind === 'voice' || kind === 'video' ? 'Couldn’t be played' : 'Couldn’t be opened';
}

export function getAuthorName(direction: Direction, contactName: string): string {
  return direction === 'out' ? 'You' : isolateBidi(contactName);
}

/** "after read", "after 1 hour". */
export function describeDeadline(timer: Timer): string {
  return `after ${timer === 'afterRead' ? 'read' : formatTimer(timer)}`;
}

function formatDay(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(time, 'EEEE d MMM');
}

/** "Today · 14:02", "Monday 4 Jan · 09:30". */
export function formatDayAndTime(time: number, now: number): string {
  return `${formatDay(time, now)} · ${formatClockTime(time)}`;
}

export function getQuoteText(quote: Quote | null): string {
  if (quote === null) return 'Message gone';
  return quote.body ?? KIND_LABELS[quote.kind];
}
