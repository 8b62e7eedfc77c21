import { HOUR_MS, MINUTE_MS, SECOND_MS } from './timer';

/** How long the app can stay in the background before it locks. */
export const LOCK_DELAYS_MS = [0, MINUTE_MS, 5 * MINUTE_MS, HOUR_MS] as const;

/** `device` is the phone's own unlock, and `passcode` the app's. */
export type LockMethod = 'off' | 'device' | 'passcode';

export const PASSCODE_LENGTH = 6;

/** With the opt-in, this many consecutive wrong passcodes wipe the identity. */
export const MAX_PASSCODE_FAILURES = 10;

/** Indexed by the number of consecutive failures. */
const FAILURE_DELAYS_MS = [0, 0, 0, 0, 0, 30 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS];

export function getFailureDelayMs(failureCount: number): number {
  return FAILURE_DELAYS_MS[failureCount] ?? HOUR_MS;
}

/** Bytes are base64. Both hashes have one salt, so an attempt costs one hash whatever it matches. */
export interface PasscodeSettings {
  salt: string;
  hash: string;
  duressHash: string | null;
  usesBiometrics: boolean;
  erasesAfterFailures: boolean;
}

export interface PasscodeFailures {
  count: number;
  /** What remained of the delay when this was stored. */
  delayMs: number;
}

/** `delayed`: the passcode was not checked, because the delay after a failure has not passed. */
export type PasscodeResult = 'accepted' | 'wrong' | 'delayed';

export interface PasscodeStatus {
  usesBiometrics: boolean;
  hasDuressPasscode: boolean;
  erasesAfterFailures: boolean;
  failureCount: number;
}

/** Why the system prompts for the phone's lock or for biometrics. */
export type AuthenticationPurpose = 'unlock' | 'changeLock';
