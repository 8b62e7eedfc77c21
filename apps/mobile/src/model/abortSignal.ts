export interface LinkedAbortController {
  signal: AbortSignal;
  abort: () => void;
  /** Stops following the parent, which would otherwise keep a listener for each finished child. */
  unlink: () => void;
}

/** A controller that also aborts with `parent`. React Native has no `AbortSignal.any`. */
export function linkAbortController(parent: AbortSignal | undefined): LinkedAbortController {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  if (parent?.aborted) abort();
  parent?.addEventListener('abort', abort);
  return {
    signal: controller.signal,
    abort,
    unlink: () => parent?.removeEventListener('abort', abort),
  };
}
