/**
 * The SQL form of `isUnread` in model/reading.ts, for a query on `messages` without an alias. Its
 * first two terms are those of the index `messages_unread`.
 */
export const IS_UNREAD = `direction = 'in' AND status = 'delivered' AND NOT EXISTS (
  SELECT 1 FROM media
  WHERE media.contact_id = messages.contact_id AND media.message_id = messages.id
    AND media.transfer_error = 'missing')`;
