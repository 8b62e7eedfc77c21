import { Manager } from 'socket.io-client';

import { RELAY_HEADERS } from '../model/relayHeaders';
import type { SocketConnection, SocketListener } from './transport';
import type { SocketAuth } from './types';

/** The relay accepts `/`, and `/1` to `/255`. */
export const NAMESPACE_COUNT = 256;

/**
 * One WebSocket, with a Socket.IO namespace for each identity. No namespace is used twice, because
 * a late acknowledgment for its first identity would reach the second.
 */
export class SharedWebSocket {
  private readonly manager: Manager;
  private usedNamespaceCount = 0;
  private isClosed = false;

  constructor(url: string) {
    this.manager = new Manager(url, {
      transports: ['websocket'],
      extraHeaders: RELAY_HEADERS,
      reconnection: false,
      autoConnect: false,
    });
    this.manager.on('close', () => (this.isClosed = true));
    this.manager.on('error', () => (this.isClosed = true));
  }

  canOpenNamespace(): boolean {
    return !this.isClosed && this.usedNamespaceCount < NAMESPACE_COUNT;
  }

  openNamespace(auth: SocketAuth, listener: SocketListener): SocketConnection {
    const socket = this.manager.socket(`/${this.usedNamespaceCount || ''}`, { auth });
    this.usedNamespaceCount += 1;
    socket.on('connect', () => listener.onConnect());
    socket.on('connect_error', () => listener.onClose());
    socket.on('disconnect', () => listener.onClose());
    socket.onAny((name, payload, sendAck) => listener.onEvent(name, payload, sendAck));
    socket.connect();
    return {
      emit: (name, payload, onAck) => socket.emit(name, payload, onAck),
      close: () => socket.off().offAny().disconnect(),
      closeWebSocket: () => this.close(),
    };
  }

  /** Each open namespace gets `onClose`. */
  close(): void {
    this.isClosed = true;
    this.manager.engine.close();
  }
}
