import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import { isLockedByReading } from '../../../model/edit';
import type { Message, MessageStatus } from '../../../model/message';
import { spacing } from '../../../theme';
import { useChat } from '../chatContext';

/** `unconfirmed`: a confirmation can no longer be expected. */
export type EditStatus = 'none' | 'edited' | 'pending' | 'unconfirmed';

export function getEditLabel(editStatus: EditStatus): string | null {
  if (editStatus === 'none') return null;
  return editStatus === 'pending' ? t`Edit pending` : t`Edited`;
}

/** During a pending edit, the message's own status would suggest that the peer has the new text. */
export function getShownStatus(message: Message, editStatus: EditStatus): MessageStatus {
  return editStatus === 'pending' ? 'pending' : message.status;
}

export function useEditStatus(message: Message): EditStatus {
  const { hasEnded } = useChat();
  if (message.revision === 0) return 'none';
  // The failure line of a failed message also applies to its edit.
  if (!message.isEditPending || message.status === 'failed') return 'edited';
  return hasEnded || isLockedByReading(message) ? 'unconfirmed' : 'pending';
}

/** Warns that the peer may have only the earlier text. */
export function UnconfirmedEditLine({ message }: { message: Message }): ReactNode {
  if (useEditStatus(message) !== 'unconfirmed') return null;
  return (
    <View style={styles.line}>
      <Icon icon={CircleAlert} size={14} color="textError" />
      <Text variant="captionMedium" color="textError" style={styles.text}>
        {isLockedByReading(message)
          ? t`Read before your edit was confirmed`
          : t`Edit not confirmed`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
});
