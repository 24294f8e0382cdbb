import type { LANGUAGES } from '../constants/language.constant';

export type Language = (typeof LANGUAGES)[number];

/** Text by language. `en` is the fallback; a name that the user typed is stored there alone. */
export type LocalizedText = { en: string } & Partial<Record<Language, string>>;

export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2 code, such as `DE`. */
  regionCode: string;
  uses24HourClock: boolean;
}
