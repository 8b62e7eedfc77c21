export interface BillingStatus {
  active: boolean;
  productId: string | null;
  expiresAt: number | null;
}

/** The platform store. Each method rejects with BillingError (model/subscription.ts). */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  subscribe(productId: string): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}
