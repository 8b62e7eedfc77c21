/** Cyrillic and Greek capitals, by the Latin capital of which they are homoglyphs. */
const LOOKALIKES = {
  A: '\u0410\u0391',
  B: '\u0412\u0392',
  C: '\u0421\u03F9',
  E: '\u0415\u0395',
  H: '\u041D\u0397',
  I: '\u0406\u0399',
  J: '\u0408',
  K: '\u041A\u039A',
  M: '\u041C\u039C',
  N: '\u039D',
  O: '\u041E\u039F',
  P: '\u0420\u03A1',
  S: '\u0405',
  T: '\u0422\u03A4',
  X: '\u0425\u03A7',
  Y: '\u0423\u03A5',
  Z: '\u0396',
};

const LATIN_BY_LOOKALIKE = new Map(
  Object.entries(LOOKALIKES).flatMap(([latin, letters]) =>
    Array.from(letters, (letter) => [letter, latin] as const),
  ),
);

const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's decimal digits consecutively, from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Converts to upper case, and replaces any script's digits and lookalike letters with ASCII. */
export function foldLookalikes(text: string): string {
  return text.toUpperCase().replace(/[^ -~]/gu, (character) => {
    if (DECIMAL_DIGIT.test(character)) return String(getDigitValue(character));
    return LATIN_BY_LOOKALIKE.get(character) ?? character;
  });
}
