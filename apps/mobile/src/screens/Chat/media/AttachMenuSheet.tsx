import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatFileSize } from '../../../components/format';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Sheet, useCloseSheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { isPermissionDenied, type PickableKind } from '../../../model/attachment';
import { MAX_FILE_BYTES } from '../../../model/media';
import type { CaptureSource } from '../../../platform';
import { useComposerStore, useConversationActions } from '../../../store/conversation/context';
import { createThemedStyles, spacing } from '../../../theme';
import type { Navigation } from '../../routes';
import { useChat } from '../chatContext';
import { useReportFailure } from '../useReportFailure';
import { useRecorderControls } from './useRecorderControls';

const DESCRIPTION = `Up to ${formatFileSize(MAX_FILE_BYTES)}, encrypted before it leaves this phone.`;

function usePickAttachment(): (kind: PickableKind, source: CaptureSource) => Promise<void> {
  const navigation = useNavigation<Navigation>();
  const { contactId, openSheet, closeSheet, jumpToLatest } = useChat();
  const { pickFile } = useConversationActions();
  const replyToId = useComposerStore((state) => state.reply?.id ?? null);
  const reportFailure = useReportFailure();

  return async (kind, source) => {
    openSheet({ type: 'systemPicker' });
    try {
      const file = await pickFile(kind, source).finally(closeSheet);
      if (file === null) return;
      navigation.navigate('AttachmentPreview', { contactId, kind, file, replyToId });
      jumpToLatest();
    } catch (error) {
      if (isPermissionDenied(error)) openSheet({ type: 'permission', access: source });
      else reportFailure(error);
    }
  };
}

export function AttachMenuSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const pickAttachment = usePickAttachment();
  const { startRecording } = useRecorderControls();
  return (
    <Sheet title="Attach" description={DESCRIPTION} onClose={onClose}>
      <View style={styles.row}>
        <Tile
          icon={ImageIcon}
          label="Choose photo"
          onPress={() => void pickAttachment('image', 'library')}
        />
        <Tile
          icon={Camera}
          label="Take photo"
          onPress={() => void pickAttachment('image', 'camera')}
        />
      </View>
      <View style={styles.row}>
        <Tile
          icon={Film}
          label="Choose video"
          onPress={() => void pickAttachment('video', 'library')}
        />
        <Tile
          icon={Video}
          label="Record video"
          onPress={() => void pickAttachment('video', 'camera')}
        />
      </View>
      <View style={styles.row}>
        <Tile
          icon={FileText}
          label="Document"
          onPress={() => void pickAttachment('document', 'library')}
        />
        <Tile icon={Mic} label="Voice message" onPress={() => startRecording({ isLocked: true })} />
      </View>
    </Sheet>
  );
}

function Tile(props: { icon: IconComponent; label: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
      onPress={() => closeSheet(props.onPress)}
    >
      <Icon icon={props.icon} size={24} color="textAccent" />
      <Text variant="bodyMedium">{props.label}</Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, gap: spacing.sm, padding: spacing.md, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.surfacePressed },
}));
