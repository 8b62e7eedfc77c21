import { t } from '@lingui/core/macro';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';

interface LeaveGuardProps {
  hasUnsentWork: boolean;
  title: string;
  description: string;
}

/** Asks before the user leaves the screen and loses unsent work. */
export function LeaveGuard({ hasUnsentWork, title, description }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsentWork, ({ data: { action } }) => {
    // The navigator resets the stack when the contact is deleted, and that must not wait.
    if (action.type === 'RESET') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return (
    blockedAction && (
      <ConfirmationSheet
        title={title}
        description={description}
        cancelLabel={t`Keep it`}
        confirmLabel={t`Discard`}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
