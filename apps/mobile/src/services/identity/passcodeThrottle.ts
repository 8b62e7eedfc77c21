import { readSetting, writeSetting } from '../../db/settingsRepository';
import { getFailureDelayMs } from '../../model/appLock';
import type { ServiceContext } from '../context';

export interface PasscodeThrottle {
  getFailureCount(): number;
  getRemainingDelayMs(): number;
  /**
   * Counts an attempt as a failure. Call it before the check, so that killing the app during the
   * check still counts it. Rejects without counting it if it cannot be stored.
   */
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
  const storedFailures = await database.read((reader) => readSetting(reader, 'passcodeFailures'));
  let count = storedFailures?.count ?? 0;
  let delayEndsAt = clock.getMonotonicTime() + (storedFailures?.delayMs ?? 0);

  const getRemainingDelayMs = () => Math.max(0, delayEndsAt - clock.getMonotonicTime());

  function saveFailures(): Promise<void> {
    const failures = { count, delayMs: getRemainingDelayMs() };
    return database.writeUsingReserve((transaction) =>
      writeSetting(transaction, 'passcodeFailures', failures),
    );
  }

  function setFailureCount(newCount: number): Promise<void> {
    count = newCount;
    delayEndsAt = clock.getMonotonicTime() + getFailureDelayMs(count);
    return saveFailures();
  }

  scope.addCleanup(
    appState.onChange(() => {
      if (getFailureDelayMs(count) > 0) saveFailures().catch(scope.reportError);
    }),
  );

  return {
    getFailureCount: () => count,
    getRemainingDelayMs,
    async recordAttempt() {
      const previousState = { count, delayEndsAt };
      await setFailureCount(count + 1).catch((error) => {
        ({ count, delayEndsAt } = previousState);
        throw error;
      });
    },
    reset: () => setFailureCount(0).catch(scope.reportError),
  };
}
