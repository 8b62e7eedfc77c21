import { Mutex } from 'async-mutex';

import { purgeDevice } from '../../api/relayClient';
import type { RelayTransport } from '../../api/transport';
import type { DeviceSignature } from '../../api/types';
import type { Platform } from '../../platform';
import { BackgroundTask, type TaskScope } from '../backgroundTask';
import { readPreference, writePreference } from '../preferences';

/** Keeps the signed purge request of each wiped identity until the relay has accepted it. */
export class PurgeQueue {
  private readonly mutex = new Mutex();
  private readonly task: BackgroundTask;

  constructor(
    private readonly platform: Platform,
    scope: TaskScope,
    private readonly transport?: RelayTransport,
  ) {
    this.task = new BackgroundTask(scope, () => this.sendPurges());
    scope.addCleanup(platform.network.onChange(this.task.request));
    scope.addCleanup(platform.appState.onChange(this.task.request));
    this.task.request();
  }

  async add(purge: DeviceSignature): Promise<void> {
    await this.replacePurges(purge.deviceId, [purge]);
    this.task.request();
  }

  private async sendPurges(): Promise<void> {
    if (!this.platform.network.isConnected()) return;
    for (const purge of await this.readPurges()) {
      await purgeDevice(this.platform, purge, this.transport);
      await this.replacePurges(purge.deviceId, []);
    }
  }

  private async readPurges(): Promise<DeviceSignature[]> {
    return (await readPreference(this.platform.preferences, 'pendingPurges')) ?? [];
  }

  private replacePurges(deviceId: string, replacements: DeviceSignature[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const otherPurges = (await this.readPurges()).filter((purge) => purge.deviceId !== deviceId);
      const purges = [...otherPurges, ...replacements];
      await writePreference(this.platform.preferences, 'pendingPurges', purges);
    });
  }
}
