import type { PhoneLocale } from '../../src/model/language';
import type { Localization } from '../../src/platform';

export class FakeLocalization implements Localization {
  phoneLocale: PhoneLocale = { languageCodes: ['en'], regionCode: 'GB', uses24HourClock: true };

  getPhoneLocale(): PhoneLocale {
    return this.phoneLocale;
  }
}
