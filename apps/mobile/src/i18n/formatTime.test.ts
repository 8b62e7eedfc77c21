import { activateTestLocale } from '../../test/activateTestLocale';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../model/timer';
import {
  formatClockTime,
  formatCountdown,
  formatDate,
  formatDuration,
  formatMediaDuration,
  formatRelativeTime,
  formatTimeLeft,
  formatTimeLeftInWords,
  formatUpperBound,
} from './formatTime';
import { activateLocale, getLocale } from './locale';

const SUNDAY_NOON = new Date(2027, 0, 10, 12).getTime();

it.each([
  [-5 * MINUTE_MS, 'now'],
  [59 * SECOND_MS, 'now'],
  [12 * MINUTE_MS, '12m'],
  [23 * HOUR_MS, '23h'],
  [5 * DAY_MS, 'Tue'],
  [7 * DAY_MS, '3 Jan'],
])('formats a time %d ms ago as %s', (elapsedMs, expected) => {
  expect(formatRelativeTime(SUNDAY_NOON - elapsedMs, SUNDAY_NOON)).toBe(expected);
});

it('rounds a playback position down', () => {
  expect(formatDuration(61_999)).toBe('1:01');
});

it('rounds a countdown up', () => {
  expect(formatCountdown(1)).toBe('0:01');
});

it('shows a recording under a second as one second', () => {
  expect(formatMediaDuration(700)).toBe('0:01');
});

it.each([
  [-SECOND_MS, '0s'],
  [20_001, '21s'],
  [MINUTE_MS - 1, '1m'],
  [5 * MINUTE_MS - SECOND_MS, '4m'],
  [42 * MINUTE_MS, '42m'],
  [HOUR_MS - SECOND_MS, '59m'],
  [DAY_MS - SECOND_MS, '23h'],
  [36 * HOUR_MS, '36h'],
  [7 * DAY_MS - SECOND_MS, '6d'],
])('formats %d ms left as %s', (remainingMs, expected) => {
  expect(formatTimeLeft(remainingMs)).toBe(expected);
});

it.each([
  [-SECOND_MS, 'less than a minute'],
  [MINUTE_MS, '1 minute'],
  [5 * HOUR_MS, '5 hours'],
  [7 * DAY_MS - SECOND_MS, '6 days'],
])('formats %d ms left in words as %s', (remainingMs, expected) => {
  expect(formatTimeLeftInWords(remainingMs)).toBe(expected);
});

it.each([
  [-SECOND_MS, '1 minute'],
  [HOUR_MS + SECOND_MS, '2 hours'],
  [35 * HOUR_MS, '35 hours'],
  [2 * DAY_MS + SECOND_MS, '3 days'],
])('formats an upper bound of %d ms as %s', (durationMs, expected) => {
  expect(formatUpperBound(durationMs)).toBe(expected);
});

describe('in each language', () => {
  const AFTERNOON = new Date(2027, 0, 3, 14, 2).getTime();

  /** ICU versions differ in which space they use. */
  const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

  it.each([
    ['en-US', '14:02'],
    ['es-MX', '14:02'],
    ['ru-RU', '14:02'],
    ['ar-EG', '١٤:٠٢'],
  ])('formats the 24-hour clock in %s as %s', (languageTag, expected) => {
    activateTestLocale(languageTag, { uses24HourClock: true });

    expect(formatClockTime(AFTERNOON)).toBe(expected);
  });

  it.each([
    ['en-US', '2:02 PM'],
    ['es-ES', '2:02 p. m.'],
    ['ru-RU', '2:02 PM'],
    ['ar-EG', '٢:٠٢ م'],
  ])('formats the 12-hour clock in %s as %s', (languageTag, expected) => {
    activateTestLocale(languageTag, { uses24HourClock: false });

    expect(normalizeSpaces(formatClockTime(AFTERNOON))).toBe(expected);
  });

  it.each([
    [true, '00:05'],
    [false, '12:05 AM'],
  ])('formats midnight with uses24HourClock=%s as %s', (uses24HourClock, expected) => {
    activateTestLocale('en-US', { uses24HourClock });

    const time = new Date(2027, 0, 3, 0, 5).getTime();
    expect(normalizeSpaces(formatClockTime(time))).toBe(expected);
  });

  it.each([
    ['en-GB', '3 Jan 2027'],
    ['en-US', 'Jan 3, 2027'],
    ['es-ES', '3 ene 2027'],
    ['ru-RU', '3 янв. 2027 г.'],
    ['ar-EG', '٣ يناير ٢٠٢٧'],
  ])('formats a date in %s as %s', (languageTag, expected) => {
    activateTestLocale(languageTag);

    expect(normalizeSpaces(formatDate(AFTERNOON))).toBe(expected);
  });

  it('pads seconds with the zero of the locale', () => {
    activateTestLocale('ar-EG');

    expect(formatDuration(61 * SECOND_MS)).toBe('١:٠١');
  });

  it.each([
    ['es-MX', 1, '1 minuto'],
    ['es-MX', 2, '2 minutos'],
    ['ru-RU', 1, '1 минуту'],
    ['ru-RU', 2, '2 минуты'],
    ['ru-RU', 5, '5 минут'],
    ['ru-RU', 11, '11 минут'],
    ['ru-RU', 21, '21 минуту'],
    ['ar-EG', 1, 'دقيقة واحدة'],
    ['ar-EG', 2, 'دقيقتين'],
    ['ar-EG', 3, '٣ دقائق'],
    ['ar-EG', 11, '١١ دقيقة'],
  ])('selects the plural form in %s for %d minutes', (languageTag, minuteCount, expected) => {
    activateTestLocale(languageTag);

    expect(formatTimeLeftInWords(minuteCount * MINUTE_MS)).toBe(expected);
  });
});

it("uses the phone's new time zone once the locale is activated again", () => {
  const { DateTimeFormat } = Intl;
  const noonUtc = Date.UTC(2027, 0, 10, 12);
  formatClockTime(noonUtc);
  const dateTimeFormat = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locales, options) => new DateTimeFormat(locales, { ...options, timeZone: 'Asia/Kathmandu' }),
    );

  activateLocale(getLocale());
  const clockTime = formatClockTime(noonUtc);
  dateTimeFormat.mockRestore();

  expect(clockTime).toBe('17:45');
});
