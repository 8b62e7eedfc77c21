import { SECOND_MS } from '../../model/timer';
import type { ServiceContext } from '../context';
import type { Inbox } from '../inbox/inbox';
import type { Outbox } from '../outbox/outbox';
import type { Sweeper } from '../time/sweeper';
import type { ConnectionManager } from './connectionManager';
import type { Notifications } from './notifications';

/** iOS suspends an app about 5 seconds after it leaves the foreground. */
const FLUSH_TIMEOUT_MS = 3 * SECOND_MS;
/** Both platforms allow about 30 seconds for a push. */
const WAKE_TIMEOUT_MS = 20 * SECOND_MS;

export interface SyncServices {
  connection: ConnectionManager;
  inbox: Inbox;
  outbox: Outbox;
  sweeper: Sweeper;
  notifications: Notifications;
}

/** Connects in the foreground. In the background, sends what is queued and then disconnects. */
export function followAppState(context: ServiceContext, services: SyncServices): void {
  const { platform, scope, socket } = context;
  const { connection, inbox, outbox } = services;

  scope.addCleanup(
    platform.appState.onChange((state) => {
      if (state === 'background' && socket.isConnected()) {
        connection.keepConnected(FLUSH_TIMEOUT_MS, () => outbox.flush()).catch(scope.reportError);
        return;
      }
      connection.update();
      if (state === 'active' && connection.verifyClock()) void inbox.pull();
    }),
  );
  connection.update();
}

/** Fetches, notifies and sends the receipts, with or without a UI. */
export async function handleWake(services: SyncServices): Promise<void> {
  const { connection, inbox, outbox, sweeper, notifications } = services;
  await connection.keepConnected(WAKE_TIMEOUT_MS, async () => {
    if (!(await connection.ensureConnected())) return;
    await inbox.pull();
    await outbox.flush();
  });
  await sweeper.sweep();
  await notifications.update();
}
