import { t } from '@lingui/core/macro';
import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useShowToast } from '../components/feedback/Toast';
import { getDamagedLinkMessage } from '../features/pairing/pairingMessages';
import { findPairingOffer } from '../model/invitation';
import { resetToContact } from '../screens/resetToContact';
import type { RouteParams } from '../screens/routes';
import { LinkStoreContext, useIdentityStores, useRequiredContext } from '../store/context';

type Navigation = NavigationContainerRef<RouteParams>;

/** Paired replaces these, because leaving them loses nothing. ShowCode opens it by itself. */
const REPLACEABLE_ROUTES: (keyof RouteParams)[] = ['Chats', 'Pair', 'Join', 'JoinLink'];

/** Opens the pairing screens that no tap in the app leads to. */
export function usePairingRoutes(navigation: Navigation): void {
  useRestoredCode(navigation);
  useOpenedLink(navigation);
  useUnseenPairing(navigation);
}

function useRestoredCode(navigation: Navigation): void {
  const { pairing } = useIdentityStores();
  useEffect(() => {
    const showOpenCode = async (): Promise<void> => {
      const restoredCode = await pairing.getState().findOpenCode();
      if (!restoredCode || navigation.getCurrentRoute()?.name !== 'Chats') return;
      navigation.navigate('ShowCode', { nickname: restoredCode.nickname, restoredCode });
    };
    // Chats reports a database that cannot be read.
    showOpenCode().catch(() => undefined);
  }, [navigation, pairing]);
}

function useOpenedLink(navigation: Navigation): void {
  const linkStore = useRequiredContext(LinkStoreContext, 'LinkStoreContext');
  const showToast = useShowToast();
  useEffect(() => {
    const openLink = (): void => {
      const { url } = linkStore.getState();
      if (url === null || !navigation.isReady()) return;
      linkStore.setState({ url: null });
      const offer = findPairingOffer(url);
      if (offer === 'damaged') return showToast(getDamagedLinkMessage());
      if (offer === null) return showToast(t`That link isn’t an invitation`);
      // A new screen, so that a link cannot replace the one that the user is about to confirm.
      const isShown =
        JSON.stringify(navigation.getCurrentRoute()?.params) === JSON.stringify({ offer });
      if (!isShown) navigation.dispatch(StackActions.push('JoinLink', { offer }));
    };
    openLink();
    const subscriptions = [
      linkStore.subscribe(openLink),
      navigation.addListener('ready', openLink),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [linkStore, navigation, showToast]);
}

function useUnseenPairing(navigation: Navigation): void {
  const { contacts, pairing } = useIdentityStores();
  useEffect(() => {
    const showPairing = (): void => {
      const contactId = pairing.getState().unseenContactId;
      const route = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
      if (!route || contactId === null || !contacts.getState().contactsById.has(contactId)) return;
      const isSeen =
        route.params && 'contactId' in route.params && route.params.contactId === contactId;
      if (!isSeen && !REPLACEABLE_ROUTES.includes(route.name)) return;
      pairing.setState({ unseenContactId: null });
      if (!isSeen) resetToContact(navigation, 'Paired', contactId);
    };
    showPairing();
    const subscriptions = [
      pairing.subscribe(showPairing),
      contacts.subscribe(showPairing),
      navigation.addListener('state', showPairing),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [contacts, navigation, pairing]);
}
