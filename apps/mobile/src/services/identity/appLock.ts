import { readSetting, writeSetting } from '../../db/settingsRepository';
import type { LockMethod, PasscodeResult, PasscodeStatus } from '../../model/appLock';
import type { AuthenticationResult } from '../../platform';
import type { ServiceContext } from '../context';
import { createLockState, type LockState } from './lockState';
import { Passcode, type PasscodeChange, type PasscodeContext } from './passcode';

/**
 * While the phone's lock guards the app, each change prompts for it. While a passcode does, the
 * screen that makes the changes calls `verifyPasscode` first.
 */
export interface AppLock extends Pick<LockState, 'isLocked' | 'runSystemPrompt'> {
  getMethod(): LockMethod;
  /** Null while the lock is off. */
  getDelayMs(): number | null;
  getPasscodeStatus(): PasscodeStatus | null;
  /** How long until the next passcode is checked. */
  getPasscodeDelayMs(): number;

  /** Prompts for the phone's lock, or for the biometrics that go with a passcode. */
  unlock(): Promise<AuthenticationResult>;
  /** The duress passcode also resolves to `accepted`. The runtime then replaces this identity. */
  unlockWithPasscode(passcode: string): Promise<PasscodeResult>;
  verifyPasscode(passcode: string): Promise<PasscodeResult>;

  /** Turns the phone's lock on if the lock is off. Null turns any lock off. */
  setDelayMs(delayMs: number | null): Promise<AuthenticationResult>;
  /** Replaces the passcode, if there is one. */
  enableDeviceLock(): Promise<AuthenticationResult>;
  setPasscode(passcode: string): Promise<PasscodeChange | 'rejected'>;
  setDuressPasscode(passcode: string | null): Promise<PasscodeChange>;
  /** Biometrics are `unavailable` while a duress passcode is set. */
  setBiometrics(isEnabled: boolean): Promise<AuthenticationResult>;
  setErasesAfterFailures(isEnabled: boolean): Promise<void>;
}

export async function createAppLock(
  context: PasscodeContext & Pick<ServiceContext, 'clock'>,
): Promise<AppLock> {
  const { database, events, platform, scope } = context;
  const { authenticator, biometrics } = platform;

  let delayMs = await database.read((reader) => readSetting(reader, 'lockDelayMs'));
  const passcode = await Passcode.load(context);
  const lockState = createLockState(context, () => delayMs);
  const { runSystemPrompt } = lockState;
  let pendingUnlock: Promise<AuthenticationResult> | null = null;

  function getMethod(): LockMethod {
    if (delayMs === null) return 'off';
    return passcode.getStatus() ? 'passcode' : 'device';
  }

  function applyDelay(newDelayMs: number | null): void {
    delayMs = newDelayMs;
    events.emit('lockChanged');
  }

  /** Removing the phone's lock required it, so its absence authorizes a change too. */
  async function authorizeChange(): Promise<boolean> {
    if (getMethod() !== 'device') return true;
    const result = await runSystemPrompt(() => authenticator.authenticate('changeLock'));
    return result !== 'rejected';
  }

  async function leaveDeviceLock(): Promise<void> {
    lockState.unlock();
    await authenticator.unenroll().catch(scope.reportError);
  }

  async function enableDeviceLock(newDelayMs: number): Promise<AuthenticationResult> {
    const result = await runSystemPrompt(() => authenticator.enroll('changeLock'));
    if (result !== 'authenticated') return result;
    await passcode.remove({ lockDelayMs: newDelayMs });
    applyDelay(newDelayMs);
    return result;
  }

  async function promptForBiometrics(): Promise<AuthenticationResult> {
    if (!passcode.getStatus()?.usesBiometrics) return 'unavailable';
    const result = await runSystemPrompt(() => biometrics.authenticate('unlock'));
    if (result === 'authenticated') await passcode.throttle.reset();
    if (result === 'unavailable') await passcode.update({ usesBiometrics: false });
    return result;
  }

  async function promptAndUnlock(): Promise<AuthenticationResult> {
    const result =
      getMethod() === 'passcode'
        ? await promptForBiometrics()
        : await runSystemPrompt(() => authenticator.authenticate('unlock'));
    if (result === 'authenticated') lockState.unlock();
    return result;
  }

  async function checkPasscode(input: string, isUnlocking: boolean): Promise<PasscodeResult> {
    const result = await passcode.check(input, { acceptsDuress: isUnlocking });
    if (result === 'accepted' && isUnlocking) lockState.unlock();
    return result === 'duress' ? 'accepted' : result;
  }

  return {
    isLocked: lockState.isLocked,
    runSystemPrompt,
    getMethod,
    getDelayMs: () => delayMs,
    getPasscodeStatus: () => passcode.getStatus(),
    getPasscodeDelayMs: passcode.throttle.getRemainingDelayMs,

    unlock: () => (pendingUnlock ??= promptAndUnlock().finally(() => (pendingUnlock = null))),
    unlockWithPasscode: (input) => checkPasscode(input, true),
    verifyPasscode: (input) => checkPasscode(input, false),

    async setDelayMs(newDelayMs) {
      const method = getMethod();
      if (method === 'off' && newDelayMs !== null) return enableDeviceLock(newDelayMs);
      if (!(await authorizeChange())) return 'rejected';
      if (newDelayMs === null) await passcode.remove({ lockDelayMs: null });
      else
        await database.write((transaction) => writeSetting(transaction, 'lockDelayMs', newDelayMs));
      applyDelay(newDelayMs);
      if (method === 'device' && newDelayMs === null) await leaveDeviceLock();
      return 'authenticated';
    },

    enableDeviceLock: () => enableDeviceLock(delayMs ?? 0),

    async setPasscode(input) {
      const method = getMethod();
      if (!(await authorizeChange())) return 'rejected';
      const lockDelayMs = delayMs ?? 0;
      const change = await passcode.set(input, { lockDelayMs });
      applyDelay(lockDelayMs);
      if (method === 'device') await leaveDeviceLock();
      return change;
    },

    setDuressPasscode: (input) => passcode.setDuress(input),

    async setBiometrics(usesBiometrics) {
      if (usesBiometrics) {
        if (passcode.getStatus()?.hasDuressPasscode) return 'unavailable';
        const result = await runSystemPrompt(() => biometrics.enroll('changeLock'));
        if (result !== 'authenticated') return result;
      }
      await passcode.update({ usesBiometrics });
      return 'authenticated';
    },

    setErasesAfterFailures: (erasesAfterFailures) => passcode.update({ erasesAfterFailures }),
  };
}
