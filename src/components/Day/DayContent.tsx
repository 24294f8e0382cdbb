import { useGetDayQuery } from '../../store/diary.api';
import type { DateKey } from '../../types/date.type';
import { QueryFallback } from '../QueryFallback';
import { LogAgainSection } from './LogAgainSection';
import { MealSection } from './MealSection';
import { SummaryCard } from './SummaryCard';

export function DayContent({ date }: { date: DateKey }) {
  const query = useGetDayQuery(date);
  const day = query.data;
  if (!day || query.isError) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      <SummaryCard day={day} />
      <LogAgainSection date={date} />
      <MealSection day={day} />
    </>
  );
}
