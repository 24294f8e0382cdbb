import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TREND_DAY_COUNTS } from '../../constants/insights.constant';
import { useInsights } from '../../hooks/useInsights';
import { DeferredContent } from '../DeferredContent';
import { PillSwitch } from '../PillSwitch';
import { QueryFallback } from '../QueryFallback';
import { SectionTitle } from '../SectionTitle';
import { InsightsPreloader } from './InsightsPreloader';
import { RangeInsights } from './RangeInsights';
import { StreakPanel } from './StreakPanel';

export function InsightsContent() {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState<number>(TREND_DAY_COUNTS[0]);
  const { insightsQuery, streaksQuery } = useInsights(dayCount);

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
      <DeferredContent>
        {streaksQuery.isSuccess &&
          TREND_DAY_COUNTS.map(count => <InsightsPreloader key={count} dayCount={count} />)}
      </DeferredContent>
    </>
  );
}
