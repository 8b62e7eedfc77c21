import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { InlineMessage } from '../../../components/feedback/InlineMessage';
import { useShowToast } from '../../../components/feedback/Toast';
import { getMaxBodyLength, isLockedByReading } from '../../../model/edit';
import type { Message } from '../../../model/message';
import { isBlankText } from '../../../model/text';
import { useEditStore } from '../../../store/conversation/context';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { QuoteLines } from '../bubble/QuoteBlock';
import { LeaveGuard } from '../LeaveGuard';
import { useReportFailure } from '../useReportFailure';
import { ComposerHeader } from './ComposerHeader';
import { countExcessCharacters, LengthLimitMessage } from './LengthLimitMessage';
import { MessageInput } from './MessageInput';
import { SendButton } from './SendButton';

/** Shows `children`, the composer, unless a message is being edited. */
export function EditComposer({ children }: { children: ReactNode }): ReactNode {
  const { editing, closeEdit } = useEditStore((state) => state);
  const showToast = useShowToast();

  useEffect(() => {
    if (editing.phase !== 'revoked') return;
    showToast(t`The message you were editing is gone.`);
    closeEdit();
  }, [editing.phase, showToast, closeEdit]);

  if (editing.phase !== 'open') return children;
  return <EditForm message={editing.message} text={editing.text} />;
}

function EditForm({ message, text }: { message: Message; text: string }): ReactNode {
  const styles = useStyles();
  const { setText, closeEdit, saveEdit } = useEditStore((state) => state);
  const reportFailure = useReportFailure();
  const inputRef = useRef<TextInput>(null);
  useEffect(() => inputRef.current?.focus(), []);

  const isCaption = message.kind !== 'text';
  const title = isCaption ? t`Edit caption` : t`Edit message`;
  const maxLength = getMaxBodyLength(message.kind);
  const isLocked = isLockedByReading(message);
  const isValid = (isCaption || !isBlankText(text)) && countExcessCharacters(text, maxLength) === 0;

  return (
    <View style={styles.composer}>
      <ComposerHeader icon={Pencil} cancelLabel={t`Cancel edit`} onCancel={closeEdit}>
        <QuoteLines
          title={title}
          text={message.body ?? ''}
          lineColor="textAccent"
          textColor="textSecondary"
        />
      </ComposerHeader>
      {isLocked && (
        <View style={styles.lockMessage}>
          <InlineMessage message={t`They’ve read it, so it can’t be edited any more.`} />
        </View>
      )}
      <LengthLimitMessage text={text} maxLength={maxLength} />
      <View style={styles.row}>
        <MessageInput ref={inputRef} label={title} value={text} onChangeText={setText} />
        <SendButton
          icon={Check}
          label={t`Save edit`}
          disabled={isLocked || !isValid}
          onPress={() => void saveEdit().catch(reportFailure)}
        />
      </View>
      <LeaveGuard
        hasUnsentWork={text !== message.body}
        title={t`Discard your edit?`}
        description={t`The message stays as it is.`}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { borderTopWidth: sizes.hairline, borderTopColor: colors.border },
  lockMessage: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    margin: spacing.sm,
    marginStart: spacing.md,
  },
}));
