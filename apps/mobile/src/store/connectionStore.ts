import { createStore, type StoreApi } from 'zustand';
import type { ConnectionStatus } from '../model/connection';
import type { Services } from '../services';

export interface ConnectionState {
  status: ConnectionStatus;
}

export function createConnectionStore({ connection, events }: Services): StoreApi<ConnectionState> {
  const store = createStore<ConnectionState>(() => ({ status: connection.getStatus() }));
  events.on('connectionChanged', (status) => store.setState({ status }));
  return store;
}
