import { formatCount, formatTimeLeftInWords, formatTimerSummary } from '../../components/format';
import type { Contact } from '../../model/contact';
import type { ColorName } from '../../theme';

/** The most urgent fact about a chat. It never includes message content. */
export function getContactStatus(
  contact: Contact,
  now: number,
): { text: string; color: ColorName } {
  if (contact.unreadCount > 0) {
    return { text: formatCount(contact.unreadCount, 'new message'), color: 'textPrimary' };
  }
  if (contact.hasEnded) return { text: 'Connection ended', color: 'textSecondary' };
  if (contact.failedCount > 0) {
    return { text: `${formatCount(contact.failedCount, 'message')} not sent`, color: 'textError' };
  }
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
