import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findNextAlbumItem,
  listUncoveredItems,
  MAX_TILE_COUNT,
  type Album,
} from '../../../model/album';
import { BubbleCard } from '../bubble/BubbleCard';
import {
  formatItemPosition,
  getAlbumTitle,
  getAlbumTransferLabel,
  listAlbumCardDetails,
} from './albumLabels';
import { AlbumTile } from './AlbumTile';
import { ThumbnailBadge } from './Thumbnail';
import { useOpenViewer } from './useOpenViewer';

const GAP = 2;

/** The media part of an album's bubble: a grid, or with "After read" a card that shows nothing. */
export function AlbumContent({ album }: { album: Album }): ReactNode {
  const openViewer = useOpenViewer();
  const { direction, timer } = album[0];
  const transferLabel = getAlbumTransferLabel(album);

  if (timer === 'afterRead') {
    return (
      <BubbleCard
        direction={direction}
        icon={Images}
        title={getAlbumTitle(album)}
        details={listAlbumCardDetails(album).concat(transferLabel ?? [])}
        onPress={() => openViewer(findNextAlbumItem(album))}
      />
    );
  }

  const uncoveredCount = listUncoveredItems(album).length;
  const tiles = album
    .slice(0, MAX_TILE_COUNT)
    .map((message, index) => (
      <AlbumTile
        key={message.id}
        message={message}
        positionLabel={formatItemPosition(index, album.length)}
        coveredCount={index < uncoveredCount ? 0 : album.length - uncoveredCount}
        onPress={() => openViewer(message)}
      />
    ));
  // Of three tiles, the first has a row to itself.
  const firstRowLength = tiles.length === 3 ? 1 : 2;
  return (
    <View style={styles.grid}>
      <View style={styles.row}>{tiles.slice(0, firstRowLength)}</View>
      {tiles.length > 2 && <View style={styles.row}>{tiles.slice(firstRowLength)}</View>}
      {transferLabel !== null && <ThumbnailBadge text={transferLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { width: '100%', aspectRatio: 2, flexDirection: 'row', gap: GAP },
});
