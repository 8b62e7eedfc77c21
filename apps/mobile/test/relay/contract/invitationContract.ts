import { randomBytes } from 'node:crypto';

import { DAY_MS } from '../../../src/model/timer';
import { PREKEY_BUNDLE, type TestClient } from '../createTestClient';
import { type ContractRelay, expectRefusal } from './contractRelay';

const proof = Buffer.alloc(32, 7).toString('base64');

export function describeInvitationContract(relay: ContractRelay) {
  describe('invitations', () => {
    let initiator: TestClient;
    let joiner: TestClient;
    let lookupId: string;

    beforeEach(async () => {
      initiator = relay.createClient();
      joiner = relay.createClient();
      lookupId = randomBytes(16).toString('hex');
      await initiator.http.createInvitation({
        lookupId,
        lifetimeDays: 1,
        prekeyBundle: PREKEY_BUNDLE,
      });
    });

    it('gives the initiator the joiner and its proof', async () => {
      await joiner.http.claimInvitation(lookupId, { proof });

      expect(await initiator.http.getCode(lookupId)).toMatchObject({
        joiner: { deviceId: joiner.deviceId, nickname: null },
        proof,
      });
    });

    it('refuses a claim after its lifetime', async () => {
      await relay.advanceClock(DAY_MS);

      await expectRefusal(joiner.http.claimInvitation(lookupId, { proof }), 'code_not_found');
    });

    it('lets the joiner read its claim after the lifetime', async () => {
      const expectedResponse = await joiner.http.claimInvitation(lookupId, { proof });
      await relay.advanceClock(2 * DAY_MS);

      expect(await joiner.http.getClaim(lookupId)).toEqual(expectedResponse);
    });

    it('reports no claim before one is made', async () => {
      await expectRefusal(joiner.http.getClaim(lookupId), 'code_not_found');
    });

    it('lists the pairing of a claim', async () => {
      await joiner.http.claimInvitation(lookupId, { proof });

      expect(await initiator.http.listPairings()).toEqual({ peerIds: [joiner.deviceId] });
    });

    it('omits an ended pairing from the list', async () => {
      await joiner.http.claimInvitation(lookupId, { proof });

      await joiner.http.deletePairing(initiator.deviceId);

      expect(await initiator.http.listPairings()).toEqual({ peerIds: [] });
    });

    it('emits pairingEnded when the peer unpairs', async () => {
      await joiner.http.claimInvitation(lookupId, { proof });
      await initiator.connectSocket();
      const event = initiator.waitForEvent('pairingEnded');

      await joiner.http.deletePairing(initiator.deviceId);

      await expect(event).resolves.toBeUndefined();
    });
  });
}
