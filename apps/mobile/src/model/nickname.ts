import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { encodeUtf8 } from './encoding';
import { isBlankText, normalizeSingleLine } from './text';

export { countGraphemes };

/** Counted in grapheme clusters. */
export const MAX_NICKNAME_LENGTH = 32;

/** The relay's limit. Only a name made of long emoji sequences or stacked marks reaches it. */
const MAX_NICKNAME_BYTES = 1024;

/** Returns null for a name with no visible character. */
export function normalizeNickname(input: string): string | null {
  const nickname = normalizeSingleLine(input).normalize('NFC');
  return isBlankText(nickname) ? null : nickname;
}

export function isNicknameTooLong(input: string): boolean {
  const nickname = normalizeNickname(input) ?? '';
  return (
    countGraphemes(nickname) > MAX_NICKNAME_LENGTH ||
    encodeUtf8(nickname).length > MAX_NICKNAME_BYTES
  );
}

/** Normalizes the user's input, and throws if it is too long. */
export function parseNickname(input: string): string | null {
  if (isNicknameTooLong(input)) {
    throw new RangeError(`Nickname exceeds MAX_NICKNAME_LENGTH=${MAX_NICKNAME_LENGTH}`);
  }
  return normalizeNickname(input);
}

/** A peer's client may ignore the rules, so its nickname is truncated instead of rejected. */
export function sanitizePeerNickname(nickname: string | null): string | null {
  const graphemes = Array.from(splitGraphemes(normalizeNickname(nickname ?? '') ?? ''));
  return normalizeNickname(graphemes.slice(0, MAX_NICKNAME_LENGTH).join(''));
}
