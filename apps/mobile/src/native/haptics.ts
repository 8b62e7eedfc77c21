import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../platform';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  play: (pattern) => trigger(FEEDBACK_TYPES[pattern]),
};
