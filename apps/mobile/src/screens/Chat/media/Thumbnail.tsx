import { t } from '@lingui/core/macro';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import { formatMediaDuration } from '../../../i18n/formatTime';
import { IMAGE_MIMES } from '../../../model/image';
import type { Media } from '../../../model/media';
import { BrandTheme, PALETTES, spacing } from '../../../theme';
import { useBubbleAccessibility } from '../bubble/useBubbleAccessibility';
import { getKindLabel } from '../messageLabels';
import { CancelTransferButton, type MediaViewProps } from './MediaCard';
import { ThumbnailImage } from './ThumbnailImage';

function getPlaybackLabel({ mime, durationMs }: Media): string | null {
  if (mime === IMAGE_MIMES.gif) return t`GIF`;
  return durationMs === null ? null : formatMediaDuration(durationMs);
}

export function Thumbnail(props: MediaViewProps & { aspectRatio: number }): ReactNode {
  const { message, media, transfer, aspectRatio, onPress, onCancel } = props;
  const isVideo = message.kind === 'video';
  const badge = transfer.label ?? getPlaybackLabel(media);
  // The progress is omitted, because a screen reader repeats a focused label at each change.
  const accessibilityProps = useBubbleAccessibility(
    getKindLabel(message.kind),
    getPlaybackLabel(media),
    transfer.type !== 'active' && transfer.label,
  );
  const frameStyle = [styles.frame, { aspectRatio }];

  // Overlays are drawn on a picture, so they keep the brand palette in both appearances.
  const content = (
    <BrandTheme>
      <ThumbnailImage thumbnail={media.thumbnail} />
      {transfer.type === 'active' ? (
        <View style={styles.iconBackground}>
          <CancelTransferButton
            fraction={transfer.fraction}
            color="textAccent"
            onPress={onCancel}
          />
        </View>
      ) : (
        (isVideo || media.thumbnail === null) && (
          <View style={styles.iconBackground}>
            <Icon icon={isVideo ? Play : ImageIcon} size={24} color="textAccent" />
          </View>
        )
      )}
      {badge !== null && <ThumbnailBadge text={badge} />}
    </BrandTheme>
  );

  if (onPress === null) {
    return (
      <View style={frameStyle}>
        {/* A sibling of the content, because an accessible view would hide the cancel button. */}
        <View accessible role="img" style={StyleSheet.absoluteFill} {...accessibilityProps} />
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [frameStyle, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

export function ThumbnailBadge({ text }: { text: string }): ReactNode {
  return (
    <BrandTheme>
      <View style={styles.badgeRow}>
        <Text variant="footnote" style={styles.badge}>
          {text}
        </Text>
      </View>
    </BrandTheme>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PALETTES.brand.surface,
  },
  iconBackground: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PALETTES.brand.background,
  },
  badgeRow: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    top: spacing.sm,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  badge: { paddingHorizontal: 6, paddingVertical: 3, backgroundColor: PALETTES.brand.background },
  pressed: { opacity: 0.8 },
});
