import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { TREND_DAY_COUNTS } from '../../constants/insights.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetWeekQuery } from '../../store/week.api';
import type { DateRange } from '../../types/date.type';
import { Banner } from '../Banner';
import { AverageNote } from '../Chart/AverageNote';
import { DayList } from '../DayList';
import { InsightsPreloader } from '../Insights/InsightsPreloader';
import { QueryFallback } from '../QueryFallback';
import { WeekShareSection } from '../ShareRows';
import { DeferredContent } from '../DeferredContent';
import { PreviousWeekPreloader } from './PreviousWeekPreloader';
import { ReviewCard } from './ReviewCard';
import { WeekChart } from './WeekChart';

export function WeekContent({ range }: { range: DateRange }) {
  const { t } = useFormatter();
  const query = useGetWeekQuery(range);
  const week = query.data;
  if (!week || query.isError) {
    return <QueryFallback query={query} />;
  }
  const hasMeals = week.summary.loggedDayCount > 0;

  return (
    <>
      {!hasMeals && <Banner message={t('week.empty')} />}
      {GOAL_NUTRIENTS.map(nutrient => (
        <WeekChart key={nutrient} nutrient={nutrient} week={week} />
      ))}
      {hasMeals && <AverageNote summary={week.summary} />}
      <ReviewCard week={week.range} />
      <DeferredContent>
        <DayList days={week.days} />
        {hasMeals && <WeekShareSection week={week.range} />}
        <PreviousWeekPreloader week={week.range} />
        <InsightsPreloader dayCount={TREND_DAY_COUNTS[0]} />
      </DeferredContent>
    </>
  );
}
