import { activateLocale } from '../src/i18n/locale';
import { resolveLocale } from '../src/model/language';

/** Follows a phone that is set to `languageTag`, such as "ar-EG", until the test ends. */
export function activateTestLocale(languageTag: string, { uses24HourClock = true } = {}): void {
  const [languageCode = '', regionCode = ''] = languageTag.split('-');
  activateLocale(
    resolveLocale('system', { languageCodes: [languageCode], regionCode, uses24HourClock }),
  );
}
