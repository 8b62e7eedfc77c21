import LockOpen from 'lucide-react-native/icons/lock-open';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { MessageScreen } from '../../components/MessageScreen';
import { useAppLockStore } from '../../store/hooks';
import { useAppState } from '../../store/useAppState';

export function LockScreen(): ReactNode {
  const unlock = useAppLockStore((state) => state.unlock);
  const appState = useAppState();
  const [wasRejected, setWasRejected] = useState(false);
  const hasPromptedRef = useRef(false);

  const requestUnlock = useCallback(() => {
    unlock().then(
      (result) => setWasRejected(result === 'rejected'),
      () => setWasRejected(true),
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
      description="Your chats stay hidden and unread until you unlock it."
      footer={
        <>
          {wasRejected && (
            <InlineMessage message="Your phone didn’t confirm that it’s you. Try again." />
          )}
          <Button icon={LockOpen} label="Unlock" onPress={requestUnlock} />
        </>
      }
    />
  );
}
