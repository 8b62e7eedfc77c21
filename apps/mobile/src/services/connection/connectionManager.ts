import type { RelaySocket } from '../../api/relaySocket';
import type { ConnectionStatus } from '../../model/connection';
import { MINUTE_MS, SECOND_MS } from '../../model/timer';
import type { ServiceContext } from '../context';

/** How long a first attempt can take before the status becomes `offline`. */
const CONNECTING_GRACE_MS = 3 * SECOND_MS;

/** How long attempts must keep failing before a device with a network counts as offline. */
const UNREACHABLE_TIMEOUT_MS = MINUTE_MS;

type ConnectionContext = Pick<ServiceContext, 'clock' | 'events' | 'platform' | 'scope'>;

type AttemptListener = (isConnected: boolean) => void;

/**
 * Keeps every identity's socket open in the foreground, and in the background only during
 * `holdOpen`. The status is `online` while any of them is open.
 */
export class ConnectionManager {
  private status: ConnectionStatus = 'connecting';
  private isEnabled = false;
  private holdCount = 0;
  /** The monotonic time of the first of the current consecutive failed attempts. */
  private failingSince = Infinity;
  private cancelGraceTimer?: () => void;
  private readonly listenersBySocket = new Map<RelaySocket, AttemptListener[]>();

  constructor(private readonly context: ConnectionContext) {
    context.scope.addCleanup(() => this.disconnect());
  }

  readonly getStatus = (): ConnectionStatus => this.status;

  /** Opens and closes `socket` with the others, until the returned function is called. */
  addSocket(socket: RelaySocket): () => void {
    this.listenersBySocket.set(socket, []);
    socket.events.on('connected', () => this.finishAttempt(socket));
    socket.events.on('connectFailed', () => this.finishAttempt(socket));
    socket.events.on('disconnected', () => {
      if (this.isEnabled && !this.isAnyConnected()) this.setStatus('offline');
    });
    if (this.isEnabled) socket.connect();
    return () => {
      socket.disconnect();
      this.notifyAttemptListeners(socket);
      this.listenersBySocket.delete(socket);
    };
  }

  isAnyConnected(): boolean {
    return this.listSockets().some((socket) => socket.isConnected());
  }

  /** False without a network and while the socket is disabled. */
  canConnect(): boolean {
    return this.isEnabled && this.context.platform.network.isConnected();
  }

  /**
   * True without a network, or after UNREACHABLE_TIMEOUT_MS of failed attempts. The status becomes
   * `offline` much sooner.
   */
  isOffline(): boolean {
    const { clock, network } = this.context.platform;
    const failureDurationMs = clock.getMonotonicTime() - this.failingSince;
    return !network.isConnected() || failureDurationMs >= UNREACHABLE_TIMEOUT_MS;
  }

  /** Opens or closes the socket to match the app state. */
  update(): void {
    const { platform, scope } = this.context;
    const isNeeded = platform.appState.getState() !== 'background' || this.holdCount > 0;
    if (isNeeded && !scope.isStopped) this.connect();
    else this.disconnect();
  }

  /** Keeps the socket open in the background until the returned function is called. */
  holdOpen(): () => void {
    this.holdCount += 1;
    this.update();
    return () => {
      this.holdCount -= 1;
      this.update();
    };
  }

  /** Keeps the socket open until `work` settles or `timeoutMs` passes, and then aborts `signal`. */
  async keepConnected(
    timeoutMs: number,
    work: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const controller = new AbortController();
    let cancelTimeout: (() => void) | undefined;
    const timeout = new Promise<void>((resolve) => {
      cancelTimeout = this.context.scope.schedule(timeoutMs, resolve);
    });
    const release = this.holdOpen();
    try {
      await Promise.race([work(controller.signal), timeout]);
    } finally {
      cancelTimeout?.();
      controller.abort();
      release();
    }
  }

  /** Makes one attempt immediately if `socket` is closed, and resolves to whether it is open. */
  async ensureConnected(socket: RelaySocket): Promise<boolean> {
    const listeners = this.listenersBySocket.get(socket);
    if (!listeners || !this.canConnect()) return false;
    if (this.verifyClock() && socket.isConnected()) return true;
    return new Promise((resolve) => {
      listeners.push(resolve);
      socket.connect();
    });
  }

  /** If the wall clock has changed, returns false and reconnects, which fetches the relay's time. */
  verifyClock(): boolean {
    if (this.context.clock.isVerified()) return true;
    if (this.isAnyConnected()) {
      this.disconnect();
      this.connect();
    }
    return false;
  }

  private connect(): void {
    if (!this.isEnabled) {
      this.isEnabled = true;
      this.setStatus(this.canConnect() ? 'connecting' : 'offline');
      this.cancelGraceTimer = this.context.scope.schedule(CONNECTING_GRACE_MS, () =>
        this.setStatus('offline'),
      );
    }
    this.listSockets().forEach((socket) => socket.connect());
  }

  private disconnect(): void {
    this.isEnabled = false;
    this.failingSince = Infinity;
    this.listSockets().forEach((socket) => socket.disconnect());
    // The next foreground starts from this status, so the offline banner does not flash.
    this.setStatus('connecting');
    this.listSockets().forEach((socket) => this.notifyAttemptListeners(socket));
  }

  private finishAttempt(socket: RelaySocket): void {
    const isConnected = this.isAnyConnected();
    const { clock, network } = this.context.platform;
    const isRelayFailing = !isConnected && network.isConnected();
    this.failingSince = isRelayFailing
      ? Math.min(this.failingSince, clock.getMonotonicTime())
      : Infinity;
    this.setStatus(isConnected ? 'online' : 'offline');
    this.notifyAttemptListeners(socket);
  }

  private notifyAttemptListeners(socket: RelaySocket): void {
    const listeners = this.listenersBySocket.get(socket)?.splice(0);
    listeners?.forEach((listener) => listener(socket.isConnected()));
  }

  private listSockets(): RelaySocket[] {
    return [...this.listenersBySocket.keys()];
  }

  private setStatus(status: ConnectionStatus): void {
    this.cancelGraceTimer?.();
    if (status === this.status) return;
    this.status = status;
    this.context.events.emit('connectionChanged', status);
  }
}
