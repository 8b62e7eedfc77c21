import { activateTestLocale } from '../../test/activateTestLocale';
import {
  formatFileSize,
  formatFingerprint,
  formatNameInSentence,
  formatUnreadCount,
  joinPhrases,
} from './format';

it('groups a fingerprint in fours', () => {
  expect(formatFingerprint('3fa907c2e81b5d64a0f7')).toBe('3fa9 07c2 e81b 5d64 a0f7');
});

it('isolates a right-to-left name from its sentence', () => {
  expect(formatNameInSentence({ localName: null, nickname: 'طائر' })).toBe('\u2068طائر\u2069');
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

it.each([
  ['es-ES', '8,4 MB'],
  ['es-MX', '8.4 MB'],
  ['ru-RU', '8,4 МБ'],
  ['ar-EG', '٨٫٤ م.ب'],
  ['ar-MA', '8,4 م.ب'],
])('formats a file size with the digits and separator of %s', (languageTag, expected) => {
  activateTestLocale(languageTag);

  expect(formatFileSize(8_808_038)).toBe(expected);
});

it.each([
  [99, '99'],
  [100, '99+'],
])('formats an unread count of %d as %s', (count, expected) => {
  expect(formatUnreadCount(count)).toBe(expected);
});

it('omits empty phrases', () => {
  expect(joinPhrases(['Kite', '', null, false, 'Sent'])).toBe('Kite, Sent');
});

it('joins Arabic phrases with the Arabic comma', () => {
  activateTestLocale('ar-EG');

  expect(joinPhrases(['صورة', 'وصلت'])).toBe('صورة، وصلت');
});
