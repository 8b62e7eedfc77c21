import { useStore } from 'zustand';
import type { Contact } from '../model/contact';
import type { Platform } from '../platform';
import type { AppLockState } from './appLockStore';
import type { AppStoreState } from './appStore';
import type { ContactsState } from './contactsStore';
import { AppStoreContext, PlatformContext, useIdentityStores, useRequiredContext } from './context';
import type { DeliveryState } from './deliveryStore';
import type { PairingState } from './pairingStore';
import type { ProfileState } from './profileStore';
import type { SubscriptionState } from './subscriptionStore';

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}

export function useAppStore<Value>(selector: (state: AppStoreState) => Value): Value {
  return useStore(useRequiredContext(AppStoreContext, 'AppStoreContext'), selector);
}

/**
 * Re-renders the caller when the locale changes, which `t` and the `format…` functions do not.
 * Every screen calls it, and so does a memoized component with text.
 */
export function useLocaleKey(): string {
  return useAppStore(({ locale }) => `${locale.formatTag} ${locale.uses24HourClock}`);
}

export function useContactsStore<Value>(selector: (state: ContactsState) => Value): Value {
  return useStore(useIdentityStores().contacts, selector);
}

export function useDeliveryStore<Value>(selector: (state: DeliveryState) => Value): Value {
  return useStore(useIdentityStores().delivery, selector);
}

export function usePairingStore<Value>(selector: (state: PairingState) => Value): Value {
  return useStore(useIdentityStores().pairing, selector);
}

export function useProfileStore<Value>(selector: (state: ProfileState) => Value): Value {
  return useStore(useIdentityStores().profile, selector);
}

export function useSubscriptionStore<Value>(selector: (state: SubscriptionState) => Value): Value {
  return useStore(useIdentityStores().subscription, selector);
}

export function useAppLockStore<Value>(selector: (state: AppLockState) => Value): Value {
  return useStore(useIdentityStores().appLock, selector);
}

/** Undefined between the contact's deletion and the navigator's removal of its screens. */
export function useContact(contactId: string): Contact | undefined {
  return useContactsStore((state) => state.contactsById.get(contactId));
}

export function useIsLocked(): boolean {
  return useAppLockStore((state) => state.isLocked);
}

export function useIsOffline(): boolean {
  return useStore(useIdentityStores().connection, (state) => state.status === 'offline');
}
