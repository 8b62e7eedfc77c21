import { endsInDirection, getTextDirection, isLargeEmoji } from './textLayout';

it.each(['👍', '❤️', '☝🏽', '🇵🇹', '1️⃣', '👨‍👩‍👧‍👦👍🏽⚓', '👍 👍 👍'])('enlarges %s', (text) => {
  expect(isLargeEmoji(text)).toBe(true);
});

it.each(['', '1', '#', '©', 'ok 👍', '👍👍👍👍', '👍\n👍'])('does not enlarge %j', (text) => {
  expect(isLargeEmoji(text)).toBe(false);
});

it.each([
  ['سأصل at 5', 'rtl'],
  ['5 👍 سأصل', 'rtl'],
  ['Meet at תחנה', 'ltr'],
  ['١٢٣', 'ltr'],
])('takes the direction of %j from its first letter: %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

it.each([
  ['Привет 我在桥边 ❤️', true],
  ['سأصل', false],
  ['Meet at תחנה', false],
  ['\u202Eoverride', false],
])('decides whether %j ends left to right: %s', (text, expected) => {
  expect(endsInDirection(text, 'ltr')).toBe(expected);
});

it.each([
  ['سأصل', true],
  ['سأصل إلى Paddington', true],
  ['See you', false],
  ['سأصل\nSee you', false],
  ['See you\nسأصل', false],
  ['سأصل\n18:30', false],
  ['سأصل \u202Doverride', false],
])('decides whether %j ends right to left: %s', (text, expected) => {
  expect(endsInDirection(text, 'rtl')).toBe(expected);
});
