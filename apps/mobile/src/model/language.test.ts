import { resolveLocale } from './language';

const PHONE = { languageCodes: ['en'], regionCode: 'GB', uses24HourClock: true };

it("takes the first of the phone's languages that the app has", () => {
  expect(resolveLocale('system', { ...PHONE, languageCodes: ['uk', 'ru', 'en'] }).language).toBe(
    'ru',
  );
});

it("uses English if the app has none of the phone's languages", () => {
  expect(resolveLocale('system', { ...PHONE, languageCodes: ['fa'] }).language).toBe('en');
});

it("formats a chosen language in the phone's region", () => {
  expect(resolveLocale('es', { ...PHONE, regionCode: 'MX' }).formatTag).toBe('es-MX');
});

it.each(['', 'POSIX', 'u_s'])('ignores the malformed region "%s"', (regionCode) => {
  expect(resolveLocale('es', { ...PHONE, regionCode }).formatTag).toBe('es');
});

it("takes the direction from the chosen language, not from the phone's", () => {
  expect(resolveLocale('ar', PHONE).direction).toBe('rtl');
  expect(resolveLocale('en', { ...PHONE, languageCodes: ['ar'] }).direction).toBe('ltr');
});
