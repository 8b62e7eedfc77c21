import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { Localization } from '../platform';

export const localization: Localization = {
  getPhoneLocale: () => ({
    languageCodes: getLocales().map(({ languageCode }) => languageCode),
    regionCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
};
