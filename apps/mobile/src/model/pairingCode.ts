import { MINUTE_MS } from './timer';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;

const GROUP_LENGTH = CODE_LENGTH / 2;
const CODE_CHARACTER = '[2-9A-HJ-NP-Z]';
const AMBIGUOUS_CHARACTER = /[0O1I]/;
const QR_PAYLOAD = new RegExp(`^mayfly://pair\\?code=(${CODE_CHARACTER}{8})&id=([0-9a-f]{64})$`);

const CODE_GROUP = `${CODE_CHARACTER}{${GROUP_LENGTH}}`;
const DASH = '[\\u2010-\\u2015-]';

/** How a code can appear inside longer text, most specific first. */
const EMBEDDED_CODE_PATTERNS = [
  `\\b(${CODE_GROUP}${DASH}${CODE_GROUP})\\b`,
  `\\bCODE\\W+(${CODE_GROUP}${CODE_GROUP})\\b`,
  // A mistyped code, which gets the hint about ambiguous characters.
  `\\b([A-Z0-9]{4}${DASH}[A-Z0-9]{4})\\b`,
  // Without a dash, only a digit tells a code from words.
  `\\b(?=[A-Z]*\\d)(${CODE_GROUP}\\s?${CODE_GROUP})\\b`,
].map((pattern) => new RegExp(pattern));

export interface Invitation {
  code: string;
  /** Known only from a QR code. */
  initiatorId: string | null;
}

export type PairingFailure =
  | 'notFound'
  | 'alreadyUsed'
  | 'offline'
  | 'ownCode'
  | 'rateLimited'
  | 'tooManyCodes'
  | 'tooManyAliases'
  | 'keyMismatch'
  | 'diskFull'
  | 'relayError';

export class PairingError extends Error {
  constructor(readonly reason: PairingFailure) {
    super(`Pairing failed: reason=${reason}`);
    this.name = 'PairingError';
  }
}

function removeSeparators(text: string): string {
  return text.replace(/[^A-Z0-9]/g, '');
}

function findEmbeddedCode(text: string): string | undefined {
  return EMBEDDED_CODE_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
}

/**
 * Extracts up to CODE_LENGTH characters from typed or pasted text. An ambiguous character stays in
 * `code`, so that the user can see and correct it; such a code must not be submitted.
 */
export function parseCodeInput(input: string): { code: string; hasAmbiguousCharacter: boolean } {
  const text = input.normalize('NFKC').toUpperCase();
  const code = removeSeparators(findEmbeddedCode(text) ?? text).slice(0, CODE_LENGTH);
  return { code, hasAmbiguousCharacter: AMBIGUOUS_CHARACTER.test(code) };
}

export function formatCode(code: string): string {
  return code.length > GROUP_LENGTH
    ? `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`
    : code;
}

export function createShareSentence(code: string): string {
  return `Pair with me on Mayfly using the code ${formatCode(code)}. It works once, for 10 minutes.`;
}

export function createQrPayload(code: string, initiatorId: string): string {
  return `mayfly://pair?code=${code}&id=${initiatorId}`;
}

export function parseQrPayload(payload: string): Invitation | null {
  const [, code, initiatorId] = QR_PAYLOAD.exec(payload.trim()) ?? [];
  return code && initiatorId ? { code, initiatorId } : null;
}
