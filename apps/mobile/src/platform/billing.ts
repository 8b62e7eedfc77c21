import type { Product } from '../model/subscription';

export interface BillingStatus {
  active: boolean;
  productId: string | null;
  /** Null if the store does not say, or the account has never subscribed. */
  expiresAt: number | null;
}

/** The platform store. Each method rejects with BillingError (model/subscription.ts). */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  getProduct(productId: string): Promise<Product>;
  subscribe(productId: string): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}
