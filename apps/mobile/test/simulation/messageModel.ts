import { SECOND_MS, type Timer, TIMER_DURATIONS_MS } from '../../src/model/timer';

/** The app ignores a smaller difference from the relay's time. */
export const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

const EDIT_SUFFIX = /, edit \d+$/;

/** The body before any edit, which identifies the message. */
export function getOriginalBody({ body }: { body: string | null }): string {
  return body!.replace(EDIT_SUFFIX, '');
}

/** What the users did with one message, in true time. It is independent of the app's code. */
export class MessageModel {
  /** The indexes of the devices whose copy a user has deleted. */
  readonly deletedOn = new Set<number>();
  /**
   * The indexes of the devices whose copy was deleted with a contact. A new pairing can restore it.
   */
  readonly detachedOn = new Set<number>();
  /** False if it was deleted before the relay accepted it, or its pairing was interrupted. */
  mustArrive = true;
  isDeletedForBoth = false;
  editCount = 0;
  readAt: number | null = null;
  resentAt: number | null = null;
  /** Until a device has asked the relay, it cannot tell a clock change from elapsed time. */
  toleranceMs = CLOCK_TOLERANCE_MS;

  constructor(
    readonly body: string,
    readonly senderIndex: number,
    readonly timer: Timer,
    readonly sentAt: number,
  ) {}

  get recipientIndex(): number {
    return 1 - this.senderIndex;
  }

  getBodyAfterEdits(editCount: number): string {
    return editCount === 0 ? this.body : `${this.body}, edit ${editCount}`;
  }

  /** No copy may expire before this time. */
  getEarliestDeadline(): number {
    return this.computeDeadline(this.sentAt) - this.toleranceMs;
  }

  /** Every copy must have expired by this time. A resend restarts a fixed timer. */
  getLatestDeadline(): number {
    return this.computeDeadline(this.resentAt ?? this.sentAt) + this.toleranceMs;
  }

  private computeDeadline(sentAt: number): number {
    const startTime = this.timer === 'afterRead' ? (this.readAt ?? Infinity) : sentAt;
    return startTime + TIMER_DURATIONS_MS[this.timer];
  }
}
