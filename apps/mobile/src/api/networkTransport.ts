import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { io } from 'socket.io-client';

import type {
  HttpRequest,
  HttpResponse,
  RelayTransport,
  SocketConnection,
  SocketListener,
} from './transport';
import type { SocketAuth } from './types';

/** HTTP through axios, and events through Socket.IO over a WebSocket. */
export function createNetworkTransport(relayUrl: string): RelayTransport {
  const client = axios.create({ baseURL: relayUrl, validateStatus: null, withCredentials: false });
  return {
    sendRequest: (request) => sendRequest(client, request),
    openSocket: (auth, listener) => openSocket(relayUrl, auth, listener),
  };
}

async function sendRequest(client: AxiosInstance, request: HttpRequest): Promise<HttpResponse> {
  const { method, path, responseType, signal } = request;
  const response = await client.request({
    method,
    url: path,
    responseType,
    signal,
    ...createBodyConfig(request),
  });
  return {
    status: response.status,
    data: response.data,
    retryAfter: response.headers['retry-after'],
  };
}

function createBodyConfig({ headers, json, fragmentBody }: HttpRequest): AxiosRequestConfig {
  if (fragmentBody === undefined) {
    return { headers, data: json };
  }
  return {
    headers: { ...headers, 'Content-Type': 'application/octet-stream' },
    data: fragmentBody,
    // The default transform would serialize React Native's `{uri}` body as JSON.
    transformRequest: (data) => data,
  };
}

function openSocket(url: string, auth: SocketAuth, listener: SocketListener): SocketConnection {
  const socket = io(url, { auth, transports: ['websocket'], reconnection: false, forceNew: true });
  socket.on('connect', () => listener.onConnect());
  socket.on('connect_error', () => listener.onClose());
  socket.on('disconnect', () => listener.onClose());
  socket.onAny((name, payload, sendAck) => listener.onEvent(name, payload, sendAck));
  return {
    emit: (name, payload, onAck) => socket.emit(name, payload, onAck),
    close: () => socket.off().offAny().disconnect(),
  };
}
