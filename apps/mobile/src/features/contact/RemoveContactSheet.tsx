import type { ReactNode } from 'react';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { formatNameInSentence } from '../../i18n/format';
import type { Contact } from '../../model/contact';
import { useRemoveContact } from './useRemoveContact';

const LOCAL_DELETION = {
  title: 'Gone from this phone',
  description: 'The contact, its keys and every message.',
};
const PEER_EFFECT = {
  title: 'They can’t reach you',
  description: 'When they next write, they see that the connection has ended.',
};
const NO_UNDO = { title: 'No way back', description: 'To talk again, you pair again.' };

/** The navigator closes the contact's screens once it is removed. */
export function RemoveContactSheet({
  contact,
  onClose,
}: {
  contact: Contact;
  onClose: () => void;
}): ReactNode {
  const removeContact = useRemoveContact(contact.id);
  return (
    <ConfirmationSheet
      title={`Remove ${formatNameInSentence(contact)}?`}
      consequences={
        contact.hasEnded ? [LOCAL_DELETION, NO_UNDO] : [LOCAL_DELETION, PEER_EFFECT, NO_UNDO]
      }
      cancelLabel="Keep contact"
      confirmLabel="Remove contact"
      isDestructive
      onConfirm={removeContact}
      onClose={onClose}
    />
  );
}
