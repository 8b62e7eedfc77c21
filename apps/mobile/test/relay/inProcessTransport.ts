import type { HttpRequest, HttpResponse, RelayTransport } from '../../src/api/transport';
import { encodeUtf8 } from '../../src/model/encoding';
import type { DelayQueue, Latency } from './latency';
import type { RelayEndpoint, ServerSocket } from './relayEndpoint';

export function createInProcessTransport(
  relay: RelayEndpoint,
  packets: DelayQueue,
  latency: Latency,
): RelayTransport {
  const transmit = (callback: () => unknown) =>
    void packets.delay(latency.socketTaskCount).then(callback);
  // The connections that share the WebSocket, by the function that ends each one.
  const openConnections = new Set<() => void>();
  return {
    sendRequest: (request) =>
      sendRequest(relay, request, () => packets.delay(latency.httpTaskCount)),

    openSocket(auth, listener) {
      let isClosed = false;
      const sendToClient = (callback: () => void) => transmit(() => !isClosed && callback());
      const socket: ServerSocket = {
        emit(name, payload, onAck) {
          const sendAck = onAck && ((ack: object) => !isClosed && transmit(() => onAck(ack)));
          sendToClient(() => listener.onEvent(name, copyJson(payload), sendAck));
        },
        close: () => sendToClient(listener.onClose),
      };
      openConnections.add(socket.close);
      transmit(() =>
        sendToClient(relay.acceptSocket(socket, auth) ? listener.onConnect : listener.onClose),
      );
      return {
        emit: (name, payload, onAck) =>
          transmit(async () => {
            const ack = await relay.handleEvent(socket, name, copyJson(payload));
            if (ack !== undefined) {
              sendToClient(() => onAck(copyJson(ack)));
            }
          }),
        close() {
          isClosed = true;
          openConnections.delete(socket.close);
          transmit(() => relay.removeSocket(socket));
        },
        closeWebSocket: () => openConnections.forEach((endConnection) => endConnection()),
      };
    },
  };
}

function sendRequest(
  relay: RelayEndpoint,
  request: HttpRequest,
  delay: () => Promise<void>,
): Promise<HttpResponse> {
  const { method, path, headers = {}, json, fragmentBody, responseType, signal } = request;
  const incoming = {
    method,
    path,
    headers: Object.fromEntries(
      Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
    ),
    json: copyJson(json),
    fragment: new Uint8Array(fragmentBody as ArrayBuffer).slice(),
  };
  return new Promise((resolve, reject) => {
    // An aborted request still reaches the relay.
    signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
    async function exchange() {
      await delay();
      const response = relay.handleRequest(incoming);
      if (response === 'stall') return;
      if (response === 'disconnect') throw new Error('Connection closed');
      const data = responseType ? encodeBody(response.data) : copyJson(response.data);
      await delay();
      resolve({ ...response, data });
    }
    exchange().catch(reject);
  });
}

function encodeBody(body: unknown): ArrayBuffer {
  const bytes = body instanceof Uint8Array ? body : encodeUtf8(JSON.stringify(body));
  return new Uint8Array(bytes).buffer;
}

function copyJson(value: unknown) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}
