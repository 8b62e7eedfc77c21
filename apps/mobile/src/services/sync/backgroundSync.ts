import { SECOND_MS } from '../../model/timer';
import type { ServiceContext } from '../context';
import type { Inbox } from '../inbox/inbox';
import { OUTBOX_CHANGES } from '../outbox/outbox';
import type { Sweeper } from '../time/sweeper';
import type { ConnectionManager } from '../connection/connectionManager';
import type { DeliveryService } from './deliveryService';
import type { Notifications } from './notifications';
import type { Synchronizer } from './synchronizer';

/** iOS suspends an app about 5 seconds after it leaves the foreground. */
const FLUSH_TIMEOUT_MS = 3 * SECOND_MS;
/** Both platforms allow about 30 seconds for a wake. */
const WAKE_TIMEOUT_MS = 20 * SECOND_MS;

export interface SyncServices {
  connection: ConnectionManager;
  delivery: DeliveryService;
  inbox: Inbox;
  synchronizer: Synchronizer;
  sweeper: Sweeper;
  notifications: Notifications;
}

/** Ends with a pull, because the relay sends no wake for an envelope that found a socket open. */
async function exchangeEnvelopes({ inbox, synchronizer }: SyncServices): Promise<void> {
  await synchronizer.flush();
  await inbox.pull();
}

/** Connects in the foreground. In the background, connects to send what is queued. */
export function startBackgroundSync(
  context: Pick<ServiceContext, 'database' | 'platform' | 'scope' | 'socket'>,
  services: SyncServices,
): void {
  const { database, platform, scope, socket } = context;
  const { connection, inbox } = services;

  function flushAndDisconnect(): void {
    connection
      .keepConnected(FLUSH_TIMEOUT_MS, () => exchangeEnvelopes(services))
      .catch(scope.reportError);
  }

  // An upload can complete after the user has left the app.
  database.onCommit(OUTBOX_CHANGES, () => {
    if (platform.appState.getState() === 'background') flushAndDisconnect();
  });
  scope.addCleanup(
    platform.appState.onChange((state) => {
      if (state === 'background' && socket.isConnected()) return flushAndDisconnect();
      connection.update();
      if (state === 'active' && connection.verifyClock()) void inbox.pull();
    }),
  );
  connection.update();
  void services.delivery.updateForegroundService();
}

/** Fetches, sends the receipts, deletes expired data and notifies, with or without a UI. */
export async function handleWake(services: SyncServices): Promise<void> {
  const { connection, delivery, inbox, sweeper, notifications } = services;
  await delivery.updateForegroundService();
  if (delivery.getMode() !== 'whenOpen') {
    await connection.keepConnected(WAKE_TIMEOUT_MS, async (signal) => {
      await inbox.drain(signal);
      if (!signal.aborted) await exchangeEnvelopes(services);
    });
  }
  await sweeper.sweep();
  await notifications.update();
}
