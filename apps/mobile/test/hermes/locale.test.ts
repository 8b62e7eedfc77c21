import { formatFileSize } from '../../src/i18n/format';
import { formatDate } from '../../src/i18n/formatTime';
import { activateLocale } from '../../src/i18n/locale';
import { resolveLocale } from '../../src/model/language';

describe('Russian on a phone whose region is the United States', () => {
  beforeEach(() => {
    const phoneLocale = { languageCodes: ['en'], regionCode: 'US', uses24HourClock: false };
    activateLocale(resolveLocale('ru', phoneLocale));
  });

  it('has Russian dates', () => {
    expect(formatDate(new Date(2027, 0, 3).getTime())).toMatch(/^3 янв/);
  });

  it('has a decimal comma', () => {
    expect(formatFileSize(1.5 * 1024 * 1024)).toMatch(/^1,5/);
  });
});
