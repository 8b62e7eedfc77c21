import { plural } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../../components/feedback/ProgressRing';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import { formatNumber } from '../../../i18n/format';
import type { Message } from '../../../model/message';
import { BrandTheme, PALETTES, spacing } from '../../../theme';
import { useBubbleAccessibility } from '../bubble/useBubbleAccessibility';
import { getKindLabel, getOpenFailureLabel } from '../messageLabels';
import { ThumbnailImage } from './ThumbnailImage';
import { getTransferStatus } from './transferStatus';

const ICON_SIZE = 20;

interface AlbumTileProps {
  message: Message;
  positionLabel: string;
  /** Above 0, the tile represents this many items. */
  coveredCount: number;
  onPress: () => void;
}

function renderStateIcon({ kind, media, status, hasOpenFailed }: Message): ReactNode {
  const transfer = media && getTransferStatus(media, status);
  if (hasOpenFailed || status === 'failed' || transfer?.type === 'stopped') {
    return <Icon icon={CircleAlert} size={ICON_SIZE} color="textError" />;
  }
  if (transfer?.type === 'active') {
    return <ProgressRing fraction={transfer.fraction} size={ICON_SIZE} strokeWidth={2} />;
  }
  if (kind === 'image' && media?.thumbnail) return null;
  return <Icon icon={kind === 'video' ? Play : ImageIcon} size={ICON_SIZE} color="textAccent" />;
}

/** Null if the item can be opened or is being transferred. */
function describeItemFailure({ kind, media, status, hasOpenFailed }: Message): string | null {
  const transfer = media && getTransferStatus(media, status);
  if (transfer?.type === 'stopped') return transfer.label;
  return hasOpenFailed ? getOpenFailureLabel(kind) : null;
}

export function AlbumTile(props: AlbumTileProps): ReactNode {
  const { message, positionLabel, coveredCount, onPress } = props;
  const stateIcon = renderStateIcon(message);
  const title =
    coveredCount > 0
      ? plural(coveredCount, { one: '+# more', other: '+# more' })
      : `${getKindLabel(message.kind)} ${positionLabel}`;
  const accessibilityProps = useBubbleAccessibility(title, describeItemFailure(message));
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      <BrandTheme>
        <ThumbnailImage thumbnail={message.media?.thumbnail ?? null} />
        {coveredCount > 0 ? (
          <View style={[StyleSheet.absoluteFill, styles.cover]}>
            <Text variant="title">{`+${formatNumber(coveredCount)}`}</Text>
          </View>
        ) : (
          stateIcon && <View style={styles.iconBackground}>{stateIcon}</View>
        )}
      </BrandTheme>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PALETTES.brand.surface,
  },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: PALETTES.brand.scrim },
  iconBackground: { padding: spacing.sm, backgroundColor: PALETTES.brand.background },
  pressed: { opacity: 0.8 },
});
