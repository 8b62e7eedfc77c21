import { plural } from '@lingui/core/macro';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../store/context';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Arrivals that are less than this apart are announced together. */
export const ANNOUNCEMENT_DEBOUNCE_MS = 1000;

/**
 * Announces how many messages arrived while the screen was visible, without their content or sender.
 * It follows `unreadCount`, since a chat does not load an arrival beyond its current page.
 */
export function useArrivalAnnouncement(unreadCount: number): void {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const previousUnreadCountRef = useRef(unreadCount);
  const arrivalCountRef = useRef(0);

  useEffect(() => {
    const addedCount = Math.max(0, unreadCount - previousUnreadCountRef.current);
    const arrivalCount = isVisible ? arrivalCountRef.current + addedCount : 0;
    previousUnreadCountRef.current = unreadCount;
    arrivalCountRef.current = arrivalCount;
    if (arrivalCount === 0) return;
    return clock.schedule(ANNOUNCEMENT_DEBOUNCE_MS, () => {
      arrivalCountRef.current = 0;
      AccessibilityInfo.announceForAccessibility(
        plural(arrivalCount, { one: 'New message', other: '# new messages' }),
      );
    });
  }, [clock, isVisible, unreadCount]);
}
