import { FALLBACK_LANGUAGE, LANGUAGES } from '../constants/language.constant';
import type { DeviceLocale, Language } from '../types/language.type';

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Returns the user's choice, or else the first of the phone's languages that the app has. */
export function resolveLanguage(choice: Language | null, deviceLocale: DeviceLocale): Language {
  return choice ?? deviceLocale.languageCodes.find(isLanguage) ?? FALLBACK_LANGUAGE;
}
