import { BillingError, type BillingFailure, type Product } from '../../src/model/subscription';
import type { Billing, BillingStatus } from '../../src/platform';

export class FakeBilling implements Billing {
  status: BillingStatus = { active: false, productId: null, expiresAt: null };
  /** While set, every request rejects with it. */
  failure: BillingFailure | null = null;

  async getStatus(): Promise<BillingStatus> {
    if (this.failure) throw new BillingError(this.failure);
    return this.status;
  }

  async getProduct(): Promise<Product> {
    if (this.failure) throw new BillingError(this.failure);
    return { price: '$2.99', period: 'month' };
  }

  async subscribe(productId: string): Promise<BillingStatus> {
    if (!this.failure) this.status = { active: true, productId, expiresAt: null };
    return this.getStatus();
  }

  restore(): Promise<BillingStatus> {
    return this.getStatus();
  }
}
