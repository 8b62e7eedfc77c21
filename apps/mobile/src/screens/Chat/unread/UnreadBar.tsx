import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useRunAction } from '../../../components/feedback/useRunAction';
import { isMasked } from '../../../model/reading';
import { useMessageListStore, useRevealStore } from '../../../store/conversation/context';
import { ComposerBar } from '../composer/ComposerBar';
import { getRevealFailure } from '../failureMessages';
import { getUnreadLabel } from '../messageLabels';

export function UnreadBar({ unreadCount }: { unreadCount: number }): ReactNode {
  const showNext = useRevealStore((state) => state.showNext);
  const hasMasked = useMessageListStore((state) => state.messages.some(isMasked));
  const runAction = useRunAction();
  if (unreadCount === 0) return null;

  function handleAction(): void {
    // The keyboard would hide part of what is revealed.
    Keyboard.dismiss();
    runAction(showNext(), getRevealFailure());
  }

  return (
    <ComposerBar
      title={getUnreadLabel(unreadCount)}
      description={hasMasked ? t`Gone 30 seconds after showing` : undefined}
      actionLabel={t`Show next`}
      onAction={handleAction}
    />
  );
}
