import { startOfDay } from 'date-fns/startOfDay';

import type { Message, NoticeKind } from '../../model/message';

export type ListItem =
  | { type: 'encryptionLabel'; key: string }
  | { type: 'dateLabel'; key: string; dayStart: number }
  | { type: 'unreadDivider'; key: string }
  | { type: 'notice'; key: string; notice: NoticeKind; isRemoved: boolean }
  | { type: 'message'; key: string; message: Message; isRemoved: boolean };

export interface ListSource {
  messages: Message[];
  hasOlder: boolean;
  firstUnreadId: string | null;
  removedIds: ReadonlySet<string>;
}

function createMessageItem(message: Message, isRemoved: boolean): ListItem {
  // The prefix keeps an ID that the peer chose from colliding with the key of a label.
  const key = `message:${message.id}`;
  return message.notice
    ? { type: 'notice', key, notice: message.notice, isRemoved }
    : { type: 'message', key, message, isRemoved };
}

export function createListItems(source: ListSource): ListItem[] {
  const { messages, hasOlder, firstUnreadId, removedIds } = source;
  const items: ListItem[] = hasOlder ? [] : [{ type: 'encryptionLabel', key: 'encryptionLabel' }];
  let previousDayStart: number | null = null;

  for (const [index, message] of messages.entries()) {
    const dayStart = startOfDay(message.sentAt).getTime();
    // The list keeps its first visible row in position when a page is prepended, so that row must
    // not be a date label, which would move above the new page.
    const continuesOlderPage = hasOlder && index === 0;
    if (dayStart !== previousDayStart && !continuesOlderPage) {
      items.push({ type: 'dateLabel', key: `date:${dayStart}`, dayStart });
    }
    previousDayStart = dayStart;

    if (message.id === firstUnreadId) items.push({ type: 'unreadDivider', key: 'unreadDivider' });
    items.push(createMessageItem(message, removedIds.has(message.id)));
  }
  return items;
}
