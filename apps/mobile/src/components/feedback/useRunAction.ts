import { t } from '@lingui/core/macro';
import { useCallback } from 'react';
import { describeFailure } from './describeFailure';
import { useShowToast } from './Toast';

type RunAction = (action: Promise<unknown>, failureMessage?: string) => void;

/** For event handlers: shows `failureMessage` in a toast if `action` rejects. */
export function useRunAction(): RunAction {
  const showToast = useShowToast();
  return useCallback(
    (action, failureMessage = t`That didn’t work. Try again.`) => {
      action.catch((error) => showToast(describeFailure(error, failureMessage)));
    },
    [showToast],
  );
}
