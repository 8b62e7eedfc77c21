// The photos and videos of an album are separate messages that share `media.albumId`.

import type { Message } from './message';

/** The order of picking. An item's `sentAt` follows its upload, and changes with a resend. */
export function compareAlbumItems(first: Message, second: Message): number {
  return first.senderSeq - second.senderSeq;
}
