import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../platform';

export const screenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
