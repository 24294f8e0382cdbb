// Hermes has no Intl.PluralRules, and without it i18next treats only 1 as singular.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { FALLBACK_LANGUAGE } from '../constants/language.constant';
import type { Language } from '../types/language.type';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import pt from './pt.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
  es: { translation: es },
  it: { translation: it },
  pt: { translation: pt },
};

export const i18n = createInstance();

i18n.init({
  resources,
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  // Native text is not markup. Code that builds HTML escapes the finished text itself.
  interpolation: { escapeValue: false },
});
