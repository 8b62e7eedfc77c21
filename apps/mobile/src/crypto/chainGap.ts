// Skipping the keys of missing messages costs one or two HMACs each, which for a large gap is
// seconds on a phone. The work depends only on the chain, so a caller can do it in steps, outside
// the transaction that holds the session, and pass the result to the ratchet.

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

/** Skips a small gap. Throws LargeGapError for a large one that `skippedGaps` lacks. */
export function skipGap(gap: ChainGap, skippedGaps: readonly SkippedGap[]): SkippedGap {
  if (countKeys(gap) <= MAX_SKIP_PER_STEP) {
    return skipStep({ gap, chainKey: gap.chainKey, keys: [] }, gap.messageNumber);
  }
  const skippedGap = skippedGaps.find(
    (candidate) =>
      candidate.gap.until === gap.until && equalBytes(candidate.gap.chainKey, gap.chainKey),
  );
  if (!skippedGap) {
    throw new LargeGapError(gap);
  }
  return skippedGap;
}

/** Awaits `yieldControl` before each step. */
export async function skipGapInSteps(
  gap: ChainGap,
  yieldControl: () => Promise<void>,
): Promise<SkippedGap> {
  let skippedGap: SkippedGap = { gap, chainKey: gap.chainKey, keys: [] };
  for (let stepStart = gap.messageNumber; stepStart < gap.until; stepStart += MAX_SKIP_PER_STEP) {
    await yieldControl();
    skippedGap = skipStep(skippedGap, stepStart);
  }
  return skippedGap;
}

/** `previous.chainKey` is the chain key of message `stepStart`. */
function skipStep(previous: SkippedGap, stepStart: number): SkippedGap {
  const { gap } = previous;
  const stepEnd = Math.min(stepStart + MAX_SKIP_PER_STEP, gap.until);
  const keys = [...previous.keys];
  let { chainKey } = previous;
  for (let messageNumber = stepStart; messageNumber < stepEnd; messageNumber += 1) {
    const willBeStored = gap.until - messageNumber <= MAX_STORED_SKIPPED_KEYS;
    if (willBeStored) {
      keys.push({ messageNumber, messageKey: deriveMessageKey(chainKey) });
    }
    chainKey = advanceChainKey(chainKey);
  }
  return { gap, chainKey, keys };
}
