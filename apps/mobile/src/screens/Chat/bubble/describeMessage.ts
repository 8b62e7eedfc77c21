import { t } from '@lingui/core/macro';
import { formatMessageStatus, joinPhrases } from '../../../i18n/format';
import type { Direction, Message, MessageKind } from '../../../model/message';
import { isUnread } from '../../../model/reading';
import { isolateBidi } from '../../../model/text';
import { TIMER_DURATIONS_MS } from '../../../model/timer';
import { describeTimeLeft, isCountdownRunning, isUnfinished } from './Countdown';
import { getEditLabel, getShownStatus, type EditStatus } from './EditStatus';

export function describeSender(direction: Direction, contactName: string): string {
  const name = isolateBidi(contactName);
  return direction === 'out' ? t`from you` : t`from ${name}`;
}

/** What the footer shows, in words: the status, any edit and the time left. */
export function describeState(message: Message, editStatus: EditStatus, now: number): string {
  return joinPhrases([
    describeStatus(message, editStatus),
    getEditLabel(editStatus),
    describeExpiry(message, now),
  ]);
}

function describeStatus(message: Message, editStatus: EditStatus): string | null {
  if (isUnfinished(message)) return message.direction === 'in' ? t`Unfinished` : t`Opened`;
  if (message.direction === 'in') return isUnread(message) ? t`Unread` : null;
  return formatMessageStatus(getShownStatus(message, editStatus));
}

function describeExpiry(message: Message, now: number): string {
  const remainingMs = message.expiresAt - now;
  if (isUnfinished(message)) return describeTimeLeft(remainingMs);
  if (!isCountdownRunning(message)) return describeCountdownStart(message.kind);
  return describeTimeLeft(Math.min(remainingMs, TIMER_DURATIONS_MS[message.timer]));
}

function describeCountdownStart(kind: MessageKind): string {
  switch (kind) {
    case 'voice':
      return t`Disappears after it’s played`;
    case 'image':
    case 'video':
      return t`Disappears after it’s viewed`;
    case 'document':
      return t`Disappears after it’s opened`;
    default:
      return t`Disappears after it’s read`;
  }
}
