import type { Contact } from '../../model/contact';
import { useArrivalAnnouncement } from '../useArrivalAnnouncement';

/** Mounts with the loaded list, so that messages from before are not announced. */
export function ArrivalAnnouncer({ contacts }: { contacts: Contact[] }): null {
  useArrivalAnnouncement(contacts.reduce((total, { unreadCount }) => total + unreadCount, 0));
  return null;
}
