import { SECOND_MS } from '../../model/timer';
import type { AppState, AppStateMonitor } from '../../platform';
import type { ServiceContext } from '../context';

/**
 * The shortest lock delay while a system picker or prompt is open. Android reports one as the
 * background, and the app cannot tell whether the user has left it too.
 */
const SYSTEM_PROMPT_DELAY_MS = 30 * SECOND_MS;

interface BackgroundPeriod {
  startedAt: number;
  wallTimeAtStart: number;
  allowedMs: number;
}

export interface LockState {
  isLocked(): boolean;
  unlock(): void;
  /** Runs a system picker or dialog, which Android reports as leaving the app. */
  runSystemPrompt<Result>(prompt: () => Promise<Result>): Promise<Result>;
}

/** Locks at the start, and after `getDelayMs()` in the background. A null delay never locks. */
export function createLockState(
  {
    clock,
    events,
    platform,
    scope,
  }: Pick<ServiceContext, 'clock' | 'events' | 'platform' | 'scope'>,
  getDelayMs: () => number | null,
): LockState {
  let isLocked = getDelayMs() !== null;
  let openPromptCount = 0;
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
    const delayMs = getDelayMs();
    if (delayMs === null) {
      backgroundPeriod = null;
    } else if (state === 'background') {
      const allowedMs = openPromptCount > 0 ? Math.max(delayMs, SYSTEM_PROMPT_DELAY_MS) : delayMs;
      backgroundPeriod ??= startBackgroundPeriod(allowedMs);
    }
    if (!backgroundPeriod) return;

    const elapsedMs = clock.getTime() - backgroundPeriod.startedAt;
    // A backward clock change makes the time in sleep unmeasurable.
    const wasClockSetBack =
      elapsedMs < 0 || platform.clock.getTime() < backgroundPeriod.wallTimeAtStart;
    if (elapsedMs >= backgroundPeriod.allowedMs || wasClockSetBack) setLocked(true);
    if (state !== 'background') backgroundPeriod = null;
  }

  scope.addCleanup(platform.appState.onChange(handleAppState));

  return {
    isLocked: () => isLocked,
    unlock() {
      backgroundPeriod &&= startBackgroundPeriod(backgroundPeriod.allowedMs);
      setLocked(false);
    },
    async runSystemPrompt(prompt) {
      openPromptCount += 1;
      try {
        return await prompt();
      } finally {
        openPromptCount -= 1;
      }
    },
  };
}

/** Whether the app is active and unlocked, so that the user can see its content. */
export function isAppVisible(
  appState: AppStateMonitor,
  lock: Pick<LockState, 'isLocked'>,
): boolean {
  return appState.getState() === 'active' && !lock.isLocked();
}
