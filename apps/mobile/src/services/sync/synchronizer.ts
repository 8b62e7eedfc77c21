import { RelayError } from '../../api/relayError';
import { BackgroundTask } from '../backgroundTask';
import type { ConnectionManager } from '../connection/connectionManager';
import type { IdentityContext } from '../context';
import type { Inbox } from '../inbox/inbox';
import type { Outbox } from '../outbox/outbox';
import type { ClaimCollector } from '../pairing/claimCollector';
import type { ClaimSender } from '../pairing/claimSender';
import type { PairingMonitor } from '../pairing/pairingMonitor';
import type { UnpairQueue } from '../pairing/unpairQueue';
import type { PushRegistration } from './pushRegistration';

interface SynchronizedServices {
  connection: ConnectionManager;
  inbox: Inbox;
  claimCollector: ClaimCollector;
  claimSender: ClaimSender;
  pairingMonitor: PairingMonitor;
  outbox: Outbox;
  unpairQueue: UnpairQueue;
  pushRegistration: PushRegistration;
}

/** Owns the order of what follows an identity's connection. No other service reacts to it. */
export class Synchronizer {
  private readonly task: BackgroundTask;
  private connectionCount = 0;
  private synchronization: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: Pick<IdentityContext, 'events' | 'scope' | 'socket'>,
    private readonly services: SynchronizedServices,
  ) {
    const { scope, socket } = context;
    this.task = new BackgroundTask(scope, () => this.synchronize());
    socket.events.on('connected', () => {
      this.connectionCount += 1;
      this.synchronization = this.task.run();
    });
    socket.events.on('codeClaimed', this.task.request);
    socket.events.on('pairingEnded', services.pairingMonitor.request);
    services.claimCollector.events.on('pullRequired', this.task.request);
    services.outbox.events.on('idle', () => void services.unpairQueue.sendReadyUnpairs());
  }

  /** Connects, sends what is due, and resolves to whether it connected and no unpair failed. */
  async flush(): Promise<boolean> {
    const { connection, outbox, unpairQueue } = this.services;
    if (!(await connection.ensureConnected(this.context.socket))) return false;
    await this.synchronization;
    await outbox.flush();
    return unpairQueue.sendReadyUnpairs();
  }

  private async synchronize(): Promise<void> {
    const { connection, inbox, claimCollector, outbox, unpairQueue, pushRegistration } =
      this.services;
    const { events, socket } = this.context;
    const { connectionCount } = this;

    // 1. Correct the clock. Each handshake does, so a clock that has changed since reconnects.
    if (!socket.isConnected() || !connection.verifyClock()) return;

    try {
      // 2. Pull, while the sessions that a claim would replace can still open their envelopes.
      if (!(await inbox.pull())) throw new RelayError('network');

      // 3. Collect claims, so that nothing is sealed with a session that the peer has replaced.
      await claimCollector.collectClaims({ hasPulled: true });
    } finally {
      // A failure above is retried, and does not block sending: a claim that is collected later
      // sends again what was not delivered. A newer connection starts from step 1.
      if (socket.isConnected() && connectionCount === this.connectionCount) {
        // 4. Send.
        await outbox.resume();

        // 5. Unpair, once the removed contacts' last control messages have been accepted.
        await unpairQueue.sendReadyUnpairs();

        // 6. Finish this identity's own claims, and mark the pairings that have ended.
        this.services.claimSender.request();
        this.services.pairingMonitor.request();
        pushRegistration.request();
        events.emit('synchronized');
      }
    }
  }
}
