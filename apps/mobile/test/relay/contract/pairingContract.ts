import { encodeBase64 } from '../../../src/model/encoding';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/model/timer';
import { PREKEY_BUNDLE, type TestClient } from '../createTestClient';
import { type ContractRelay, expectRefusal } from './contractRelay';

function describePeer({ deviceId, identity }: TestClient, nickname: string | null) {
  const publicKey = encodeBase64(identity.publicKey);
  return { deviceId, publicKey, signingKey: encodeBase64(identity.signingKey), nickname };
}

export function describePairingContract(relay: ContractRelay) {
  describe('pairing', () => {
    let initiator: TestClient;
    let joiner: TestClient;
    let code: string;

    beforeEach(async () => {
      initiator = relay.createClient();
      joiner = relay.createClient();
      code = await initiator.createCode('Kite');
    });

    it('reports a new code as open', async () => {
      expect(await initiator.http.getCode(code)).toMatchObject({ state: 'open', joiner: null });
    });

    it("gives the joiner the initiator's keys and nickname", async () => {
      expect(await joiner.claimCode(code)).toEqual({
        ...describePeer(initiator, 'Kite'),
        prekeyBundle: PREKEY_BUNDLE,
      });
    });

    it("gives the initiator the joiner's keys and nickname", async () => {
      await joiner.claimCode(code, 'مرحبا 🪁');

      expect(await initiator.http.getCode(code)).toMatchObject({
        state: 'claimed',
        joiner: describePeer(joiner, 'مرحبا 🪁'),
      });
    });

    it("emits codeClaimed on the initiator's socket", async () => {
      await initiator.connectSocket();
      const event = initiator.waitForEvent('codeClaimed');

      await joiner.claimCode(code);

      expect(await event).toEqual({ code });
    });

    it('lets the same joiner repeat a claim', async () => {
      const firstResponse = await joiner.claimCode(code);

      expect(await joiner.claimCode(code)).toEqual(firstResponse);
    });

    it('erases each nickname once its receiver has confirmed it', async () => {
      await joiner.claimCode(code, 'Wren');

      await initiator.http.collectClaim(code);
      await joiner.http.confirmClaim(code);

      expect((await initiator.http.getCode(code)).joiner?.nickname).toBeNull();
      expect((await joiner.claimCode(code)).nickname).toBeNull();
    });

    it('accepts exactly one of two simultaneous claims', async () => {
      const claims = [joiner, relay.createClient()].map((client) => client.claimCode(code));

      const statuses = (await Promise.allSettled(claims)).map(({ status }) => status);

      expect(statuses.sort()).toEqual(['fulfilled', 'rejected']);
    });

    it('refuses a second joiner after collection', async () => {
      await joiner.claimCode(code);
      await initiator.http.collectClaim(code);

      await expectRefusal(relay.createClient().claimCode(code), 'code_already_used');
    });

    it('refuses an unknown code', async () => {
      await expectRefusal(joiner.claimCode('22222222'), 'code_not_found');
    });

    it("refuses the initiator's own claim", async () => {
      await expectRefusal(initiator.claimCode(code), 'own_code');
    });

    it('refuses a public key that does not belong to the caller', async () => {
      const claim = { nickname: null, publicKey: encodeBase64(initiator.identity.publicKey) };

      await expectRefusal(joiner.http.claimCode(code, claim), 'invalid_request');
    });

    it('names the peer when the devices are already paired', async () => {
      await joiner.claimCode(code);

      await expect(joiner.claimCode(await initiator.createCode())).rejects.toMatchObject({
        code: 'already_paired',
        deviceId: initiator.deviceId,
      });
    });

    it('pairs the devices again after an unpairing', async () => {
      await joiner.claimCode(code);
      await joiner.http.deletePairing(initiator.deviceId);

      const response = await joiner.claimCode(await initiator.createCode());

      expect(response.deviceId).toBe(initiator.deviceId);
    });

    it('refuses a claim after 10 minutes', async () => {
      await relay.advanceClock(10 * MINUTE_MS);

      await expectRefusal(joiner.claimCode(code), 'code_not_found');
    });

    it('keeps an uncollected claim after the code has expired', async () => {
      await joiner.claimCode(code);
      await relay.advanceClock(HOUR_MS);

      expect((await initiator.http.getCode(code)).state).toBe('claimed');
    });

    it('purges an uncollected claim with its pairing after 7 days', async () => {
      await joiner.claimCode(code);
      await relay.advanceClock(7 * DAY_MS);

      await expectRefusal(initiator.http.getCode(code), 'code_not_found');
      expect((await joiner.http.getDevice()).connections.count).toBe(0);
    });

    it("answers another device's status request as for a missing code", async () => {
      await expectRefusal(joiner.http.getCode(code), 'code_not_found');
    });

    it('refuses a claim of a cancelled code', async () => {
      await initiator.http.cancelCode(code);

      await expectRefusal(joiner.claimCode(code), 'code_not_found');
    });

    it('refuses to cancel a claimed code', async () => {
      await joiner.claimCode(code);

      await expectRefusal(initiator.http.cancelCode(code), 'code_already_used');
    });

    it('refuses to collect an open code', async () => {
      await expectRefusal(initiator.http.collectClaim(code), 'code_not_claimed');
    });

    it('refuses an eleventh open code', async () => {
      await Promise.all(Array.from({ length: 9 }, () => initiator.createCode()));

      await expectRefusal(initiator.createCode(), 'too_many_codes');
    });
  });
}
