import { SECOND_MS } from '../../model/timer';
import type { KeyStore, Platform } from '../../platform';

export const KEY_STORE_TIMEOUT_MS = 10 * SECOND_MS;

export class KeyStoreError extends Error {
  constructor(readonly cause: unknown) {
    super('The keystore failed or timed out');
    this.name = 'KeyStoreError';
  }
}

/** Rejects with KeyStoreError if `operation` rejects or exceeds KEY_STORE_TIMEOUT_MS. */
export function callKeyStore<Result>(
  { clock, keyStore }: Pick<Platform, 'clock' | 'keyStore'>,
  operation: (keyStore: KeyStore) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectWithCause = (cause: unknown) => reject(new KeyStoreError(cause));
    const cancelTimer = clock.schedule(KEY_STORE_TIMEOUT_MS, () =>
      rejectWithCause(new Error(`No result within timeoutMs=${KEY_STORE_TIMEOUT_MS}`)),
    );
    operation(keyStore).then(resolve, rejectWithCause).finally(cancelTimer);
  });
}
