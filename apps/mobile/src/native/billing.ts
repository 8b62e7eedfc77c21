import type { Billing } from '../platform';

/** No store is connected. docs/release.md describes what a publisher implements here. */
export const billing: Billing | null = null;
