import { isBlankText, isolateBidi, removeUnprintableCharacters } from './text';

describe('isolateBidi', () => {
  it('does not let the text close its isolate', () => {
    expect(isolateBidi('a\u2069\u202Eb')).toBe('\u2068ab\u2069');
  });
});

describe('removeUnprintableCharacters', () => {
  it('keeps line breaks, tabs and emoji', () => {
    expect(removeUnprintableCharacters('a\n\t👨‍👩‍👧😀')).toBe('a\n\t👨‍👩‍👧😀');
  });

  it('removes NUL and lone surrogates', () => {
    expect(removeUnprintableCharacters('\udc00a\u0000b\udc00\udc00c\ud83d')).toBe('abc');
  });
});

describe('isBlankText', () => {
  it.each(['', ' \n', '\u200B', '\u3164', '\u2800', '\u200D\uFE0F \u{E0041}', '\u0000'])(
    'is true for %j',
    (text) => expect(isBlankText(text)).toBe(true),
  );

  it.each(['.', '\u200Ba', '👨‍👩‍👧', '\u0301'])('is false for %j', (text) =>
    expect(isBlankText(text)).toBe(false),
  );
});
