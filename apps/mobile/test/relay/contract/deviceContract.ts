import { randomBytes, randomUUID } from 'node:crypto';

import { purgeDevice } from '../../../src/api/relayClient';
import { signAuthNonce, signPurge } from '../../../src/crypto/keys';
import { DAY_MS, MINUTE_MS } from '../../../src/model/timer';
import { createEnvelope, type TestClient } from '../createTestClient';
import { type ContractRelay, expectRefusal } from './contractRelay';

function purgeClient({ platform, identity }: TestClient, keepEnvelopeIds?: string[]) {
  return purgeDevice(platform, { ...signPurge(identity), keepEnvelopeIds });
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

    it('is deleted, except the sent envelopes, after a purge with keepSentEnvelopes', async () => {
      const client = await createClientWithData();

      await client.http.deleteDevice({ keepSentEnvelopes: true });

      expect(await client.http.getDevice()).toEqual({
        ...(await relay.createClient().http.getDevice()),
        outgoingEnvelopes: expect.objectContaining({ count: 1 }),
      });
    });

    it('is deleted after a purge', async () => {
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

  describe('a push token', () => {
    it('expires after 7 days without a pairing', async () => {
      const { http } = relay.createClient();
      await http.registerPushToken(randomUUID());

      await relay.advanceClock(7 * DAY_MS);

      expect((await http.getDevice()).pushToken.count).toBe(0);
    });

    it('stays while the device has a pairing', async () => {
      const { http } = await createClientWithData();

      await relay.advanceClock(8 * DAY_MS);

      expect((await http.getDevice()).pushToken).toMatchObject({ count: 1, lastExpiresAt: null });
    });
  });

  describe('a purged device', () => {
    it('leaves the outgoing envelopes that its purge names', async () => {
      const { sender, recipient } = await relay.createPair();
      const keptEnvelope = createEnvelope(sender, recipient);
      await sender.socket.sendEnvelope(createEnvelope(sender, recipient));
      await sender.socket.sendEnvelope(keptEnvelope);

      await purgeClient(sender, [keptEnvelope.id]);

      expect((await recipient.socket.pullEnvelopes(10)).envelopes).toEqual([keptEnvelope]);
    });

    it('cannot register a push token', async () => {
      const client = relay.createClient();

      await purgeClient(client);

      await expectRefusal(client.http.registerPushToken(randomUUID()), 'unauthenticated');
    });

    it('has its socket closed', async () => {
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
