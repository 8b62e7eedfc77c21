import type { Envelope } from '../../api/types';
import {
  countKeys,
  LargeGapError,
  skipGapInSteps,
  type ChainGap,
  type SkippedGap,
} from '../../crypto/chainGap';
import { openEnvelope, type OpenResult } from '../../crypto/envelope';
import { DecryptionError, UnsupportedVersionError } from '../../crypto/errors';
import { MAX_SKIP } from '../../crypto/ratchet';
import type { Session } from '../../crypto/session';
import { HOUR_MS } from '../../model/timer';
import { yieldToUi } from '../backgroundTask';
import type { ServiceContext } from '../context';

/**
 * After this many keys were skipped for a sender's invalid envelopes, its large gaps are rejected
 * until FAILED_SKIP_WINDOW_MS has passed.
 */
const MAX_FAILED_SKIP_COUNT = MAX_SKIP;
const FAILED_SKIP_WINDOW_MS = HOUR_MS;

export type OpenOutcome =
  | ({ type: 'opened' } & OpenResult)
  /** The envelope can never be opened with this session. */
  | { type: 'invalid' }
  | { type: 'unsupportedVersion' }
  /** Call `skipGap` outside the transaction, and then open the envelope again. */
  | { type: 'largeGap'; gap: ChainGap }
  /** A programming error, which has been reported. The envelope may be intact. */
  | { type: 'unexpectedError' };

interface FailedSkips {
  count: number;
  resetAt: number;
}

/** Opens envelopes in order, with bounded work per call for any header. */
export class EnvelopeOpener {
  /** For the one envelope that is about to be opened again. */
  private preparedGaps: { envelopeId: string; skippedGaps: SkippedGap[] } | null = null;
  private readonly failedSkipsBySender = new Map<string, FailedSkips>();

  constructor(private readonly context: Pick<ServiceContext, 'platform' | 'scope'>) {}

  open(session: Session, envelope: Envelope, now: number): OpenOutcome {
    const skippedGaps = this.getSkippedGaps(envelope);
    const outcome = this.tryOpen(session, envelope, now, skippedGaps);
    const failedSkips = this.getFailedSkips(envelope.from, now);
    if (outcome.type === 'largeGap') {
      return failedSkips.count < MAX_FAILED_SKIP_COUNT ? outcome : { type: 'invalid' };
    }

    this.preparedGaps = null;
    if (outcome.type !== 'opened' && skippedGaps.length > 0) {
      const count = skippedGaps.reduce((sum, { gap }) => sum + countKeys(gap), failedSkips.count);
      this.failedSkipsBySender.set(envelope.from, { ...failedSkips, count });
    }
    return outcome;
  }

  async skipGap(envelope: Envelope, gap: ChainGap): Promise<void> {
    const skippedGap = await skipGapInSteps(gap, () => yieldToUi(this.context.platform.appState));
    const skippedGaps = [...this.getSkippedGaps(envelope), skippedGap];
    this.preparedGaps = { envelopeId: envelope.id, skippedGaps };
  }

  private tryOpen(...parameters: Parameters<typeof openEnvelope>): OpenOutcome {
    try {
      return { type: 'opened', ...openEnvelope(...parameters) };
    } catch (error) {
      if (error instanceof DecryptionError) return { type: 'invalid' };
      if (error instanceof UnsupportedVersionError) return { type: 'unsupportedVersion' };
      if (error instanceof LargeGapError) return { type: 'largeGap', gap: error.gap };
      this.context.scope.reportError(error);
      return { type: 'unexpectedError' };
    }
  }

  private getSkippedGaps({ id }: Envelope): SkippedGap[] {
    return this.preparedGaps?.envelopeId === id ? this.preparedGaps.skippedGaps : [];
  }

  private getFailedSkips(senderId: string, now: number): FailedSkips {
    const failedSkips = this.failedSkipsBySender.get(senderId);
    if (failedSkips && now < failedSkips.resetAt) return failedSkips;
    return { count: 0, resetAt: now + FAILED_SKIP_WINDOW_MS };
  }
}
