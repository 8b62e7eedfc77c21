import { formatClockTime } from '../../i18n/formatTime';
import type { Message } from '../../model/message';
import { getKindLabel } from '../Chat/messageLabels';

/** "Photo · 14:02". */
export function formatViewerSubtitle({ kind, sentAt }: Message): string {
  return `${getKindLabel(kind)} · ${formatClockTime(sentAt)}`;
}
