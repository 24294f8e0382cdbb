import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../constants/language.constant';
import { useSettings } from '../../hooks/useSettings';
import { useAppSelector } from '../../hooks/useStore';
import { resolveLanguage } from '../../rules/language.rule';
import { selectDeviceLocale } from '../../store/environment.slice';
import type { Language } from '../../types/language.type';
import { ChoiceRow } from './ChoiceRow';

/** Never translated, so that users can find their language from any other. */
const NATIVE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
};

export function LanguageRow() {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const deviceLanguage = resolveLanguage(null, useAppSelector(selectDeviceLocale));
  return (
    <ChoiceRow<Language | null>
      choices={[
        { value: null, title: t('settings.followPhone'), caption: NATIVE_NAMES[deviceLanguage] },
        ...LANGUAGES.map(value => ({ value, title: NATIVE_NAMES[value] })),
      ]}
      icon="translate"
      title={t('settings.language')}
      value={settings.language}
      onChange={language => changeSettings({ language })}
    />
  );
}
