import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import type { Services } from '.';
import type { RelayTransport } from '../api/transport';
import type { Identity } from '../crypto/keys';
import type { Appearance } from '../model/appearance';
import { parseNickname } from '../model/nickname';
import type { Platform } from '../platform';
import { TaskScope } from './backgroundTask';
import {
  KeyStoreError,
  loadIdentity,
  markWipeStarted,
  storeNewIdentity,
} from './identity/identityStorage';
import { PurgeQueue } from './identity/purgeQueue';
import { readPreference, writePreference } from './preferences';
import { startServices, type RunningServices } from './startServices';

export type RuntimeState =
  | { phase: 'starting' }
  | { phase: 'firstLaunch' }
  | { phase: 'ready'; services: Services }
  | { phase: 'wiping' }
  | { phase: 'failed'; reason: 'keyStore' | 'storage' };

export type RuntimeEvents = {
  stateChanged: RuntimeState;
  appearanceChanged: Appearance;
  /** Start-up, a wipe or a relay purge has failed. Each of them is retried. */
  taskFailed: unknown;
};

/** The life cycle of the identity and its services. It needs no UI, and runs once per process. */
export class Runtime {
  readonly events = mitt<RuntimeEvents>();

  private readonly mutex = new Mutex();
  private readonly scope: TaskScope;
  private readonly purgeQueue: PurgeQueue;
  private state: RuntimeState = { phase: 'starting' };
  private appearance: Appearance = 'system';
  private running: RunningServices | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly transport?: RelayTransport,
  ) {
    this.scope = new TaskScope(platform.clock, (error) => this.events.emit('taskFailed', error));
    this.purgeQueue = new PurgeQueue(platform, this.scope, transport);
    this.scope.addCleanup(platform.push.onWake(() => this.handleWake()));
    this.scope.addCleanup(
      platform.appState.onChange((appState) => {
        // The keystore cannot be read before the phone's first unlock.
        if (appState === 'active' && this.state.phase === 'failed') void this.start();
      }),
    );
  }

  getState(): RuntimeState {
    return this.state;
  }

  /** Also retries after a failure. Never rejects: a failure becomes the `failed` phase. */
  start(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { phase } = this.state;
      if (this.scope.isStopped || (phase !== 'starting' && phase !== 'failed')) return;
      await this.load();
    });
  }

  /** A stopped runtime cannot be started again. */
  stop(): Promise<void> {
    this.scope.stop();
    return this.mutex.runExclusive(() => this.stopServices());
  }

  /** Needs no network. `nickname` is the user's raw input. */
  createIdentity(nickname: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.phase !== 'firstLaunch') return;
      await this.startIdentity(await storeNewIdentity(this.platform, parseNickname(nickname)));
    });
  }

  /** Rejects only if the wipe could not begin. Once begun, `start` finishes it after a failure. */
  wipeIdentity(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await markWipeStarted(this.platform);
      this.setState({ phase: 'wiping' });
      await this.stopServices().catch(this.scope.reportError);
      await this.load();
    });
  }

  getAppearance(): Appearance {
    return this.appearance;
  }

  async setAppearance(appearance: Appearance): Promise<void> {
    await writePreference(this.platform.preferences, 'appearance', appearance);
    await this.loadAppearance();
  }

  private async load(): Promise<void> {
    try {
      await this.loadAppearance();
      // A killed process can leave plaintext. Failing to delete it must not lock the user out.
      await this.platform.files.deleteTemporaryFiles().catch(this.scope.reportError);
      const identity = await loadIdentity(this.platform, this.purgeQueue);
      if (identity) return await this.startIdentity(identity);
      await this.loadAppearance();
      this.setState({ phase: 'firstLaunch' });
    } catch (error) {
      this.scope.reportError(error);
      const reason = error instanceof KeyStoreError ? 'keyStore' : 'storage';
      this.setState({ phase: 'failed', reason });
    }
  }

  private async loadAppearance(): Promise<void> {
    this.appearance = (await readPreference(this.platform.preferences, 'appearance')) ?? 'system';
    this.events.emit('appearanceChanged', this.appearance);
  }

  private async startIdentity(identity: Identity): Promise<void> {
    this.running = await startServices(this.platform, identity, this.transport);
    this.setState({ phase: 'ready', services: this.running.services });
  }

  private async stopServices(): Promise<void> {
    const { running } = this;
    this.running = null;
    await running?.stop();
  }

  private async handleWake(): Promise<void> {
    await this.start();
    await this.running?.handleWake().catch(this.scope.reportError);
  }

  private setState(state: RuntimeState): void {
    this.state = state;
    this.events.emit('stateChanged', state);
  }
}
