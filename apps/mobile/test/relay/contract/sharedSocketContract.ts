import { NAMESPACE_COUNT } from '../../../src/api/sharedWebSocket';
import { createEnvelope, pairClients } from '../createTestClient';
import type { ContractRelay } from './contractRelay';

export function describeSharedSocketContract(relay: ContractRelay) {
  async function connectTwoIdentities() {
    const transport = relay.createTransport();
    const [first, second] = [relay.createClient(transport), relay.createClient(transport)];
    await Promise.all([first.connectSocket(), second.connectSocket()]);
    return { transport, first, second };
  }

  describe('identities on one WebSocket', () => {
    it('have separate queues', async () => {
      const { first, second } = await connectTwoIdentities();
      await pairClients(first, second);
      const envelope = createEnvelope(first, second);

      await first.socket.sendEnvelope(envelope);

      expect((await first.socket.pullEnvelopes(9)).envelopes).toEqual([]);
      expect((await second.socket.pullEnvelopes(9)).envelopes).toEqual([envelope]);
    });

    it('stay connected when another one is purged', async () => {
      const { first, second } = await connectTwoIdentities();

      await Promise.all([first.waitForEvent('disconnected'), first.http.deleteDevice({})]);

      await expect(second.socket.pullEnvelopes(9)).resolves.toMatchObject({ accepted: true });
    });

    it('move to a new WebSocket when its namespaces are exhausted', async () => {
      const { transport, first, second } = await connectTwoIdentities();
      const listener = { onConnect() {}, onClose() {}, onEvent() {} };
      for (let count = 2; count < NAMESPACE_COUNT; count += 1) {
        transport.openSocket({} as never, listener).close();
      }
      const reconnections = [first, second].map((client) => client.waitForEvent('connected'));

      await Promise.all([relay.createClient(transport).connectSocket(), ...reconnections]);

      await expect(first.socket.pullEnvelopes(9)).resolves.toMatchObject({ accepted: true });
    });
  });
}
