import { startOfDay } from 'date-fns/startOfDay';

import type { Message, NoticeKind } from '../../model/message';
import { isCountingDown, isMasked, isUnread } from '../../model/reading';

/** `unread` moves down as messages are revealed. `new` stays where it was when the chat opened. */
export type Divider = 'unread' | 'new';

export type ListItem =
  | { type: 'encryptionLabel'; key: string }
  | { type: 'dateLabel'; key: string; dayStart: number }
  | { type: 'notice'; key: string; notice: NoticeKind; count: number; isRemoved: boolean }
  // A divider is part of its message's row. As a row that moves, it would take the list with it.
  | { type: 'message'; key: string; message: Message; divider: Divider | null; isRemoved: boolean };

export interface ListSource {
  messages: Message[];
  hasOlder: boolean;
  firstUnreadId: string | null;
  removedIds: ReadonlySet<string>;
}

export function createListItems(source: ListSource): ListItem[] {
  const { messages, hasOlder, firstUnreadId, removedIds } = source;
  const items: ListItem[] = hasOlder ? [] : [{ type: 'encryptionLabel', key: 'encryptionLabel' }];
  const firstMasked = messages.find((message) => isMasked(message) && isUnread(message));
  let previousDayStart: number | null = null;

  function getDivider(message: Message): Divider | null {
    if (firstMasked) return message === firstMasked ? 'unread' : null;
    return message.id === firstUnreadId && message.timer !== 'afterRead' ? 'new' : null;
  }

  for (const [index, message] of messages.entries()) {
    const dayStart = startOfDay(message.sentAt).getTime();
    // The list keeps its first visible row in position when a page is prepended, so that row must
    // not be a date label, which would move above the new page.
    const continuesOlderPage = hasOlder && index === 0;
    if (dayStart !== previousDayStart && !continuesOlderPage) {
      items.push({ type: 'dateLabel', key: `date:${dayStart}`, dayStart });
    }
    previousDayStart = dayStart;

    // The prefix keeps an ID that the peer chose from colliding with the key of a label.
    const row = { key: `message:${message.id}`, isRemoved: removedIds.has(message.id) };
    const { notice } = message;
    const previous = items.at(-1);
    if (notice === null) {
      items.push({ ...row, type: 'message', message, divider: getDivider(message) });
    } else if (notice === 'expiredUnread' && isNotice(previous, notice)) {
      previous.count += 1;
    } else {
      items.push({ ...row, type: 'notice', notice, count: 1 });
    }
  }
  return items;
}

function isNotice(
  item: ListItem | undefined,
  notice: NoticeKind,
): item is Extract<ListItem, { type: 'notice' }> {
  return item?.type === 'notice' && item.notice === notice;
}

export function findMessageIndex(items: ListItem[], messageId: string | null): number {
  return items.findIndex((item) => item.type === 'message' && item.message.id === messageId);
}

/**
 * The first index of the run of unread and counting-down messages that ends the list. It is past
 * the last index unless the last message is unread.
 */
export function findRunStart(items: ListItem[]): number {
  const last = items.at(-1);
  if (last?.type !== 'message' || !isUnread(last.message)) return items.length;
  const isInRun = (item: ListItem): boolean =>
    item.type === 'message' && (isUnread(item.message) || isCountingDown(item.message));
  return items.map(isInRun).lastIndexOf(false) + 1;
}
