import { plural, t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../../../components/accessibility/useAnnouncement';
import { useConversationActions } from '../../../store/conversation/context';
import { useContactsStore } from '../../../store/hooks';
import { useChat } from '../chatContext';
import { useReportFailure } from '../useReportFailure';
import { ComposerBar } from './ComposerBar';

/** Renders nothing unless the chat has a failed message. */
export function FailedMessagesBar(): ReactNode {
  const { contactId, jumpToLatest } = useChat();
  const failedCount = useContactsStore(
    ({ contactsById }) => contactsById.get(contactId)?.failedCount ?? 0,
  );
  const { resendAll } = useConversationActions();
  const reportFailure = useReportFailure();
  const title =
    failedCount > 0
      ? plural(failedCount, { one: '# message not sent', other: '# messages not sent' })
      : null;
  useAnnouncement(title);

  return (
    title && (
      <ComposerBar
        isError
        title={title}
        actionLabel={failedCount > 1 ? t`Resend all` : t`Resend`}
        onAction={() => void resendAll().then(jumpToLatest, reportFailure)}
      />
    )
  );
}
