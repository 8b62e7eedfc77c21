import { readSetting, writeSetting } from '../../db/settingsRepository';
import { getFailureDelayMs } from '../../model/appLock';
import type { ServiceContext } from '../context';

export interface PasscodeThrottle {
  getFailureCount(): number;
  getRemainingDelayMs(): number;
  /** Counts an attempt as a failure. Call it before the check, which killing the app could hide. */
  recordAttempt(): Promise<void>;
  reset(): Promise<void>;
}

/**
 * Only the monotonic clock shortens a delay, so no change of the phone's time does. A restart
 * continues from what remained when the app last left the foreground.
 */
export async function createPasscodeThrottle({
  database,
  platform,
  scope,
}: Pick<ServiceContext, 'database' | 'platform' | 'scope'>): Promise<PasscodeThrottle> {
  const { appState, clock } = platform;
  const stored = await database.read((reader) => readSetting(reader, 'passcodeFailures'));
  let count = stored?.count ?? 0;
  let delayEndsAt = clock.getMonotonicTime() + (stored?.delayMs ?? 0);

  const getRemainingDelayMs = () => Math.max(0, delayEndsAt - clock.getMonotonicTime());

  /** A failed write must not lock the owner out, or disable the duress passcode. */
  function saveFailures(): Promise<void> {
    const failures = { count, delayMs: getRemainingDelayMs() };
    return database
      .writeUsingReserve((transaction) => writeSetting(transaction, 'passcodeFailures', failures))
      .catch(scope.reportError);
  }

  function setFailureCount(newCount: number): Promise<void> {
    count = newCount;
    delayEndsAt = clock.getMonotonicTime() + getFailureDelayMs(count);
    return saveFailures();
  }

  scope.addCleanup(
    appState.onChange(() => {
      if (getFailureDelayMs(count) > 0) void saveFailures();
    }),
  );

  return {
    getFailureCount: () => count,
    getRemainingDelayMs,
    recordAttempt: () => setFailureCount(count + 1),
    reset: () => setFailureCount(0),
  };
}
