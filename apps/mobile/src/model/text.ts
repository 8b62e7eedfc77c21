/** Embeddings, overrides and isolates: each can reorder the text around it. */
const BIDI_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

const CONTROLS_EXCEPT_TAB_AND_NEWLINE = /(?![\t\n])\p{Cc}/gu;
const SURROGATE_PAIR_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/**
 * The blank Braille cell and the null notehead have no visible glyph either, but are not ignorable.
 */
const BLANK_TEXT = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\u{1D159}]*$/u;

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function removeBidiControls(text: string): string {
  return text.replace(BIDI_CONTROLS, '');
}

/** Wraps a name that is shown inside other text, so that it cannot reorder its neighbours. */
export function isolateBidi(text: string): string {
  return FIRST_STRONG_ISOLATE + removeBidiControls(text) + POP_DIRECTIONAL_ISOLATE;
}

/** Whether `text` has no visible character. */
export function isBlankText(text: string): boolean {
  return BLANK_TEXT.test(text);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes what SQLite or UTF-8 cannot round-trip: control characters and lone surrogates. */
export function removeUnprintableCharacters(text: string): string {
  return text
    .replace(SURROGATE_PAIR_OR_LONE_SURROGATE, (match) => (match.length === 2 ? match : ''))
    .replace(CONTROLS_EXCEPT_TAB_AND_NEWLINE, '');
}

/** Reduces a name to one trimmed line without control characters. */
export function normalizeSingleLine(text: string): string {
  return removeUnprintableCharacters(removeBidiControls(text)).replace(/\s+/g, ' ').trim();
}

/** Maps full-width forms to ASCII, and removes bidi marks and other invisible format characters. */
export function normalizePastedText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}
