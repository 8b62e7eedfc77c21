import { readSetting, type Settings } from '../../db/settingsRepository';
import type { Reader } from '../../db/transaction';
import type { PasscodeSettings } from '../../model/appLock';
import type { PreferenceKey } from '../preferences';

/** What a duress wipe keeps, because an observer would notice it change. */
export const KEPT_BY_DURESS_WIPE: { preferences: PreferenceKey[]; settings: (keyof Settings)[] } = {
  preferences: ['appearance', 'language', 'billingStatus'],
  settings: ['lockDelayMs', 'deliveryMode'],
};

/** The settings of the empty identity that the duress passcode opens. */
export async function readSuccessorSettings(
  reader: Reader,
  { salt, hash }: Pick<PasscodeSettings, 'salt' | 'hash'>,
): Promise<Partial<Settings>> {
  const settings: Partial<Settings> = {
    profile: { nickname: null },
    passcode: { salt, hash, duressHash: null, usesBiometrics: false, erasesAfterFailures: false },
  };
  for (const key of KEPT_BY_DURESS_WIPE.settings) {
    const value = await readSetting(reader, key);
    if (value !== null) Object.assign(settings, { [key]: value });
  }
  return settings;
}
