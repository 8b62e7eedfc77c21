import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { formatNameInSentence } from '../../i18n/format';
import type { Contact } from '../../model/contact';
import { useRemoveContact } from './useRemoveContact';

/** The navigator closes the contact's screens once it is removed. */
export function RemoveContactSheet({
  contact,
  onClose,
}: {
  contact: Contact;
  onClose: () => void;
}): ReactNode {
  const removeContact = useRemoveContact(contact.id);
  const name = formatNameInSentence(contact);
  const localDeletion = {
    title: t`Gone from this phone`,
    description: t`The contact, its keys and every message.`,
  };
  const peerEffect = {
    title: t`They can’t reach you`,
    description: t`When they next write, they see that the connection has ended.`,
  };
  const noUndo = { title: t`No way back`, description: t`To talk again, you pair again.` };
  return (
    <ConfirmationSheet
      title={t`Remove ${name}?`}
      consequences={
        contact.hasEnded ? [localDeletion, noUndo] : [localDeletion, peerEffect, noUndo]
      }
      cancelLabel={t`Keep contact`}
      confirmLabel={t`Remove contact`}
      isDestructive
      onConfirm={removeContact}
      onClose={onClose}
    />
  );
}
