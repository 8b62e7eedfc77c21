import { isNicknameTooLong, normalizeNickname, parseNickname } from './nickname';

describe('nicknames', () => {
  it.each([
    ['32 precomposed letters', 'é'.repeat(32)],
    ['31 letters and a family emoji', `${'a'.repeat(31)}👨‍👩‍👧‍👦`],
    ['an Arabic name', 'ليلى'],
  ])('accepts %s unchanged', (_name, input) => {
    expect(parseNickname(input)).toBe(input);
  });

  it('composes letters that were typed with combining marks', () => {
    expect(parseNickname('e\u0301'.repeat(32))).toBe('é'.repeat(32));
  });

  it('rejects 33 letters', () => {
    expect(() => parseNickname('a'.repeat(33))).toThrow(RangeError);
  });

  it('rejects one grapheme that exceeds the relay’s byte limit', () => {
    expect(isNicknameTooLong(`x${'\u0301'.repeat(600)}`)).toBe(true);
  });

  it.each(['', '   ', '\u200B\u3164', '\u2800', '\u2800 \u{1D159}'])(
    'treats %j as no nickname',
    (input) => {
      expect(normalizeNickname(input)).toBeNull();
    },
  );

  it('removes a bidirectional override', () => {
    expect(normalizeNickname('Ki\u202Ete')).toBe('Kite');
  });

  it('joins lines with one space', () => {
    expect(normalizeNickname('Red\r\n  Kite')).toBe('Red Kite');
  });
});
