import { t } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../components/graphics/Icon';
import { Text } from '../../components/text/Text';
import type { PhotoQuality } from '../../model/image';
import type { PreviewItem } from '../../store/media/attachmentPreviewStore';
import { sizes, spacing } from '../../theme';

const MAX_FONT_SCALE = 1.4;

interface ItemDetailsProps {
  item: PreviewItem;
  /** Null when the selection has no photo. */
  quality: PhotoQuality | null;
  onChangeQuality: (quality: PhotoQuality) => void;
}

function getNote(item: PreviewItem): { icon: IconComponent; text: string } | null {
  if (item.phase !== 'ready') return null;
  const { kind, isAnimationLost } = item.staged;
  if (kind === 'document') {
    const text = t`Documents are sent unchanged, with their name and any details inside them.`;
    return { icon: Info, text };
  }
  return isAnimationLost
    ? {
        icon: Info,
        text: t`This animation is sent as a still picture. Location and device details removed.`,
      }
    : { icon: ShieldCheck, text: t`Location and device details removed` };
}

/** What is sent of the selected item, and the quality of all photos. */
export function ItemDetails({ item, quality, onChangeQuality }: ItemDetailsProps): ReactNode {
  const note = getNote(item);
  const isFull = quality === 'full';
  return (
    <View style={styles.row}>
      <View style={styles.note}>
        {note && <Icon icon={note.icon} size={16} color="textAccent" />}
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.noteText}
        >
          {note?.text}
        </Text>
      </View>
      {quality !== null && (
        <Pressable
          role="checkbox"
          aria-checked={isFull}
          onPress={() => onChangeQuality(isFull ? 'standard' : 'full')}
          style={({ pressed }) => [styles.option, pressed && styles.pressed]}
        >
          <Icon icon={isFull ? SquareCheck : Square} size={20} color="textAccent" />
          <Text variant="captionMedium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t`Full quality`}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, the option wraps below the note.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  note: {
    flexGrow: 1,
    flexBasis: 165,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  noteText: { flex: 1 },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  pressed: { opacity: 0.6 },
});
