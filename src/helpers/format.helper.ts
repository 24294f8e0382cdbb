import { mapValues, memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { InputError } from '../types/input.type';
import type { DeviceLocale, Language } from '../types/language.type';
import { createDateFormatter } from './dateFormat.helper';
import { createFoodFormatter } from './foodFormat.helper';
import { createNumberFormatter } from './numberFormat.helper';
import { createNutrientFormatter } from './nutrientFormat.helper';

/** Writes values as text for the screens, the widget, the PDF and the share cards. */
export type Formatter = ReturnType<typeof createFormatter>;

/** `translate` is fixed to one language, so a key without options always gives the same text. */
function cacheTranslations(translate: TFunction): TFunction {
  const translateAnyKey = translate as (key: string, options?: object) => string;
  const translateCached = memoize((key: string) => translateAnyKey(key));
  const t = (key: string, options?: object) =>
    options ? translateAnyKey(key, options) : translateCached(key);
  return t as TFunction;
}

export function createFormatter(
  translate: TFunction,
  language: Language,
  deviceLocale: DeviceLocale,
) {
  const t = cacheTranslations(translate);
  const locale = `${language}-${deviceLocale.regionCode}`;
  const numberFormatter = createNumberFormatter(locale);

  function formatInputError({ code, parameters = {} }: InputError): string {
    const replace = mapValues(parameters, value =>
      typeof value === 'number' ? numberFormatter.formatNumber(value) : value,
    );
    return t(`errors.${code}`, { replace });
  }

  return {
    t,
    language,
    formatInputError,
    ...numberFormatter,
    ...createNutrientFormatter(t, numberFormatter),
    ...createFoodFormatter(t, language, numberFormatter),
    ...createDateFormatter(t, locale, deviceLocale.uses24HourClock),
  };
}
