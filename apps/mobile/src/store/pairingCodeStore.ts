import { createStore, type StoreApi } from 'zustand';
import { PairingError, type CreatedCode, type PairingFailure } from '../model/pairingCode';
import type { IdentityStores } from './identityStores';

export type OpenCode = CreatedCode;

export type CodeStatus =
  | { kind: 'creating' }
  | ({ kind: 'open' } & OpenCode)
  | { kind: 'failed'; reason: PairingFailure }
  | { kind: 'paired'; contactId: string }
  | { kind: 'cancelled' };

export interface PairingCodeState {
  status: CodeStatus;
  createCode: () => Promise<void>;
  /** Cancels the open code, or the one that is still being created. */
  cancelCode: () => void;
  /** Watches for a claim of any code that it has shown, and returns a function that stops watching. */
  watchClaims: () => () => void;
}

export function getPairingFailure(error: unknown): PairingFailure {
  return error instanceof PairingError ? error.reason : 'relayError';
}

export function createPairingCodeStore(
  { services, contacts }: IdentityStores,
  nickname: string | null,
  restoredCode?: OpenCode,
): StoreApi<PairingCodeState> {
  // A code that expired while the phone was offline may have been claimed before its expiry.
  const shownCodes = new Set(restoredCode && [restoredCode.code]);
  const requestCancellation = (code: string): void => {
    // A code that cannot be cancelled still expires by itself.
    services.pairing.cancelCode(code).catch(() => undefined);
  };

  return createStore<PairingCodeState>((set, get) => ({
    status: restoredCode ? { kind: 'open', ...restoredCode } : { kind: 'creating' },
    createCode: async () => {
      set({ status: { kind: 'creating' } });
      try {
        const openCode = await services.pairing.createCode(nickname);
        shownCodes.add(openCode.code);
        if (get().status.kind === 'cancelled') requestCancellation(openCode.code);
        else set({ status: { kind: 'open', ...openCode } });
      } catch (error) {
        set({ status: { kind: 'failed', reason: getPairingFailure(error) } });
      }
    },
    cancelCode: () => {
      const { status } = get();
      if (status.kind === 'open') requestCancellation(status.code);
      if (status.kind === 'creating') set({ status: { kind: 'cancelled' } });
    },
    watchClaims: () => {
      const handlePaired = ({ contactId, code }: { contactId: string; code: string }): void => {
        if (!shownCodes.has(code)) return;
        const { status } = get();
        if (status.kind === 'open' && status.code !== code) requestCancellation(status.code);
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
