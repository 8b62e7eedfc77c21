import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import type { Services } from '.';
import type { RelayTransport } from '../api/transport';
import type { Identity } from '../crypto/keys';
import type { Settings } from '../db/settingsRepository';
import type { Appearance } from '../model/appearance';
import type { LanguageChoice } from '../model/language';
import { parseNickname } from '../model/nickname';
import type { WipeRemnant } from '../model/wipe';
import type { Platform } from '../platform';
import { TaskScope } from './backgroundTask';
import { readIdentity, storeNewIdentity } from './identity/identityStorage';
import { KeyStoreError } from './identity/keyStoreAccess';
import { PurgeQueue } from './identity/purgeQueue';
import {
  eraseIdentity,
  finishWipe,
  readPendingWipe,
  savePendingWipe,
  type PendingWipe,
  type WipeContext,
} from './identity/wipe';
import { readPreference, writePreference } from './preferences';
import { startServices, type RunningServices } from './startServices';

export type RuntimeState =
  | { phase: 'starting' }
  | { phase: 'firstLaunch' }
  | { phase: 'ready'; services: Services }
  | { phase: 'wiping' }
  | { phase: 'wipeIncomplete'; remnants: WipeRemnant[] }
  | { phase: 'failed'; reason: 'keyStore' | 'storage' };

export type RuntimeEvents = {
  stateChanged: RuntimeState;
  displayPreferencesChanged: undefined;
  pendingPurgesChanged: undefined;
  /** Start-up, a wipe or a relay purge has failed. Each of them is retried. */
  taskFailed: unknown;
};

const STARTABLE_PHASES: RuntimeState['phase'][] = ['starting', 'failed', 'wipeIncomplete'];

/** The life cycle of the identity and its services. It needs no UI, and runs once per process. */
export class Runtime {
  readonly events = mitt<RuntimeEvents>();

  private readonly mutex = new Mutex();
  private readonly scope: TaskScope;
  private readonly purgeQueue: PurgeQueue;
  private readonly wipeContext: WipeContext;
  private state: RuntimeState = { phase: 'starting' };
  private appearance: Appearance = 'system';
  private languageChoice: LanguageChoice = 'system';
  private running: (RunningServices & { identity: Identity }) | null = null;
  /** Also held in memory, because storing it can fail. */
  private pendingWipe: PendingWipe | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly transport?: RelayTransport,
  ) {
    this.scope = new TaskScope(platform.clock, (error) => this.events.emit('taskFailed', error));
    this.purgeQueue = new PurgeQueue(platform, this.scope, transport);
    this.wipeContext = {
      platform,
      purgeQueue: this.purgeQueue,
      reportError: this.scope.reportError,
    };
    this.purgeQueue.events.on('changed', () => this.events.emit('pendingPurgesChanged'));
    this.scope.addCleanup(() => this.stopForegroundService());
    this.scope.addCleanup(platform.push.onWake(() => this.handleWake()));
    this.scope.addCleanup(
      platform.appState.onChange((appState) => {
        // The keystore cannot be read before the phone's first unlock.
        if (appState === 'active' && this.state.phase !== 'starting') void this.start();
      }),
    );
  }

  getState(): RuntimeState {
    return this.state;
  }

  /** Also retries after a failure. Never rejects: a failure becomes the `failed` phase. */
  start(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.scope.isStopped || !STARTABLE_PHASES.includes(this.state.phase)) return;
      await this.loadIdentity().catch((error) => this.handleFailure(error));
      this.purgeQueue.requestSend();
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
      const profile = { nickname: parseNickname(nickname) };
      await this.startIdentity(await storeNewIdentity(this.platform, { profile }));
    });
  }

  /** Works in every phase, and never rejects. If something remains, `start` tries again. */
  wipeIdentity(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.setState({ phase: 'wiping' });
      await this.runWipe({}).catch((error) => this.handleFailure(error));
    });
  }

  /** True until the relay has deleted the data of every wiped identity. */
  hasPendingPurges(): boolean {
    return this.purgeQueue.hasPendingPurges();
  }

  getAppearance(): Appearance {
    return this.appearance;
  }

  async setAppearance(appearance: Appearance): Promise<void> {
    await writePreference(this.platform.preferences, 'appearance', appearance);
    await this.loadDisplayPreferences();
  }

  getLanguageChoice(): LanguageChoice {
    return this.languageChoice;
  }

  async setLanguageChoice(choice: LanguageChoice): Promise<void> {
    await writePreference(this.platform.preferences, 'language', choice);
    await this.loadDisplayPreferences();
  }

  /** Applies the active language to the notification channels and the ongoing notification. */
  updateSystemText(): void {
    this.platform.notifier.renameChannels().catch(this.scope.reportError);
    void this.running?.services.delivery.updateForegroundService();
  }

  private async loadIdentity(): Promise<void> {
    const { platform } = this;
    await this.loadDisplayPreferences();
    // A killed process can leave plaintext. Failing to delete it must not lock the user out.
    await platform.files.deleteTemporaryFiles().catch(this.scope.reportError);
    const pendingWipe = (await readPendingWipe(platform)) ?? this.pendingWipe;
    if (pendingWipe) return this.runWipe(pendingWipe);

    const identity = await readIdentity(platform);
    const hasDatabase = await platform.database.exists();
    if (identity && hasDatabase) return this.startIdentity(identity);
    // A reinstall leaves a key without a database.
    if (identity || hasDatabase) return this.runWipe({});

    // A wipe that could not be recorded can have left files or preferences.
    await eraseIdentity(this.wipeContext, {}, null);
    await this.loadDisplayPreferences();
    this.setState({ phase: 'firstLaunch' });
  }

  /** The phase stays `ready`, so the lock screen shows until the empty identity opens. */
  private wipeUnderDuress(passcode: string, successorSettings: Partial<Settings>): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.runWipe({ successorSettings }, passcode).catch((error) => this.handleFailure(error)),
    );
  }

  private async runWipe(wipe: PendingWipe, duressPasscode?: string): Promise<void> {
    const { platform, scope } = this;
    this.pendingWipe = wipe;
    await savePendingWipe(platform, wipe).catch(scope.reportError);
    // A key that cannot be read cannot sign a purge, but it is still deleted.
    const identity =
      this.running?.identity ?? (await readIdentity(platform).catch(scope.reportError)) ?? null;
    await this.stopServices().catch(scope.reportError);

    const remnants = await eraseIdentity(this.wipeContext, wipe, identity);
    if (wipe.successorSettings) {
      // A duress wipe never reports remnants: its successor replaces the key and the database.
      const successor = await storeNewIdentity(platform, wipe.successorSettings);
      await this.clearPendingWipe();
      return this.startIdentity(successor, duressPasscode);
    }
    if (remnants.length === 0)
      await this.clearPendingWipe().catch(() => remnants.push('preferences'));
    this.setState(
      remnants.length > 0 ? { phase: 'wipeIncomplete', remnants } : { phase: 'firstLaunch' },
    );
  }

  private async clearPendingWipe(): Promise<void> {
    await finishWipe(this.platform);
    this.pendingWipe = null;
    await this.loadDisplayPreferences();
  }

  private handleFailure(error: unknown): void {
    this.scope.reportError(error);
    const reason = error instanceof KeyStoreError ? 'keyStore' : 'storage';
    this.setState({ phase: 'failed', reason });
  }

  private async loadDisplayPreferences(): Promise<void> {
    const { preferences } = this.platform;
    this.appearance = (await readPreference(preferences, 'appearance')) ?? 'system';
    this.languageChoice = (await readPreference(preferences, 'language')) ?? 'system';
    this.events.emit('displayPreferencesChanged');
  }

  /** `passcode` unlocks the identity before it is shown. */
  private async startIdentity(identity: Identity, passcode?: string): Promise<void> {
    this.running = { ...(await startServices(this.platform, identity, this.transport)), identity };
    const { services } = this.running;
    services.events.on('passcodeFailuresExceeded', () => void this.wipeIdentity());
    services.events.on(
      'duressPasscodeEntered',
      (event) => void this.wipeUnderDuress(event.passcode, event.successorSettings),
    );
    if (passcode && this.platform.appState.getState() !== 'background') {
      await services.appLock.unlockWithPasscode(passcode).catch(this.scope.reportError);
    }
    this.setState({ phase: 'ready', services });
  }

  private async stopServices(): Promise<void> {
    const { running } = this;
    this.running = null;
    await running?.stop();
  }

  /** It outlives `stopServices`, so that its notification stays visible during a duress wipe. */
  private stopForegroundService(): void {
    this.platform.background.foregroundService?.stop().catch(this.scope.reportError);
  }

  private async handleWake(): Promise<void> {
    await this.start();
    await this.running?.handleWake().catch(this.scope.reportError);
  }

  private setState(state: RuntimeState): void {
    this.state = state;
    if (state.phase !== 'ready') this.stopForegroundService();
    this.events.emit('stateChanged', state);
  }
}
