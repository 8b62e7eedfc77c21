import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIdentityStores } from './context';
import { createPairingCodeStore, type OpenCode, type PairingCodeState } from './pairingCodeStore';

/** Creates a pairing code when the caller mounts, unless it is given one. */
export function usePairingCode(nickname: string | null, restoredCode?: OpenCode): PairingCodeState {
  const stores = useIdentityStores();
  const [store] = useState(() => createPairingCodeStore(stores, nickname, restoredCode));
  useEffect(() => {
    const { status, createCode, watchClaims } = store.getState();
    if (status.kind === 'creating') void createCode();
    return watchClaims();
  }, [store]);
  return useStore(store);
}
