import { formatCount, formatTimeLeftInWords, formatTimerSummary } from '../../components/format';
import type { Contact } from '../../model/contact';
import type { ColorName } from '../../theme';

/** The most urgent fact about a chat. It never includes message content. */
export function getContactStatus(
  contact: Contact,
  now: number,
): { text: string; color: ColorName } {
  const unreadText = contact.unreadCount > 0 && formatCount(contact.unreadCount, 'new message');
  if (contact.failedCount > 0 && !contact.hasEnded) {
    return { text: unreadText ? `Not sent · ${unreadText}` : 'Not sent', color: 'textError' };
  }
  if (unreadText) return { text: unreadText, color: 'textPrimary' };
  if (contact.hasEnded) return { text: 'Connection ended', color: 'textSecondary' };
  if (contact.pendingCount > 0) return { text: 'Waiting to send', color: 'textSecondary' };
  if (contact.hasDraft) return { text: 'Draft', color: 'textAccent' };
  if (contact.pairingExpiresAt !== null) {
    return {
      text: `Ends in ${formatTimeLeftInWords(contact.pairingExpiresAt - now)}`,
      color: 'textAccent',
    };
  }
  return { text: formatTimerSummary(contact.defaultTimer), color: 'textSecondary' };
}
