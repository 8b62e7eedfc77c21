import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatFileSize } from '../../components/format';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Attachment } from '../../model/attachment';
import { MAX_CAPTION_LENGTH } from '../../model/media';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { countExcessCharacters, LengthLimitMessage } from '../Chat/composer/LengthLimitMessage';
import { MessageInput } from '../Chat/composer/MessageInput';
import { SendButton } from '../Chat/composer/SendButton';

interface CaptionBarProps {
  attachment: Attachment;
  caption: string;
  isSending: boolean;
  onChangeCaption: (caption: string) => void;
  onSend: () => void;
}

export function CaptionBar({
  attachment,
  caption,
  isSending,
  onChangeCaption,
  onSend,
}: CaptionBarProps): ReactNode {
  const styles = useStyles();
  const isDocument = attachment.kind === 'document';
  return (
    <>
      <View style={styles.note}>
        <Icon icon={isDocument ? Info : ShieldCheck} size={16} color="textAccent" />
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
          style={styles.noteText}
        >
          {isDocument
            ? 'Documents are sent unchanged, with their name and any details inside them.'
            : `Location and device details removed · ${formatFileSize(attachment.sizeBytes)}`}
        </Text>
      </View>
      <View style={styles.bar}>
        <LengthLimitMessage text={caption} maxLength={MAX_CAPTION_LENGTH} />
        <View style={styles.row}>
          <MessageInput label="Add a caption" value={caption} onChangeText={onChangeCaption} />
          <SendButton
            busy={isSending}
            disabled={countExcessCharacters(caption, MAX_CAPTION_LENGTH) > 0}
            onPress={onSend}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  noteText: { flex: 1 },
  bar: { borderTopWidth: sizes.hairline, borderTopColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    margin: spacing.sm,
    marginLeft: spacing.md,
  },
}));
