import { DAY_MS } from './timer';

export const TRIAL_DURATION_MS = 7 * DAY_MS;

export type BillingFailure = 'cancelled' | 'refused' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly reason: BillingFailure) {
    super(`Billing request failed: reason=${reason}`);
    this.name = 'BillingError';
  }
}

export interface Subscription {
  active: boolean;
  productId: string | null;
  expiresAt: number | null;
  /** True from the first active status on, also after the subscription has lapsed. */
  hasSubscribed: boolean;
  /** Null until the first connection to the relay, which starts the trial. */
  trialEndsAt: number | null;
}

export type SubscriptionPhase = 'subscribed' | 'trial' | 'trialEnded' | 'lapsed';

export function getTrialRemainingMs({ trialEndsAt }: Subscription, now: number): number {
  return trialEndsAt === null ? TRIAL_DURATION_MS : Math.max(0, trialEndsAt - now);
}

export function getSubscriptionPhase(subscription: Subscription, now: number): SubscriptionPhase {
  if (subscription.active) return 'subscribed';
  if (getTrialRemainingMs(subscription, now) > 0) return 'trial';
  return subscription.hasSubscribed ? 'lapsed' : 'trialEnded';
}

export interface Product {
  /** As the store formats it for the user's country, such as "$2.99". */
  price: string;
  period: 'week' | 'month' | 'year';
}

export type PurchaseAction = 'subscribe' | 'restore';

export type PurchaseOutcome = 'active' | 'nothingToRestore' | BillingFailure;
