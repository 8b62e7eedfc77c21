import { useEffect } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { IncomingLinks } from '../platform';
import type { Runtime } from '../services/runtime';

/** A link waits here, in memory only, through First launch and the lock. */
export type LinkStore = StoreApi<{ url: string | null }>;

export function createLinkStore(links: IncomingLinks, runtime: Runtime): LinkStore {
  const store: LinkStore = createStore(() => ({ url: null as string | null }));
  links.onOpen((url) => store.setState({ url }));
  runtime.events.on('stateChanged', ({ phase }) => {
    if (phase === 'wiping') store.setState({ url: null });
  });
  return store;
}

/** For the root component, which Android mounts again for each new activity. */
export function useLaunchUrl(links: IncomingLinks, store: LinkStore): void {
  useEffect(() => {
    void links.getLaunchUrl().then((url) => url !== null && store.setState({ url }));
  }, [links, store]);
}
