import { foldLookalikes } from './lookalikes';
import { CODE_CHARACTER, CODE_LENGTH, GROUP_LENGTH } from './pairingCode';
import { normalizePastedText } from './text';

const VALID_CODE = new RegExp(`^${CODE_CHARACTER}{${CODE_LENGTH}}$`);
const ALPHANUMERIC_CODE = new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`);

/**
 * A code can touch its neighbours without a space, so the text is split into words in three ways.
 * Letters without case, as in Chinese, Thai and Arabic, end a word in all three.
 */
const WORD_PATTERNS = [
  /[\p{Lu}\p{Ll}\p{Nd}]+/gu,
  // Ends at a change of script: "кодk7qm".
  /[A-Za-z\p{Nd}]+/gu,
  // Ends at a change of case: "codeK7QM".
  /[\p{Lu}\p{Nd}]+/gu,
];

/** Includes the minus sign, the Arabic tatweel and the Japanese long vowel mark. */
const DASH = /[\p{Pd}\u2212\u0640\u30FC]/u;
const GROUP_SEPARATOR = new RegExp(`^\\s*(${DASH.source}|[._\\u00B7\\u30FB])?\\s*$`, 'u');

/** How much a candidate resembles a code. Only those of the highest rank in a text are offered. */
const RANKS = {
  /** "when they", "Jean-Marc". */
  words: 0,
  /** "K7QM-4XW0", which gets the hint about ambiguous characters. */
  mistyped: 1,
  /** "K7qm 4xwd", "abcd-efgh". */
  possible: 2,
  /** "ABCDEFGH", but also "PREGUNTA". */
  capitals: 3,
  /** "K7QM4XWD", "k7qm 4xwd", "ABCD-EFGH". */
  probable: 4,
};

export type CodeInput =
  /** Possibly incomplete. An ambiguous character stays, so that the user can correct it. */
  | { kind: 'code'; code: string }
  | { kind: 'severalCodes'; codes: string[] }
  | { kind: 'noCode' }
  | { kind: 'unknownCharacter'; character: string };

interface Candidate {
  /** As it was written, separator included. */
  text: string;
  code: string;
}

export function hasAmbiguousCharacter(code: string): boolean {
  return /[0O1I]/.test(code);
}

/** Every word of 8 characters, and every pair of adjacent words of 4. */
function listCandidates(text: string, wordPattern: RegExp): Candidate[] {
  const words = Array.from(text.matchAll(wordPattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    folded: foldLookalikes(match[0]),
  }));
  const candidates = words.map(({ start, end, folded }, index) => {
    const next = words[index + 1];
    return next &&
      folded.length === GROUP_LENGTH &&
      GROUP_SEPARATOR.test(text.slice(end, next.start))
      ? { text: text.slice(start, next.end), code: folded + next.folded }
      : { text: text.slice(start, end), code: folded };
  });
  return candidates.filter(({ code }) => ALPHANUMERIC_CODE.test(code));
}

function splitGroups(code: string): string[] {
  return [code.slice(0, GROUP_LENGTH), code.slice(GROUP_LENGTH)];
}

/** Omits "este k7qm" from the candidates in "este k7qm-4xwd". */
function omitOverlapsWithDashed(candidates: Candidate[]): Candidate[] {
  const dashedGroups = new Set(
    candidates.filter(({ text }) => DASH.test(text)).flatMap(({ code }) => splitGroups(code)),
  );
  return candidates.filter(
    ({ text, code }) =>
      DASH.test(text) || !splitGroups(code).some((group) => dashedGroups.has(group)),
  );
}

function rankCandidate({ text, code }: Candidate): number {
  const hasDigit = /\d/.test(code);
  const hasDash = DASH.test(text);
  const isUpperCase = text === text.toUpperCase();
  const isLowerCase = text === text.toLowerCase();
  if (!VALID_CODE.test(code)) {
    return hasDigit && isUpperCase && !isLowerCase ? RANKS.mistyped : RANKS.words;
  }
  if (isUpperCase) return hasDigit || hasDash ? RANKS.probable : RANKS.capitals;
  if (hasDigit) return isLowerCase ? RANKS.probable : RANKS.possible;
  return isLowerCase && hasDash ? RANKS.possible : RANKS.words;
}

function findCodes(text: string): string[] {
  const candidates = WORD_PATTERNS.flatMap((pattern) => listCandidates(text, pattern));
  const bestRank = candidates.reduce(
    (best, item) => Math.max(best, rankCandidate(item)),
    RANKS.mistyped,
  );
  const bestCandidates = candidates.filter((candidate) => rankCandidate(candidate) === bestRank);
  return [...new Set(omitOverlapsWithDashed(bestCandidates).map(({ code }) => code))];
}

/** Reads a code as it is typed, or finds it in pasted text. */
export function parseCodeInput(input: string): CodeInput {
  const text = normalizePastedText(input);
  const characters = text.match(/[\p{L}\p{N}]/gu) ?? [];
  // One extra character is a keystroke too many, and not yet a sentence.
  const isShort = characters.length <= CODE_LENGTH + 1;
  const unknownCharacter = characters.find((item) => !/^[A-Z0-9]$/.test(foldLookalikes(item)));
  if (isShort && unknownCharacter === undefined) {
    return { kind: 'code', code: foldLookalikes(characters.join('')).slice(0, CODE_LENGTH) };
  }

  const [code, ...otherCodes] = findCodes(text);
  if (code === undefined) {
    return isShort && unknownCharacter
      ? { kind: 'unknownCharacter', character: unknownCharacter }
      : { kind: 'noCode' };
  }
  return otherCodes.length === 0
    ? { kind: 'code', code }
    : { kind: 'severalCodes', codes: [code, ...otherCodes] };
}
