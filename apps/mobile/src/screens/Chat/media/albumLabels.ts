import type { Album } from '../../../model/album';
import type { Message } from '../../../model/message';
import { getTransferStatus } from './transferStatus';

function countItems(album: readonly Message[], isMatch: (item: Message) => unknown): number {
  return album.filter(isMatch).length;
}

function formatCount(count: number, noun: string): string[] {
  return count === 0 ? [] : [`${count} ${noun}${count === 1 ? '' : 's'}`];
}

export function getAlbumTitle(album: readonly Message[]): string {
  const videoCount = countItems(album, ({ kind }) => kind === 'video');
  return [
    ...formatCount(album.length - videoCount, 'photo'),
    ...formatCount(videoCount, 'video'),
  ].join(', ');
}

/** What keeps some items from being opened, or null if nothing does. */
export function getAlbumTransferLabel(album: Album): string | null {
  const transfers = album.flatMap(({ media, status }) =>
    media ? [{ ...getTransferStatus(media, status), isPaused: media.pause !== null }] : [],
  );
  const active = transfers.filter(({ type }) => type === 'active');
  const paused = active.find(({ isPaused }) => isPaused);
  if (paused) return paused.label;
  if (active.length > 0) {
    const verb = album[0].direction === 'out' ? 'Sending' : 'Receiving';
    return `${verb} · ${album.length - active.length} of ${album.length}`;
  }
  const stoppedCount = transfers.filter(({ type }) => type === 'stopped').length;
  if (stoppedCount > 0) return `${stoppedCount} not downloaded`;
  return transfers.find(({ label }) => label !== null)?.label ?? null;
}

/** The card's countdown is that of the seen items, so it says that the others stay. */
export function listAlbumCardDetails(album: Album): string[] {
  const seenCount = countItems(album, ({ readAt }) => readAt !== null);
  if (seenCount === 0) return ['Tap to view'];
  const label = `Tap to view · ${seenCount} seen`;
  return seenCount < album.length ? [label, 'Unseen ones stay'] : [label];
}
