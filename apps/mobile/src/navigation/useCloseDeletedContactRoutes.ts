import { CommonActions, type NavigationContainerRef, type Route } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RouteParams } from '../screens/routes';
import { useIdentityStores } from '../store/context';

function getContactId({ params }: Route<string>): string | null {
  return params && 'contactId' in params ? String(params.contactId) : null;
}

/** Pops the first route whose contact no longer exists, with every route above it. */
export function useCloseDeletedContactRoutes(
  navigation: NavigationContainerRef<RouteParams>,
): void {
  const { contacts } = useIdentityStores();

  useEffect(() => {
    const closeStaleRoutes = (): void => {
      const state = navigation.isReady() ? navigation.getRootState() : undefined;
      if (!state) return;
      const { contactsById } = contacts.getState();
      const staleIndex = state.routes.findIndex((route) => {
        const contactId = getContactId(route);
        return contactId !== null && !contactsById.has(contactId);
      });
      if (staleIndex === -1) return;
      const routes = state.routes.slice(0, staleIndex);
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    };
    const unsubscribeFromContacts = contacts.subscribe(closeStaleRoutes);
    // A route can also open after the deletion, for example when a system picker returns.
    const unsubscribeFromRoutes = navigation.addListener('state', closeStaleRoutes);
    return () => {
      unsubscribeFromContacts();
      unsubscribeFromRoutes();
    };
  }, [contacts, navigation]);
}
