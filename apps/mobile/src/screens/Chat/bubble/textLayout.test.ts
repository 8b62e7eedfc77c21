import { hasRightToLeftText, isLargeEmoji } from './textLayout';

it.each(['👍', '❤️', '☝🏽', '🇵🇹', '1️⃣', '👨‍👩‍👧‍👦👍🏽⚓', '👍 👍 👍'])('enlarges %s', (text) => {
  expect(isLargeEmoji(text)).toBe(true);
});

it.each(['', '1', '#', '©', 'ok 👍', '👍👍👍👍', '👍\n👍'])('does not enlarge %j', (text) => {
  expect(isLargeEmoji(text)).toBe(false);
});

it.each([
  ['سأصل', true],
  ['Meet at תחנה', true],
  ['\u202Eoverride', true],
  ['Привет 我在桥边 ❤️', false],
])('detects right-to-left text in %j: %s', (text, expected) => {
  expect(hasRightToLeftText(text)).toBe(expected);
});
