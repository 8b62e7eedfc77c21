import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import type { ViewProps } from 'react-native';
import { splitLinks } from '../../../model/links';
import type { Message } from '../../../model/message';
import { useComposerStore, useEditStore } from '../../../store/conversation/context';
import { usePlatform } from '../../../store/hooks';
import { useChat } from '../chatContext';

export type AccessibilityActionProps = Pick<
  ViewProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

interface MessageCommands {
  openActions: () => void;
  /** Null once the pairing has ended, and during an edit. */
  reply: (() => void) | null;
  /** The gestures and the message's links, as screen reader actions. */
  actionProps: AccessibilityActionProps;
}

export function useMessageCommands(message: Message): MessageCommands {
  const { hasEnded, openSheet } = useChat();
  const { haptics } = usePlatform();
  const startReply = useComposerStore((state) => state.startReply);
  const isEditing = useEditStore(({ editing }) => editing.phase === 'open');

  return useMemo(() => {
    const messageId = message.id;
    const openActions = (): void => {
      haptics.play('impact');
      openSheet({ type: 'messageActions', messageId });
    };
    const reply = hasEnded || isEditing ? null : () => startReply(message);
    const urls = new Set(splitLinks(message.body ?? '').flatMap(({ url }) => url ?? []));
    const actions = [
      { name: 'longpress', label: t`Message actions`, run: openActions },
      ...(reply ? [{ name: 'reply', label: t`Reply`, run: reply }] : []),
      ...[...urls].map((url) => ({
        name: url,
        label: t`Open ${url}`,
        run: () => openSheet({ type: 'link', messageId, url }),
      })),
    ];
    return {
      openActions,
      reply,
      actionProps: {
        accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
        onAccessibilityAction: ({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
      },
    };
  }, [message, hasEnded, isEditing, haptics, openSheet, startReply]);
}
