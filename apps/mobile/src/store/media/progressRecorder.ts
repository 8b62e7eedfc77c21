import type { MessageKey } from '../../model/message';
import { SECOND_MS } from '../../model/timer';
import type { Services } from '../../services';

export const PROGRESS_SAVE_INTERVAL_MS = SECOND_MS;

/**
 * Stores the user's progress in one viewing of a long message or media. A failed write is
 * ignored: it leaves the message unfinished, which deletes nothing.
 */
export interface ProgressRecorder {
  /** Reports that content is being shown or played. The first call marks the message as opened. */
  recordProgress: (fraction: number) => void;
  recordFinish: () => void;
  recordFailure: () => void;
  /** Starts the countdown of a finished message. */
  recordClose: () => void;
}

export function createProgressRecorder(
  { clock, messages }: Pick<Services, 'clock' | 'messages'>,
  key: MessageKey,
): ProgressRecorder {
  let unsavedFraction: number | null = null;
  let isThrottled = false;

  const ignoreFailure = (write: Promise<void>): void => void write.catch(() => undefined);

  function saveProgress(): void {
    if (unsavedFraction !== null) ignoreFailure(messages.saveProgress(key, unsavedFraction));
    unsavedFraction = null;
  }

  function saveAndThrottle(): void {
    isThrottled = unsavedFraction !== null;
    if (isThrottled) clock.schedule(PROGRESS_SAVE_INTERVAL_MS, saveAndThrottle);
    saveProgress();
  }

  return {
    recordProgress(fraction) {
      unsavedFraction = Math.min(Math.max(fraction, 0), 1);
      if (!isThrottled) saveAndThrottle();
    },
    recordFinish: () => ignoreFailure(messages.markFinished(key)),
    recordFailure() {
      saveProgress();
      ignoreFailure(messages.markOpenFailed(key));
    },
    recordClose() {
      saveProgress();
      ignoreFailure(messages.markClosed(key));
    },
  };
}
