import type { RelayClient } from '../../api/relayClient';
import { RelayError } from '../../api/relayError';
import type { RelayHttpClient } from '../../api/relayHttpClient';
import type { Identity } from '../../crypto/keys';
import type { ConnectionManager } from '../connection/connectionManager';
import type { IdentityContext, ServiceContext } from '../context';
import { Inbox } from '../inbox/inbox';
import { Outbox } from '../outbox/outbox';
import { ClaimCollector } from '../pairing/claimCollector';
import { ClaimSender } from '../pairing/claimSender';
import { PairingMonitor } from '../pairing/pairingMonitor';
import { UnpairQueue } from '../pairing/unpairQueue';
import { PushRegistration } from './pushRegistration';
import { Synchronizer } from './synchronizer';

export interface EndpointDependencies {
  connection: ConnectionManager;
  createRelayClient(identity: Identity): RelayClient;
  isChatVisible(contactId: string): boolean;
}

/** One identity's exchange with the relay. It shares no state with another identity's. */
export class Endpoint {
  readonly http: RelayHttpClient;
  readonly inbox: Inbox;
  readonly claimCollector: ClaimCollector;
  readonly claimSender: ClaimSender;
  readonly unpairQueue: UnpairQueue;
  readonly pushRegistration: PushRegistration;
  readonly synchronizer: Synchronizer;

  private readonly context: IdentityContext;
  private readonly connection: ConnectionManager;
  private hasStarted = false;

  constructor(
    serviceContext: ServiceContext,
    readonly identity: Identity,
    { connection, createRelayClient, isChatVisible }: EndpointDependencies,
  ) {
    const context: IdentityContext = {
      ...serviceContext,
      ...createRelayClient(identity),
      identityId: identity.deviceId,
      scope: serviceContext.scope.createChild(),
    };
    this.context = context;
    this.connection = connection;
    this.http = context.http;
    this.claimCollector = new ClaimCollector(context, identity);
    this.inbox = new Inbox(context, connection, this.claimCollector);
    this.unpairQueue = new UnpairQueue(context, this.claimCollector);
    this.claimSender = new ClaimSender(context, {
      identity,
      unpairQueue: this.unpairQueue,
      pullEnvelopes: () => this.pullEnvelopes(),
    });
    this.pushRegistration = new PushRegistration(context);
    this.synchronizer = new Synchronizer(context, {
      connection,
      inbox: this.inbox,
      claimCollector: this.claimCollector,
      claimSender: this.claimSender,
      pairingMonitor: new PairingMonitor(context),
      outbox: new Outbox(context, connection, isChatVisible),
      unpairQueue: this.unpairQueue,
      pushRegistration: this.pushRegistration,
    });
  }

  get isRunning(): boolean {
    return this.hasStarted && !this.context.scope.isStopped;
  }

  /** From now on, the identity signs in whenever the app connects. */
  start(): void {
    const { scope, socket } = this.context;
    if (this.hasStarted || scope.isStopped) return;
    this.hasStarted = true;
    scope.addCleanup(this.connection.addSocket(socket));
  }

  /** Closes the socket and ends the tasks. `http` still works. */
  stop(): void {
    this.context.scope.stop();
  }

  /** Starts if necessary, and resolves to whether the socket is open. */
  ensureConnected(): Promise<boolean> {
    this.start();
    return this.connection.ensureConnected(this.context.socket);
  }

  private async pullEnvelopes(): Promise<void> {
    const hasPulled = (await this.ensureConnected()) && (await this.inbox.pull());
    if (!hasPulled) throw new RelayError('network');
  }
}
