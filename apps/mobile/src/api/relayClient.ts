import { Authenticator, type NonceSigner } from './authenticator';
import { HttpRequester, type RelayPlatform } from './httpRequester';
import { createNetworkTransport } from './networkTransport';
import { RelayHttpClient } from './relayHttpClient';
import { RelaySocket } from './relaySocket';
import { SocketGroup } from './socketGroup';
import type { RelayTransport } from './transport';
import type { DeviceSignature, WipeRequest } from './types';

export interface RelayClientOptions {
  platform: RelayPlatform;
  signer: NonceSigner;
  /** Called for each new nonce, and so before each connection, which waits for it. */
  onServerTime: (serverTime: number) => void | Promise<void>;
  /** Defaults to the network, at `platform.relayUrl`. */
  transport?: RelayTransport;
  /** Clients that share a transport share its group too. */
  group?: SocketGroup;
}

export interface RelayClient {
  http: RelayHttpClient;
  socket: RelaySocket;
}

export function createRelayClient({
  platform,
  signer,
  onServerTime,
  transport = createNetworkTransport(platform.relayUrl),
  group = new SocketGroup(platform.clock),
}: RelayClientOptions): RelayClient {
  const requester = new HttpRequester(platform, transport);
  const authenticator = new Authenticator(requester, platform.clock, signer, onServerTime);
  return {
    http: new RelayHttpClient(requester, authenticator, platform.fragmentBodyCodec),
    socket: new RelaySocket(platform, transport, authenticator, group),
  };
}

/**
 * Deletes all that the relay holds for a device, except its outgoing envelopes in `keepEnvelopeIds`.
 * Needs only the result of `signPurge`.
 */
export async function purgeDevice(
  platform: RelayPlatform,
  { deviceId, signingKey, signature, keepEnvelopeIds }: DeviceSignature & WipeRequest,
  transport: RelayTransport = createNetworkTransport(platform.relayUrl),
): Promise<void> {
  await new HttpRequester(platform, transport).send({
    method: 'DELETE',
    path: '/device',
    headers: {
      'X-Device-Id': deviceId,
      'X-Signing-Key': signingKey,
      'X-Purge-Signature': signature,
    },
    json: keepEnvelopeIds && { keepEnvelopeIds },
  });
}
