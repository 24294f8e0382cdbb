import type { LocaleProvider } from '../../../src/platform/platform.interface';
import { previewSettings } from '../state/settings.state';

const FALLBACK_REGION_CODE = 'US';

/** Chromium on Linux can report a POSIX modifier, as in `en-US@posix`, which `Intl` rejects. */
function parseLocale(languageTag: string): Intl.Locale {
  return new Intl.Locale(languageTag.replace(/@.*/, ''));
}

export const browserLocaleProvider: LocaleProvider = {
  getDeviceLocale() {
    const { locale } = previewSettings.read();
    const languageTags = locale ? [locale] : navigator.languages;
    const primaryLocale = parseLocale(locale ?? navigator.language);
    const timeFormat = new Intl.DateTimeFormat(primaryLocale, { hour: 'numeric' });
    return {
      languageCodes: languageTags.map(languageTag => parseLocale(languageTag).language),
      regionCode: primaryLocale.maximize().region ?? FALLBACK_REGION_CODE,
      uses24HourClock: !timeFormat.resolvedOptions().hour12,
    };
  },
};
