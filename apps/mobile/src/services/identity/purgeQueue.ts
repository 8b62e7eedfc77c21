import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { purgeDevice } from '../../api/relayClient';
import type { RelayTransport } from '../../api/transport';
import type { Platform } from '../../platform';
import { BackgroundTask, type TaskScope } from '../backgroundTask';
import {
  parsePreference,
  readPreference,
  removePreferences,
  type PendingPurge,
} from '../preferences';
import { callKeyStore } from './keyStoreAccess';

/**
 * Keeps the signed purge request of each wiped identity until the relay has accepted it. The list
 * names device IDs, so it is stored in the keystore. While that fails, it is sent from memory.
 */
export class PurgeQueue {
  readonly events = mitt<{ changed: undefined }>();

  private readonly mutex = new Mutex();
  private readonly sendTask: BackgroundTask;
  private readonly storageTask: BackgroundTask;
  private readonly purgesByDeviceId = new Map<string, PendingPurge>();
  private readonly purgedDeviceIds = new Set<string>();
  /** The keystore's entry, or undefined until it has been read. */
  private storedJson?: string | null;

  constructor(
    private readonly platform: Platform,
    scope: TaskScope,
    private readonly transport?: RelayTransport,
  ) {
    this.sendTask = new BackgroundTask(scope, () => this.sendPurges());
    this.storageTask = new BackgroundTask(scope, () => this.synchronizeStorage());
    scope.addCleanup(platform.network.onChange(this.sendTask.request));
    scope.addCleanup(platform.appState.onChange(this.sendTask.request));
  }

  hasPendingPurges(): boolean {
    return this.purgesByDeviceId.size > 0;
  }

  /** Rejects if the list could not be stored. A device keeps the first purge that was added. */
  async add(purges: PendingPurge[]): Promise<void> {
    try {
      await this.synchronizeStorage();
    } finally {
      this.mergePurges(purges);
    }
    await this.synchronizeStorage();
  }

  /** Sends the stored and the added purges, and retries until the relay has accepted them. */
  requestSend(): void {
    void this.storageTask.run().then(this.sendTask.request);
  }

  private mergePurges(purges: PendingPurge[]): void {
    for (const purge of purges) {
      const { deviceId } = purge;
      if (this.purgesByDeviceId.has(deviceId) || this.purgedDeviceIds.has(deviceId)) continue;
      this.purgesByDeviceId.set(deviceId, purge);
    }
    this.events.emit('changed');
  }

  private async sendPurges(): Promise<void> {
    if (!this.platform.network.isConnected()) return;
    for (const purge of this.purgesByDeviceId.values()) {
      await purgeDevice(this.platform, purge, this.transport);
      this.purgesByDeviceId.delete(purge.deviceId);
      this.purgedDeviceIds.add(purge.deviceId);
      this.events.emit('changed');
      this.storageTask.request();
    }
  }

  /** Merges the stored lists into memory, and stores the result if it differs. */
  private synchronizeStorage(): Promise<void> {
    const { platform } = this;
    return this.mutex.runExclusive(async () => {
      if (this.storedJson === undefined) {
        this.storedJson = await callKeyStore(platform, (store) => store.readPendingPurges());
        this.mergePurges(parsePreference('pendingPurges', this.storedJson) ?? []);
        if (this.hasPendingPurges()) this.sendTask.request();
      }
      const plaintextPurges = await readPreference(platform.preferences, 'pendingPurges');
      this.mergePurges(plaintextPurges ?? []);

      const purges = [...this.purgesByDeviceId.values()];
      const json = purges.length > 0 ? JSON.stringify(purges) : null;
      if (json !== this.storedJson) {
        await callKeyStore(platform, (store) =>
          json === null ? store.deletePendingPurges() : store.writePendingPurges(json),
        );
        this.storedJson = json;
      }
      if (plaintextPurges) await removePreferences(platform.preferences, ['pendingPurges']);
    });
  }
}
