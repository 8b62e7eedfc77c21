import { CommonActions, type NavigationContainerRef, type Route } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Contact } from '../model/contact';
import type { RouteParams } from '../screens/routes';
import { useIdentityStores, useServices } from '../store/context';

function getContactId({ params }: Route<string>): string | null {
  return params && 'contactId' in params ? String(params.contactId) : null;
}

function hasExpired(contact: Contact | undefined, now: number): boolean {
  return (contact?.pairingExpiresAt ?? Infinity) <= now;
}

/**
 * Pops the first route whose contact no longer exists, with every route above it. If the contact
 * expired, which the user did not ask for at that moment, Chats says so.
 */
export function useCloseDeletedContactRoutes(
  navigation: NavigationContainerRef<RouteParams>,
): void {
  const { contacts } = useIdentityStores();
  const { clock } = useServices();

  useEffect(() => {
    const closeStaleRoutes = (previousContactsById?: ReadonlyMap<string, Contact>): void => {
      const state = navigation.isReady() ? navigation.getRootState() : undefined;
      if (!state) return;
      const { contactsById } = contacts.getState();
      const contactIds = state.routes.map(getContactId);
      const staleId = contactIds.find((id) => id !== null && !contactsById.has(id));
      if (!staleId) return;

      const isExpired = hasExpired(previousContactsById?.get(staleId), clock.getTime());
      const routes = state.routes
        .slice(0, contactIds.indexOf(staleId))
        .map((route) =>
          isExpired && route.name === 'Chats'
            ? { ...route, params: { expiredContactId: staleId } }
            : route,
        );
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    };
    const unsubscribeFromContacts = contacts.subscribe((_state, previousState) =>
      closeStaleRoutes(previousState.contactsById),
    );
    // A route can also open after the deletion, for example when a system picker returns.
    const unsubscribeFromRoutes = navigation.addListener('state', () => closeStaleRoutes());
    return () => {
      unsubscribeFromContacts();
      unsubscribeFromRoutes();
    };
  }, [clock, contacts, navigation]);
}
