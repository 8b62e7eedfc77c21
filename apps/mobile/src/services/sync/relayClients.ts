import { Mutex } from 'async-mutex';

import { createNetworkTransport } from '../../api/networkTransport';
import { createRelayClient, type RelayClient } from '../../api/relayClient';
import { SocketGroup } from '../../api/socketGroup';
import type { RelayTransport } from '../../api/transport';
import { signAuthNonce, type Identity } from '../../crypto/keys';
import { yieldToUi } from '../backgroundTask';
import type { ServiceContext } from '../context';
import { correctClock } from '../time/correctClock';

/** The clients share one WebSocket, and each signs with its own identity. */
export function createRelayClientFactory(
  context: ServiceContext,
  transport: RelayTransport = createNetworkTransport(context.platform.relayUrl),
): (identity: Identity) => RelayClient {
  const { platform, scope } = context;
  const group = new SocketGroup(platform.clock);
  const signingMutex = new Mutex();

  /** A signature blocks the UI, so each one has a task to itself. */
  function signNonce(identity: Identity, nonce: string) {
    return signingMutex.runExclusive(async () => {
      await yieldToUi(platform.appState);
      return signAuthNonce(identity, nonce);
    });
  }

  return (identity) =>
    createRelayClient({
      platform,
      transport,
      group,
      signer: { deviceId: identity.deviceId, signNonce: (nonce) => signNonce(identity, nonce) },
      onServerTime: async (serverTime) => {
        if (!scope.isStopped) await correctClock(context, serverTime);
      },
    });
}
