// Skipping the keys of missing messages costs one or two HMACs each, which for a large gap is
// seconds on a phone. The work depends only on the chain, so a caller can do it in steps, away from
// the stored session, and hand the result to the ratchet.

import { equalBytes } from '@noble/ciphers/utils.js';

import { advanceChainKey, deriveMessageKey } from './ratchetPrimitives';
import { MAX_STORED_SKIPPED_KEYS, type SkippedKey } from './skippedKeys';

/** The most keys that one synchronous call skips. */
export const MAX_SKIP_PER_STEP = 50;

/** The messages of a receiving chain from `messageNumber` up to, but not including, `until`. */
export interface ChainGap {
  chainKey: Uint8Array;
  messageNumber: number;
  until: number;
}

export interface SkippedGap {
  gap: ChainGap;
  /** The chain key of message `gap.until`. */
  chainKey: Uint8Array;
  /** The newest MAX_STORED_SKIPPED_KEYS message keys of the gap. */
  keys: Pick<SkippedKey, 'messageNumber' | 'messageKey'>[];
}

/** Pass `gap` through `skipGapInSteps`, and open the envelope again with the result. */
export class LargeGapError extends Error {
  constructor(readonly gap: ChainGap) {
    super(`keyCount=${countKeys(gap)} exceeds MAX_SKIP_PER_STEP=${MAX_SKIP_PER_STEP}`);
    this.name = 'LargeGapError';
  }
}

export function countKeys(gap: ChainGap): number {
  return gap.until - gap.messageNumber;
}

/** Skips a small gap at once. Throws LargeGapError for a large one that `skippedGaps` lacks. */
export function skipGap(gap: ChainGap, skippedGaps: readonly SkippedGap[]): SkippedGap {
  if (countKeys(gap) <= MAX_SKIP_PER_STEP) {
    return skipStep({ gap, chainKey: gap.chainKey, keys: [] }, gap.messageNumber);
  }
  const skipped = skippedGaps.find(
    (other) => other.gap.until === gap.until && equalBytes(other.gap.chainKey, gap.chainKey),
  );
  if (!skipped) {
    throw new LargeGapError(gap);
  }
  return skipped;
}

/** Awaits `pause` before each step. */
export async function skipGapInSteps(
  gap: ChainGap,
  pause: () => Promise<void>,
): Promise<SkippedGap> {
  let skipped: SkippedGap = { gap, chainKey: gap.chainKey, keys: [] };
  for (let start = gap.messageNumber; start < gap.until; start += MAX_SKIP_PER_STEP) {
    await pause();
    skipped = skipStep(skipped, start);
  }
  return skipped;
}

/** `previous.chainKey` is the chain key of message `start`. */
function skipStep(previous: SkippedGap, start: number): SkippedGap {
  const { gap } = previous;
  const end = Math.min(start + MAX_SKIP_PER_STEP, gap.until);
  const keys = [...previous.keys];
  let { chainKey } = previous;
  for (let messageNumber = start; messageNumber < end; messageNumber += 1) {
    const willBeStored = gap.until - messageNumber <= MAX_STORED_SKIPPED_KEYS;
    if (willBeStored) {
      keys.push({ messageNumber, messageKey: deriveMessageKey(chainKey) });
    }
    chainKey = advanceChainKey(chainKey);
  }
  return { gap, chainKey, keys };
}
