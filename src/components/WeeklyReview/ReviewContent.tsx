import { useFormatter } from '../../hooks/useFormatter';
import { useGetWeekQuery } from '../../store/week.api';
import type { ReviewAccess } from '../../types/week.type';
import { Banner } from '../Banner';
import { DayList } from '../DayList';
import { DeferredContent } from '../DeferredContent';
import { EmptyState } from '../EmptyState';
import { QueryFallback } from '../QueryFallback';
import { WeekShareSection } from '../ShareRows';
import { AveragesSection } from './AveragesSection';
import { BestFoodsSection } from './BestFoodsSection';
import { GoalDaysPanel } from './GoalDaysPanel';
import { ReviewProgress } from './ReviewProgress';

export function ReviewContent({ access }: { access: ReviewAccess }) {
  const { t } = useFormatter();
  const query = useGetWeekQuery(access.range);
  const week = query.data;
  if (!week || query.isError) {
    return <QueryFallback query={query} />;
  }
  if (access.status === 'pending') {
    return (
      <>
        <ReviewProgress loggedDayCount={week.summary.loggedDayCount} />
        <DayList days={week.days} />
      </>
    );
  }
  if (week.summary.loggedDayCount === 0) {
    return (
      <>
        <EmptyState
          icon="calendar-blank-outline"
          message={t('week.empty')}
          title={t('review.empty')}
        />
        <DayList days={week.days} />
      </>
    );
  }
  return (
    <>
      {access.status === 'free' && <Banner icon="gift-outline" message={t('review.free')} />}
      <GoalDaysPanel week={week} />
      <AveragesSection summary={week.summary} />
      <BestFoodsSection days={week.days} />
      <DeferredContent>
        <WeekShareSection week={week.range} />
      </DeferredContent>
    </>
  );
}
