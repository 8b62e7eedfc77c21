import { selectScript, TYPOGRAPHY } from './typography';

it.each([
  ['en', 'Señora Đặng ⚓ 42', 'latin'],
  ['en', 'Стриж', 'other'],
  ['en', '燕', 'other'],
  ['en', 'Remove طائر?', 'arabic'],
  ['ru', 'Kite', 'other'],
  ['ru', 'طائر', 'arabic'],
  ['ar', 'Стриж', 'arabic'],
])('in the language %s, sets "%s" in the script %s', (language, text, expectedScript) => {
  expect(selectScript(language, text)).toBe(expectedScript);
});

it('spaces no Arabic letters', () => {
  expect(Object.values(TYPOGRAPHY.arabic).filter((style) => style.letterSpacing)).toEqual([]);
});
