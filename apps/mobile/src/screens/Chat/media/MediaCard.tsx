import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatDuration, formatFileSize } from '../../../components/format';
import { Icon, type IconComponent } from '../../../components/Icon';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import type { Media } from '../../../model/media';
import type { Message, MessageKind } from '../../../model/message';
import { sizes, spacing, useTheme, type ColorName } from '../../../theme';
import { BUBBLE_COLORS, BUBBLE_PADDING } from '../bubble/bubbleColors';
import { KIND_LABELS } from '../messageLabels';
import type { TransferStatus } from './transferStatus';

const KIND_ICONS: Partial<Record<MessageKind, IconComponent>> = { image: ImageIcon, video: Play };

export interface MediaPartProps {
  message: Message;
  media: Media;
  transfer: TransferStatus;
  /** Null while there is nothing to open or retry. */
  onPress: (() => void) | null;
  onCancel: () => void;
}

function describeFile(kind: MessageKind, media: Media): string {
  if (kind === 'document') return formatFileSize(media.sizeBytes);
  return 'Tap to view';
}

function getTitle(kind: MessageKind, { fileName, durationMs }: Media): string {
  if (fileName !== null) return fileName;
  return durationMs === null
    ? KIND_LABELS[kind]
    : `${KIND_LABELS[kind]} · ${formatDuration(durationMs)}`;
}

function getIcon(kind: MessageKind, transfer: TransferStatus): IconComponent {
  if (transfer.type === 'stopped') return transfer.isError ? CircleAlert : Download;
  return KIND_ICONS[kind] ?? FileText;
}

/** A document, a "Tap to view" tile, or any media whose transfer is unfinished. */
export function MediaCard({
  message,
  media,
  transfer,
  onPress,
  onCancel,
}: MediaPartProps): ReactNode {
  const { colors } = useTheme();
  const { kind } = message;
  const bubbleColors = BUBBLE_COLORS[message.direction];
  const isError = transfer.type === 'stopped' && transfer.isError;
  const accentColor = isError ? bubbleColors.error : bubbleColors.accent;

  const content = (
    <>
      {transfer.type === 'active' ? (
        <CancelTransferButton fraction={transfer.fraction} color={accentColor} onPress={onCancel} />
      ) : (
        <View style={[styles.leading, styles.iconFrame, { borderColor: colors[accentColor] }]}>
          <Icon icon={getIcon(kind, transfer)} color={accentColor} />
        </View>
      )}
      <View style={styles.texts}>
        <Text
          variant="bodyMedium"
          color={bubbleColors.text}
          align="left"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {getTitle(kind, media)}
        </Text>
        <Text variant="caption" color={isError ? bubbleColors.error : bubbleColors.secondary}>
          {transfer.label ?? describeFile(kind, media)}
        </Text>
      </View>
    </>
  );

  if (onPress === null) return <View style={styles.card}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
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
      aria-label="Cancel transfer"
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
  card: {
    minWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: BUBBLE_PADDING,
    paddingTop: spacing.md,
  },
  leading: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  iconFrame: { borderWidth: sizes.hairline },
  texts: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
