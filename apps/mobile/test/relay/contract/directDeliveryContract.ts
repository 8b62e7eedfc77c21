import type { OfferHandler } from '../../../src/api/relaySocket';
import type { Envelope } from '../../../src/api/types';
import { createEnvelope, pairClients, type TestClient } from '../createTestClient';
import { type ContractRelay, expectRefusal } from './contractRelay';

export function describeDirectDeliveryContract(relay: ContractRelay) {
  describe('direct delivery', () => {
    let sender: TestClient;
    let recipient: TestClient;
    let offers: Envelope[];
    let answerOffer: OfferHandler;

    beforeEach(async () => {
      [sender, recipient] = [relay.createClient(), relay.createClient()];
      offers = [];
      answerOffer = async () => true;
      recipient.socket.setOfferHandler((envelope) => {
        offers.push(envelope);
        return answerOffer(envelope);
      });
      await pairClients(sender, recipient);
      await Promise.all([sender.connectSocket(), recipient.connectSocket()]);
    });

    async function sendEnvelope() {
      const envelope = createEnvelope(sender, recipient);
      await sender.socket.sendEnvelope(envelope);
      return envelope;
    }

    async function sendDeclinedEnvelope() {
      answerOffer = async () => false;
      const envelope = await sendEnvelope();
      answerOffer = async () => true;
      return envelope;
    }

    it('stores nothing when the recipient accepts', async () => {
      const envelope = await sendEnvelope();

      expect(offers).toEqual([envelope]);
      expect(await recipient.pullEnvelopes()).toEqual([]);
    });

    it('stores a declined envelope and emits envelopeNew', async () => {
      const event = recipient.waitForEvent('envelopeNew');

      const envelope = await sendDeclinedEnvelope();

      expect(await event).toEqual(envelope);
      expect(await recipient.pullEnvelopes()).toEqual([envelope]);
    });

    it('stores an envelope that is not answered', async () => {
      answerOffer = () => new Promise(() => undefined);

      const envelope = await sendEnvelope();

      expect(await recipient.pullEnvelopes()).toEqual([envelope]);
    });

    it('stores an envelope whose recipient disconnects before its answer', async () => {
      answerOffer = async () => {
        recipient.socket.disconnect();
        return true;
      };

      const envelope = await sendEnvelope();

      await recipient.connectSocket();
      expect(await recipient.pullEnvelopes()).toEqual([envelope]);
    });

    it('stores later envelopes after a declined one', async () => {
      const envelopes = [await sendDeclinedEnvelope(), await sendEnvelope()];

      expect(await recipient.pullEnvelopes()).toEqual(envelopes);
    });

    it('offers again after a pull that returns nothing', async () => {
      await recipient.socket.deleteEnvelopes([(await sendDeclinedEnvelope()).id]);
      await recipient.pullEnvelopes();

      const envelope = await sendEnvelope();

      expect(offers.at(-1)).toEqual(envelope);
    });

    it('offers nothing after the recipient has unpaired', async () => {
      const envelope = await sendEnvelope();
      await recipient.http.deletePairing(sender.deviceId);

      await expectRefusal(sendEnvelope(), 'not_paired');
      expect(offers).toEqual([envelope]);
    });
  });
}
