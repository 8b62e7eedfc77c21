import { createStore, type StoreApi } from 'zustand';
import type { Appearance } from '../model/appearance';
import type { Runtime, RuntimeState } from '../services/runtime';
import { createIdentityStores, type IdentityStores } from './identityStores';

export type Lifecycle =
  Exclude<RuntimeState, { phase: 'ready' }> | { phase: 'ready'; stores: IdentityStores };

export interface AppStoreState {
  lifecycle: Lifecycle;
  appearance: Appearance;
  /** The relay still holds the data of a wiped identity. */
  hasPendingPurges: boolean;
  start: () => Promise<void>;
  createIdentity: (nickname: string) => Promise<void>;
  wipeIdentity: () => Promise<void>;
  setAppearance: (appearance: Appearance) => Promise<void>;
}

export type AppStore = StoreApi<AppStoreState>;

function createLifecycle(state: RuntimeState): Lifecycle {
  return state.phase === 'ready'
    ? { phase: 'ready', stores: createIdentityStores(state.services) }
    : state;
}

/** The only store that outlives an identity. A wipe drops the others with their data. */
export function createAppStore(runtime: Runtime): AppStore {
  const store = createStore<AppStoreState>(() => ({
    lifecycle: createLifecycle(runtime.getState()),
    appearance: runtime.getAppearance(),
    hasPendingPurges: runtime.hasPendingPurges(),
    start: () => runtime.start(),
    createIdentity: (nickname) => runtime.createIdentity(nickname),
    wipeIdentity: () => runtime.wipeIdentity(),
    setAppearance: (appearance) => runtime.setAppearance(appearance),
  }));
  runtime.events.on('stateChanged', (state) =>
    store.setState({ lifecycle: createLifecycle(state), appearance: runtime.getAppearance() }),
  );
  runtime.events.on('appearanceChanged', (appearance) => store.setState({ appearance }));
  runtime.events.on('pendingPurgesChanged', () =>
    store.setState({ hasPendingPurges: runtime.hasPendingPurges() }),
  );
  return store;
}
