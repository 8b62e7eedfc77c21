import LockOpen from 'lucide-react-native/icons/lock-open';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { MessageScreen } from '../../components/MessageScreen';
import type { AuthenticationResult } from '../../platform';
import { useAppLockStore } from '../../store/hooks';
import { useAppState } from '../../store/useAppState';

const RESULT_ERRORS: Record<AuthenticationResult, string | null> = {
  authenticated: null,
  rejected: 'Your phone didn’t confirm that it’s you. Try again.',
  unavailable: 'This phone has no passcode. Set one in its settings, then try again.',
};

export function LockScreen(): ReactNode {
  const unlock = useAppLockStore((state) => state.unlock);
  const appState = useAppState();
  const [error, setError] = useState<string | null>(null);
  const hasPromptedRef = useRef(false);

  const requestUnlock = useCallback(() => {
    unlock().then(
      (result) => setError(RESULT_ERRORS[result]),
      () => setError(RESULT_ERRORS.rejected),
    );
  }, [unlock]);

  // Prompts by itself only once: the prompt changes the app state, so a repeat would never end.
  useEffect(() => {
    if (appState !== 'active' || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    requestUnlock();
  }, [appState, requestUnlock]);

  return (
    <MessageScreen
      title="Mayfly is locked"
      description="Unlock it the way you unlock this phone."
      footer={
        <>
          {error !== null && <InlineMessage message={error} />}
          <Button icon={LockOpen} label="Unlock" onPress={requestUnlock} />
        </>
      }
    />
  );
}
