import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIdentityStores } from './context';
import { createPairingCodeStore, type PairingCodeState } from './pairingCodeStore';

/** Creates a pairing code when the caller mounts. */
export function usePairingCode(nickname: string | null): PairingCodeState {
  const stores = useIdentityStores();
  const [store] = useState(() => createPairingCodeStore(stores, nickname));
  useEffect(() => {
    void store.getState().createCode();
    return store.getState().watchClaims();
  }, [store]);
  return useStore(store);
}
