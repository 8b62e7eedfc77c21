import { t } from '@lingui/core/macro';
import { useRunAction } from '../../components/feedback/useRunAction';
import { useContactsStore } from '../../store/hooks';

/** Returns a function that removes the contact and reports a failure in a toast. */
export function useRemoveContact(contactId: string): () => void {
  const removeContact = useContactsStore((state) => state.removeContact);
  const runAction = useRunAction();
  return () => runAction(removeContact(contactId), t`Couldn’t remove the contact. Try again.`);
}
