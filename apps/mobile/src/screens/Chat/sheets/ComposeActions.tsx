import { t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { ActionCard } from '../../../components/controls/Card';
import { canEdit } from '../../../model/edit';
import type { Message } from '../../../model/message';
import {
  useComposerStore,
  useEditStore,
  useVoiceRecorderStore,
} from '../../../store/conversation/context';

/** The actions that use the composer. None is offered where it would discard the user's work. */
export function ComposeActions({ message }: { message: Message }): ReactNode {
  const startReply = useComposerStore((state) => state.startReply);
  const { editing, openEdit } = useEditStore((state) => state);
  const isRecorderOpen = useVoiceRecorderStore((state) => state.phase !== 'idle');
  if (editing.phase === 'open') return null;
  return (
    <>
      <ActionCard icon={Reply} title={t`Reply`} onPress={() => startReply(message)} />
      {canEdit(message) && !isRecorderOpen && (
        <ActionCard
          icon={Pencil}
          title={message.kind === 'text' ? t`Edit` : t`Edit caption`}
          onPress={() => openEdit(message)}
        />
      )}
    </>
  );
}
