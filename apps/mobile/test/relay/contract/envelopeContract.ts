import { randomBytes } from 'node:crypto';

import { DAY_MS } from '../../../src/model/timer';
import { createEnvelope, type TestClient } from '../createTestClient';
import { type ContractRelay, expectRefusal } from './contractRelay';

export function describeEnvelopeContract(relay: ContractRelay) {
  describe('envelopes', () => {
    let sender: TestClient;
    let recipient: TestClient;

    beforeEach(async () => {
      ({ sender, recipient } = await relay.createPair());
    });

    async function sendEnvelope(changes = {}) {
      const envelope = { ...createEnvelope(sender, recipient), ...changes };
      await sender.socket.sendEnvelope(envelope);
      return envelope;
    }

    it('pushes an accepted envelope to its recipient', async () => {
      const pushed = recipient.waitForEvent('envelopeNew');

      const envelope = await sendEnvelope();

      expect(await pushed).toEqual(envelope);
    });

    it('keeps an envelope for a recipient that is offline', async () => {
      recipient.socket.disconnect();
      const envelope = await sendEnvelope();

      await recipient.connectSocket();

      expect(await recipient.pullEnvelopes()).toEqual([envelope]);
    });

    it('returns pipelined envelopes in the order of sending, whatever their sentAt', async () => {
      const envelopes = await Promise.all([3, 1, 2].map((sentAt) => sendEnvelope({ sentAt })));

      expect(await recipient.pullEnvelopes()).toEqual(envelopes);
    });

    it('reports whether more envelopes follow a page', async () => {
      const [first] = await Promise.all([sendEnvelope(), sendEnvelope()]);

      expect(await recipient.socket.pullEnvelopes(1)).toMatchObject({
        envelopes: [first],
        hasMore: true,
      });
      expect((await recipient.socket.pullEnvelopes(2)).hasMore).toBe(false);
    });

    it('stores a repeated envelope once', async () => {
      const envelope = await sendEnvelope();

      await sender.socket.sendEnvelope(envelope);

      expect(await recipient.pullEnvelopes()).toEqual([envelope]);
    });

    it('stores an envelope again if it is repeated after its deletion', async () => {
      const envelope = await sendEnvelope();
      await recipient.socket.deleteEnvelopes([envelope.id]);

      await sender.socket.sendEnvelope(envelope);

      expect(await recipient.pullEnvelopes()).toEqual([envelope]);
    });

    it('deletes only the listed envelopes', async () => {
      const [first, second] = await Promise.all([sendEnvelope(), sendEnvelope()]);

      await recipient.socket.deleteEnvelopes([first.id]);

      expect(await recipient.pullEnvelopes()).toEqual([second]);
    });

    it('ignores a deletion by the sender', async () => {
      const envelope = await sendEnvelope();

      await sender.socket.deleteEnvelopes([envelope.id]);

      expect(await recipient.pullEnvelopes()).toEqual([envelope]);
    });

    it('accepts a ciphertext of 64 KiB', async () => {
      const envelope = await sendEnvelope({ ciphertext: randomBytes(65_536).toString('base64') });

      expect(await recipient.pullEnvelopes()).toEqual([envelope]);
    });

    it.each([
      ['another sender', { from: '0'.repeat(64) }],
      ['an ID that is not a UUID', { id: 'one' }],
      ['a short nonce', { nonce: 'AAAA' }],
      ['an oversized ciphertext', { ciphertext: randomBytes(66_000).toString('base64') }],
    ])('refuses an envelope with %s', async (_description, changes) => {
      await expectRefusal(sendEnvelope(changes), 'invalid_envelope');
    });

    it('refuses an envelope to an unpaired device', async () => {
      await expectRefusal(sendEnvelope({ to: relay.createClient().deviceId }), 'not_paired');
    });

    it('refuses envelopes after the recipient has unpaired', async () => {
      await recipient.http.deletePairing(sender.deviceId);

      await expectRefusal(sendEnvelope(), 'not_paired');
    });

    it('keeps the envelopes from a device that unpairs', async () => {
      const envelope = await sendEnvelope();

      await sender.http.deletePairing(recipient.deviceId);

      expect(await recipient.pullEnvelopes()).toEqual([envelope]);
    });

    it('deletes the envelopes to a device that unpairs', async () => {
      await sendEnvelope();

      await recipient.http.deletePairing(sender.deviceId);

      expect(await recipient.pullEnvelopes()).toEqual([]);
    });

    it('purges an envelope after 7 days', async () => {
      await sendEnvelope();

      await relay.advanceClock(7 * DAY_MS);

      expect(await recipient.pullEnvelopes()).toEqual([]);
    });
  });
}
