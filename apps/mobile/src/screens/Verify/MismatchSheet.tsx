import type { ReactNode } from 'react';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useRemoveContact } from '../../features/contact/useRemoveContact';
import { formatNameInSentence } from '../../i18n/format';
import type { Contact } from '../../model/contact';

export function MismatchSheet({
  contact,
  onClose,
}: {
  contact: Contact;
  onClose: () => void;
}): ReactNode {
  const removeContact = useRemoveContact(contact.id);
  const consequences = [
    {
      title: 'Check that it’s the right chat',
      description: `You have ${formatNameInSentence(contact)} open. They need to have you open.`,
    },
    {
      title: 'If it is, send nothing private',
      description: 'Someone in between could be reading this chat.',
    },
    {
      title: 'Remove them and pair in person',
      description: 'Removing deletes the contact and every message from this phone.',
    },
  ];
  return (
    <ConfirmationSheet
      title="The fingerprints don’t match"
      consequences={consequences}
      cancelLabel="Check again"
      confirmLabel="Remove contact"
      isDestructive
      onConfirm={removeContact}
      onClose={onClose}
    />
  );
}
