import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { Server, type Socket } from 'socket.io';

import { NAMESPACE_COUNT } from '../../src/api/sharedWebSocket';
import type { SocketAuth } from '../../src/api/types';
import type { RelayEndpoint, ServerSocket } from './relayEndpoint';

/** Serves HTTP and Socket.IO on a free loopback port. */
export async function startLoopbackServer(relay: RelayEndpoint) {
  const httpServer = createServer((request, response) => {
    buffer(request).then(
      (body) => serveRequest(relay, request, body, response),
      () => response.destroy(),
    );
  });
  const socketServer = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  for (let index = 0; index < NAMESPACE_COUNT; index += 1) {
    socketServer
      .of(`/${index || ''}`)
      .use((socket, next) =>
        next(attachSocket(relay, socket) ? undefined : new Error('Handshake refused')),
      );
  }

  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async stop() {
      httpServer.closeAllConnections();
      await socketServer.close();
    },
  };
}

function serveRequest(
  relay: RelayEndpoint,
  request: IncomingMessage,
  body: Buffer,
  response: ServerResponse,
): void {
  const isJson = request.headers['content-type']?.startsWith('application/json');
  const result = relay.handleRequest({
    method: request.method!,
    path: request.url!,
    headers: request.headers as Record<string, string>,
    json: isJson ? JSON.parse(body.toString()) : undefined,
    fragment: new Uint8Array(body),
  });
  if (result === 'disconnect') {
    response.destroy();
  } else if (result !== 'stall') {
    const { status, data } = result;
    response.writeHead(status).end(data instanceof Uint8Array ? data : JSON.stringify(data));
  }
}

function attachSocket(relay: RelayEndpoint, socket: Socket): boolean {
  const serverSocket: ServerSocket = {
    emit: (name, ...payloadAndCallback) => socket.emit(name, ...payloadAndCallback),
    close: () => socket.disconnect(),
  };
  socket.on('disconnect', () => relay.removeSocket(serverSocket));
  socket.onAny(async (name, payload, sendAck) => {
    const ack = await relay.handleEvent(serverSocket, name, payload);
    if (ack !== undefined) {
      sendAck(ack);
    }
  });
  return relay.acceptSocket(serverSocket, socket.handshake.auth as SocketAuth);
}
