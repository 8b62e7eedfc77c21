import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Timer } from '../model/timer';
import { formatNumber } from './format';
import { getDateFormat, getLocale } from './locale';

interface Duration {
  count: number;
  unit: 'minute' | 'hour' | 'day';
}

const TIMER_DURATIONS: Record<Exclude<Timer, 'afterRead'>, Duration> = {
  '5m': { count: 5, unit: 'minute' },
  '1h': { count: 1, unit: 'hour' },
  '1d': { count: 1, unit: 'day' },
  '7d': { count: 7, unit: 'day' },
};

function formatDateTime(time: number, options: Intl.DateTimeFormatOptions): string {
  return getDateFormat(options).format(time);
}

/** "14:02" or "2:02 PM". */
export function formatClockTime(time: number): string {
  return getLocale().uses24HourClock
    ? formatDateTime(time, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' })
    : formatDateTime(time, { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
}

/** "3 Jan 2027". */
export function formatDate(time: number): string {
  return formatDateTime(time, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** "Monday 4 Jan". */
export function formatWeekdayAndDate(time: number): string {
  return formatDateTime(time, { weekday: 'long', day: 'numeric', month: 'short' });
}

/** "now", "12m", "1h", "Tue", "3 Jan". */
export function formatRelativeTime(time: number, now: number): string {
  const elapsedMs = now - time;
  if (elapsedMs < MINUTE_MS) return t`now`;
  if (elapsedMs < DAY_MS) return formatShortDuration(roundToUnit(elapsedMs, Math.floor));
  return differenceInCalendarDays(now, time) < 7
    ? formatDateTime(time, { weekday: 'short' })
    : formatDateTime(time, { day: 'numeric', month: 'short' });
}

/** "0:42", "12:05". Rounds down, as a playback position does. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const paddedSeconds = i18n.number(seconds % 60, { minimumIntegerDigits: 2 });
  return `${formatNumber(Math.floor(seconds / 60))}:${paddedSeconds}`;
}

/** The length of a recording or a video. One under a second is "0:01". */
export function formatMediaDuration(durationMs: number): string {
  return formatDuration(Math.max(durationMs, SECOND_MS));
}

/** "0:08", "4:59". Rounds up, so that it reads "0:00" only at the deadline. */
export function formatCountdown(remainingMs: number): string {
  return formatDuration(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
}

/** "21s", and from one minute "42m", "36h" or "6d", rounded down. */
export function formatTimeLeft(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  if (seconds >= 60) return formatShortDuration(roundToUnit(seconds * SECOND_MS, Math.floor));
  const count = formatNumber(seconds);
  return t({ message: `${count}s`, comment: 'Seconds, as short as possible' });
}

/** "less than a minute", "42 minutes", "1 hour", "6 days", for use in a sentence. Rounds down. */
export function formatTimeLeftInWords(remainingMs: number): string {
  if (remainingMs < MINUTE_MS) return t`less than a minute`;
  return formatDurationInSentence(roundToUnit(remainingMs, Math.floor));
}

/** "1 minute", "35 hours", "7 days". Rounds up, for a promise such as "at the latest". */
export function formatUpperBound(durationMs: number): string {
  return formatDurationInSentence(roundToUnit(Math.max(1, durationMs), Math.ceil));
}

/** "After read", "5 minutes", as a label. */
export function formatTimer(timer: Timer): string {
  return {
    afterRead: t`After read`,
    '5m': t`5 minutes`,
    '1h': t`1 hour`,
    '1d': t`1 day`,
    '7d': t`7 days`,
  }[timer];
}

/** "5 minutes", for use in a sentence. */
export function formatTimerInSentence(timer: keyof typeof TIMER_DURATIONS): string {
  return formatDurationInSentence(TIMER_DURATIONS[timer]);
}

/** "Read", "5m". */
export function formatShortTimer(timer: Timer): string {
  return timer === 'afterRead'
    ? t({ message: 'Read', context: 'The "After read" timer, as short as possible' })
    : formatShortDuration(TIMER_DURATIONS[timer]);
}

/** Days start at two, because whole days would misstate 36 hours by a third. */
function roundToUnit(durationMs: number, round: (count: number) => number): Duration {
  const minutes = round(durationMs / MINUTE_MS);
  if (minutes < 60) return { count: minutes, unit: 'minute' };
  const hours = round(durationMs / HOUR_MS);
  if (hours < 48) return { count: hours, unit: 'hour' };
  return { count: round(durationMs / DAY_MS), unit: 'day' };
}

function formatShortDuration(duration: Duration): string {
  const count = formatNumber(duration.count);
  switch (duration.unit) {
    case 'minute':
      return t({ message: `${count}m`, comment: 'Minutes, as short as possible' });
    case 'hour':
      return t({ message: `${count}h`, comment: 'Hours, as short as possible' });
    case 'day':
      return t({ message: `${count}d`, comment: 'Days, as short as possible' });
  }
}

/** A translation has the case that follows "in", "after" and "for", unlike `formatTimer`. */
function formatDurationInSentence({ count, unit }: Duration): string {
  switch (unit) {
    case 'minute':
      return plural(count, { one: '# minute', other: '# minutes' });
    case 'hour':
      return plural(count, { one: '# hour', other: '# hours' });
    case 'day':
      return plural(count, { one: '# day', other: '# days' });
  }
}
