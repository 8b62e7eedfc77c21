import { useCallback, useEffect, useRef, useState } from 'react';
import type { AuthenticationResult } from '../../platform';
import { useAppLockStore } from '../../store/hooks';
import { useAppState } from '../../store/useAppState';

interface UnlockPrompt {
  /** Of the latest prompt. */
  result: AuthenticationResult | null;
  requestUnlock: () => void;
}

/** With `isAutomatic`, shows the system's prompt as soon as the app is active. */
export function useUnlockPrompt(isAutomatic: boolean): UnlockPrompt {
  const unlock = useAppLockStore((state) => state.unlock);
  const appState = useAppState();
  const [result, setResult] = useState<AuthenticationResult | null>(null);
  const hasPromptedRef = useRef(false);

  const requestUnlock = useCallback(() => {
    unlock().then(setResult, () => setResult('rejected'));
  }, [unlock]);

  // Prompts by itself only once: the prompt changes the app state, so a repeat would never end.
  useEffect(() => {
    if (!isAutomatic || appState !== 'active' || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    requestUnlock();
  }, [appState, isAutomatic, requestUnlock]);

  return { result, requestUnlock };
}
