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

/** Once a sender's envelopes have wasted this many skips, its large gaps are refused for a time. */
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

/** Opens envelopes in order, with little work per call whatever their headers ask for. */
export class EnvelopeOpener {
  /** For the one envelope that is about to be opened again. */
  private prepared: { envelopeId: string; skippedGaps: SkippedGap[] } | null = null;
  private readonly failedSkipsBySender = new Map<string, FailedSkips>();

  constructor(private readonly context: Pick<ServiceContext, 'platform' | 'scope'>) {}

  open(session: Session, envelope: Envelope, now: number): OpenOutcome {
    const skippedGaps = this.getSkippedGaps(envelope);
    const outcome = this.tryOpen(session, envelope, now, skippedGaps);
    const failedSkips = this.getFailedSkips(envelope.from, now);
    if (outcome.type === 'largeGap') {
      return failedSkips.count < MAX_FAILED_SKIP_COUNT ? outcome : { type: 'invalid' };
    }

    this.prepared = null;
    if (outcome.type !== 'opened' && skippedGaps.length > 0) {
      const count = skippedGaps.reduce((sum, { gap }) => sum + countKeys(gap), failedSkips.count);
      this.failedSkipsBySender.set(envelope.from, { ...failedSkips, count });
    }
    return outcome;
  }

  async skipGap(envelope: Envelope, gap: ChainGap): Promise<void> {
    const skipped = await skipGapInSteps(gap, () => yieldToUi(this.context.platform.appState));
    const skippedGaps = [...this.getSkippedGaps(envelope), skipped];
    this.prepared = { envelopeId: envelope.id, skippedGaps };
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
    return this.prepared?.envelopeId === id ? this.prepared.skippedGaps : [];
  }

  private getFailedSkips(senderId: string, now: number): FailedSkips {
    const failedSkips = this.failedSkipsBySender.get(senderId);
    if (failedSkips && now < failedSkips.resetAt) return failedSkips;
    return { count: 0, resetAt: now + FAILED_SKIP_WINDOW_MS };
  }
}
