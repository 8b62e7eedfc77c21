import { createStore, type StoreApi } from 'zustand';
import type { DeliveryMode, DeliveryRestriction } from '../model/delivery';
import type { Services } from '../services';

export interface DeliveryState {
  modes: DeliveryMode[];
  mode: DeliveryMode;
  hasChosenMode: boolean;
  restrictions: DeliveryRestriction[];
  chooseMode: (mode: DeliveryMode) => Promise<void>;
  loadRestrictions: () => Promise<void>;
  requestRestrictionRemoval: (restriction: DeliveryRestriction) => Promise<void>;
}

export function createDeliveryStore({ delivery, events }: Services): StoreApi<DeliveryState> {
  const store = createStore<DeliveryState>((set, get) => ({
    modes: delivery.modes,
    mode: delivery.getMode(),
    hasChosenMode: delivery.hasChosenMode(),
    restrictions: [],
    async chooseMode(mode) {
      await delivery.chooseMode(mode);
      await get().loadRestrictions();
    },
    async loadRestrictions() {
      // If the system call fails, the last known restrictions stay.
      set({ restrictions: await delivery.listRestrictions().catch(() => get().restrictions) });
    },
    async requestRestrictionRemoval(restriction) {
      await delivery.requestRestrictionRemoval(restriction);
      await get().loadRestrictions();
    },
  }));
  events.on('deliveryModeChanged', (mode) => store.setState({ mode, hasChosenMode: true }));
  return store;
}
