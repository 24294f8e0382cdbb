import { uniq } from 'es-toolkit';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { LocaleProvider } from '../platform.interface';

export const localeProvider: LocaleProvider = {
  getDeviceLocale: () => ({
    languageCodes: uniq(getLocales().map(locale => locale.languageCode)),
    regionCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
};
