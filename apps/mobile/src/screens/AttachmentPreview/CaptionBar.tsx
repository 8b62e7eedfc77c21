import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { BottomBar } from '../../components/feedback/Toast';
import type { Contact } from '../../model/contact';
import { MAX_CAPTION_LENGTH } from '../../model/media';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { countExcessCharacters, LengthLimitMessage } from '../Chat/composer/LengthLimitMessage';
import { MessageInput } from '../Chat/composer/MessageInput';
import { SendButton } from '../Chat/composer/SendButton';
import { TimerButton } from '../Chat/composer/TimerButton';
import { TimerSheet } from '../Chat/sheets/TimerSheet';

interface CaptionBarProps {
  contact: Contact;
  caption: string;
  hasSendableItem: boolean;
  onChangeCaption: (caption: string) => void;
  onSend: () => void;
}

export function CaptionBar(props: CaptionBarProps): ReactNode {
  const { contact, caption, hasSendableItem, onChangeCaption, onSend } = props;
  const styles = useStyles();
  const [isTimerSheetOpen, setIsTimerSheetOpen] = useState(false);

  function openTimerSheet(): void {
    Keyboard.dismiss();
    setIsTimerSheetOpen(true);
  }

  return (
    <BottomBar style={styles.bar}>
      <LengthLimitMessage text={caption} maxLength={MAX_CAPTION_LENGTH} />
      <View style={styles.row}>
        <MessageInput label={t`Add a caption`} value={caption} onChangeText={onChangeCaption} />
        <TimerButton timer={contact.defaultTimer} disabled={false} onPress={openTimerSheet} />
        <SendButton
          disabled={!hasSendableItem || countExcessCharacters(caption, MAX_CAPTION_LENGTH) > 0}
          onPress={onSend}
        />
      </View>
      {isTimerSheetOpen && (
        <TimerSheet contact={contact} onClose={() => setIsTimerSheetOpen(false)} />
      )}
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: sizes.hairline, borderTopColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    margin: spacing.sm,
    marginStart: spacing.md,
  },
}));
