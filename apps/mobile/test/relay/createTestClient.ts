import { randomBytes, randomUUID } from 'node:crypto';

import type { RelayPlatform } from '../../src/api/httpRequester';
import { createRelayClient } from '../../src/api/relayClient';
import type { RelaySocketEvents } from '../../src/api/relaySocket';
import type { RelayTransport } from '../../src/api/transport';
import type { Envelope } from '../../src/api/types';
import { createIdentity, generatePrivateKey, signAuthNonce } from '../../src/crypto/keys';
import { encodeBase64 } from '../../src/model/encoding';
import { timeoutClock as clock } from '../../src/native/timeoutClock';
import { FakeNetwork } from '../fakes/deviceFakes';

export type TestClient = ReturnType<typeof createTestClient>;

/** The app's relay client with a new identity and no services. Jest's fake timers control it. */
export function createTestClient(relay: { relayUrl?: string; transport?: RelayTransport }) {
  const identity = createIdentity(generatePrivateKey());
  const files = new Map<string, Uint8Array>();
  const network = new FakeNetwork();

  const platform: RelayPlatform = {
    relayUrl: relay.relayUrl ?? '',
    clock,
    network,
    fragmentBodyCodec: {
      createRequestBody: async (path) => new Uint8Array(files.get(path)!).buffer,
      responseType: 'arraybuffer',
      readResponseBody: async (data) => new Uint8Array(data as ArrayBuffer),
    },
  };
  const { deviceId } = identity;
  const signer = { deviceId, signNonce: (nonce: string) => signAuthNonce(identity, nonce) };
  const serverTimes: number[] = [];
  const { http, socket } = createRelayClient({
    platform,
    signer,
    onServerTime: (serverTime) => serverTimes.push(serverTime),
    transport: relay.transport,
  });

  function waitForEvent<Name extends keyof RelaySocketEvents>(name: Name) {
    return new Promise<RelaySocketEvents[Name]>((resolve) => socket.events.on(name, resolve));
  }

  return {
    identity,
    deviceId,
    platform,
    network,
    signer,
    http,
    socket,
    serverTimes,
    waitForEvent,

    connectSocket() {
      socket.connect();
      return waitForEvent('connected');
    },

    async pullEnvelopes() {
      return (await socket.pullEnvelopes(100)).envelopes;
    },
    async createCode(nickname: string | null = null) {
      return (await http.createCode({ nickname, prekeyBundle: PREKEY_BUNDLE })).code;
    },

    claimCode(code: string, nickname: string | null = null) {
      return http.claimCode(code, { nickname, publicKey: encodeBase64(identity.publicKey) });
    },

    uploadBytes(upload: { mediaId: string; index: number; to: string }, bytes: Uint8Array) {
      const path = `${upload.mediaId}/${upload.index}`;
      files.set(path, bytes);
      return http.uploadFragment({ ...upload, path });
    },
  };
}

export const PREKEY_BUNDLE = randomBytes(1280).toString('base64');

export async function pairClients(initiator: TestClient, joiner: TestClient) {
  const code = await initiator.createCode();
  await joiner.claimCode(code);
  await initiator.http.collectClaim(code);
}

/** The relay never decrypts, so random bytes serve as the ciphertext. */
export function createEnvelope(sender: TestClient, recipient: TestClient): Envelope {
  return {
    id: randomUUID(),
    from: sender.deviceId,
    to: recipient.deviceId,
    nonce: randomBytes(24).toString('base64'),
    ciphertext: randomBytes(528).toString('base64'),
    sentAt: Date.now(),
  };
}
