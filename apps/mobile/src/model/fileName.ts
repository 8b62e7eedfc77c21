import { normalizeSingleLine } from './text';

/** In Unicode code points. */
const MAX_FILE_NAME_LENGTH = 255;

/** A shortened name keeps this many final characters, which include its extension. */
const RETAINED_SUFFIX_LENGTH = 20;

/** Returns a name for display, or null if there is none. It is not safe as a path. */
export function normalizeFileName(input: string | null): string | null {
  const characters = Array.from(normalizeSingleLine(input ?? ''));
  const excessLength = characters.length - MAX_FILE_NAME_LENGTH;
  if (excessLength > 0) {
    characters.splice(MAX_FILE_NAME_LENGTH - RETAINED_SUFFIX_LENGTH - 1, excessLength + 1, '…');
  }
  return characters.join('') || null;
}
