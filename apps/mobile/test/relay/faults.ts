import type { ErrorCode, RefusalCode } from '../../src/api/types';
import type { HttpRoute } from './httpRoutes';
import { getRefusal, Refusal } from './refusal';

export type SocketEvent = 'envelope:send' | 'envelope:pull' | 'envelope:delete';

export interface RecordedRequest {
  /** `envelope:new` is an offer to `deviceId`. Unless it is `loseResponse`, a fault skips it. */
  operation: HttpRoute | SocketEvent | 'envelope:new';
  deviceId: string | undefined;
  /** Media routes only. */
  fragmentIndex?: number;
}

export type FaultEffect =
  /** The request is never applied or answered. */
  | { effect: 'stall' }
  /** The request is not applied, and its connection closes. */
  | { effect: 'disconnect' }
  /** The request is applied. Its acknowledgment never arrives, or its HTTP connection closes. */
  | { effect: 'loseResponse' }
  | { effect: 'refuse'; code: ErrorCode | RefusalCode; retryAfter?: string }
  /** The request is applied, and `alter` replaces its response body or acknowledgment. */
  | { effect: 'alterResponse'; alter(body: never): unknown };

export type Fault = FaultEffect &
  Pick<RecordedRequest, 'operation'> &
  Partial<RecordedRequest> & {
    /** How many matching requests are affected. Defaults to 1. */
    count?: number;
  };

export class FaultSchedule {
  private readonly remainingCounts = new Map<Fault, number>();

  add(fault: Fault): () => void {
    this.remainingCounts.set(fault, fault.count ?? 1);
    return () => this.remainingCounts.delete(fault);
  }

  clear(): void {
    this.remainingCounts.clear();
  }

  /** Returns the oldest fault that matches `request`, and counts it as used. */
  take(request: RecordedRequest): Fault | undefined {
    for (const [fault, remainingCount] of this.remainingCounts) {
      if (remainingCount > 0 && matchesRequest(fault, request)) {
        this.remainingCounts.set(fault, remainingCount - 1);
        return fault;
      }
    }
    return undefined;
  }
}

function matchesRequest(fault: Fault, request: RecordedRequest): boolean {
  return (['operation', 'deviceId', 'fragmentIndex'] as const).every(
    (field) => fault[field] === undefined || fault[field] === request[field],
  );
}

/** Returns the result of `operation` as `fault` changes it, or the Refusal that it throws. */
export function runOperation(fault: Fault | undefined, operation: () => unknown): unknown {
  if (fault?.effect === 'refuse') {
    return new Refusal(fault.code);
  }
  try {
    const result = operation();
    return fault?.effect === 'alterResponse' ? fault.alter(result as never) : result;
  } catch (error) {
    return getRefusal(error);
  }
}

/** Like `runOperation`. The fault changes the value that `operation` resolves to. */
export async function runAsyncOperation(
  fault: Fault | undefined,
  operation: () => Promise<unknown>,
): Promise<unknown> {
  if (fault?.effect === 'refuse') {
    return new Refusal(fault.code);
  }
  return operation().then((result) => runOperation(fault, () => result), getRefusal);
}
