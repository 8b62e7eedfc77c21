import { useCallback, useEffect, useRef, useState } from 'react';

const MIN_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 50;

/** A message that clears itself after enough time to read it. Showing it again restarts that. */
export function useTransientMessage(): [string | null, (message: string) => void] {
  const [message, setMessage] = useState<string | null>(null);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const showMessage = useCallback((nextMessage: string) => {
    const durationMs = MIN_DURATION_MS + nextMessage.length * DURATION_PER_CHARACTER_MS;
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => setMessage(null), durationMs);
    setMessage(nextMessage);
  }, []);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);
  return [message, showMessage];
}
