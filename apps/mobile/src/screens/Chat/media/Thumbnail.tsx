import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../components/format';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { BrandTheme, PALETTES, spacing } from '../../../theme';
import { KIND_LABELS } from '../messageLabels';
import { CancelTransferButton, type MediaPartProps } from './MediaCard';

export function Thumbnail(props: MediaPartProps & { aspectRatio: number }): ReactNode {
  const { message, media, transfer, aspectRatio, onPress, onCancel } = props;
  const isVideo = message.kind === 'video';
  const badge =
    transfer.label ?? (media.durationMs === null ? null : formatDuration(media.durationMs));
  const frameStyle = [styles.frame, { aspectRatio }];

  // Overlays sit on a picture, so they keep the brand palette in both appearances.
  const content = (
    <BrandTheme>
      {media.thumbnail !== null && (
        <Image
          aria-hidden
          source={{ uri: `data:image/jpeg;base64,${media.thumbnail}` }}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {transfer.type === 'active' ? (
        <View style={styles.plate}>
          <CancelTransferButton
            fraction={transfer.fraction}
            color="textAccent"
            onPress={onCancel}
          />
        </View>
      ) : (
        (isVideo || media.thumbnail === null) && (
          <View style={styles.plate}>
            <Icon icon={isVideo ? Play : ImageIcon} size={24} color="textAccent" />
          </View>
        )
      )}
      {badge !== null && (
        <View style={styles.badgeRow}>
          <Text variant="footnote" style={styles.badge}>
            {badge}
          </Text>
        </View>
      )}
    </BrandTheme>
  );

  if (onPress === null) return <View style={frameStyle}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[KIND_LABELS[message.kind], badge].filter(Boolean).join(' ')}
      onPress={onPress}
      style={({ pressed }) => [frameStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PALETTES.brand.surface,
  },
  plate: {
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
  },
  badge: { paddingHorizontal: 6, paddingVertical: 3, backgroundColor: PALETTES.brand.background },
  pressed: { opacity: 0.8 },
});
