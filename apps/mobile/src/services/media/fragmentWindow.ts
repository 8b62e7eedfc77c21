import { linkAbortController } from '../../model/abortSignal';
import { throwIfAborted } from './cancellation';

/** How many fragments of one file are in flight. */
export const WINDOW_SIZE = 3;

interface WindowOptions {
  startIndex: number;
  fragmentCount: number;
  signal: AbortSignal;
  transferFragment(fragmentIndex: number, signal: AbortSignal): Promise<void>;
  /** Every fragment below `nextFragmentIndex` has been transferred. */
  saveProgress(nextFragmentIndex: number): Promise<void>;
}

/** Transfers fragments through a sliding window. No request is in flight once it settles. */
export async function transferFragments(options: WindowOptions): Promise<void> {
  const { startIndex, fragmentCount, signal } = options;
  const controller = linkAbortController(signal);

  const inFlight: Promise<void>[] = [];
  try {
    for (let index = startIndex; index < fragmentCount; index += 1) {
      throwIfAborted(signal);
      while (inFlight.length < Math.min(WINDOW_SIZE, fragmentCount - index)) {
        const transfer = options.transferFragment(index + inFlight.length, controller.signal);
        // The rejection is handled when this fragment is first in `inFlight`.
        transfer.catch(() => undefined);
        inFlight.push(transfer);
      }
      await inFlight.shift();
      await options.saveProgress(index + 1);
    }
  } finally {
    controller.unlink();
    controller.abort();
    await Promise.allSettled(inFlight);
  }
}
