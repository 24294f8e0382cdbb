import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import type { Insights } from '../../types/insights.type';
import { Button } from '../Button';
import { AverageNote } from '../Chart/AverageNote';
import { EmptyState } from '../EmptyState';
import { RuledCard } from '../RuledCard';
import { SectionTitle } from '../SectionTitle';
import { DeferredContent } from '../DeferredContent';
import { ReportRow } from '../ShareRows';
import { RankingsSection } from './RankingsSection';
import { TrendCard } from './TrendCard';

export const RangeInsights = memo(function RangeInsights({ insights }: { insights: Insights }) {
  const { t } = useTranslation();
  const { openNewMeal } = useOpenDraft();
  const { trend, rankings } = insights;

  if (trend.summary.loggedDayCount === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        message={t('insights.empty.message')}
        title={t('insights.empty.title')}
      >
        <Button
          icon="plus"
          label={t('today.addFirstMeal')}
          onPress={() => openNewMeal(trend.range.end)}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {GOAL_NUTRIENTS.map(nutrient => (
        <TrendCard key={nutrient} nutrient={nutrient} trend={trend} />
      ))}
      <AverageNote summary={trend.summary} />
      <DeferredContent>
        <RankingsSection rankings={rankings} />
        <SectionTitle title={t('common.share')} />
        <RuledCard>
          <ReportRow range={trend.range} />
        </RuledCard>
      </DeferredContent>
    </>
  );
});
