import { BillingError } from '../../src/model/subscription';
import { DAY_MS } from '../../src/model/timer';
import type { Billing, BillingStatus, Clock } from '../../src/platform';
import { waitForChange, type DeviceStore } from '../deviceState';

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;
const EARLIER_PRODUCT_ID = 'earlier-purchase';

export function createBilling(store: DeviceStore, clock: Clock): Billing {
  function readStatus(): BillingStatus {
    const { subscription } = store.getState();
    return subscription === null
      ? { active: false, productId: null, expiresAt: null }
      : { active: subscription.expiresAt > clock.getTime(), ...subscription };
  }

  function startSubscription(productId: string): void {
    const expiresAt = clock.getTime() + SUBSCRIPTION_PERIOD_MS;
    store.setState({ subscription: { productId, expiresAt } });
  }

  async function waitForApproval(): Promise<void> {
    const { billingResult, isOnline } = store.getState();
    if (!isOnline) {
      throw new BillingError('unavailable');
    }
    if (billingResult === 'slow') {
      await waitForChange(store, 'billingResult');
      return waitForApproval();
    }
    if (billingResult !== 'success') {
      throw new BillingError(billingResult);
    }
  }

  function throwIfUnreachable(): void {
    const { billingResult, isOnline } = store.getState();
    if (!isOnline || billingResult === 'unavailable') {
      throw new BillingError('unavailable');
    }
  }

  return {
    async getStatus() {
      throwIfUnreachable();
      return readStatus();
    },
    async getProduct() {
      if (store.getState().billingResult === 'slow') await waitForChange(store, 'billingResult');
      throwIfUnreachable();
      return { price: '$2.99', period: 'month' };
    },
    async subscribe(productId) {
      await waitForApproval();
      startSubscription(productId);
      return readStatus();
    },
    async restore() {
      await waitForApproval();
      if (store.getState().hasEarlierPurchase) {
        startSubscription(EARLIER_PRODUCT_ID);
      }
      return readStatus();
    },
  };
}
