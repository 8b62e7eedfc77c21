import type { MarkedStatus } from '../../components/graphics/StatusMark';
import { formatCount } from '../../i18n/format';
import { formatTimeLeftInWords } from '../../i18n/formatTime';
import type { Contact } from '../../model/contact';
import type { ColorName } from '../../theme';

interface ContactStatus {
  text: string;
  color: ColorName;
  mark?: MarkedStatus;
}

const STATUS_TEXTS: Record<MarkedStatus, string> = {
  pending: 'Waiting to send',
  sent: 'Sent',
  delivered: 'Delivered',
  read: 'Read',
};

function describeOutgoing(mark: MarkedStatus): ContactStatus {
  return { text: STATUS_TEXTS[mark], color: 'textSecondary', mark };
}

function describeIdleChat({ lastMessageAt, lastActivityAt, pairedAt }: Contact): string {
  if (lastMessageAt !== null) return 'No new messages';
  return lastActivityAt > pairedAt ? 'Nothing left here' : 'No messages yet';
}

/** The most urgent fact about a chat. It never includes message content. */
export function getContactStatus(contact: Contact, now: number): ContactStatus {
  const { unreadCount, pairingExpiresAt, lastOutgoingStatus } = contact;
  const unreadText = unreadCount > 0 && formatCount(unreadCount, 'new message');
  if (contact.failedCount > 0 && !contact.hasEnded) {
    return { text: unreadText ? `Not sent · ${unreadText}` : 'Not sent', color: 'textError' };
  }
  if (unreadText) return { text: unreadText, color: 'textPrimary' };
  if (contact.hasEnded) return { text: 'Connection ended', color: 'textSecondary' };
  if (contact.pendingCount > 0) return describeOutgoing('pending');
  if (contact.hasDraft) return { text: 'Draft', color: 'textAccent' };
  if (pairingExpiresAt !== null) {
    return {
      text: `Ends in ${formatTimeLeftInWords(pairingExpiresAt - now)}`,
      color: 'textAccent',
    };
  }
  if (lastOutgoingStatus !== null && lastOutgoingStatus !== 'failed') {
    return describeOutgoing(lastOutgoingStatus);
  }
  return { text: describeIdleChat(contact), color: 'textSecondary' };
}
