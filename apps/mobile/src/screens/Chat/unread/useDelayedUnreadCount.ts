import { useEffect, useState } from 'react';

/** Longer than a live message stays unread, so that it does not flash the bar and the divider. */
const APPEARANCE_DELAY_MS = 900;

/** Returns `unreadCount`, but rises from zero only after a delay. */
export function useDelayedUnreadCount(unreadCount: number): number {
  const hasUnread = unreadCount > 0;
  const [isShown, setIsShown] = useState(hasUnread);
  if (isShown && !hasUnread) setIsShown(false);

  useEffect(() => {
    if (!hasUnread) return;
    const timer = setTimeout(() => setIsShown(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasUnread]);

  return isShown ? unreadCount : 0;
}
