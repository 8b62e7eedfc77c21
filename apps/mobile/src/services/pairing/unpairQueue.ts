import { Mutex } from 'async-mutex';

import { deletePendingUnpair, listReadyUnpairs } from '../../db/unpairRepository';
import { BackgroundTask } from '../backgroundTask';
import type { IdentityContext } from '../context';
import type { ClaimCollector } from './claimCollector';

/** Ends the pairings of removed contacts on the relay, after their last control messages. */
export class UnpairQueue {
  private readonly task: BackgroundTask;
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: Pick<IdentityContext, 'database' | 'http' | 'identityId' | 'scope'>,
    private readonly claimCollector: ClaimCollector,
  ) {
    this.task = new BackgroundTask(context.scope, () =>
      this.mutex.runExclusive(() => this.sendUnpairs()),
    );
  }

  /** Resolves to whether no unpair failed. A failure is retried. */
  sendReadyUnpairs(): Promise<boolean> {
    return this.task.run();
  }

  /** Sends no unpair during `work`, where it could end the pairing that `work` creates. */
  pauseDuring<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(work);
  }

  private async sendUnpairs(): Promise<void> {
    const { database, http, identityId } = this.context;
    const listUnpairs = () => database.read((reader) => listReadyUnpairs(reader, identityId));
    if ((await listUnpairs()).length === 0) return;
    // A claim by a removed contact cancels its unpair.
    await this.claimCollector.collectClaims({ hasPulled: false });
    for (const { contactId, deviceId } of await listUnpairs()) {
      await http.deletePairing(deviceId);
      await database.write((transaction) => deletePendingUnpair(transaction, contactId));
    }
  }
}
