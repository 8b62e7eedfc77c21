import { foldLookalikes } from './lookalikes';
import { CODE_CHARACTER, CODE_LENGTH } from './pairingCode';

const GROUP_LENGTH = CODE_LENGTH / 2;
const VALID_CODE = new RegExp(`^${CODE_CHARACTER}{${CODE_LENGTH}}$`);
const ALPHANUMERIC_CODE = new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`);

/** Letters without case are left out, because Chinese and Thai put no space before a code. */
const WORD = /[\p{Lu}\p{Ll}\p{Nd}]+/gu;
const GROUP_SEPARATOR = /^\s*[\p{Pd}\u2212._]?\s*$/u;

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
function listCandidates(text: string): Candidate[] {
  const words = Array.from(text.matchAll(WORD), (match) => ({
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

/** 0 for ordinary words such as "when they" or "Jean-Marc". Higher is more like a code. */
function scoreCandidate({ text, code }: Candidate): number {
  const hasDigit = /\d/.test(code);
  const isUpperCase = text === text.toUpperCase();
  const isLowerCase = text === text.toLowerCase();
  // A mistyped code, which gets the hint about ambiguous characters.
  if (!VALID_CODE.test(code)) return hasDigit && isUpperCase && !isLowerCase ? 1 : 0;
  if (isUpperCase || (isLowerCase && hasDigit)) return 3;
  return hasDigit || (isLowerCase && /\p{Pd}/u.test(text)) ? 2 : 0;
}

function findCodes(text: string): string[] {
  const candidates = listCandidates(text);
  const bestScore = candidates.reduce((best, item) => Math.max(best, scoreCandidate(item)), 1);
  const bestCandidates = candidates.filter((candidate) => scoreCandidate(candidate) === bestScore);
  return [...new Set(bestCandidates.map(({ code }) => code))];
}

/** Reads a code as it is typed, or finds it in pasted text. */
export function parseCodeInput(input: string): CodeInput {
  const text = input.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const characters = text.match(/[\p{L}\p{N}]/gu) ?? [];

  // One extra character is a keystroke too many, and not yet a text.
  if (characters.length <= CODE_LENGTH + 1) {
    const character = characters.find((item) => !/^[A-Z0-9]$/.test(foldLookalikes(item)));
    if (character) return { kind: 'unknownCharacter', character };
    return { kind: 'code', code: foldLookalikes(characters.join('')).slice(0, CODE_LENGTH) };
  }

  const [code, ...otherCodes] = findCodes(text);
  if (code === undefined) return { kind: 'noCode' };
  return otherCodes.length === 0
    ? { kind: 'code', code }
    : { kind: 'severalCodes', codes: [code, ...otherCodes] };
}
