import { markPairingEnded } from '../../db/contactRepository';
import { setDeletionsUnconfirmed } from '../../db/messageRepository';
import { listPairedContacts } from '../../db/pairingStateRepository';
import { BackgroundTask } from '../backgroundTask';
import type { IdentityContext } from '../context';

type PairingMonitorContext = Pick<
  IdentityContext,
  'database' | 'http' | 'identityId' | 'scope' | 'socket'
>;

/** Marks the contacts whose pairing the relay no longer holds, without waiting for a refused send. */
export class PairingMonitor {
  private readonly task: BackgroundTask;
  private storedPairingCount = 0;

  constructor(private readonly context: PairingMonitorContext) {
    const { database, scope, socket } = context;
    this.task = new BackgroundTask(scope, async () => {
      if (socket.isConnected()) await this.markEndedPairings();
    });
    scope.addCleanup(database.onCommit(['pairingStored'], () => (this.storedPairingCount += 1)));
  }

  readonly request = (): void => this.task.request();

  private async markEndedPairings(): Promise<void> {
    const { database, http, identityId } = this.context;
    const { storedPairingCount } = this;
    const contacts = await database.read((reader) => listPairedContacts(reader, identityId));
    if (contacts.length === 0) return;

    const peerIds = new Set((await http.listPairings()).peerIds);
    const endedContacts = contacts.filter(({ deviceId }) => !peerIds.has(deviceId));
    if (endedContacts.length === 0) return;
    await database.write(async (transaction) => {
      // One of them may have paired again since the relay's response.
      if (this.storedPairingCount !== storedPairingCount) return this.task.request();
      // Pending messages stay queued, because the peer may be about to pair again. Otherwise the
      // relay's refusal fails them.
      for (const { id } of endedContacts) {
        await markPairingEnded(transaction, id);
        await setDeletionsUnconfirmed(transaction, id);
      }
    });
  }
}
