import { formatClockTime } from '../../i18n/formatTime';
import type { Message } from '../../model/message';
import { KIND_LABELS } from '../Chat/messageLabels';

/** "Photo · 14:02". */
export function formatViewerSubtitle({ kind, sentAt }: Message): string {
  return `${KIND_LABELS[kind]} · ${formatClockTime(sentAt)}`;
}
