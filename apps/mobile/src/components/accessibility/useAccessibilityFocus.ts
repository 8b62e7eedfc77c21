import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { usePlatform } from '../../store/hooks';

/** Returns a ref for an accessible view, which gets the screen reader's focus on `shouldFocus`. */
export function useAccessibilityFocus(shouldFocus: boolean, delayMs = 0): RefObject<View | null> {
  const { screenReader } = usePlatform();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (!shouldFocus) return;
    // An effect can run before the native view has mounted or received its new label.
    const timeoutId = setTimeout(() => {
      if (viewRef.current) screenReader.moveFocus(viewRef.current);
    }, delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, screenReader, shouldFocus]);
  return viewRef;
}
