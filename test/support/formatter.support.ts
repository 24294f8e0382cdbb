import { createFormatter } from '../../src/helpers/format.helper';
import { i18n } from '../../src/locales/i18n';

export function createTestFormatter(languageTag = 'en-US') {
  const [language, regionCode] = languageTag.split('-');
  return createFormatter(i18n.getFixedT(language), language, {
    languageCodes: [language],
    regionCode,
    uses24HourClock: regionCode !== 'US',
  });
}

/** Replaces no-break spaces, so that expected text can be typed plainly. */
export function normalizeSpaces(text) {
  return text.replace(/[\u00A0\u202F]/g, ' ');
}
