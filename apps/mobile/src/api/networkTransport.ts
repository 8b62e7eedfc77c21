import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import { RELAY_HEADERS } from '../model/relayHeaders';
import { SharedWebSocket } from './sharedWebSocket';
import type { HttpRequest, HttpResponse, RelayTransport } from './transport';

/** HTTP through axios, and events through Socket.IO over a WebSocket. */
export function createNetworkTransport(relayUrl: string): RelayTransport {
  const client = axios.create({
    baseURL: relayUrl,
    validateStatus: null,
    withCredentials: false,
    headers: RELAY_HEADERS,
  });
  let webSocket: SharedWebSocket | undefined;
  return {
    sendRequest: (request) => sendRequest(client, request),
    openSocket(auth, listener) {
      if (!webSocket?.canOpenNamespace()) {
        webSocket?.close();
        webSocket = new SharedWebSocket(relayUrl);
      }
      return webSocket.openNamespace(auth, listener);
    },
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
