import { encodeUtf8 } from './encoding';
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

/** File systems allow 255 bytes. The rest is for the extension and another app's "(1)". */
const MAX_BASE_NAME_BYTES = 200;

const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;

/** Turns a peer's file name without its extension into one visible path segment. */
export function sanitizeBaseName(baseName: string): string {
  const characters = Array.from(
    normalizeSingleLine(baseName)
      .replace(RESERVED_CHARACTERS, '_')
      .replace(/^[. ]+/, ''),
  );
  while (encodeUtf8(characters.join('')).length > MAX_BASE_NAME_BYTES) characters.pop();
  return characters.join('') || 'Document';
}
