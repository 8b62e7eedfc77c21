import type { HttpRequest, HttpResponse, RelayTransport } from '../../src/api/transport';
import { encodeUtf8 } from '../../src/model/encoding';
import type { RelayEndpoint, ServerSocket } from './relayEndpoint';

/** Runs `callback` later. Callbacks must run in the order of the calls. */
export type Scheduler = (callback: () => unknown) => void;

export function createInProcessTransport(
  relay: RelayEndpoint,
  scheduleResponse: Scheduler = defer,
): RelayTransport {
  return {
    sendRequest: (request) => sendRequest(relay, request, scheduleResponse),

    openSocket(auth, listener) {
      let isClosed = false;
      const sendToClient = (callback: () => void) =>
        scheduleResponse(() => !isClosed && callback());
      const socket: ServerSocket = {
        emit: (name, payload) => sendToClient(() => listener.onEvent(name, copyJson(payload))),
        close: () => sendToClient(listener.onClose),
      };
      defer(() =>
        sendToClient(relay.acceptSocket(socket, auth) ? listener.onConnect : listener.onClose),
      );
      return {
        emit: (name, payload, onAck) =>
          defer(() => {
            const ack = relay.handleEvent(socket, name, copyJson(payload));
            if (ack !== undefined) {
              sendToClient(() => onAck(copyJson(ack)));
            }
          }),
        close() {
          isClosed = true;
          defer(() => relay.removeSocket(socket));
        },
      };
    },
  };
}

function sendRequest(
  relay: RelayEndpoint,
  request: HttpRequest,
  scheduleResponse: Scheduler,
): Promise<HttpResponse> {
  const { method, path, headers = {}, json, fragmentBody, responseType, signal } = request;
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
    const response = relay.handleRequest({
      method,
      path,
      headers: Object.fromEntries(
        Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
      ),
      json: copyJson(json),
      fragment: new Uint8Array(fragmentBody as ArrayBuffer).slice(),
    });
    if (response === 'disconnect') {
      reject(new Error('Connection closed'));
    } else if (response !== 'stall') {
      const data = responseType ? encodeBody(response.data) : copyJson(response.data);
      scheduleResponse(() => resolve({ status: response.status, data }));
    }
  });
}

function encodeBody(body: unknown): ArrayBuffer {
  const bytes = body instanceof Uint8Array ? body : encodeUtf8(JSON.stringify(body));
  return new Uint8Array(bytes).buffer;
}

function copyJson(value: unknown) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

function defer(callback: () => unknown): void {
  void Promise.resolve().then(callback);
}
