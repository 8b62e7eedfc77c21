export const LANGUAGES = ['en', 'es', 'ru', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

/** Each in its own language, so that a user who cannot read the current one finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  ru: 'Русский',
  ar: 'العربية',
};

export type LayoutDirection = 'ltr' | 'rtl';

const RIGHT_TO_LEFT_LANGUAGES: Language[] = ['ar'];

/** The phone's language and region settings. */
export interface PhoneLocale {
  /** ISO 639 codes, in the user's order of preference. */
  languageCodes: string[];
  /** An ISO 3166 or UN M.49 code. */
  regionCode: string;
  uses24HourClock: boolean;
}

export interface Locale {
  language: Language;
  /** The BCP 47 tag for dates and numbers: the app's language in the phone's region. */
  formatTag: string;
  direction: LayoutDirection;
  uses24HourClock: boolean;
}

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function resolveLocale(choice: LanguageChoice, phone: PhoneLocale): Locale {
  const language = choice === 'system' ? (phone.languageCodes.find(isLanguage) ?? 'en') : choice;
  // `Intl` throws on a malformed tag.
  const isRegionValid = /^([A-Z]{2}|\d{3})$/.test(phone.regionCode);
  return {
    language,
    formatTag: isRegionValid ? `${language}-${phone.regionCode}` : language,
    direction: RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr',
    uses24HourClock: phone.uses24HourClock,
  };
}
