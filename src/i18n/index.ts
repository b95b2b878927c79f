// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { setDefaultOptions } from 'date-fns';
import { enIN } from 'date-fns/locale/en-IN';
import { hi as hiIN } from 'date-fns/locale/hi';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as hi from './hi';

export type Language = 'en' | 'hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// The type makes a key that the Hindi catalog lacks a compile error.
const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: { ...en } },
  hi: { translation: { ...hi } },
};

export const i18n = createInstance();

i18n.on('languageChanged', (language) => setDefaultOptions({ locale: language === 'hi' ? hiIN : enIN }));

void i18n.use(initReactI18next).init({ resources, lng: 'en', initAsync: false, interpolation: { escapeValue: false } });
