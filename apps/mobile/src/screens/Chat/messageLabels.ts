import { plural, t } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatClockTime, formatWeekdayAndDate } from '../../i18n/formatTime';
import type { MessageKind, Quote } from '../../model/message';

export function getKindLabel(kind: MessageKind): string {
  switch (kind) {
    case 'text':
      return t`Message`;
    case 'voice':
      return t`Voice message`;
    case 'image':
      return t`Photo`;
    case 'video':
      return t`Video`;
    case 'document':
      return t`Document`;
    case 'unsupported':
      return t`Update Mayfly to see this message`;
    case 'notice':
      return t`Message gone`;
  }
}

export function getRetryLabel(): string {
  return t`Tap to retry`;
}

export function getOpenFailureLabel(kind: MessageKind): string {
  return kind === 'voice' || kind === 'video' ? t`Couldn’t be played` : t`Couldn’t be opened`;
}

export function getUnreadLabel(unreadCount: number): string {
  return plural(unreadCount, { one: '# unread', other: '# unread' });
}

export function getNumberSeparator(): string {
  return t({ message: ' · ', comment: 'Precedes a number. A dot resembles the Arabic-Indic zero' });
}

function formatDay(time: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return t`Today`;
  if (dayCount === 1) return t`Yesterday`;
  return formatWeekdayAndDate(time);
}

/** "Today · 14:02", "Monday 4 Jan · 09:30". */
export function formatDayAndTime(time: number, now: number): string {
  return formatDay(time, now) + getNumberSeparator() + formatClockTime(time);
}

export function getQuoteText(quote: Quote | null): string {
  if (quote === null) return t`Message gone`;
  return quote.body ?? getKindLabel(quote.kind);
}
