import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True around the screens that the app lock hides, which stay mounted. */
export const AnnouncementsMutedContext = createContext(false);

/** Has the screen reader speak `message` when it changes. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  const isMuted = useContext(AnnouncementsMutedContext);
  const announceMessage = useEffectEvent((text: string) => {
    if (!isMuted) AccessibilityInfo.announceForAccessibility(text);
  });
  useEffect(() => {
    if (message !== null) announceMessage(message);
  }, [message]);
}
