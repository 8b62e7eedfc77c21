import { CLOCK_TOLERANCE_MS } from './messageModel';

/** What the users did with their pairing, in true time. It is independent of the app's code. */
export class PairingModel {
  /** For each device, the contact that it last showed, or null once its user has removed it. */
  readonly contactIds: (string | null)[];
  /** True once a contact has been removed or has disappeared. */
  wasInterrupted = false;
  /** An interrupted claim can leave only the initiator paired. */
  unfinishedClaimCount = 0;
  /** The earliest deadline that a user has set. */
  expiresAt = Infinity;
  /** The indexes of the devices that have been offline with a changed clock. */
  readonly offlineWithWrongClock = new Set<number>();

  constructor(contactIds: string[]) {
    this.contactIds = contactIds;
  }

  mayHaveExpired(deviceIndex: number, now: number): boolean {
    if (this.expiresAt === Infinity) return false;
    return (
      now >= this.expiresAt - CLOCK_TOLERANCE_MS || this.offlineWithWrongClock.has(deviceIndex)
    );
  }
}
