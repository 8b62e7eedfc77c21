import mitt from 'mitt';
import { z } from 'zod';

import type { HttpResponse, RelayTransport } from '../../src/api/transport';
import type { Envelope, SocketAuth } from '../../src/api/types';
import type { Clock } from '../../src/platform';
import { type Caller, verifyNonceSignature, verifyPurgeSignature } from './authentication';
import { DirectChannel } from './directChannel';
import {
  type Fault,
  FaultSchedule,
  type RecordedRequest,
  runAsyncOperation,
  runOperation,
  type SocketEvent,
} from './faults';
import { HTTP_ROUTES, type HttpRoute, matchRoute } from './httpRoutes';
import { createInProcessTransport } from './inProcessTransport';
import { DEFAULT_LATENCY, DelayQueue } from './latency';
import { Refusal } from './refusal';
import { RelayState, RETENTION_MS } from './relayState';
import type { RouteContext } from './routeContext';
import type { IncomingRequest, RelayEndpoint, ServerSocket } from './relayEndpoint';

const envelopeSchema = z.object({
  id: z.uuid(),
  from: z.string(),
  to: z.string(),
  nonce: z.base64().length(32),
  ciphertext: z.base64().min(1).max(87_384),
  sentAt: z.int().min(0),
});

interface Client {
  deviceId: string;
  isResponsive: boolean;
  /** Null unless the client asked for direct delivery. */
  channel: DirectChannel | null;
}

/**
 * The relay's behaviour without PostgreSQL, rate limits or quotas, plus fault injection.
 * The tests in contract/ keep it equivalent to the real relay. Clients reach it through
 * `createTransport`, or over real sockets through `startLoopbackServer`.
 */
export class InMemoryRelay implements RelayEndpoint {
  readonly state = new RelayState((deviceId) => this.emitEvent(deviceId, 'pairing:ended', {}));
  readonly requests: RecordedRequest[] = [];
  /** Every envelope that was ever stored or offered, in order. */
  readonly acceptedEnvelopes: Envelope[] = [];
  /** `wake` fires when an envelope is stored for a device with a push token and no socket. */
  readonly events = mitt<{ wake: { deviceId: string; token: string } }>();

  private readonly packets = new DelayQueue();
  private readonly faults = new FaultSchedule();
  private readonly sockets = new Map<ServerSocket, Client>();
  private isReachable = true;

  constructor(private readonly clock: Pick<Clock, 'getTime' | 'schedule'>) {}

  /** A deterministic transport with no port. */
  createTransport(latency = DEFAULT_LATENCY): RelayTransport {
    return createInProcessTransport(this, this.packets, latency);
  }

  hasPacketsInFlight(): boolean {
    return this.packets.inFlightCount > 0;
  }

  getEnvelopes(recipientId: string): Envelope[] {
    return this.state.getEnvelopes(recipientId);
  }

  getFragmentCount(mediaId: string): number {
    return this.state.media.find(({ id }) => id === mediaId)?.fragments.size ?? 0;
  }

  hasSocket(deviceId: string): boolean {
    return this.getSockets(deviceId).length > 0;
  }

  /** Returns a function that removes the fault. */
  injectFault(fault: Fault): () => void {
    return this.faults.add(fault);
  }

  clearFaults(): void {
    this.faults.clear();
  }

  /** While unreachable, the relay has no sockets and refuses every connection. */
  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) {
      [...this.sockets.keys()].forEach((socket) => this.closeSocket(socket));
    }
  }

  closeSockets(deviceId: string): void {
    this.getSockets(deviceId).forEach((socket) => this.closeSocket(socket));
  }

  /** The device's current sockets stay open but carry nothing. A new socket works. */
  makeSocketsUnresponsive(deviceId: string): void {
    for (const socket of this.getSockets(deviceId)) {
      this.sockets.get(socket)!.isResponsive = false;
    }
  }

  /** Stores and pushes `envelope` with no checks: a duplicate, a replay or a forgery. */
  deliverEnvelope(envelope: Envelope): void {
    const deviceId = envelope.to;
    this.state.envelopes.push({ envelope, purgeAt: this.clock.getTime() + RETENTION_MS });
    this.emitEvent(deviceId, 'envelope:new', envelope);
    const token = this.state.pushTokens.get(deviceId);
    if (token && !this.hasSocket(deviceId)) {
      this.events.emit('wake', { deviceId, token });
    }
  }

  /** Deletes every fragment, as the retention job does after 7 days. */
  purgeMedia(): void {
    this.state.media = [];
  }

  emitEvent(deviceId: string, name: string, payload: unknown): void {
    this.getSockets(deviceId)
      .filter((socket) => this.sockets.get(socket)?.isResponsive)
      .forEach((socket) => socket.emit(name, payload));
  }

  handleRequest(request: IncomingRequest): HttpResponse | 'stall' | 'disconnect' {
    if (!this.isReachable) {
      return 'disconnect';
    }
    const { route, parameters } = matchRoute(request.method, request.path);
    const fault = this.recordRequest({
      operation: route,
      deviceId: request.headers['x-device-id'] ?? request.json?.deviceId,
      fragmentIndex: parameters.index === undefined ? undefined : Number(parameters.index),
    });
    if (fault?.effect === 'stall' || fault?.effect === 'disconnect') {
      return fault.effect;
    }
    const result = runOperation(fault, () => this.applyRequest(route, parameters, request));
    if (fault?.effect === 'loseResponse') {
      return 'disconnect';
    }
    if (result instanceof Refusal) {
      const retryAfter = fault?.effect === 'refuse' ? fault.retryAfter : undefined;
      return { ...result.toHttpResponse(), retryAfter };
    }
    const statusWithBody = ['POST /codes', 'POST /invitations'].includes(route) ? 201 : 200;
    return { status: result === undefined ? 204 : statusWithBody, data: result };
  }

  acceptSocket(socket: ServerSocket, auth: SocketAuth): boolean {
    const result = runOperation(undefined, () => verifyNonceSignature(auth, this.clock.getTime()));
    if (!this.isReachable || result instanceof Refusal) {
      return false;
    }
    const channel = auth.acknowledgesEnvelopes
      ? new DirectChannel(this.clock, (envelope, onAck) => this.sendOffer(socket, envelope, onAck))
      : null;
    this.sockets.set(socket, { deviceId: auth.deviceId, isResponsive: true, channel });
    return true;
  }

  removeSocket(socket: ServerSocket): void {
    this.sockets.get(socket)?.channel?.close();
    this.sockets.delete(socket);
  }

  async handleEvent(socket: ServerSocket, name: string, payload: unknown): Promise<unknown> {
    const client = this.sockets.get(socket);
    if (!client?.isResponsive) {
      return undefined;
    }
    const fault = this.recordRequest({ operation: name as SocketEvent, deviceId: client.deviceId });
    if (fault?.effect === 'disconnect') {
      this.closeSocket(socket);
    }
    if (fault?.effect === 'stall' || fault?.effect === 'disconnect') {
      return undefined;
    }
    const result = await runAsyncOperation(fault, () => this.applyEvent(client, name, payload));
    if (fault?.effect === 'loseResponse') {
      return undefined;
    }
    return result instanceof Refusal ? result.toAck() : result;
  }

  private recordRequest(request: RecordedRequest): Fault | undefined {
    this.state.purgeExpiredData(this.clock.getTime());
    this.requests.push(request);
    return this.faults.take(request);
  }

  private applyRequest(
    route: HttpRoute,
    parameters: Record<string, string>,
    request: IncomingRequest,
  ): unknown {
    const isPublic = route === 'POST /auth/nonce' || route === 'GET /health';
    const context = {
      state: this.state,
      now: this.clock.getTime(),
      caller: isPublic ? undefined : this.authenticate(route, request.headers),
      parameters,
      json: request.json,
      fragment: request.fragment,
      emit: this.emitEvent.bind(this),
      closeSockets: this.closeSockets.bind(this),
    };
    return HTTP_ROUTES[route](context as RouteContext);
  }

  private authenticate(route: HttpRoute, headers: Record<string, string>): Caller {
    const device = { deviceId: headers['x-device-id'], signingKey: headers['x-signing-key'] };
    if (route === 'DELETE /device' && headers['x-purge-signature']) {
      return verifyPurgeSignature({ ...device, signature: headers['x-purge-signature'] });
    }
    const auth = { ...device, nonce: headers['x-nonce'], signature: headers['x-signature'] };
    return verifyNonceSignature(auth, this.clock.getTime());
  }

  private async applyEvent({ deviceId, channel }: Client, name: string, payload: unknown) {
    switch (name) {
      case 'envelope:send':
        await this.acceptEnvelope(deviceId, payload);
        return { accepted: true };
      case 'envelope:pull': {
        const { limit } = payload as { limit: number };
        const queue = this.getEnvelopes(deviceId);
        if (queue.length === 0) channel?.handleEmptyPull();
        return { accepted: true, envelopes: queue.slice(0, limit), hasMore: queue.length > limit };
      }
      case 'envelope:delete': {
        const { ids } = payload as { ids: string[] };
        this.state.deleteEnvelopes(({ id, to }) => to === deviceId && ids.includes(id));
        return { accepted: true };
      }
      default:
        throw new Refusal('invalid_request');
    }
  }

  private async acceptEnvelope(senderId: string, payload: unknown): Promise<void> {
    const envelope = envelopeSchema.safeParse(payload).data;
    if (envelope?.from !== senderId) {
      throw new Refusal('invalid_envelope');
    }
    this.checkPairing(envelope);
    if (!this.isStored(envelope)) this.acceptedEnvelopes.push(envelope);
    const store = () => {
      this.checkPairing(envelope);
      if (!this.isStored(envelope)) this.deliverEnvelope(envelope);
    };
    const channels = this.getSockets(envelope.to).map((item) => this.sockets.get(item)?.channel);
    const newestChannel = channels.filter(Boolean).at(-1);
    return newestChannel ? newestChannel.deliverEnvelope(envelope, store) : store();
  }

  private checkPairing({ from, to }: Envelope): void {
    if (!this.state.isPaired(from, to)) throw new Refusal('not_paired');
  }

  private isStored(envelope: Envelope): boolean {
    return this.getEnvelopes(envelope.to).some(({ id }) => id === envelope.id);
  }

  private sendOffer(socket: ServerSocket, envelope: Envelope, onAck: (ack: unknown) => void) {
    const fault = this.faults.take({ operation: 'envelope:new', deviceId: envelope.to });
    if (fault && fault.effect !== 'loseResponse') return onAck({ accepted: false });
    if (!this.sockets.get(socket)?.isResponsive) return;
    socket.emit('envelope:new', envelope, fault ? () => undefined : onAck);
  }

  private getSockets(deviceId: string): ServerSocket[] {
    return [...this.sockets.keys()].filter(
      (socket) => this.sockets.get(socket)?.deviceId === deviceId,
    );
  }

  private closeSocket(socket: ServerSocket): void {
    this.removeSocket(socket);
    socket.close();
  }
}
