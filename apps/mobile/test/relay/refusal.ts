import type { ErrorCode, RefusalCode } from '../../src/api/types';

const HTTP_STATUSES: Record<ErrorCode, number> = {
  own_code: 400,
  already_paired: 400,
  unauthenticated: 401,
  nonce_expired: 401,
  not_paired: 403,
  not_found: 404,
  code_not_found: 404,
  media_not_found: 404,
  method_not_allowed: 405,
  request_timeout: 408,
  code_already_used: 409,
  code_not_claimed: 409,
  payload_too_large: 413,
  media_quota_exceeded: 413,
  invalid_request: 422,
  rate_limited: 429,
  too_many_codes: 429,
  internal_error: 500,
  unavailable: 503,
  storage_full: 507,
};

/** Becomes an HTTP error response or a refused acknowledgment. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode | RefusalCode,
    readonly deviceId?: string,
  ) {
    super(`Request refused: code=${code}`);
  }

  toHttpResponse() {
    const { code, message, deviceId } = this;
    return { status: HTTP_STATUSES[code as ErrorCode], data: { code, message, deviceId } };
  }

  toAck() {
    return { accepted: false, code: this.code };
  }
}

/** Returns `error` if it is a Refusal, and otherwise throws it. */
export function getRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}
