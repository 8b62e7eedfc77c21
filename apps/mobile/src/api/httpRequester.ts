import { linkAbortController } from '../model/abortSignal';
import { decodeUtf8 } from '../model/encoding';
import { HOUR_MS, SECOND_MS } from '../model/timer';
import type { Platform } from '../platform';
import { RelayError } from './relayError';
import { errorBody } from './responseSchemas';
import type { HttpRequest, HttpResponse, RelayTransport } from './transport';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_RETRY_AFTER_MS = HOUR_MS;

export type RelayPlatform = Pick<Platform, 'relayUrl' | 'clock' | 'network' | 'fragmentBodyCodec'>;

export interface TimedRequest extends HttpRequest {
  /** Defaults to REQUEST_TIMEOUT_MS. */
  timeoutMs?: number;
}

/** Sends one HTTP request with a timeout, and turns every failure into a RelayError. */
export class HttpRequester {
  constructor(
    private readonly platform: RelayPlatform,
    private readonly transport: RelayTransport,
  ) {}

  /** Resolves to the unvalidated body of a 2xx response: JSON, or bytes for a fragment. */
  async send(request: TimedRequest): Promise<unknown> {
    const response = await this.sendWithTimeout(request);
    const body = request.responseType ? await this.readBytes(response.data) : response.data;
    if (response.status < 200 || response.status >= 300) {
      throw createResponseError(response, body instanceof Uint8Array ? parseJson(body) : body);
    }
    return body;
  }

  private async sendWithTimeout(request: TimedRequest): Promise<HttpResponse> {
    const { timeoutMs = REQUEST_TIMEOUT_MS, signal, ...httpRequest } = request;
    const { clock, network } = this.platform;
    if (signal?.aborted) {
      throw new RelayError('aborted');
    }
    if (!network.isConnected()) {
      throw new RelayError('network');
    }

    const controller = linkAbortController(signal);
    const cancelTimeout = clock.schedule(timeoutMs, controller.abort);
    try {
      return await this.transport.sendRequest({ ...httpRequest, signal: controller.signal });
    } catch {
      if (signal?.aborted) throw new RelayError('aborted');
      throw new RelayError('network', { hasTimedOut: controller.signal.aborted });
    } finally {
      cancelTimeout();
      controller.unlink();
    }
  }

  private async readBytes(data: unknown): Promise<Uint8Array> {
    try {
      return await this.platform.fragmentBodyCodec.readResponseBody(data);
    } catch {
      throw new RelayError('invalid_response');
    }
  }
}

function createResponseError({ status, retryAfter }: HttpResponse, body: unknown): RelayError {
  const result = errorBody.safeParse(body);
  if (!result.success) {
    // A proxy answers with its own page while the relay is down.
    return new RelayError(status >= 500 ? 'unavailable' : 'invalid_response');
  }
  const retryAfterMs = Number(retryAfter) * SECOND_MS;
  return new RelayError(result.data.code, {
    deviceId: result.data.deviceId,
    retryAfterMs: retryAfterMs > 0 ? Math.min(retryAfterMs, MAX_RETRY_AFTER_MS) : undefined,
  });
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(bytes));
  } catch {
    return null;
  }
}
