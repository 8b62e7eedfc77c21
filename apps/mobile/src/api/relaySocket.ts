import mitt from 'mitt';

import { SECOND_MS } from '../model/timer';
import type { z } from '../model/zod';
import type { Platform, Unsubscribe } from '../platform';
import type { Authenticator } from './authenticator';
import { RelayError } from './relayError';
import * as schemas from './responseSchemas';
import type { SocketGroup } from './socketGroup';
import type { RelayTransport, SocketConnection } from './transport';
import type { DeleteRequest, Envelope, PullAck, PullRequest, SocketAuth } from './types';

export const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
export const ACK_TIMEOUT_MS = 10 * SECOND_MS;
/** A page holds up to 1 MiB, which takes longer on a slow link. */
export const PULL_TIMEOUT_MS = 60 * SECOND_MS;

export type RelaySocketEvents = {
  /** Envelopes and claims may have been missed while the socket was down. */
  connected: undefined;
  /** An open connection has ended. */
  disconnected: undefined;
  /** A connection attempt has failed. */
  connectFailed: undefined;
  /** The relay has stored this envelope. */
  envelopeNew: Envelope;
  codeClaimed: { code: string };
  /** One of the identity's pairings has been deleted, by either side. */
  pairingEnded: undefined;
};

/** Resolves to true once `envelope` is committed, or to false to make the relay store it. */
export type OfferHandler = (envelope: Envelope) => Promise<boolean>;

/**
 * Between `connect` and `disconnect`, keeps one identity's socket open: it reconnects with
 * backoff, and at once when the network changes. A failed request rejects with RelayError.
 */
export class RelaySocket {
  readonly events = mitt<RelaySocketEvents>();

  private state: 'stopped' | 'waiting' | 'connecting' | 'connected' = 'stopped';
  private connection: SocketConnection | null = null;
  /** Aborted when the current attempt, or the connection that it opened, ends. */
  private lifetime = new AbortController();
  /** One for each request that waits for its acknowledgment. */
  private readonly requestRejecters = new Set<() => void>();
  private offerHandler: OfferHandler | null = null;
  /** Cancels the connection timeout or the reconnection delay. */
  private cancelTimer: (() => void) | null = null;
  private unsubscribeFromNetwork: Unsubscribe | null = null;

  constructor(
    private readonly platform: Pick<Platform, 'clock' | 'network'>,
    private readonly transport: RelayTransport,
    private readonly authenticator: Authenticator,
    private readonly group: SocketGroup,
  ) {}

  isConnected(): boolean {
    return this.state === 'connected';
  }

  /** From the next connection on, asks the relay to offer envelopes before it stores them. */
  setOfferHandler(handler: OfferHandler): void {
    this.offerHandler = handler;
  }

  /** Starts an attempt at once, unless one is running or the socket is open. */
  connect(): void {
    this.unsubscribeFromNetwork ??= this.platform.network.onChange(() => this.reconnect());
    if (this.state === 'stopped' || this.state === 'waiting') {
      this.startAttempt();
    }
  }

  disconnect(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.group.resetBackoff();
    this.closeConnection('stopped');
  }

  /** Resolves once the relay or the recipient has committed the envelope. */
  async sendEnvelope(envelope: Envelope): Promise<void> {
    await this.request('envelope:send', envelope, schemas.acceptedAck);
  }

  async pullEnvelopes(limit: number): Promise<PullAck> {
    const payload: PullRequest = { limit };
    this.group.pullCount += 1;
    try {
      return await this.request('envelope:pull', payload, schemas.pullAck);
    } finally {
      this.group.pullCount -= 1;
    }
  }

  async deleteEnvelopes(ids: string[]): Promise<void> {
    const payload: DeleteRequest = { ids };
    await this.request('envelope:delete', payload, schemas.acceptedAck);
  }

  private async request<Ack>(name: string, payload: object, schema: z.ZodType<Ack>): Promise<Ack> {
    const ack = await this.emitWithAck(name, payload);
    const refusal = schemas.refusedAck.safeParse(ack);
    if (refusal.success) {
      throw new RelayError(refusal.data.code);
    }
    return schemas.parseResponse(schema, ack);
  }

  private emitWithAck(name: string, payload: object): Promise<unknown> {
    const { connection } = this;
    if (!connection || !this.isConnected()) {
      return Promise.reject(new RelayError('network'));
    }
    return new Promise((resolve, reject) => {
      const cancelTimeout = this.scheduleTimeout(ACK_TIMEOUT_MS);
      const rejectRequest = () => {
        cancelTimeout();
        reject(new RelayError('network'));
      };
      this.requestRejecters.add(rejectRequest);
      connection.emit(name, payload, (ack) => {
        cancelTimeout();
        this.requestRejecters.delete(rejectRequest);
        resolve(ack);
      });
    });
  }

  /** A WebSocket can stop responding without closing, so a missing answer ends it. */
  private scheduleTimeout(timeoutMs: number): () => void {
    const delayMs = this.group.pullCount > 0 ? PULL_TIMEOUT_MS : timeoutMs;
    return this.platform.clock.schedule(delayMs, () => {
      const { connection } = this;
      this.handleFailure();
      connection?.closeWebSocket();
    });
  }

  private startAttempt(): void {
    this.setTimer(null);
    this.state = 'connecting';
    this.lifetime = new AbortController();
    const { signal } = this.lifetime;
    // Each attempt takes a new nonce, so the clock is corrected before any envelope is processed.
    this.group
      .runNonceRequest(() => this.authenticator.fetchCredentials(signal))
      .then((auth) => {
        if (!signal.aborted) {
          this.openConnection({ ...auth, acknowledgesEnvelopes: this.offerHandler !== null });
        }
      })
      .catch(() => {
        if (!signal.aborted) {
          this.handleFailure();
        }
      });
  }

  private openConnection(auth: SocketAuth): void {
    this.setTimer(this.scheduleTimeout(CONNECT_TIMEOUT_MS));
    this.connection = this.transport.openSocket(auth, {
      onConnect: () => this.handleConnect(),
      onClose: () => this.handleFailure(),
      onEvent: (name, payload, sendAck) => this.handleEvent(name, payload, sendAck),
    });
  }

  private handleConnect(): void {
    this.setTimer(null);
    this.group.resetBackoff();
    this.state = 'connected';
    this.events.emit('connected');
  }

  private handleEvent(name: string, payload: unknown, sendAck?: (ack: object) => void): void {
    if (name === 'envelope:new') {
      const envelope = schemas.envelope.safeParse(payload);
      if (envelope.success && sendAck) {
        void this.offerHandler?.(envelope.data).then((accepted) => sendAck({ accepted }));
      } else if (envelope.success) {
        this.events.emit('envelopeNew', envelope.data);
      }
    } else if (name === 'pairing:ended') {
      this.events.emit('pairingEnded');
    } else if (name === 'code:claimed') {
      const claim = schemas.codeClaimedEvent.safeParse(payload);
      if (claim.success) {
        this.events.emit('codeClaimed', claim.data);
      }
    }
  }

  private handleFailure(): void {
    const wasConnecting = this.state === 'connecting';
    this.closeConnection('waiting');
    if (wasConnecting) {
      this.events.emit('connectFailed');
    }
    // A listener may have called connect or disconnect. Without a network, its return reconnects.
    if (this.state === 'waiting' && this.platform.network.isConnected()) {
      this.setTimer(this.group.scheduleReconnection(() => this.connect()));
    }
  }

  /** A socket that was opened on the previous network interface stops responding but does not close. */
  private reconnect(): void {
    this.group.resetBackoff();
    this.closeConnection('waiting');
    if (this.state === 'waiting') {
      this.startAttempt();
    }
  }

  private closeConnection(nextState: 'stopped' | 'waiting'): void {
    const wasConnected = this.isConnected();
    this.state = nextState;
    this.setTimer(null);
    this.connection?.close();
    this.connection = null;
    this.lifetime.abort();
    this.requestRejecters.forEach((rejectRequest) => rejectRequest());
    this.requestRejecters.clear();
    if (wasConnected) {
      this.events.emit('disconnected');
    }
  }

  private setTimer(cancelTimer: (() => void) | null): void {
    this.cancelTimer?.();
    this.cancelTimer = cancelTimer;
  }
}
