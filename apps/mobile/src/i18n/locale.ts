// Of the `Intl` classes that Lingui uses, Hermes lacks only `PluralRules`.
import 'intl-pluralrules';
import { i18n, setupI18n, type MessageDescriptor, type Messages } from '@lingui/core';
import type { Language, Locale } from '../model/language';
import { messages as ar } from './generated/ar';
import { messages as en } from './generated/en';
import { messages as es } from './generated/es';
import { messages as ru } from './generated/ru';

const CATALOGS: Record<Language, Messages> = { en, es, ru, ar };

let activeLocale: Locale | null = null;
/** A formatter keeps the time zone of its creation, and Lingui's own cache is never cleared. */
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Applies to every later `t`, `plural` and `format…` call in the process. */
export function activateLocale(locale: Locale): void {
  activeLocale = locale;
  dateFormats.clear();
  i18n.loadAndActivate({
    locale: locale.language,
    // Hermes on Android skips a tag without ICU data, such as ru-US, and Lingui's fallback is `en`.
    locales: [locale.formatTag, locale.language],
    messages: CATALOGS[locale.language],
  });
}

export function getLocale(): Locale {
  if (activeLocale === null) throw new Error('getLocale was called before activateLocale');
  return activeLocale;
}

export function getDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify(options);
  const dateFormat = dateFormats.get(key) ?? new Intl.DateTimeFormat(i18n.locales, options);
  dateFormats.set(key, dateFormat);
  return dateFormat;
}

export function isRightToLeft(): boolean {
  return getLocale().direction === 'rtl';
}

/** Works before `activateLocale`, and does not depend on the active locale. */
export function translateIntoEveryLanguage(message: MessageDescriptor): string[] {
  return Object.keys(CATALOGS).map((locale) =>
    setupI18n({ locale, messages: CATALOGS })._(message),
  );
}
