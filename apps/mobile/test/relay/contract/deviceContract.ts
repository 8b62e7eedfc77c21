import { randomBytes, randomUUID } from 'node:crypto';

import { purgeDevice } from '../../../src/api/relayClient';
import { signAuthNonce, signPurge } from '../../../src/crypto/keys';
import { MINUTE_MS } from '../../../src/model/timer';
import { createEnvelope, type TestClient } from '../createTestClient';
import { type ContractRelay, expectRefusal } from './contractRelay';

function purgeClient({ platform, identity }: TestClient) {
  return purgeDevice(platform, signPurge(identity));
}

export function describeDeviceContract(relay: ContractRelay) {
  function createClientWithWrongSignature() {
    const client = relay.createClient();
    client.signer.signNonce = () => signAuthNonce(client.identity, 'another nonce');
    return client;
  }

  async function createClientWithData() {
    const { sender, recipient } = await relay.createPair();
    await sender.socket.sendEnvelope(createEnvelope(sender, recipient));
    const upload = { mediaId: randomUUID(), index: 0, to: recipient.deviceId };
    await sender.uploadBytes(upload, randomBytes(64));
    await sender.http.registerPushToken(randomUUID());
    return sender;
  }

  describe('authentication', () => {
    it('refuses a request with a wrong signature', async () => {
      await expectRefusal(createClientWithWrongSignature().http.getDevice(), 'unauthenticated');
    });

    it('refuses a socket with a wrong signature', async () => {
      const { socket, waitForEvent } = createClientWithWrongSignature();

      socket.connect();
      await waitForEvent('connectFailed');

      expect(socket.isConnected()).toBe(false);
    });

    it('requires a new nonce after 5 minutes', async () => {
      const { http, serverTimes } = relay.createClient();
      await http.getDevice();
      await relay.advanceClock(5 * MINUTE_MS);

      await http.getDevice();

      expect(serverTimes[1] - serverTimes[0]).toBeGreaterThanOrEqual(5 * MINUTE_MS);
    });
  });

  describe('device data', () => {
    it('is reported by count and size', async () => {
      const client = await createClientWithData();

      expect(await client.http.getDevice()).toMatchObject({
        connections: { count: 1 },
        codes: { count: 1, sizeBytes: 1280 },
        incomingEnvelopes: { count: 0, sizeBytes: 0, firstExpiresAt: null },
        outgoingEnvelopes: { count: 1, sizeBytes: 528, firstExpiresAt: expect.any(Number) },
        incomingMedia: { count: 0 },
        outgoingMedia: { count: 1, sizeBytes: 64 },
        pushToken: { count: 1 },
      });
    });

    it('is gone after a purge', async () => {
      const client = await createClientWithData();

      await purgeClient(client);

      expect(await client.http.getDevice()).toEqual(await relay.createClient().http.getDevice());
    });

    it("cannot be purged with another device's signature", async () => {
      const { platform, deviceId } = relay.createClient();
      const signature = { ...signPurge(relay.createClient().identity), deviceId };

      await expectRefusal(purgeDevice(platform, signature), 'unauthenticated');
    });
  });

  describe('a purged device', () => {
    it('loses its socket', async () => {
      const { sender } = await relay.createPair();
      const disconnected = sender.waitForEvent('disconnected');

      await purgeClient(sender);

      await expect(disconnected).resolves.toBeUndefined();
    });

    it('receives no envelopes', async () => {
      const { sender, recipient } = await relay.createPair();

      await purgeClient(recipient);

      const envelope = createEnvelope(sender, recipient);
      await expectRefusal(sender.socket.sendEnvelope(envelope), 'not_paired');
    });
  });
}
