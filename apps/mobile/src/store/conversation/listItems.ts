import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

import { getAlbumKey, groupAlbums, mergeAlbumItems, type Album } from '../../model/album';
import type { Message, NoticeKind } from '../../model/message';
import { isCountingDown, isMasked, isUnread } from '../../model/reading';
import { MINUTE_MS } from '../../model/timer';

/** A message that follows a gap of at least this length gets a time label. */
const TIME_LABEL_GAP_MS = 10 * MINUTE_MS;

/** `unread` moves down as messages are revealed. `new` stays where it was when the chat opened. */
export type Divider = 'unread' | 'new';

interface MessageItem {
  type: 'message';
  key: string;
  /** For an album, its summary. */
  message: Message;
  /** Null unless the row has several items. */
  album: Album | null;
  /** Part of its message's row. As a row of its own, it would shift the scroll position when it moves. */
  divider: Divider | null;
  /** A run is one sender's consecutive messages, with no label or notice between them. */
  isRunEnd: boolean;
  isRemoved: boolean;
}

export type ListItem =
  | { type: 'encryptionLabel'; key: string }
  | { type: 'timeLabel'; key: string; time: number; hasDay: boolean }
  | { type: 'notice'; key: string; notice: NoticeKind; count: number; isRemoved: boolean }
  | MessageItem;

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
  // The list keeps its first visible row in position when a page is prepended, so that row must
  // not be a time label, which could move above the new page.
  let previousTime = hasOlder ? messages[0]?.sentAt : undefined;

  function getDivider(album: Album): Divider | null {
    if (firstMasked) return album.includes(firstMasked) ? 'unread' : null;
    const isNew = album.some(({ id, timer }) => id === firstUnreadId && timer !== 'afterRead');
    return isNew ? 'new' : null;
  }

  for (const group of groupAlbums(messages)) {
    const album = omitRemovedItems(group, removedIds);
    const message = mergeAlbumItems(album);
    // A resend dates an item later, but does not move its album.
    const sentAt = Math.min(...group.map((item) => item.sentAt));
    const label = createTimeLabel({ ...message, sentAt }, previousTime);
    if (label) items.push(label);
    if (label || message.notice === null) previousTime = sentAt;

    // The prefix keeps an ID that the peer chose from colliding with the key of a label.
    const row = { key: getAlbumKey(message), isRemoved: removedIds.has(message.id) };
    const { notice } = message;
    const previous = items.at(-1);
    if (notice === null) {
      if (previous?.type === 'message') {
        previous.isRunEnd = previous.message.direction !== message.direction;
      }
      items.push({
        ...row,
        type: 'message',
        message,
        album: album.length > 1 ? album : null,
        divider: getDivider(album),
        isRunEnd: true,
      });
    } else if (isNotice(previous, notice)) {
      previous.count += 1;
    } else {
      items.push({ ...row, type: 'notice', notice, count: 1 });
    }
  }
  return items;
}

/** A row that has lost all its items keeps them for its removal animation. */
function omitRemovedItems(album: Album, removedIds: ReadonlySet<string>): Album {
  const [first, ...rest] = album.filter(({ id }) => !removedIds.has(id));
  return first ? [first, ...rest] : album;
}

function createTimeLabel(message: Message, previousTime: number | undefined): ListItem | null {
  const { id, sentAt: time, notice } = message;
  if (previousTime === undefined || !isSameDay(previousTime, time)) {
    return { type: 'timeLabel', key: `day:${startOfDay(time).getTime()}`, time, hasDay: true };
  }
  if (notice !== null || time - previousTime < TIME_LABEL_GAP_MS) return null;
  return { type: 'timeLabel', key: `time:${id}`, time, hasDay: false };
}

function isNotice(
  item: ListItem | undefined,
  notice: NoticeKind,
): item is Extract<ListItem, { type: 'notice' }> {
  return item?.type === 'notice' && item.notice === notice;
}

export function findMessageIndex(items: ListItem[], messageId: string | null): number {
  return items.findIndex(
    (item) =>
      item.type === 'message' && (item.album ?? [item.message]).some(({ id }) => id === messageId),
  );
}

/**
 * The first index of the run of unread and counting-down messages that ends the list. It is past
 * the last index unless the last message is unread.
 */
export function findRunStart(items: ListItem[]): number {
  const last = items.at(-1);
  if (last?.type !== 'message' || !isUnread(last.message)) return items.length;
  const isInRun = (item: ListItem): boolean =>
    item.type === 'timeLabel' ||
    (item.type === 'message' && (isUnread(item.message) || isCountingDown(item.message)));
  const startIndex = items.map(isInRun).lastIndexOf(false) + 1;
  return items[startIndex]?.type === 'timeLabel' ? startIndex + 1 : startIndex;
}
