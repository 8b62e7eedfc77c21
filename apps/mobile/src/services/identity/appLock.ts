import { readSetting, writeSetting } from '../../db/settingsRepository';
import { MINUTE_MS } from '../../model/timer';
import type { AppState, AuthenticationResult } from '../../platform';
import type { ServiceContext } from '../context';

const UNLOCK_PROMPT = 'Unlock Mayfly';
const SETTINGS_PROMPT = 'Confirm it’s you to change the app lock';

/** The shortest lock delay while a system picker or prompt has put the app in the background. */
const SYSTEM_PROMPT_DELAY_MS = 2 * MINUTE_MS;

interface BackgroundPeriod {
  startedAt: number;
  wallTimeAtStart: number;
  allowedMs: number;
}

export interface AppLock {
  isLocked(): boolean;
  /** Null while the lock is off. */
  getDelayMs(): number | null;
  /** Takes effect only if the result is `authenticated`. */
  setDelayMs(delayMs: number | null): Promise<AuthenticationResult>;
  unlock(): Promise<AuthenticationResult>;
  /** Runs a system picker or dialog, which Android reports as leaving the app. */
  runSystemPrompt<Result>(prompt: () => Promise<Result>): Promise<Result>;
}

export async function createAppLock(
  context: Pick<ServiceContext, 'clock' | 'database' | 'events' | 'platform' | 'scope'>,
): Promise<AppLock> {
  const { clock, database, events, platform, scope } = context;
  const { authenticator } = platform;

  let delayMs = await database.read((reader) => readSetting(reader, 'lockDelayMs'));
  let isLocked = delayMs !== null;
  let openPromptCount = 0;
  let pendingUnlock: Promise<AuthenticationResult> | null = null;
  /** Set while the app is in the background. */
  let backgroundPeriod: BackgroundPeriod | null = null;

  function setLocked(value: boolean): void {
    isLocked = value;
    events.emit('lockChanged');
  }

  function startBackgroundPeriod(allowedMs: number): BackgroundPeriod {
    return { startedAt: clock.getTime(), wallTimeAtStart: platform.clock.getTime(), allowedMs };
  }

  function handleAppState(state: AppState): void {
    if (state === 'background' && delayMs !== null) {
      const allowedMs = openPromptCount > 0 ? Math.max(delayMs, SYSTEM_PROMPT_DELAY_MS) : delayMs;
      backgroundPeriod ??= startBackgroundPeriod(allowedMs);
    }
    if (!backgroundPeriod) return;

    const elapsedMs = clock.getTime() - backgroundPeriod.startedAt;
    // Setting the clock back hides the time that the phone slept.
    const wasClockSetBack =
      elapsedMs < 0 || platform.clock.getTime() < backgroundPeriod.wallTimeAtStart;
    if (elapsedMs >= backgroundPeriod.allowedMs || wasClockSetBack) setLocked(true);
    if (state !== 'background') backgroundPeriod = null;
  }

  async function runSystemPrompt<Result>(prompt: () => Promise<Result>): Promise<Result> {
    openPromptCount += 1;
    try {
      return await prompt();
    } finally {
      openPromptCount -= 1;
    }
  }

  async function storeDelay(newDelayMs: number | null): Promise<void> {
    await database.write((transaction) => writeSetting(transaction, 'lockDelayMs', newDelayMs));
    delayMs = newDelayMs;
    if (newDelayMs === null) {
      backgroundPeriod = null;
      await authenticator.unenroll();
    }
  }

  async function authenticateAndUnlock(): Promise<AuthenticationResult> {
    const result = await runSystemPrompt(() => authenticator.authenticate(UNLOCK_PROMPT));
    if (result === 'rejected') return result;
    // The passcode has been removed, which required it. The lock could never be opened again.
    if (result === 'unavailable') await storeDelay(null);
    backgroundPeriod &&= startBackgroundPeriod(backgroundPeriod.allowedMs);
    setLocked(false);
    return result;
  }

  scope.addCleanup(platform.appState.onChange(handleAppState));

  return {
    isLocked: () => isLocked,
    getDelayMs: () => delayMs,
    runSystemPrompt,

    async setDelayMs(newDelayMs) {
      const result = await runSystemPrompt(() =>
        delayMs === null
          ? authenticator.enroll(SETTINGS_PROMPT)
          : authenticator.authenticate(SETTINGS_PROMPT),
      );
      if (result === 'authenticated') {
        await storeDelay(newDelayMs);
        events.emit('lockChanged');
      }
      return result;
    },

    unlock() {
      pendingUnlock ??= authenticateAndUnlock().finally(() => {
        pendingUnlock = null;
      });
      return pendingUnlock;
    },
  };
}
