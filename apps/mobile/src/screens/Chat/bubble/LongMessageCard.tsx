import { useNavigation } from '@react-navigation/native';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Message } from '../../../model/message';
import { isUnread } from '../../../model/reading';
import type { Navigation } from '../../routes';
import { BubbleCard } from './BubbleCard';
import type { MessageAccessibilityProps } from './useMessageCommands';

/** About 220 words. */
const BYTES_READ_PER_MINUTE = 1250;

function describeAction(message: Message): string {
  if (message.readAt !== null) return 'Tap to read again';
  if (!isUnread(message)) return 'Tap to continue';
  const minutes = Math.max(1, Math.round(message.bodyByteCount / BYTES_READ_PER_MINUTE));
  return `Tap to read · about ${minutes} min`;
}

export function LongMessageCard(props: {
  message: Message;
  accessibilityProps: MessageAccessibilityProps;
}): ReactNode {
  const { message, accessibilityProps } = props;
  const navigation = useNavigation<Navigation>();

  function openReader(): void {
    Keyboard.dismiss();
    navigation.navigate('Reader', { contactId: message.contactId, id: message.id });
  }

  return (
    <BubbleCard
      direction={message.direction}
      icon={TextAlignStart}
      title="Long message"
      details={[describeAction(message)]}
      onPress={openReader}
      {...accessibilityProps}
    />
  );
}
