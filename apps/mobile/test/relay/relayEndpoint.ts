import type { HttpResponse } from '../../src/api/transport';
import type { SocketAuth } from '../../src/api/types';

export interface IncomingRequest {
  method: string;
  path: string;
  /** Names are lowercase. */
  headers: Record<string, string>;
  json?: Record<string, string>;
  fragment?: Uint8Array;
}

export interface ServerSocket {
  /** With `onAck`, the client is asked to answer. */
  emit(name: string, payload: unknown, onAck?: (ack: unknown) => void): void;
  close(): void;
}

/** The side of the in-memory relay that its two transports call. */
export interface RelayEndpoint {
  handleRequest(request: IncomingRequest): HttpResponse | 'stall' | 'disconnect';
  acceptSocket(socket: ServerSocket, auth: SocketAuth): boolean;
  removeSocket(socket: ServerSocket): void;
  /** Resolves to the acknowledgment, or to undefined if none is sent. */
  handleEvent(socket: ServerSocket, name: string, payload: unknown): Promise<unknown>;
}
