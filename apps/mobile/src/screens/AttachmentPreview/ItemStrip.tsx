import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { ProgressRing } from '../../components/feedback/ProgressRing';
import { Icon } from '../../components/graphics/Icon';
import { formatNumber, joinPhrases } from '../../i18n/format';
import { useLocaleKey } from '../../store/hooks';
import type { PreviewItem } from '../../store/media/attachmentPreviewStore';
import { createThemedStyles, spacing } from '../../theme';
import { ThumbnailImage } from '../Chat/media/ThumbnailImage';
import { getKindLabel } from '../Chat/messageLabels';

const TILE_SIZE = 56;
const KIND_ICONS = { image: ImageIcon, video: Play, document: FileText };

function getTileLabel({ picked, phase }: PreviewItem, index: number): string {
  return joinPhrases([
    `${getKindLabel(picked.kind)} ${formatNumber(index + 1)}`,
    phase === 'preparing' && t`preparing`,
    phase === 'failed' && t`can’t be sent`,
  ]);
}

interface ItemStripProps {
  items: PreviewItem[];
  selectedId: number;
  onSelect: (id: number) => void;
}

/** A ScrollView follows its own layout direction. A FlatList would follow `I18nManager.isRTL`. */
export function ItemStrip({ items, selectedId, onSelect }: ItemStripProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {items.map((item, index) => (
        <Pressable
          key={item.id}
          role="radio"
          aria-checked={item.id === selectedId}
          aria-label={getTileLabel(item, index)}
          onPress={() => onSelect(item.id)}
          style={({ pressed }) => [
            styles.tile,
            item.id === selectedId && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <TileContent item={item} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const TileContent = memo(function TileContent({ item }: { item: PreviewItem }): ReactNode {
  useLocaleKey();
  const styles = useStyles();
  const { kind } = item.picked;
  if (item.phase === 'failed') return <Icon icon={CircleAlert} color="textError" />;
  if (item.phase === 'preparing') {
    return <ProgressRing fraction={item.progress} size={22} strokeWidth={2} />;
  }
  const { thumbnail } = item.staged;
  if (thumbnail === null) return <Icon icon={KIND_ICONS[kind]} color="textAccent" />;
  return (
    <>
      <ThumbnailImage thumbnail={thumbnail} />
      {kind === 'video' && (
        <View style={styles.iconBackground}>
          <Icon icon={Play} size={14} color="textAccent" />
        </View>
      )}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  tiles: { gap: 2, paddingHorizontal: spacing.lg - 2, paddingTop: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.accent },
  pressed: { opacity: 0.7 },
  iconBackground: { padding: spacing.xs, backgroundColor: colors.background },
}));
