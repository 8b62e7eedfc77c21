import { t } from '@lingui/core/macro';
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

function describeClearing(scope: ClearScope) {
  const localConsequence = {
    title: t`Gone from this phone`,
    description: t`Every message in this chat, unread and unsent ones too.`,
  };
  return {
    me: {
      title: t`Clear this chat for you?`,
      confirmLabel: t`Clear for me`,
      consequences: [
        localConsequence,
        { title: t`Their phone keeps its copies`, description: t`Until the timers end.` },
      ],
    },
    both: {
      title: t`Clear this chat for both?`,
      confirmLabel: t`Clear for both`,
      consequences: [
        localConsequence,
        {
          title: t`Their phone is asked to delete yours`,
          description: t`It performs the deletion, and the chat shows when it has confirmed.`,
        },
        { title: t`They keep their own messages`, description: t`Until the timers end.` },
      ],
    },
  }[scope];
}

export function ClearScopeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { openSheet } = useChat();
  return (
    <Sheet title={t`Clear chat`} description={t`You stay connected.`} onClose={onClose}>
      <ActionCard
        icon={Smartphone}
        title={t`For me`}
        description={t`Deletes every message on this phone`}
        onPress={() => openSheet({ type: 'clearChat', scope: 'me' })}
      />
      <ActionCard
        icon={Users}
        title={t`For both`}
        description={t`Also asks their phone to delete yours`}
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
      {...describeClearing(props.scope)}
      isDestructive
      onConfirm={() => runAction(clearChat(props.scope), t`Couldn’t clear the chat. Try again.`)}
      onClose={props.onClose}
    />
  );
}
