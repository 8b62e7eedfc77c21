import { RelayError } from '../../api/relayError';
import { deletePendingUnpair, listPendingUnpairs } from '../../db/pairingRepository';
import { BackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../context';
import type { Outbox } from '../outbox/outbox';

/** Ends the pairings of removed contacts on the relay, after their last control messages. */
export class UnpairQueue {
  private readonly task: BackgroundTask;

  constructor(
    private readonly context: Pick<ServiceContext, 'database' | 'http' | 'scope'>,
    private readonly outbox: Outbox,
  ) {
    this.task = new BackgroundTask(context.scope, () => this.sendReadyUnpairs());
    outbox.events.on('idle', this.task.request);
  }

  /** Rejects with the code `network` if an unpair remains, since it could end a new pairing. */
  async finishUnpairs(): Promise<void> {
    const countUnpairs = async () => (await this.context.database.read(listPendingUnpairs)).length;
    if ((await countUnpairs()) === 0) return;
    await this.outbox.flush();
    await this.task.run();
    if ((await countUnpairs()) > 0) throw new RelayError('network');
  }

  private async sendReadyUnpairs(): Promise<void> {
    const { database, http } = this.context;
    if (!this.outbox.isReady()) return;
    for (const { deviceId, isReady } of await database.read(listPendingUnpairs)) {
      if (!isReady) continue;
      await http.deletePairing(deviceId);
      await database.write((transaction) => deletePendingUnpair(transaction, deviceId));
    }
  }
}
