import { AttachmentError } from '../../model/attachment';

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AttachmentError('cancelled');
  }
}

/**
 * Resolves when `subscribe` calls its listener, and rejects when `signal` aborts. `subscribe`
 * returns the function that removes the listener.
 */
export function waitForEvent(
  signal: AbortSignal,
  subscribe: (listener: () => void) => () => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const stopWaiting = (): void => {
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      if (signal.aborted) {
        reject(new AttachmentError('cancelled'));
      } else {
        resolve();
      }
    };
    const unsubscribe = subscribe(stopWaiting);
    signal.addEventListener('abort', stopWaiting);
  });
}

/** Resolves when `promise` settles, and rejects when `signal` aborts. */
export function waitForPromise(signal: AbortSignal, promise: Promise<unknown>): Promise<void> {
  return waitForEvent(signal, (listener) => {
    promise.then(listener, listener);
    return () => undefined;
  });
}
