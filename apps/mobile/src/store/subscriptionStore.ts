import { createStore, type StoreApi } from 'zustand';
import type { PurchaseOutcome, Subscription } from '../model/subscription';
import type { Services } from '../services';

export interface SubscriptionState {
  subscription: Subscription;
  /** A function, because the result depends on the current time. */
  canSend: () => boolean;
  subscribe: () => Promise<PurchaseOutcome>;
  restore: () => Promise<PurchaseOutcome>;
}

export function createSubscriptionStore(services: Services): StoreApi<SubscriptionState> {
  const store = createStore<SubscriptionState>(() => ({
    subscription: services.subscription.getSubscription(),
    canSend: () => services.subscription.canSend(),
    subscribe: () => services.subscription.subscribe(),
    restore: () => services.subscription.restore(),
  }));
  services.events.on('subscriptionChanged', (subscription) => store.setState({ subscription }));
  return store;
}
