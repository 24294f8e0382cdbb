import { useTranslation } from 'react-i18next';
import { THEME_CHOICES } from '../../constants/theme.constant';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useSettings } from '../../hooks/useSettings';
import { useAppSelector } from '../../hooks/useStore';
import { getEffectiveTheme, isPlusTheme } from '../../rules/theme.rule';
import { selectIsPlusActive } from '../../store/preference.slice';
import type { ThemeChoice } from '../../types/theme.type';
import { PlusBadge } from '../PlusBadge';
import { ChoiceRow } from './ChoiceRow';
import { ThemeSwatch } from './ThemeSwatch';

export function ThemeRow() {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const requirePlus = usePlusGate();
  const isPlusActive = useAppSelector(selectIsPlusActive);

  function selectTheme(theme: ThemeChoice): void {
    if (isPlusTheme(theme)) {
      requirePlus(() => changeSettings({ theme }));
    } else {
      changeSettings({ theme });
    }
  }

  return (
    <ChoiceRow
      choices={THEME_CHOICES.map(value => ({
        value,
        title: value === 'system' ? t('settings.followPhone') : t(`settings.themeNames.${value}`),
        leading: <ThemeSwatch choice={value} />,
        trailing: isPlusTheme(value) && <PlusBadge />,
      }))}
      icon="palette-outline"
      title={t('settings.theme')}
      value={getEffectiveTheme(settings.theme, isPlusActive)}
      onChange={selectTheme}
    />
  );
}
