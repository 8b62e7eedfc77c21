import type { StoreApi } from 'zustand';
import type { Services } from '../services';
import { createAppLockStore, type AppLockState } from './appLockStore';
import { createConnectionStore, type ConnectionState } from './connectionStore';
import { createContactsStore, type ContactsState } from './contactsStore';
import { createDeliveryStore, type DeliveryState } from './deliveryStore';
import { createPairingStore, type PairingState } from './pairingStore';
import { createProfileStore, type ProfileState } from './profileStore';
import { createSubscriptionStore, type SubscriptionState } from './subscriptionStore';

/** The stores that live as long as one identity. */
export interface IdentityStores {
  services: Services;
  appLock: StoreApi<AppLockState>;
  connection: StoreApi<ConnectionState>;
  contacts: StoreApi<ContactsState>;
  delivery: StoreApi<DeliveryState>;
  pairing: StoreApi<PairingState>;
  profile: StoreApi<ProfileState>;
  subscription: StoreApi<SubscriptionState>;
}

export function createIdentityStores(services: Services): IdentityStores {
  return {
    services,
    appLock: createAppLockStore(services),
    connection: createConnectionStore(services),
    contacts: createContactsStore(services),
    delivery: createDeliveryStore(services),
    pairing: createPairingStore(services),
    profile: createProfileStore(services),
    subscription: createSubscriptionStore(services),
  };
}
