import { createSelector } from '@reduxjs/toolkit';
import { createFormatter } from '../helpers/format.helper';
import { i18n } from '../locales/i18n';
import { resolveLanguage } from '../rules/language.rule';
import type { Language } from '../types/language.type';
import { selectDeviceLocale } from './environment.slice';
import { selectSettings } from './preference.slice';
import type { RootState } from './root.reducer';

export function selectLanguage(state: RootState): Language {
  return resolveLanguage(selectSettings(state).language, selectDeviceLocale(state));
}

export const selectFormatter = createSelector(
  [selectLanguage, selectDeviceLocale],
  (language, deviceLocale) => createFormatter(i18n.getFixedT(language), language, deviceLocale),
);
