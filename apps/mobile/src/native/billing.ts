import { BillingError } from '../model/subscription';
import type { Billing } from '../platform';

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingError('unavailable');
}

/** No store is connected. docs/release.md describes what a publisher implements here. */
export const billing: Billing = {
  getStatus: rejectAsUnavailable,
  subscribe: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
