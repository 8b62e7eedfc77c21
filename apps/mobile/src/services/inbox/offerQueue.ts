import type { Envelope } from '../../api/types';
import { BackgroundTask, type TaskScope } from '../backgroundTask';

interface Offer {
  envelope: Envelope;
  answer: (isAccepted: boolean) => void;
}

/** Appends to `committedIds`, so that the caller has them even if this rejects. */
type CommitEnvelopes = (envelopes: Envelope[], committedIds: string[]) => Promise<void>;

/**
 * Answers the envelopes that the relay offers directly. Those that arrive during a commit share the
 * next one. An envelope that is not committed is declined, so the relay stores it for a pull.
 */
export class OfferQueue {
  private readonly task: BackgroundTask;
  private readonly offers: Offer[] = [];

  constructor(
    scope: TaskScope,
    private readonly commitEnvelopes: CommitEnvelopes,
  ) {
    this.task = new BackgroundTask(scope, () => this.commitOffers());
  }

  /** Resolves to whether `envelope` was committed. */
  add(envelope: Envelope): Promise<boolean> {
    return new Promise((answer) => {
      this.offers.push({ envelope, answer });
      this.task.request();
    });
  }

  private async commitOffers(): Promise<void> {
    const offers = this.offers.splice(0);
    const committedIds: string[] = [];
    try {
      await this.commitEnvelopes(
        offers.map(({ envelope }) => envelope),
        committedIds,
      );
    } finally {
      offers.forEach(({ envelope, answer }) => answer(committedIds.includes(envelope.id)));
    }
  }
}
