import type { SocketAuth } from './types';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Includes the query string. */
  path: string;
  headers?: Record<string, string>;
  json?: object;
  /** A value from FragmentBodyCodec, sent as it is. */
  fragmentBody?: unknown;
  /** Defaults to `json`. */
  responseType?: 'json' | 'blob' | 'arraybuffer';
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  data: unknown;
  /** The Retry-After header. */
  retryAfter?: string;
}

/** A transport calls these asynchronously, and never after `close`. */
export interface SocketListener {
  onConnect(): void;
  /** The connection failed, was refused, or has ended. */
  onClose(): void;
  /** `sendAck` is present if the relay expects an answer. After `close` it does nothing. */
  onEvent(name: string, payload: unknown, sendAck?: (ack: object) => void): void;
}

/** One identity's connection, which never reconnects or buffers. */
export interface SocketConnection {
  emit(name: string, payload: object, onAck: (ack: unknown) => void): void;
  /** The last connection to close also closes the WebSocket. */
  close(): void;
  /** Closes the WebSocket, which has stopped responding. Its other connections get `onClose`. */
  closeWebSocket(): void;
}

/** Moves requests and events. Authentication, timeouts and validation are the callers' job. */
export interface RelayTransport {
  /** Resolves for every status. Rejects if no response arrives or `request.signal` fires. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  /** The open connections of a transport share one WebSocket. */
  openSocket(auth: SocketAuth, listener: SocketListener): SocketConnection;
}
