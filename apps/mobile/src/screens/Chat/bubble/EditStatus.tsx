import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import { isLockedByReading } from '../../../model/edit';
import type { Message } from '../../../model/message';
import { spacing } from '../../../theme';
import { useChat } from '../chatContext';

/** `unconfirmed`: a confirmation can no longer be expected. */
type EditStatus = 'none' | 'edited' | 'pending' | 'unconfirmed';

export const EDIT_PREFIXES: Record<EditStatus, string> = {
  none: '',
  edited: 'Edited · ',
  pending: 'Edit pending · ',
  unconfirmed: 'Edited · ',
};

export function useEditStatus(message: Message): EditStatus {
  const { hasEnded } = useChat();
  if (message.revision === 0) return 'none';
  // A failed message says that it was not sent, which covers its edit.
  if (!message.isEditPending || message.status === 'failed') return 'edited';
  return hasEnded || isLockedByReading(message) ? 'unconfirmed' : 'pending';
}

/** Says that the peer may have only the earlier text. */
export function UnconfirmedEditLine({ message }: { message: Message }): ReactNode {
  if (useEditStatus(message) !== 'unconfirmed') return null;
  return (
    <View style={styles.line}>
      <Icon icon={CircleAlert} size={14} color="textError" />
      <Text variant="captionMedium" color="textError" style={styles.text}>
        {isLockedByReading(message) ? 'Read before your edit was confirmed' : 'Edit not confirmed'}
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
