import { foldLookalikes } from './lookalikes';
import { normalizePastedText } from './text';
import { MINUTE_MS } from './timer';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_CHARACTER = '[2-9A-HJ-NP-Z]';
export const GROUP_LENGTH = CODE_LENGTH / 2;

const QR_PAYLOAD = new RegExp(`mayfly://pair\\?code=(${CODE_CHARACTER}{8})&id=([0-9a-f]{64})`, 'i');

export interface PairingCode {
  code: string;
  /** Known only from a QR code. */
  initiatorId: string | null;
}

/** One of the user's own codes. */
export interface CreatedCode {
  code: string;
  expiresAt: number;
  nickname: string | null;
  qrPayload: string;
}

export type PairingFailure =
  | 'notFound'
  | 'alreadyUsed'
  | 'offline'
  | 'relayUnreachable'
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

export function formatCode(code: string): string {
  return code.length > GROUP_LENGTH
    ? `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`
    : code;
}

export function createQrPayload(code: string, initiatorId: string): string {
  return `mayfly://pair?code=${code}&id=${initiatorId}`;
}

/** Also finds the payload inside other text. */
export function parseQrPayload(payload: string): PairingCode | null {
  const [, code, initiatorId] = QR_PAYLOAD.exec(foldLookalikes(normalizePastedText(payload))) ?? [];
  return code && initiatorId ? { code, initiatorId: initiatorId.toLowerCase() } : null;
}
