import { plural, t } from '@lingui/core/macro';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconComponent } from '../../../components/graphics/Icon';
import { Sheet, useCloseSheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/text/Text';
import { formatFileSize } from '../../../i18n/format';
import { MAX_PICKED_COUNT } from '../../../model/attachment';
import { MAX_FILE_BYTES } from '../../../model/media';
import { createThemedStyles, spacing } from '../../../theme';
import { usePickAttachments } from './usePickAttachments';
import { useRecorderControls } from './useRecorderControls';

function describeLimits(): string {
  const size = formatFileSize(MAX_FILE_BYTES);
  return plural(MAX_PICKED_COUNT, {
    one: `Up to # file of ${size}, encrypted before it leaves this phone.`,
    other: `Up to # files of ${size} each, encrypted before they leave this phone.`,
  });
}

export function AttachMenuSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const pickAttachments = usePickAttachments();
  const { startRecording } = useRecorderControls();
  return (
    <Sheet title={t`Attach`} description={describeLimits()} onClose={onClose}>
      <View style={styles.row}>
        <Tile
          icon={Images}
          label={t`Photos and videos`}
          onPress={() => void pickAttachments('library')}
        />
      </View>
      <View style={styles.row}>
        <Tile
          icon={Camera}
          label={t`Take photo`}
          onPress={() => void pickAttachments('photoCamera')}
        />
        <Tile
          icon={Video}
          label={t`Record video`}
          onPress={() => void pickAttachments('videoCamera')}
        />
      </View>
      <View style={styles.row}>
        <Tile
          icon={FileText}
          label={t`Document`}
          onPress={() => void pickAttachments('documents')}
        />
        <Tile
          icon={Mic}
          label={t`Voice message`}
          onPress={() => startRecording({ isLocked: true })}
        />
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
