import { createStore, type StoreApi } from 'zustand';
import type { Product, PurchaseAction, PurchaseOutcome, Subscription } from '../model/subscription';
import type { Services } from '../services';

export interface SubscriptionState {
  /** Null if no store is connected. */
  subscription: Subscription | null;
  product: Product | 'loading' | 'unavailable';
  /** Outlives the screen that started it, so that every screen shows it as busy. */
  runningAction: PurchaseAction | null;
  loadProduct: () => Promise<void>;
  runPurchase: (action: PurchaseAction) => Promise<PurchaseOutcome>;
}

export function createSubscriptionStore(services: Services): StoreApi<SubscriptionState> {
  const store = createStore<SubscriptionState>((set) => ({
    subscription: services.subscription.getSubscription(),
    product: 'loading',
    runningAction: null,
    async loadProduct() {
      set({ product: 'loading' });
      set({ product: (await services.subscription.fetchProduct()) ?? 'unavailable' });
    },
    async runPurchase(action) {
      set({ runningAction: action });
      const outcome = await services.subscription[action]();
      set({ runningAction: null });
      return outcome;
    },
  }));
  services.events.on('subscriptionChanged', (subscription) => store.setState({ subscription }));
  return store;
}
