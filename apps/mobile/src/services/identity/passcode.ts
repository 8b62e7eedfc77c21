import { randomBytes } from '@noble/hashes/utils.js';
import { Mutex } from 'async-mutex';

import { readSetting, writeSettings, type Settings } from '../../db/settingsRepository';
import {
  MAX_PASSCODE_FAILURES,
  PASSCODE_LENGTH,
  type PasscodeResult,
  type PasscodeSettings,
  type PasscodeStatus,
} from '../../model/appLock';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../../model/encoding';
import type { ServiceContext } from '../context';
import { readSuccessorSettings } from './duress';
import { createPasscodeThrottle, type PasscodeThrottle } from './passcodeThrottle';

const SALT_BYTES = 16;
/** Stored hashes depend on these values. */
const ARGON2_COST = { memoryKib: 19 * 1024, passCount: 2, hashBytes: 32 };
const PASSCODE_PATTERN = new RegExp(`^[0-9]{${PASSCODE_LENGTH}}$`);

export type PasscodeContext = Pick<ServiceContext, 'database' | 'events' | 'platform' | 'scope'>;

/** `conflict`: the passcode and the duress passcode would be equal. */
export type PasscodeChange = 'saved' | 'conflict';

/** The app's passcode and duress passcode: their hashes, their options and the failed attempts. */
export class Passcode {
  private readonly mutex = new Mutex();

  private constructor(
    private readonly context: PasscodeContext,
    readonly throttle: PasscodeThrottle,
    private settings: PasscodeSettings | null,
  ) {}

  static async load(context: PasscodeContext): Promise<Passcode> {
    const settings = await context.database.read((reader) => readSetting(reader, 'passcode'));
    return new Passcode(context, await createPasscodeThrottle(context), settings);
  }

  /** Null if no passcode is set. */
  getStatus(): PasscodeStatus | null {
    return (
      this.settings && {
        usesBiometrics: this.settings.usesBiometrics,
        hasDuressPasscode: this.settings.duressHash !== null,
        erasesAfterFailures: this.settings.erasesAfterFailures,
        failureCount: this.throttle.getFailureCount(),
      }
    );
  }

  /**
   * Without `acceptsDuress`, the result for the duress passcode is `wrong`. Rejects if the attempt
   * cannot be stored, unless the result is `duress`.
   */
  check(
    passcode: string,
    { acceptsDuress }: { acceptsDuress: boolean },
  ): Promise<PasscodeResult | 'duress'> {
    const { database, events } = this.context;
    return this.mutex.runExclusive(async () => {
      const settings = this.requireSettings();
      if (this.throttle.getRemainingDelayMs() > 0) return 'delayed';
      const [attemptWrite] = await Promise.allSettled([this.throttle.recordAttempt()]);
      const { salt } = settings;
      const hash = await this.computeHash(passcode, salt);

      if (acceptsDuress && hash === settings.duressHash) {
        const successorSettings = await database.read((reader) =>
          readSuccessorSettings(reader, { salt, hash }),
        );
        events.emit('duressPasscodeEntered', { passcode, successorSettings });
        return 'duress';
      }
      // The attempt would not persist across a restart, so a result would allow unlimited guesses.
      if (attemptWrite.status === 'rejected') throw attemptWrite.reason;
      const isCorrect = hash === settings.hash;
      if (isCorrect) await this.throttle.reset();
      events.emit('lockChanged');
      if (
        settings.erasesAfterFailures &&
        this.throttle.getFailureCount() >= MAX_PASSCODE_FAILURES
      ) {
        events.emit('passcodeFailuresExceeded');
      }
      return isCorrect ? 'accepted' : 'wrong';
    });
  }

  /** `otherSettings` are stored in the same transaction. */
  async set(passcode: string, otherSettings: Partial<Settings>): Promise<PasscodeChange> {
    const previousSettings = this.settings ?? {
      salt: encodeBase64(randomBytes(SALT_BYTES)),
      duressHash: null,
      usesBiometrics: false,
      erasesAfterFailures: false,
    };
    const hash = await this.computeHash(passcode, previousSettings.salt);
    if (hash === previousSettings.duressHash) return 'conflict';
    await this.save({ ...previousSettings, hash }, otherSettings);
    return 'saved';
  }

  remove(otherSettings: Partial<Settings>): Promise<void> {
    return this.save(null, otherSettings);
  }

  /**
   * Setting one turns biometrics off, since a coerced biometric unlock would bypass it. Null
   * removes it.
   */
  async setDuress(passcode: string | null): Promise<PasscodeChange> {
    const { salt, hash } = this.requireSettings();
    const duressHash = passcode === null ? null : await this.computeHash(passcode, salt);
    if (duressHash === hash) return 'conflict';
    await this.update({ duressHash, usesBiometrics: false });
    return 'saved';
  }

  update(change: Partial<Omit<PasscodeSettings, 'salt' | 'hash'>>): Promise<void> {
    return this.save({ ...this.requireSettings(), ...change }, {});
  }

  private async save(
    passcode: PasscodeSettings | null,
    otherSettings: Partial<Settings>,
  ): Promise<void> {
    const { database, events, platform, scope } = this.context;
    await database.writeUsingReserve((transaction) =>
      writeSettings(transaction, { ...otherSettings, passcode }),
    );
    const hadBiometrics = this.settings?.usesBiometrics;
    this.settings = passcode;
    events.emit('lockChanged');
    if (hadBiometrics && !passcode?.usesBiometrics)
      await platform.biometrics.unenroll().catch(scope.reportError);
  }

  private async computeHash(passcode: string, salt: string): Promise<string> {
    if (!PASSCODE_PATTERN.test(passcode)) {
      throw new Error(`passcode must have PASSCODE_LENGTH=${PASSCODE_LENGTH} ASCII digits`);
    }
    const input = { password: encodeUtf8(passcode), salt: decodeBase64(salt), ...ARGON2_COST };
    return encodeBase64(await this.context.platform.passwordHasher.computeArgon2id(input));
  }

  private requireSettings(): PasscodeSettings {
    if (this.settings === null) throw new Error('No passcode is set');
    return this.settings;
  }
}
