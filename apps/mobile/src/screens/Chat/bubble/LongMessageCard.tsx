import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Message } from '../../../model/message';
import { isUnread } from '../../../model/reading';
import type { Navigation } from '../../routes';
import { BubbleCard } from './BubbleCard';

/** About 220 words. */
const BYTES_READ_PER_MINUTE = 1250;

function describeAction(message: Message): string {
  if (message.readAt !== null) return t`Tap to read again`;
  if (!isUnread(message)) return t`Tap to continue`;
  const minuteCount = Math.max(1, Math.round(message.bodyByteCount / BYTES_READ_PER_MINUTE));
  return plural(minuteCount, {
    one: 'Tap to read · about # min',
    other: 'Tap to read · about # min',
  });
}

export function LongMessageCard({ message }: { message: Message }): ReactNode {
  const navigation = useNavigation<Navigation>();

  function openReader(): void {
    Keyboard.dismiss();
    navigation.navigate('Reader', { contactId: message.contactId, id: message.id });
  }

  return (
    <BubbleCard
      direction={message.direction}
      icon={TextAlignStart}
      title={t`Long message`}
      details={[describeAction(message)]}
      onPress={openReader}
    />
  );
}
