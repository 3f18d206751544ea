import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { zh } from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export type Language = 'en' | 'zh';

/** Maps a BCP 47 tag to a bundled language. */
export function getLanguage(languageTag: string): Language {
  return /^zh([-_]|$)/i.test(languageTag) ? 'zh' : 'en';
}

/**
 * Hermes has no `Intl.PluralRules`, so i18next applies the English rule to every language there.
 * Chinese strings therefore define `_one` as well as `_other`.
 */
export function initializeI18n(languageTag: string): void {
  void i18next.use(initReactI18next).init({
    resources: { en, zh },
    lng: getLanguage(languageTag),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // Values include tab titles and paths. React renders them as text.
    interpolation: { escapeValue: false },
  });
}
