import { SECOND_MS } from '../model/timer';
import type { Clock } from '../platform';
import { REQUEST_TIMEOUT_MS, type HttpRequester } from './httpRequester';
import { nonceResponse, parseResponse } from './responseSchemas';
import type { DeviceSignature, SocketAuth } from './types';

/** A nonce is replaced this long before it expires, so that it outlasts a slow request. */
const EXPIRY_MARGIN_MS = 30 * SECOND_MS;

export interface NonceSigner {
  deviceId: string;
  signNonce(nonce: string): DeviceSignature | Promise<DeviceSignature>;
}

/** Signs one nonce from the relay and reuses the result until the nonce expires. */
export class Authenticator {
  /** `validUntil` is monotonic time, because the user can change the wall clock. */
  private cache: { credentials: SocketAuth; validUntil: number } | null = null;
  private pendingRequest: Promise<SocketAuth> | null = null;

  constructor(
    private readonly requester: HttpRequester,
    private readonly clock: Clock,
    private readonly signer: NonceSigner,
    private readonly onServerTime: (serverTime: number) => void | Promise<void>,
  ) {}

  async getCredentials(): Promise<SocketAuth> {
    if (this.cache && this.clock.getMonotonicTime() < this.cache.validUntil) {
      return this.cache.credentials;
    }
    this.pendingRequest ??= this.fetchCredentials().finally(() => {
      this.pendingRequest = null;
    });
    return this.pendingRequest;
  }

  /** Requests a new nonce, which also reports the relay's time. */
  async fetchCredentials(signal?: AbortSignal): Promise<SocketAuth> {
    const json = { deviceId: this.signer.deviceId };
    const requestedAt = this.clock.getTime();
    const body = await this.requester.send({ method: 'POST', path: '/auth/nonce', json, signal });
    // A suspended process runs no timeout, and its stale `serverTime` would set the clock back.
    if (this.clock.getTime() - requestedAt > REQUEST_TIMEOUT_MS) {
      return this.fetchCredentials(signal);
    }
    const { nonce, expiresAt, serverTime } = parseResponse(nonceResponse, body);
    await this.onServerTime(serverTime);

    const credentials = { ...(await this.signer.signNonce(nonce)), nonce };
    const lifetimeMs = expiresAt - serverTime - EXPIRY_MARGIN_MS;
    this.cache = { credentials, validUntil: this.clock.getMonotonicTime() + lifetimeMs };
    return credentials;
  }
}
