import { SECOND_MS } from '../../model/timer';
import type { ServiceContext } from '../context';
import { OUTBOX_CHANGES } from '../outbox/outbox';
import type { Sweeper } from '../time/sweeper';
import type { ConnectionManager } from '../connection/connectionManager';
import type { DeliveryService } from './deliveryService';
import type { Endpoint } from './endpoint';
import type { Endpoints } from './endpoints';
import type { Notifications } from './notifications';

/** iOS suspends an app about 5 seconds after it leaves the foreground. */
const FLUSH_TIMEOUT_MS = 3 * SECOND_MS;
/** Both platforms allow about 30 seconds for a wake. */
const WAKE_TIMEOUT_MS = 20 * SECOND_MS;

export interface SyncServices {
  connection: ConnectionManager;
  delivery: DeliveryService;
  endpoints: Endpoints;
  sweeper: Sweeper;
  notifications: Notifications;
}

/**
 * Ends with a pull, because the relay sends no wake for an envelope that it stored while a socket
 * was open.
 */
async function exchangeEnvelopes({ inbox, synchronizer }: Endpoint): Promise<void> {
  await synchronizer.flush();
  await inbox.pull();
}

/** Connects in the foreground. In the background, connects to send what is queued. */
export function startBackgroundSync(
  context: Pick<ServiceContext, 'database' | 'platform' | 'scope'>,
  services: SyncServices,
): void {
  const { database, platform, scope } = context;
  const { connection, endpoints } = services;

  function flushAndDisconnect(flushedEndpoints: Endpoint[]): void {
    connection
      .keepConnected(FLUSH_TIMEOUT_MS, async () => {
        await Promise.all(flushedEndpoints.map(exchangeEnvelopes));
        await endpoints.deleteUnusedAliases();
      })
      .catch(scope.reportError);
  }

  // An upload can complete after the user has left the app.
  database.onCommit(OUTBOX_CHANGES, ({ senderIds }) => {
    if (platform.appState.getState() !== 'background') return;
    // A new connection signs every identity in, so each of them has to pull.
    const needsExchange = ({ identity }: Endpoint) =>
      senderIds.has(identity.deviceId) || !connection.isAnyConnected();
    flushAndDisconnect(endpoints.listRunning().filter(needsExchange));
  });
  scope.addCleanup(
    platform.appState.onChange((state) => {
      if (state === 'background' && connection.isAnyConnected()) {
        return flushAndDisconnect(endpoints.listRunning());
      }
      connection.update();
      if (state === 'active' && connection.verifyClock()) {
        endpoints.listRunning().forEach(({ inbox }) => void inbox.pull());
      }
    }),
  );
  connection.update();
  void services.delivery.updateForegroundService();
}

async function drainEndpoint(endpoint: Endpoint, signal: AbortSignal): Promise<void> {
  await endpoint.inbox.drain(signal);
  if (!signal.aborted) await exchangeEnvelopes(endpoint);
}

/**
 * Fetches, sends the receipts, deletes expired data and notifies, with or without a UI. A wake
 * names no identity, so all of them synchronize.
 */
export async function handleWake(services: SyncServices): Promise<void> {
  const { connection, delivery, endpoints, sweeper, notifications } = services;
  await delivery.updateForegroundService();
  if (delivery.getMode() !== 'whenOpen') {
    await connection.keepConnected(WAKE_TIMEOUT_MS, async (signal) => {
      await Promise.all(endpoints.listRunning().map((endpoint) => drainEndpoint(endpoint, signal)));
      await endpoints.deleteUnusedAliases();
    });
  }
  await sweeper.sweepAtEndOfWake();
  await notifications.update();
}
