import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ActionCard } from '../../../components/controls/Card';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { ConfirmationSheet } from '../../../components/sheets/ConfirmationSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import type { ClearScope } from '../../../model/message';
import { useConversationActions } from '../../../store/conversation/context';
import { useChat } from '../chatContext';

const LOCAL_CONSEQUENCE = {
  title: 'Gone from this phone',
  description: 'Every message in this chat, unread and unsent ones too.',
};

const CONFIRMATIONS = {
  me: {
    title: 'Clear this chat for you?',
    confirmLabel: 'Clear for me',
    consequences: [
      LOCAL_CONSEQUENCE,
      { title: 'Their phone keeps its copies', description: 'Until the timers end.' },
    ],
  },
  both: {
    title: 'Clear this chat for both?',
    confirmLabel: 'Clear for both',
    consequences: [
      LOCAL_CONSEQUENCE,
      {
        title: 'Their phone is asked to delete yours',
        description: 'It performs the deletion, and the chat shows when it has confirmed.',
      },
      { title: 'They keep their own messages', description: 'Until the timers end.' },
    ],
  },
};

export function ClearScopeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { openSheet } = useChat();
  return (
    <Sheet title="Clear chat" description="You stay connected." onClose={onClose}>
      <ActionCard
        icon={Smartphone}
        title="For me"
        description="Deletes every message on this phone"
        onPress={() => openSheet({ type: 'clearChat', scope: 'me' })}
      />
      <ActionCard
        icon={Users}
        title="For both"
        description="Also asks their phone to delete yours"
        onPress={() => openSheet({ type: 'clearChat', scope: 'both' })}
      />
    </Sheet>
  );
}

export function ClearChatSheet(props: { scope: ClearScope; onClose: () => void }): ReactNode {
  const { clearChat } = useConversationActions();
  const runAction = useRunAction();
  return (
    <ConfirmationSheet
      {...CONFIRMATIONS[props.scope]}
      isDestructive
      onConfirm={() => runAction(clearChat(props.scope), 'Couldn’t clear the chat. Try again.')}
      onClose={props.onClose}
    />
  );
}
