import { useTranslation } from 'react-i18next';
import { WEIGHT_UNITS } from '../../constants/unit.constant';
import { useSettings } from '../../hooks/useSettings';
import { ChoiceRow } from './ChoiceRow';

export function UnitRow() {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  return (
    <ChoiceRow
      choices={WEIGHT_UNITS.map(value => ({
        value,
        title: t(`settings.unitNames.${value}`),
        caption: value === 'oz' ? t('settings.ounceNote') : undefined,
      }))}
      icon="scale"
      title={t('settings.units')}
      value={settings.unit}
      onChange={unit => changeSettings({ unit })}
    />
  );
}
