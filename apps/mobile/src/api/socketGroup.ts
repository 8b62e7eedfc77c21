import pLimit from 'p-limit';

import { SECOND_MS } from '../model/timer';
import type { Clock } from '../platform';
import { hasRelayErrorCode, RelayError } from './relayError';

export const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
export const MAX_CONCURRENT_NONCE_REQUESTS = 6;

/**
 * What the sockets on one WebSocket share. They reconnect together, so an unreachable relay costs a
 * few requests per attempt, however many identities there are.
 */
export class SocketGroup {
  /** The pulls in flight. Every later answer on the WebSocket waits behind their pages. */
  pullCount = 0;

  private readonly limit = pLimit(MAX_CONCURRENT_NONCE_REQUESTS);
  private unansweredRequestCount = 0;
  private readonly reconnections = new Set<() => void>();
  private failureCount = 0;
  private cancelTimer?: () => void;

  constructor(private readonly clock: Pick<Clock, 'schedule'>) {}

  /** Waits for a free slot. If the relay fails another request meanwhile, this one is not sent. */
  runNonceRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    const { unansweredRequestCount } = this;
    return this.limit(async () => {
      if (this.unansweredRequestCount > unansweredRequestCount) throw new RelayError('network');
      try {
        return await request();
      } catch (error) {
        if (hasRelayErrorCode(error, 'network', 'unavailable')) this.unansweredRequestCount += 1;
        throw error;
      }
    });
  }

  /** Calls `reconnect` at the group's next attempt. Returns a function that cancels the call. */
  scheduleReconnection(reconnect: () => void): () => void {
    if (this.reconnections.size === 0) {
      this.cancelTimer = this.clock.schedule(computeReconnectDelay(this.failureCount), () =>
        [...this.reconnections].forEach((callback) => callback()),
      );
      this.failureCount += 1;
    }
    this.reconnections.add(reconnect);
    return () => {
      if (this.reconnections.delete(reconnect) && this.reconnections.size === 0) {
        this.cancelTimer?.();
      }
    };
  }

  resetBackoff(): void {
    this.failureCount = 0;
  }
}

/** Exponential, with jitter so that clients do not all return together after a relay restart. */
function computeReconnectDelay(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return Math.round(delayMs * (0.5 + Math.random() / 2));
}
