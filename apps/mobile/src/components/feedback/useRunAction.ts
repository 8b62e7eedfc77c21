import { useCallback } from 'react';
import { describeFailure } from './describeFailure';
import { useShowToast } from './Toast';

const DEFAULT_FAILURE_MESSAGE = 'That didn’t work. Try again.';

type RunAction = (action: Promise<unknown>, failureMessage?: string) => void;

/** For event handlers: shows `failureMessage` in a toast if `action` rejects. */
export function useRunAction(): RunAction {
  const showToast = useShowToast();
  return useCallback(
    (action, failureMessage = DEFAULT_FAILURE_MESSAGE) => {
      action.catch((error) => showToast(describeFailure(error, failureMessage)));
    },
    [showToast],
  );
}
