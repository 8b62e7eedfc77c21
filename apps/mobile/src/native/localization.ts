import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { Localization } from '../platform';

/** The library reports Latin America, the region of `es-419`, as "UN". */
function getRegionCode(): string {
  const countryCode = getCountry();
  return countryCode === 'UN' ? '419' : countryCode;
}

export const localization: Localization = {
  getPhoneLocale: () => ({
    languageCodes: getLocales().map(({ languageCode }) => languageCode),
    regionCode: getRegionCode(),
    uses24HourClock: uses24HourClock(),
  }),
};
