import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { LayoutDirection } from '../../../model/language';

const MAX_LARGE_EMOJI_COUNT = 3;
/** In UTF-16 code units. The longest emoji sequence has 15. */
const MAX_LARGE_EMOJI_LENGTH = 64;

/** Excludes digits and symbols such as ©, which are text unless a selector or modifier follows. */
const EMOJI_START = /^(\p{Emoji_Presentation}|\p{Emoji}(\uFE0F|\p{Emoji_Modifier}))/u;

/** The blocks of the right-to-left scripts, and the controls that start a right-to-left run. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\u200F\u202B\u202E\u2067\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

const LEFT_TO_RIGHT_CONTROLS = /[\u202A\u202D\u2066\u2068]/;
const LETTER_OR_DIRECTION_MARK = /[\p{L}\u200E\u200F]/u;

/** True for one to three emoji, with or without spaces between them. */
export function isLargeEmoji(text: string): boolean {
  if (text.length > MAX_LARGE_EMOJI_LENGTH) return false;
  const graphemes = Array.from(splitGraphemes(text)).filter((grapheme) => grapheme !== ' ');
  return (
    graphemes.length > 0 &&
    graphemes.length <= MAX_LARGE_EMOJI_COUNT &&
    graphemes.every((grapheme) => EMOJI_START.test(grapheme))
  );
}

/** The direction of the first letter, as text engines choose it. Without a letter it is `ltr`. */
export function getTextDirection(text: string): LayoutDirection {
  const firstLetter = LETTER_OR_DIRECTION_MARK.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT.test(firstLetter) ? 'rtl' : 'ltr';
}

/**
 * True only if the last line of `text` runs in `direction` in every text engine: some choose a
 * direction for the whole text, and others for each paragraph.
 */
export function endsInDirection(text: string, direction: LayoutDirection): boolean {
  if (direction === 'ltr') return !RIGHT_TO_LEFT.test(text);
  const lastParagraph = text.slice(text.lastIndexOf('\n') + 1);
  return (
    getTextDirection(text) === 'rtl' &&
    getTextDirection(lastParagraph) === 'rtl' &&
    !LEFT_TO_RIGHT_CONTROLS.test(text)
  );
}
