import pLimit from 'p-limit';
import { hasRelayErrorCode, RelayError } from '../../api/relayError';
import { linkAbortController } from '../../model/abortSignal';
import type { TransferPause } from '../../model/media';
import { RETRY_DELAYS_MS } from '../../model/retry';
import { SECOND_MS } from '../../model/timer';
import type { Clock, NetworkMonitor, ScreenWakeLock } from '../../platform';
import { throwIfAborted, waitForEvent } from './cancellation';

/** Across all transfers. It exceeds one transfer's window, so a stalled file does not stop the rest. */
const MAX_CONCURRENT_REQUESTS = 4;

/** A shorter Retry-After ends before the user could read about it. */
const MIN_REPORTED_PAUSE_MS = 10 * SECOND_MS;

/** Called when the relay pauses a request, and with null when the pause ends. */
export type PauseListener = (
  pause: { reason: TransferPause['reason']; durationMs: number } | null,
) => Promise<void>;

export type RelayRequest<Result> = (signal: AbortSignal) => Promise<Result>;

function isRetryable(error: unknown): error is RelayError {
  return (
    error instanceof RelayError &&
    !hasRelayErrorCode(error, 'not_paired', 'media_not_found', 'media_quota_exceeded')
  );
}

/** Runs the relay requests of all transfers, with bounded concurrency and retries. */
export class FragmentRequests {
  private readonly limit = pLimit(MAX_CONCURRENT_REQUESTS);

  constructor(
    private readonly network: NetworkMonitor,
    private readonly screenWakeLock: ScreenWakeLock,
    private readonly clock: Pick<Clock, 'schedule'>,
  ) {}

  /** Rejects with the last error once the retries are exhausted. Time offline uses none. */
  async run<Result>(
    signal: AbortSignal,
    onPause: PauseListener,
    request: RelayRequest<Result>,
  ): Promise<Result> {
    const remainingDelaysMs = [...RETRY_DELAYS_MS];
    for (;;) {
      while (!this.network.isConnected()) {
        await waitForEvent(signal, (listener) => this.network.onChange(listener));
      }
      try {
        // Held for each attempt, so a transfer that waits for the network lets the screen turn off.
        return await this.screenWakeLock.holdDuring(() =>
          this.limit(() => this.runAttempt(signal, request)),
        );
      } catch (error) {
        throwIfAborted(signal);
        if (!isRetryable(error)) throw error;
        if (error.code === 'aborted' || !this.network.isConnected()) continue;

        const backoffMs = remainingDelaysMs.shift();
        if (backoffMs === undefined) throw error;
        const delayMs = Math.max(backoffMs, error.retryAfterMs ?? 0);
        const isPaused = (error.retryAfterMs ?? 0) >= MIN_REPORTED_PAUSE_MS;
        const reason = error.code === 'rate_limited' ? 'rateLimited' : 'unavailable';
        if (isPaused) await onPause({ reason, durationMs: delayMs });
        await waitForEvent(signal, (listener) => this.clock.schedule(delayMs, listener));
        if (isPaused) await onPause(null);
      }
    }
  }

  private async runAttempt<Result>(
    signal: AbortSignal,
    request: RelayRequest<Result>,
  ): Promise<Result> {
    throwIfAborted(signal);
    const controller = linkAbortController(signal);
    // A request on the previous network would otherwise hang until its timeout.
    const unsubscribe = this.network.onChange(controller.abort);
    try {
      return await request(controller.signal);
    } finally {
      unsubscribe();
      controller.unlink();
    }
  }
}
