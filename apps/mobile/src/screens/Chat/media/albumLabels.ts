import { plural, t } from '@lingui/core/macro';
import { formatNumber, joinPhrases } from '../../../i18n/format';
import type { Album } from '../../../model/album';
import type { Message } from '../../../model/message';
import { describeActiveTransfer, getTransferStatus } from './transferStatus';

/** "2 of 5" for `index` 1 and `itemCount` 5. */
export function formatItemPosition(index: number, itemCount: number): string {
  const position = formatNumber(index + 1);
  const total = formatNumber(itemCount);
  return t`${position} of ${total}`;
}

export function getAlbumTitle(album: readonly Message[]): string {
  const videoCount = album.filter(({ kind }) => kind === 'video').length;
  const photoCount = album.length - videoCount;
  return joinPhrases([
    photoCount > 0 && plural(photoCount, { one: '# photo', other: '# photos' }),
    videoCount > 0 && plural(videoCount, { one: '# video', other: '# videos' }),
  ]);
}

/** Describes the unfinished transfers of `album`. Null if there are none. */
export function getAlbumTransferLabel(album: Album): string | null {
  const transfers = album.flatMap(({ media, status }) =>
    media ? [{ ...getTransferStatus(media, status), isPaused: media.pause !== null }] : [],
  );
  const active = transfers.filter(({ type }) => type === 'active');
  const paused = active.find(({ isPaused }) => isPaused);
  if (paused) return paused.label;
  if (active.length > 0) {
    const completed = formatNumber(album.length - active.length);
    const total = formatNumber(album.length);
    return describeActiveTransfer(album[0].direction, t`${completed} of ${total}`);
  }
  const stoppedCount = transfers.filter(({ type }) => type === 'stopped').length;
  if (stoppedCount > 0) {
    return plural(stoppedCount, { one: '# not downloaded', other: '# not downloaded' });
  }
  return transfers.find(({ label }) => label !== null)?.label ?? null;
}

/** The card's countdown is that of the seen items, so it says that the others are not deleted. */
export function listAlbumCardDetails(album: Album): string[] {
  const seenCount = album.filter(({ readAt }) => readAt !== null).length;
  if (seenCount === 0) return [t`Tap to view`];
  const label = plural(seenCount, { one: 'Tap to view · # seen', other: 'Tap to view · # seen' });
  return seenCount < album.length ? [label, t`Unseen ones stay`] : [label];
}
