import type { ErrorCode, RefusalCode } from './types';

/**
 * A code from the relay, or one of the client's own:
 * - `network`: offline, unreachable or timed out. The relay may still have applied the request.
 * - `aborted`: the caller's AbortSignal fired.
 * - `invalid_response`: the response does not match the relay's API.
 */
export type RelayErrorCode = ErrorCode | RefusalCode | 'network' | 'aborted' | 'invalid_response';

interface RelayErrorDetails {
  deviceId?: string;
  retryAfterMs?: number;
  hasTimedOut?: boolean;
}

/** Carries no text from the relay and no request data, so it is safe to log. */
export class RelayError extends Error {
  /** The peer, with `already_paired`. */
  readonly deviceId: string | null;
  readonly retryAfterMs: number | null;
  /** With `network`: the request got no answer in time. */
  readonly hasTimedOut: boolean;

  constructor(
    readonly code: RelayErrorCode,
    details: RelayErrorDetails = {},
  ) {
    super(`Relay request failed: code=${code}`);
    this.name = 'RelayError';
    this.deviceId = details.deviceId ?? null;
    this.retryAfterMs = details.retryAfterMs ?? null;
    this.hasTimedOut = details.hasTimedOut ?? false;
  }
}

export function hasRelayErrorCode(error: unknown, ...codes: RelayErrorCode[]): boolean {
  return error instanceof RelayError && codes.includes(error.code);
}
