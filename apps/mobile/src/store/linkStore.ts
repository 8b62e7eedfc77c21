import { useEffect } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { IncomingLinks } from '../platform';
import type { Runtime } from '../services/runtime';

/** A link waits here, in memory only, through First launch and the lock. A wipe drops it. */
export type LinkStore = StoreApi<{ url: string | null }>;

export function createLinkStore(links: IncomingLinks, runtime: Runtime): LinkStore {
  const store: LinkStore = createStore(() => ({ url: null as string | null }));
  links.onOpen((url) => store.setState({ url }));
  let previousPhase = runtime.getState().phase;
  runtime.events.on('stateChanged', ({ phase }) => {
    // A duress wipe goes from `ready` to `ready`, without the `wiping` phase.
    if (phase === 'wiping' || previousPhase === 'ready') store.setState({ url: null });
    previousPhase = phase;
  });
  return store;
}

/** For the root component, which Android mounts again for each new activity. */
export function useLaunchUrl(links: IncomingLinks, store: LinkStore): void {
  useEffect(() => {
    void links.getLaunchUrl().then((url) => url !== null && store.setState({ url }));
  }, [links, store]);
}
