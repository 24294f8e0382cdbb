import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { TREND_DAY_COUNTS } from '../../constants/insights.constant';
import { getRecentRange } from '../../helpers/date.helper';
import { trimFutureDays } from '../../rules/reportRange.rule';
import type { DateKey, DateRange } from '../../types/date.type';
import { PillSwitch } from '../PillSwitch';

const PRESETS = ['week', ...TREND_DAY_COUNTS] as const;

interface RangePresetsProps {
  range: DateRange;
  thisWeek: DateRange;
  today: DateKey;
  onChange: (range: DateRange) => void;
}

export function RangePresets({ range, thisWeek, today, onChange }: RangePresetsProps) {
  const { t } = useTranslation();

  function getPresetRange(preset: (typeof PRESETS)[number]): DateRange {
    return preset === 'week' ? trimFutureDays(thisWeek, today) : getRecentRange(today, preset);
  }

  return (
    <PillSwitch
      label={t('report.period')}
      options={PRESETS.map(preset => ({
        value: preset,
        label:
          preset === 'week' ? t('common.tabs.week') : t('report.lastDays', { dayCount: preset }),
      }))}
      value={PRESETS.find(preset => isEqual(getPresetRange(preset), range)) ?? null}
      onChange={preset => onChange(getPresetRange(preset))}
    />
  );
}
