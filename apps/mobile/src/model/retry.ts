import { SECOND_MS } from './timer';

/** The delay before each retry of a message or a fragment. The sixth failure is final. */
export const RETRY_DELAYS_MS = [2, 4, 8, 16, 32].map((seconds) => seconds * SECOND_MS);
