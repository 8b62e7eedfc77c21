import { MINUTE_MS } from '../model/timer';
import type { FragmentBodyCodec } from '../platform';
import type { Authenticator } from './authenticator';
import type { HttpRequester, TimedRequest } from './httpRequester';
import { hasRelayErrorCode } from './relayError';
import * as schemas from './responseSchemas';
import { parseResponse } from './responseSchemas';
import type * as api from './types';

export const FRAGMENT_TIMEOUT_MS = 2 * MINUTE_MS;

export interface FragmentUpload {
  mediaId: string;
  index: number;
  /** The recipient's device ID. */
  to: string;
  /** The file that holds the fragment's ciphertext. */
  path: string;
  signal?: AbortSignal;
}

export interface FragmentDownload {
  mediaId: string;
  index: number;
  signal?: AbortSignal;
}

/** One method for each authenticated route. A failed request rejects with RelayError. */
export class RelayHttpClient {
  constructor(
    private readonly requester: HttpRequester,
    private readonly authenticator: Authenticator,
    private readonly codec: FragmentBodyCodec,
  ) {}

  async createCode(json: api.CreateCodeRequest): Promise<api.CreateCodeResponse> {
    const body = await this.send({ method: 'POST', path: '/codes', json });
    return parseResponse(schemas.createCodeResponse, body);
  }

  async claimCode(code: string, json: api.ClaimRequest): Promise<api.ClaimResponse> {
    const body = await this.send({ method: 'POST', path: joinPath('codes', code, 'claim'), json });
    return parseResponse(schemas.claimResponse, body);
  }

  async createInvitation(json: api.CreateInvitationRequest): Promise<api.CreateInvitationResponse> {
    const body = await this.send({ method: 'POST', path: '/invitations', json });
    return parseResponse(schemas.createInvitationResponse, body);
  }

  async claimInvitation(
    lookupId: string,
    json: api.InvitationClaimRequest,
  ): Promise<api.ClaimResponse> {
    const path = joinPath('invitations', lookupId, 'claim');
    return parseResponse(schemas.claimResponse, await this.send({ method: 'POST', path, json }));
  }

  async getClaim(code: string): Promise<api.ClaimResponse> {
    const body = await this.send({ method: 'GET', path: joinPath('codes', code, 'claim') });
    return parseResponse(schemas.claimResponse, body);
  }

  async confirmClaim(code: string): Promise<void> {
    await this.send({ method: 'POST', path: joinPath('codes', code, 'confirm') });
  }

  async getCode(code: string): Promise<api.CodeStatus> {
    const body = await this.send({ method: 'GET', path: joinPath('codes', code) });
    return parseResponse(schemas.codeStatus, body);
  }

  async cancelCode(code: string): Promise<void> {
    await this.send({ method: 'DELETE', path: joinPath('codes', code) });
  }

  async collectClaim(code: string): Promise<void> {
    await this.send({ method: 'POST', path: joinPath('codes', code, 'collect') });
  }

  async listPairings(): Promise<api.PairingList> {
    const body = await this.send({ method: 'GET', path: '/pairings' });
    return parseResponse(schemas.pairingList, body);
  }

  async deletePairing(peerId: string): Promise<void> {
    await this.send({ method: 'DELETE', path: joinPath('pairings', peerId) });
  }

  async uploadFragment({ mediaId, index, to, path, signal }: FragmentUpload): Promise<void> {
    await this.send({
      method: 'PUT',
      path: `${joinPath('media', mediaId, index)}?to=${encodeURIComponent(to)}`,
      fragmentBody: await this.codec.createRequestBody(path),
      timeoutMs: FRAGMENT_TIMEOUT_MS,
      signal,
    });
  }

  async downloadFragment({ mediaId, index, signal }: FragmentDownload): Promise<Uint8Array> {
    const body = await this.send({
      method: 'GET',
      path: joinPath('media', mediaId, index),
      responseType: this.codec.responseType,
      timeoutMs: FRAGMENT_TIMEOUT_MS,
      signal,
    });
    return parseResponse(schemas.fragment, body);
  }

  async getMedia(mediaId: string, signal?: AbortSignal): Promise<api.MediaStatus> {
    const body = await this.send({ method: 'GET', path: joinPath('media', mediaId), signal });
    return parseResponse(schemas.mediaStatus, body);
  }

  async deleteMedia(mediaId: string): Promise<void> {
    await this.send({ method: 'DELETE', path: joinPath('media', mediaId) });
  }

  async registerPushToken(token: string): Promise<void> {
    await this.send({ method: 'PUT', path: '/device/push-token', json: { token } });
  }

  async getDevice(): Promise<api.DeviceReport> {
    const body = await this.send({ method: 'GET', path: '/device' });
    return parseResponse(schemas.deviceReport, body);
  }

  async deleteDevice(json: api.WipeRequest): Promise<void> {
    await this.send({ method: 'DELETE', path: '/device', json });
  }

  /** Retries once with a new nonce after a 401. */
  private async send(request: TimedRequest): Promise<unknown> {
    try {
      return await this.sendSigned(request, await this.authenticator.getCredentials());
    } catch (error) {
      if (!hasRelayErrorCode(error, 'unauthenticated', 'nonce_expired')) {
        throw error;
      }
      return this.sendSigned(request, await this.authenticator.fetchCredentials(request.signal));
    }
  }

  private sendSigned(request: TimedRequest, credentials: api.SocketAuth): Promise<unknown> {
    const headers = {
      'X-Device-Id': credentials.deviceId,
      'X-Signing-Key': credentials.signingKey,
      'X-Nonce': credentials.nonce,
      'X-Signature': credentials.signature,
    };
    return this.requester.send({ ...request, headers });
  }
}

function joinPath(...segments: (string | number)[]): string {
  return `/${segments.map(encodeURIComponent).join('/')}`;
}
