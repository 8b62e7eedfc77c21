import { equalBytes } from '@noble/ciphers/utils.js';

import { DAY_MS } from '../model/timer';

export const MAX_STORED_SKIPPED_KEYS = 2000;
export const SKIPPED_KEY_LIFETIME_MS = 7 * DAY_MS;

/** The key of a message that has not been received although a later one has. */
export interface SkippedKey {
  ratchetKey: Uint8Array;
  messageNumber: number;
  messageKey: Uint8Array;
  storedAt: number;
}

export function findSkippedKey(
  skippedKeys: readonly SkippedKey[],
  ratchetKey: Uint8Array,
  messageNumber: number,
): SkippedKey | undefined {
  return skippedKeys.find(
    (key) => key.messageNumber === messageNumber && equalBytes(key.ratchetKey, ratchetKey),
  );
}

/** Both lists are oldest first. Beyond MAX_STORED_SKIPPED_KEYS the oldest keys are dropped. */
export function appendSkippedKeys(
  skippedKeys: readonly SkippedKey[],
  newKeys: readonly SkippedKey[],
): SkippedKey[] {
  return skippedKeys.concat(newKeys).slice(-MAX_STORED_SKIPPED_KEYS);
}

export function removeExpiredKeys(skippedKeys: readonly SkippedKey[], now: number): SkippedKey[] {
  return skippedKeys.filter((key) => now < key.storedAt + SKIPPED_KEY_LIFETIME_MS);
}
