import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../../components/feedback/ProgressRing';
import { Icon, type IconComponent } from '../../../components/graphics/Icon';
import { formatFileSize } from '../../../i18n/format';
import { formatMediaDuration } from '../../../i18n/formatTime';
import type { Media } from '../../../model/media';
import type { Message, MessageKind } from '../../../model/message';
import { sizes, type ColorName } from '../../../theme';
import { BubbleCard } from '../bubble/BubbleCard';
import { BUBBLE_COLORS } from '../bubble/bubbleColors';
import { getKindLabel, getOpenFailureLabel, getRetryLabel } from '../messageLabels';
import type { TransferStatus } from './transferStatus';

const KIND_ICONS: Partial<Record<MessageKind, IconComponent>> = { image: ImageIcon, video: Play };

export interface MediaViewProps {
  message: Message;
  media: Media;
  transfer: TransferStatus;
  /** Null while there is nothing to open or retry. */
  onPress: (() => void) | null;
  onCancel: () => void;
}

function listDetails(message: Message, media: Media, transfer: TransferStatus): string[] {
  if (transfer.type === 'stopped' && transfer.isError && transfer.canRetry) {
    return [transfer.label, getRetryLabel()];
  }
  if (transfer.label !== null) return [transfer.label];
  if (message.hasOpenFailed) return [getOpenFailureLabel(message.kind), getRetryLabel()];
  if (message.kind === 'document') return [formatFileSize(media.sizeBytes)];
  return [message.resumeFraction > 0 ? t`Tap to continue` : t`Tap to view`];
}

function getTitle(kind: MessageKind, { fileName, durationMs }: Media): string {
  if (fileName !== null) return fileName;
  return durationMs === null
    ? getKindLabel(kind)
    : `${getKindLabel(kind)} · ${formatMediaDuration(durationMs)}`;
}

function getIcon(kind: MessageKind, transfer: TransferStatus): IconComponent {
  if (transfer.type === 'stopped') return Download;
  return KIND_ICONS[kind] ?? FileText;
}

/** A document, a "Tap to view" tile, or any media whose transfer is unfinished. */
export function MediaCard({
  message,
  media,
  transfer,
  onPress,
  onCancel,
}: MediaViewProps): ReactNode {
  const { kind, direction, hasOpenFailed } = message;
  const isError = hasOpenFailed || (transfer.type === 'stopped' && transfer.isError);
  const color = BUBBLE_COLORS[direction].accent;
  return (
    <BubbleCard
      direction={direction}
      icon={isError ? CircleAlert : getIcon(kind, transfer)}
      leading={
        transfer.type === 'active' ? (
          <CancelTransferButton fraction={transfer.fraction} color={color} onPress={onCancel} />
        ) : undefined
      }
      title={getTitle(kind, media)}
      details={listDetails(message, media, transfer)}
      stableDetails={
        transfer.type === 'active' && !media.pause ? [t`Transfer in progress`] : undefined
      }
      isError={isError}
      onPress={onPress}
    />
  );
}

export function CancelTransferButton(props: {
  fraction: number;
  color: ColorName;
  onPress: () => void;
}): ReactNode {
  const { fraction, color, onPress } = props;
  return (
    <Pressable
      role="button"
      aria-label={t`Cancel transfer`}
      onPress={onPress}
      style={({ pressed }) => [styles.leading, pressed && styles.pressed]}
    >
      <ProgressRing fraction={fraction} size={40} strokeWidth={3} color={color} />
      <View style={[StyleSheet.absoluteFill, styles.leading]}>
        <Icon icon={X} size={16} color={color} strokeWidth={2} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  leading: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
