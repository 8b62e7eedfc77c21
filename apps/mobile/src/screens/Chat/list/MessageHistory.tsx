import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { EmptyState, LoadingState } from '../../../components/feedback/EmptyState';
import { formatTimerInSentence } from '../../../i18n/formatTime';
import type { Contact } from '../../../model/contact';
import type { Timer } from '../../../model/timer';
import { useMessageListStore } from '../../../store/conversation/context';
import { useLocaleKey } from '../../../store/hooks';
import { MessageList } from './MessageList';

function describeEmptyChat(timer: Timer): string {
  if (timer === 'afterRead') {
    return t`This chat is end-to-end encrypted. What you send disappears 30 seconds after they see it.`;
  }
  const duration = formatTimerInSentence(timer);
  return t`This chat is end-to-end encrypted. What you send disappears after ${duration}.`;
}

/** The message list, or its loading, failed or empty state. */
export function MessageHistory(props: { contact: Contact; unreadCount: number }): ReactNode {
  const { contact, unreadCount } = props;
  const status = useMessageListStore((state) => state.status);
  const isEmpty = useMessageListStore((state) => state.messages.length === 0);
  const windowVersion = useMessageListStore((state) => state.windowVersion);
  const loadInitialPage = useMessageListStore((state) => state.loadInitialPage);
  const localeKey = useLocaleKey();

  if (status === 'loading') return <LoadingState label={t`Loading messages`} />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t`Couldn’t load this chat`}
        description={t`Your messages are still on this phone.`}
        action={{ label: t`Try again`, onPress: () => void loadInitialPage() }}
      />
    );
  }
  if (isEmpty) {
    const description = contact.hasEnded
      ? t`Nothing is left of this chat.`
      : describeEmptyChat(contact.defaultTimer);
    return <EmptyState icon={LockKeyhole} title={t`No messages`} description={description} />;
  }
  // The list memoizes its rows, so it remounts in a new locale.
  return <MessageList key={`${windowVersion} ${localeKey}`} unreadCount={unreadCount} />;
}
