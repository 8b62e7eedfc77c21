import { useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { PairingError, type PairingFailure } from '../model/pairingCode';
import { useIdentityStores } from './context';
import type { IdentityStores } from './identityStores';

export interface OpenCode {
  code: string;
  expiresAt: number;
  qrPayload: string;
}

export type CodeStatus =
  | { kind: 'creating' }
  | ({ kind: 'open' } & OpenCode)
  | { kind: 'failed'; reason: PairingFailure }
  | { kind: 'paired'; contactId: string }
  | { kind: 'cancelled' };

export interface PairingCodeState {
  status: CodeStatus;
  createCode: () => Promise<void>;
  /** Withdraws the open code, or the one that is still being created. */
  cancelCode: () => void;
  /** Watches for a claim of the open code, and returns a function that stops watching. */
  watchClaims: () => () => void;
}

export function getPairingFailure(error: unknown): PairingFailure {
  return error instanceof PairingError ? error.reason : 'relayError';
}

export function createPairingCodeStore(
  { services, contacts }: IdentityStores,
  nickname: string | null,
): StoreApi<PairingCodeState> {
  const withdrawCode = (code: string): void => {
    // A code that cannot be withdrawn still expires by itself.
    services.pairing.cancelCode(code).catch(() => undefined);
  };

  return createStore<PairingCodeState>((set, get) => ({
    status: { kind: 'creating' },
    createCode: async () => {
      set({ status: { kind: 'creating' } });
      try {
        const openCode = await services.pairing.createCode(nickname);
        if (get().status.kind === 'cancelled') withdrawCode(openCode.code);
        else set({ status: { kind: 'open', ...openCode } });
      } catch (error) {
        set({ status: { kind: 'failed', reason: getPairingFailure(error) } });
      }
    },
    cancelCode: () => {
      const { status } = get();
      if (status.kind === 'open') withdrawCode(status.code);
      if (status.kind === 'creating') set({ status: { kind: 'cancelled' } });
    },
    watchClaims: () => {
      const handlePaired = ({ contactId, code }: { contactId: string; code: string }): void => {
        const { status } = get();
        if (status.kind !== 'open' || status.code !== code) return;
        void contacts
          .getState()
          .refreshContacts([contactId])
          .then(() => set({ status: { kind: 'paired', contactId } }));
      };
      services.events.on('paired', handlePaired);
      return () => services.events.off('paired', handlePaired);
    },
  }));
}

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
