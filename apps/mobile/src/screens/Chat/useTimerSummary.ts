import { useWindowDimensions } from 'react-native';
import { formatTimerSummary } from '../../components/format';
import type { Timer } from '../../model/timer';

/** The window width at which "Disappears after 5 minutes" fits the app bar. */
const MIN_FULL_SUMMARY_WIDTH = 375;

/** "Disappears after 1 hour", or "After 1 hour" on a narrow screen and with large text. */
export function useTimerSummary(timer: Timer): string {
  const { width, fontScale } = useWindowDimensions();
  const summary = formatTimerSummary(timer);
  return width / fontScale >= MIN_FULL_SUMMARY_WIDTH
    ? summary
    : summary.replace('Disappears after', 'After');
}
