import { PairingError } from '../../src/model/pairingCode';
import { type PairingLifetime, TIMER_DURATIONS_MS } from '../../src/model/timer';
import type { TestEnvironment } from '../testEnvironment';
import type { PairingModel } from './pairingModel';

/** Performs the two users' actions on their pairing, and records them in `model`. */
export class SimulatedPairing {
  /** For each device, its newest code that the peer has not entered. */
  private readonly codes: (string | null)[] = [null, null];

  constructor(
    private readonly environment: TestEnvironment,
    private readonly model: PairingModel,
    /** An alias cannot pair again, so a new code then only adds an alias, which stays unused. */
    private readonly hasAlias: boolean,
  ) {}

  async setLifetime(deviceIndex: number, lifetime: PairingLifetime) {
    const { clock, devices } = this.environment;
    const { contacts } = devices[deviceIndex].services;
    const [contact] = await contacts.listContacts();
    if (!contact) return;
    await contacts.setPairingLifetime(contact.id, lifetime);
    const expiresAt = clock.getTime() + TIMER_DURATIONS_MS[lifetime];
    this.model.expiresAt = Math.min(this.model.expiresAt, expiresAt);
  }

  createCode(deviceIndex: number): Promise<void> {
    const { pairing } = this.environment.devices[deviceIndex].services;
    return this.runRequest(deviceIndex, async () => {
      this.codes[deviceIndex] = (await pairing.createCode(this.hasAlias ? null : 'Kite')).code;
    });
  }

  async claimCode(deviceIndex: number): Promise<void> {
    const { pairing } = this.environment.devices[deviceIndex].services;
    const code = this.codes[1 - deviceIndex];
    if (code === null || this.hasAlias) return;
    this.codes[1 - deviceIndex] = null;
    this.model.unfinishedClaimCount += 1;
    await this.runRequest(deviceIndex, async () => {
      await pairing.claimCode({ code, initiatorId: null }, 'Wren');
      this.model.unfinishedClaimCount -= 1;
    });
  }

  /** A stalled request ends only when time advances, so it continues during the later steps. */
  private async runRequest(deviceIndex: number, request: () => Promise<void>): Promise<void> {
    const device = this.environment.devices[deviceIndex];
    const { runtime } = device;
    const completion = request().catch((error) => {
      const wasKilled = device.isKilled || device.runtime !== runtime;
      if (!(error instanceof PairingError) && !wasKilled) device.taskErrors.push(error);
    });
    await Promise.race([completion, this.environment.waitUntilIdle()]);
  }
}
