import { plural, t } from '@lingui/core/macro';
import type { MarkedStatus } from '../../components/graphics/StatusMark';
import { formatMessageStatus } from '../../i18n/format';
import { formatTimeLeftInWords } from '../../i18n/formatTime';
import type { Contact } from '../../model/contact';
import type { ColorName } from '../../theme';

interface ContactStatus {
  text: string;
  color: ColorName;
  mark?: MarkedStatus;
}

function describeOutgoing(mark: MarkedStatus): ContactStatus {
  const text = mark === 'pending' ? t`Waiting to send` : formatMessageStatus(mark);
  return { text, color: 'textSecondary', mark };
}

function describeIdleChat({ lastMessageAt, lastActivityAt, pairedAt }: Contact): string {
  if (lastMessageAt !== null) return t`No new messages`;
  return lastActivityAt > pairedAt ? t`Nothing left here` : t`No messages yet`;
}

/** The most urgent fact about a chat. It never includes message content. */
export function getContactStatus(contact: Contact, now: number): ContactStatus {
  const { unreadCount, pairingExpiresAt, lastOutgoingStatus } = contact;
  const unreadText =
    unreadCount > 0 && plural(unreadCount, { one: '# new message', other: '# new messages' });
  if (contact.failedCount > 0 && !contact.hasEnded) {
    return {
      text: unreadText ? t`Not sent · ${unreadText}` : t`Not sent`,
      color: 'textError',
    };
  }
  if (unreadText) return { text: unreadText, color: 'textPrimary' };
  if (contact.hasEnded) return { text: t`Connection ended`, color: 'textSecondary' };
  if (contact.pendingCount > 0) return describeOutgoing('pending');
  if (contact.hasDraft) return { text: t`Draft`, color: 'textAccent' };
  if (pairingExpiresAt !== null) {
    const timeLeft = formatTimeLeftInWords(pairingExpiresAt - now);
    return { text: t`Ends in ${timeLeft}`, color: 'textAccent' };
  }
  if (lastOutgoingStatus !== null && lastOutgoingStatus !== 'failed') {
    return describeOutgoing(lastOutgoingStatus);
  }
  return { text: describeIdleChat(contact), color: 'textSecondary' };
}
