import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../model/timer';
import { formatFileSize, formatFingerprint, formatNameInSentence } from './format';
import {
  formatCountdown,
  formatDuration,
  formatMediaDuration,
  formatRelativeTime,
  formatTimeLeft,
  formatTimeLeftInWords,
  formatUpperBound,
} from './formatTime';

const SUNDAY_NOON = new Date(2027, 0, 10, 12).getTime();

it('groups a fingerprint in fours', () => {
  expect(formatFingerprint('3fa907c2e81b5d64a0f7')).toBe('3fa9 07c2 e81b 5d64 a0f7');
});

it('isolates a right-to-left name from its sentence', () => {
  expect(formatNameInSentence({ localName: null, nickname: 'طائر' })).toBe('\u2068طائر\u2069');
});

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

it.each([
  [1, '1 byte'],
  [1024, '1 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [8_808_038, '8.4 MB'],
  [100 * 1024 * 1024, '100 MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
