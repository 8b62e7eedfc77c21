import { Mutex } from 'async-mutex';

import { createNetworkTransport } from '../../api/networkTransport';
import { createRelayClient, type RelayClient } from '../../api/relayClient';
import { SocketGroup } from '../../api/socketGroup';
import type { RelayTransport } from '../../api/transport';
import { signAuthNonce, type Identity } from '../../crypto/keys';
import { SECOND_MS } from '../../model/timer';
import { yieldToUi } from '../backgroundTask';
import type { ServiceContext } from '../context';
import { correctClock } from '../time/correctClock';

const CORRECTION_INTERVAL_MS = 10 * SECOND_MS;
const MAX_IGNORED_ERROR_MS = SECOND_MS;

/** The clients share one WebSocket, and each signs with its own identity. */
export function createRelayClientFactory(
  context: ServiceContext,
  transport: RelayTransport = createNetworkTransport(context.platform.relayUrl),
): (identity: Identity) => RelayClient {
  const { clock, database, platform, scope } = context;
  const group = new SocketGroup(platform.clock);
  const signingMutex = new Mutex();
  /** The monotonic time of the last correction. */
  let correctedAt = -Infinity;

  /**
   * A signature blocks the UI, so each one runs in its own task. It also waits for the database,
   * because a query would otherwise wait for one signature at each of its statements.
   */
  function signNonce(identity: Identity, nonce: string) {
    return signingMutex.runExclusive(async () => {
      await yieldToUi(platform.appState);
      return database.read(async () => signAuthNonce(identity, nonce));
    });
  }

  /** Identities sign in together and report the same time, and each correction starts a sweep. */
  async function handleServerTime(serverTime: number): Promise<void> {
    const isRepetition =
      platform.clock.getMonotonicTime() - correctedAt < CORRECTION_INTERVAL_MS &&
      clock.isVerified() &&
      Math.abs(clock.measureCorrection(serverTime)) < MAX_IGNORED_ERROR_MS;
    if (isRepetition || scope.isStopped) return;
    await correctClock(context, serverTime);
    correctedAt = platform.clock.getMonotonicTime();
  }

  return (identity) =>
    createRelayClient({
      platform,
      transport,
      group,
      signer: { deviceId: identity.deviceId, signNonce: (nonce) => signNonce(identity, nonce) },
      onServerTime: handleServerTime,
    });
}
