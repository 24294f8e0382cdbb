import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TREND_DAY_COUNTS } from '../../constants/insights.constant';
import { shiftDate } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/useStore';
import { selectDeviceLocale, selectToday } from '../../store/environment.slice';
import { useGetInsightsQuery, useGetStreaksQuery } from '../../store/insights.api';
import { PillSwitch } from '../PillSwitch';
import { QueryFallback } from '../QueryFallback';
import { SectionTitle } from '../SectionTitle';
import { RangeInsights } from './RangeInsights';
import { StreakPanel } from './StreakPanel';

export function InsightsContent() {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { regionCode } = useAppSelector(selectDeviceLocale);
  const [dayCount, setDayCount] = useState<number>(TREND_DAY_COUNTS[0]);
  const range = { start: shiftDate(today, 1 - dayCount), end: today };
  const skip = !useIsFocused();
  // Reads run in this order, so the trends never wait for the streaks of the whole diary.
  const insightsQuery = useGetInsightsQuery({ range, regionCode }, { skip });
  const streaksQuery = useGetStreaksQuery(today, { skip });

  return (
    <>
      {streaksQuery.isError ? (
        <QueryFallback query={streaksQuery} />
      ) : (
        <StreakPanel streaks={streaksQuery.data} />
      )}
      <SectionTitle title={t('insights.trends.title')} />
      <PillSwitch
        label={t('insights.trends.range')}
        options={TREND_DAY_COUNTS.map(count => ({
          value: count,
          label: t('insights.dayCount', { count }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      {insightsQuery.data && !insightsQuery.isError ? (
        <RangeInsights insights={insightsQuery.data} />
      ) : (
        <QueryFallback query={insightsQuery} />
      )}
    </>
  );
}
