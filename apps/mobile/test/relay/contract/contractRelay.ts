import axios from 'axios';

import { createNetworkTransport } from '../../../src/api/networkTransport';
import type { RelayTransport } from '../../../src/api/transport';
import { timeoutClock } from '../../../src/native/timeoutClock';
import { InMemoryRelay } from '../inMemoryRelay';
import { startLoopbackServer } from '../loopbackServer';
import { startDevelopmentRelay } from '../startDevelopmentRelay';
import { createTestClient, pairClients, type TestClient } from '../createTestClient';

interface RunningRelay {
  url: string;
  advanceClock(advanceMs: number): Promise<unknown>;
  stop(): Promise<void>;
}

export async function startRealRelay(): Promise<RunningRelay> {
  const { url, stop } = await startDevelopmentRelay();
  return { url, stop, advanceClock: (advanceMs) => axios.post(`${url}/dev/clock`, { advanceMs }) };
}

export async function startInMemoryRelay(): Promise<RunningRelay> {
  let offsetMs = 0;
  const relay = new InMemoryRelay({ ...timeoutClock, getTime: () => Date.now() + offsetMs });
  const { url, stop } = await startLoopbackServer(relay);
  return { url, stop, advanceClock: async (advanceMs) => (offsetMs += advanceMs) };
}

export type ContractRelay = ReturnType<typeof setUpRelay>;

/** Runs a relay for the enclosing `describe` block, and closes each test's sockets. */
export function setUpRelay(startRelay: () => Promise<RunningRelay>) {
  let relay: RunningRelay;
  const clients: TestClient[] = [];

  beforeAll(async () => {
    relay = await startRelay();
  });
  afterEach(() => clients.splice(0).forEach(({ socket }) => socket.disconnect()));
  afterAll(() => relay?.stop());

  function createClient(transport?: RelayTransport): TestClient {
    const client = createTestClient({ relayUrl: relay.url, transport });
    clients.push(client);
    return client;
  }

  return {
    createClient,
    createTransport: () => createNetworkTransport(relay.url),
    advanceClock: (advanceMs: number) => relay.advanceClock(advanceMs),

    /** Two paired clients with open sockets. */
    async createPair() {
      const [sender, recipient] = [createClient(), createClient()];
      await pairClients(sender, recipient);
      await Promise.all([sender.connectSocket(), recipient.connectSocket()]);
      return { sender, recipient };
    },
  };
}

export async function expectRefusal(request: Promise<unknown>, code: string) {
  await expect(request).rejects.toMatchObject({ code });
}
