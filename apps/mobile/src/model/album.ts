// The photos and videos of an album are separate messages, each with its own status and deadline.

import type { Message, MessageStatus } from './message';

/** The items of an album in the order of picking, or one message. */
export type Album = readonly [Message, ...Message[]];

export const MAX_TILE_COUNT = 4;

const STATUS_ORDER: MessageStatus[] = ['failed', 'pending', 'sent', 'delivered', 'read'];

/** Equal for the items of one album. The peer chooses its IDs and timers, so both are part of it. */
export function getAlbumKey({ id, direction, timer, media }: Message): string {
  return media?.albumId ? `album:${direction}:${timer}:${media.albumId}` : `message:${id}`;
}

/** An item's `sentAt` follows its upload and changes with a resend, but its `senderSeq` does not. */
export function compareAlbumItems(first: Message, second: Message): number {
  return first.senderSeq - second.senderSeq;
}

/** Each album takes the position of its earliest message, even if others were sent in between. */
export function groupAlbums(messages: Message[]): Album[] {
  const albumsByKey = new Map<string, [Message, ...Message[]]>();
  for (const message of messages) {
    const album = albumsByKey.get(getAlbumKey(message));
    if (album) album.push(message);
    else albumsByKey.set(getAlbumKey(message), [message]);
  }
  return [...albumsByKey.values()].map((album) => album.sort(compareAlbumItems));
}

/** The first item, with the least advanced status, the earliest deadline and any peer reaction. */
export function mergeAlbumItems(album: Album): Message {
  const [first] = album;
  if (album.length === 1) return first;
  const status = STATUS_ORDER.find((value) => album.some((item) => item.status === value));
  const { readAt, expiresAt } = album.reduce((earliest, item) =>
    item.expiresAt < earliest.expiresAt ? item : earliest,
  );
  // An older app shows the items separately, so its user can react to any of them.
  const peerReaction = album.find((item) => item.peerReaction)?.peerReaction ?? null;
  return { ...first, status: status ?? first.status, readAt, expiresAt, peerReaction };
}

/** The items that the grid shows uncovered. Above MAX_TILE_COUNT, the last tile shows a count. */
export function listUncoveredItems(album: Album): Message[] {
  return album.slice(0, album.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : MAX_TILE_COUNT);
}

/** The item at which the viewer opens: the first unread one, preferably one without a failure. */
export function findNextAlbumItem(album: Album): Message {
  const unreadItems = album.filter(
    ({ direction, readAt }) => direction === 'in' && readAt === null,
  );
  const isPlayable = ({ media, hasOpenFailed }: Message) => !hasOpenFailed && !media?.transferError;
  return unreadItems.find(isPlayable) ?? unreadItems[0] ?? album[0];
}
