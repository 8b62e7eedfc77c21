import type { PasscodeFailures, PasscodeSettings } from '../model/appLock';
import type { DeliveryMode } from '../model/delivery';
import type { Reader, Transaction } from './transaction';

export interface ClockState {
  time: number;
  /** Corrected time minus wall-clock time. */
  offsetMs: number;
  /** Present if the wall clock has jumped since the last correction: the time before the first jump. */
  verifiedUntil?: number;
}

export interface Settings {
  clock: ClockState;
  profile: { nickname: string | null };
  hasKeyboardSuggestions: boolean;
  lockDelayMs: number | null;
  passcode: PasscodeSettings | null;
  passcodeFailures: PasscodeFailures;
  deliveryMode: DeliveryMode;
}

export async function readSetting<Key extends keyof Settings>(
  reader: Reader,
  key: Key,
): Promise<Settings[Key] | null> {
  const json = await reader.selectValue<string>('SELECT value FROM settings WHERE key = :key', {
    key,
  });
  return json === null ? null : JSON.parse(json);
}

export function writeSetting<Key extends keyof Settings>(
  transaction: Transaction,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  return transaction.execute('INSERT OR REPLACE INTO settings VALUES (:key, :json)', {
    key,
    json: JSON.stringify(value),
  });
}

export async function writeSettings(
  transaction: Transaction,
  settings: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(settings)) {
    await writeSetting(transaction, key as keyof Settings, value);
  }
}
