import type { Envelope } from '../../src/api/types';
import { SECOND_MS } from '../../src/model/timer';
import type { Clock } from '../../src/platform';

export const ANSWER_TIMEOUT_MS = 2 * SECOND_MS;

type SendOffer = (envelope: Envelope, onAck: (ack: unknown) => void) => void;

/** Direct delivery to one socket. After one envelope is stored, all are, until an empty pull. */
export class DirectChannel {
  private isStoring = false;
  private waitingStoreCount = 0;
  /** Settles when the latest envelope has been accepted or stored. */
  private latestDelivery: Promise<unknown> = Promise.resolve();
  /** Each ends one unanswered offer. */
  private readonly timeouts = new Set<() => void>();

  constructor(
    private readonly clock: Pick<Clock, 'schedule'>,
    private readonly sendOffer: SendOffer,
  ) {}

  /** Calls `store`, in the order of the envelopes, unless the recipient accepts `envelope`. */
  deliverEnvelope(envelope: Envelope, store: () => void): Promise<void> {
    const previousDelivery = this.latestDelivery;
    const delivery = this.offerEnvelope(envelope).then(async (isAccepted) => {
      if (isAccepted) return;
      this.isStoring = true;
      this.waitingStoreCount += 1;
      await previousDelivery;
      this.waitingStoreCount -= 1;
      store();
    });
    this.latestDelivery = delivery.catch(() => undefined);
    return delivery;
  }

  handleEmptyPull(): void {
    if (this.waitingStoreCount === 0) this.isStoring = false;
  }

  /** The real relay waits for the timeouts, which would make every test advance its clock. */
  close(): void {
    this.timeouts.forEach((timeOut) => timeOut());
  }

  private async offerEnvelope(envelope: Envelope): Promise<boolean> {
    if (this.isStoring) return false;
    return new Promise((resolve) => {
      const resolveOffer = (ack?: unknown) => {
        cancelTimer();
        this.timeouts.delete(resolveOffer);
        resolve((ack as { accepted?: unknown } | undefined)?.accepted === true);
      };
      const cancelTimer = this.clock.schedule(ANSWER_TIMEOUT_MS, resolveOffer);
      this.timeouts.add(resolveOffer);
      this.sendOffer(envelope, resolveOffer);
    });
  }
}
