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
  trialEndsAt: number;
}

export type PurchaseOutcome = 'active' | 'nothingToRestore' | BillingFailure;
