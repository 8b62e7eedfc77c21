import { createStore, type StoreApi } from 'zustand';
import type { PurchaseOutcome, Subscription } from '../model/subscription';
import type { Services } from '../services';

export interface SubscriptionState {
  subscription: Subscription;
  subscribe: () => Promise<PurchaseOutcome>;
  restore: () => Promise<PurchaseOutcome>;
}

export function createSubscriptionStore(services: Services): StoreApi<SubscriptionState> {
  const store = createStore<SubscriptionState>(() => ({
    subscription: services.subscription.getSubscription(),
    subscribe: () => services.subscription.subscribe(),
    restore: () => services.subscription.restore(),
  }));
  services.events.on('subscriptionChanged', (subscription) => store.setState({ subscription }));
  return store;
}
