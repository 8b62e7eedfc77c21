import { t } from '@lingui/core/macro';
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
  const name = formatNameInSentence(contact);
  const consequences = [
    {
      title: t`Check that it’s the right chat`,
      description: t`You have ${name} open. They need to have you open.`,
    },
    {
      title: t`If it is, send nothing private`,
      description: t`Someone in between could be reading this chat.`,
    },
    {
      title: t`Remove them and pair in person`,
      description: t`Removing deletes the contact and every message from this phone.`,
    },
  ];
  return (
    <ConfirmationSheet
      title={t`The fingerprints don’t match`}
      consequences={consequences}
      cancelLabel={t`Check again`}
      confirmLabel={t`Remove contact`}
      isDestructive
      onConfirm={removeContact}
      onClose={onClose}
    />
  );
}
